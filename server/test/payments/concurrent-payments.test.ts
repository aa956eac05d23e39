import { describe, expect, it } from "vitest";
import {
  postChangeRequest,
  requestChange,
} from "../factories/change-requests.ts";
import { createDoneJob, fetchJob } from "../factories/jobs.ts";
import { createPendingPayment, submitPayment } from "../factories/payments.ts";
import { createSession, listNotifications } from "../factories/users.ts";
import { listLedgerAmounts } from "../support/processor.ts";

describe("a repeated payment request", () => {
  it("charges and settles once for two simultaneous copies", async () => {
    const doneJob = await createDoneJob();

    const [firstResponse, secondResponse] = await Promise.all([
      submitPayment(doneJob, { clientId: "first" }),
      submitPayment(doneJob, { clientId: "first" }),
    ]);

    expect(secondResponse.body).toEqual({
      ...firstResponse.body,
      status: "captured",
    });
    expect(listLedgerAmounts("charge")).toEqual([80_000]);
    expect(await listNotifications(doneJob.mechanic, "job_paid")).toHaveLength(
      1,
    );
  });

  it("charges once for simultaneous requests from two sessions", async () => {
    const { job, operator } = await createDoneJob();
    const secondSession = await createSession(operator);

    const responses = await Promise.all([
      submitPayment({ job, operator }),
      submitPayment({ job, operator: secondSession }),
    ]);

    expect(responses.map(({ status }) => status).sort()).toEqual([201, 409]);
    expect(listLedgerAmounts("charge")).toEqual([80_000]);
    expect(await fetchJob(operator, job)).toMatchObject({ status: "paid" });
  });

  it("responds with 409 when its card differs", async () => {
    const doneJob = await createDoneJob();
    await submitPayment(doneJob, { clientId: "first" });

    const response = await submitPayment(doneJob, {
      clientId: "first",
      card: { number: "5555555555554444" },
    });

    expect(response.body).toMatchObject({
      status: 409,
      code: "client_id_reused",
    });
  });
});

describe("payments for two jobs of one operator", () => {
  it("refuses the second while the first is pending", async () => {
    const { operator } = await createPendingPayment();

    const response = await submitPayment(await createDoneJob({ operator }));

    expect(response.body).toMatchObject({
      status: 409,
      code: "payment_pending",
    });
  });

  it("charges the undiscounted total only once", async () => {
    const firstJob = await createDoneJob();
    const secondJob = await createDoneJob({ operator: firstJob.operator });

    await Promise.all([submitPayment(firstJob), submitPayment(secondJob)]);

    expect(listLedgerAmounts("charge")).toEqual([80_000]);
  });
});

describe("a payment and a change request", () => {
  it("refuses the payment while the change request is pending", async () => {
    const doneJob = await createDoneJob();
    await requestChange(doneJob.mechanic, doneJob.job);

    const response = await submitPayment(doneJob);

    expect(response.body).toMatchObject({
      status: 409,
      code: "change_request_pending",
    });
  });

  it("refuses the change request while the payment is pending", async () => {
    const { job, mechanic } = await createPendingPayment();

    const response = await postChangeRequest(mechanic, job);

    expect(response.body).toMatchObject({
      status: 409,
      code: "payment_pending",
    });
  });

  it("lets exactly one win a race", { repeats: 4 }, async () => {
    const doneJob = await createDoneJob();

    const responses = await Promise.all([
      submitPayment(doneJob),
      postChangeRequest(doneJob.mechanic, doneJob.job),
    ]);

    expect(responses.map(({ status }) => status).sort()).toEqual([201, 409]);
  });
});
