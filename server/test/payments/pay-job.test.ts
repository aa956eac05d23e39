import { describe, expect, it } from "vitest";
import {
  createDoneJob,
  createWorkingJob,
  fetchJob,
} from "../factories/jobs.ts";
import { createPaidJob, payJob, submitPayment } from "../factories/payments.ts";
import {
  createOperator,
  listNotifications,
  setMechanicStatus,
} from "../factories/users.ts";
import { CAPTURED_CARD_NUMBER } from "../fakes/fake-payment-processor.ts";
import { connectSocket } from "../support/clients.ts";
import { findStoredValues } from "../support/database-dump.ts";
import {
  listLedgerAmounts,
  removePaymentProcessor,
} from "../support/processor.ts";
import {
  inbox,
  logLines,
  useDelivery,
  waitForIdleQueue,
} from "../support/test-server.ts";

useDelivery();

describe("a captured payment", () => {
  it("charges the job's total", async () => {
    await createPaidJob();

    expect(listLedgerAmounts("charge")).toEqual([80_000]);
  });

  it("responds with the card's brand and last four digits", async () => {
    const response = await submitPayment(await createDoneJob());

    expect(response.status).toBe(201);
    expect(response.body).toMatchObject({
      status: "captured",
      cardBrand: "Visa",
      cardLast4: "4242",
    });
  });

  it.each(["platformFeeCents", "mechanicNetCents"])(
    "hides %s from the operator",
    async (field) => {
      const { payment } = await createPaidJob();

      expect(payment).not.toHaveProperty(field);
    },
  );

  it("marks the job paid", async () => {
    const { job } = await createPaidJob();

    expect(job).toMatchObject({
      status: "paid",
      paymentStatus: "captured",
      paidAt: expect.any(String),
    });
  });

  it("emits the paid status to the mechanic", async () => {
    const doneJob = await createDoneJob();
    const { waitForEvent } = await connectSocket(doneJob.mechanic);

    const { job } = await payJob(doneJob);

    const event = await waitForEvent(
      "job:status",
      ({ status }) => status === "paid",
    );
    expect(event).toMatchObject({ jobId: job.id, version: job.version });
  });

  it("counts towards the mechanic's completed jobs", async () => {
    const { job } = await createPaidJob();

    expect(job.mechanic.profile.completedJobs).toBe(1);
  });

  it("notifies the mechanic of the net", async () => {
    const { mechanic } = await createPaidJob();

    expect(await listNotifications(mechanic, "job_paid")).toMatchObject([
      { body: "You earned $680.00. Set up payouts to receive it." },
    ]);
  });

  it("emails a receipt to the operator", async () => {
    const operator = await createOperator({ firstJobPaid: true });

    await createPaidJob({ operator });
    await waitForIdleQueue();

    const receipt = inbox
      .listEmails(operator.email)
      .find(({ subject }) => subject.includes("receipt"));
    expect(receipt.text).toContain("Repeat discount: −$40.00\nTotal: $760.00");
    expect(receipt.text).toMatch(/M[SD]T with Visa ending 4242/);
  });

  it("stores the card number in no table", async () => {
    await createPaidJob();

    expect(await findStoredValues([CAPTURED_CARD_NUMBER])).toEqual({});
  });

  it("does not log the card number", async () => {
    await createPaidJob();

    expect(logLines.join("")).not.toContain(CAPTURED_CARD_NUMBER);
  });

  it("is possible after the mechanic was suspended", async () => {
    const doneJob = await createDoneJob();
    await setMechanicStatus(doneJob.mechanic, "suspended");

    const { job } = await payJob(doneJob);

    expect(job.status).toBe("paid");
  });
});

describe("the repeat discount", () => {
  it("does not apply to the operator's first job after its payment", async () => {
    const { job } = await createPaidJob();

    expect(job.price).toMatchObject({ discountCents: 0, totalCents: 80_000 });
  });

  it("applies to a job that was done before the first was paid", async () => {
    const secondJob = await createDoneJob();
    await createPaidJob({ operator: secondJob.operator });

    const { payment } = await payJob(secondJob);

    expect(payment).toMatchObject({ discountCents: 4_000, totalCents: 76_000 });
  });
});

describe("a refused payment", () => {
  it("charges nothing and states the total when another was expected", async () => {
    const response = await submitPayment(await createDoneJob(), {
      expectedTotalCents: 79_999,
    });

    expect(response.body).toMatchObject({
      status: 409,
      code: "total_changed",
      title: expect.stringContaining("$800.00"),
    });
    expect(listLedgerAmounts("charge")).toEqual([]);
  });

  it("responds with 409 before the job is done", async () => {
    const response = await submitPayment(await createWorkingJob());

    expect(response.body).toMatchObject({ status: 409, code: "job_working" });
  });

  it("responds with 409 once the job is paid", async () => {
    const response = await submitPayment(await createPaidJob());

    expect(response.body).toMatchObject({ status: 409, code: "job_paid" });
  });

  it("responds with 404 to another operator", async () => {
    const { job } = await createDoneJob();

    const response = await submitPayment({
      job,
      operator: await createOperator(),
    });

    expect(response.status).toBe(404);
  });

  it("responds with 503 and starts no payment without a processor", async () => {
    const { job, operator } = await createDoneJob();
    removePaymentProcessor();

    const response = await submitPayment({ job, operator });

    expect(response.body).toMatchObject({
      status: 503,
      title: "Card payments are not available",
    });
    expect(await fetchJob(operator, job)).toMatchObject({
      paymentStatus: null,
    });
  });
});
