import { describe, expect, it } from "vitest";
import {
  createJobWithPendingChange,
  declineChange,
  postChangeRequest,
  requestChange,
} from "../factories/change-requests.ts";
import {
  createDoneJob,
  createWorkingJob,
  fetchJob,
} from "../factories/jobs.ts";
import { createPaidJob } from "../factories/payments.ts";
import { createHiredJob } from "../factories/quotes.ts";
import {
  createApprovedMechanic,
  listNotifications,
} from "../factories/users.ts";

describe("POST /jobs/{id}/change-requests", () => {
  it("creates a pending request with the mechanic's new net", async () => {
    const { job, mechanic } = await createHiredJob();

    const response = await postChangeRequest(mechanic, job);

    expect(response.status).toBe(201);
    expect(response.body).toMatchObject({
      status: "pending",
      addHours: 2,
      addPartsCents: 8_500,
      priceChange: { addedNetCents: 25_500, newNetCents: 83_750 },
    });
  });

  it("leaves the total unchanged while pending", async () => {
    const { job, operator } = await createJobWithPendingChange();

    expect((await fetchJob(operator, job)).price.totalCents).toBe(65_000);
  });

  it("disables Pay while pending", async () => {
    const { job, operator } = await createJobWithPendingChange();

    expect((await fetchJob(operator, job)).allowedActions).not.toContain("pay");
  });

  it("charges nothing for added hours on a budget job", async () => {
    const { job, mechanic } = await createWorkingJob();

    const { priceChange } = await requestChange(mechanic, job);

    expect(priceChange).toMatchObject({
      rateCents: null,
      addedLabourCents: 0,
      newTotalCents: 88_500,
    });
  });

  it("notifies the operator of the new total and the reason", async () => {
    const { operator } = await createJobWithPendingChange();

    expect(await listNotifications(operator, "change_request")).toMatchObject([
      {
        body: "New total $935.00 if you approve: The drive coupling is sheared too.",
      },
    ]);
  });

  it("returns the first request when it is repeated", async () => {
    const { job, mechanic } = await createHiredJob();
    const first = await requestChange(mechanic, job, { clientId: "change-1" });

    const second = await requestChange(mechanic, job, { clientId: "change-1" });

    expect(second).toEqual(first);
  });

  it("rejects a reused clientId with different content", async () => {
    const { job, mechanic, changeRequest } = await createJobWithPendingChange();

    const response = await postChangeRequest(mechanic, job, {
      clientId: changeRequest.clientId,
      addHours: 3,
    });

    expect(response.body).toMatchObject({
      status: 409,
      code: "client_id_reused",
    });
  });

  it("rejects a second pending request", async () => {
    const { job, mechanic } = await createJobWithPendingChange();

    const response = await postChangeRequest(mechanic, job);

    expect(response.body).toMatchObject({
      status: 409,
      code: "change_request_pending",
    });
  });

  it("rejects a job's 21st request", async () => {
    const { job, operator, mechanic } = await createHiredJob();
    for (let requestCount = 0; requestCount < 20; requestCount++) {
      await declineChange(operator, await requestChange(mechanic, job));
    }

    const response = await postChangeRequest(mechanic, job);

    expect(response.body).toMatchObject({
      status: 409,
      code: "too_many_change_requests",
    });
  });

  it.each([
    [{ addHours: 0, addPartsCents: 0 }, "addHours", "Add hours or parts"],
    [{ addHours: 200.1 }, "addHours", "Enter -200 to 200 hours"],
    [
      { addPartsCents: 250_000_01 },
      "addPartsCents",
      "Enter an amount from −$250,000 to $250,000",
    ],
    [{ reason: "  " }, "reason", "Give a reason"],
  ])("rejects %j", async (values, field, message) => {
    const { job, mechanic } = await createHiredJob();

    const response = await postChangeRequest(mechanic, job, values);

    expect(response.body).toMatchObject({
      status: 400,
      errors: [{ field, message }],
    });
  });

  it("allows a request on a done job", async () => {
    const { job, mechanic } = await createDoneJob();

    const response = await postChangeRequest(mechanic, job);

    expect(response.status).toBe(201);
  });

  it("rejects a paid job", async () => {
    const { job, mechanic } = await createPaidJob();

    const response = await postChangeRequest(mechanic, job);

    expect(response.body).toMatchObject({ status: 409, code: "job_paid" });
  });

  it("responds to an unassigned mechanic with 404", async () => {
    const { job } = await createHiredJob();

    const response = await postChangeRequest(
      await createApprovedMechanic(),
      job,
    );

    expect(response.status).toBe(404);
  });
});
