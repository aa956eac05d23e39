import { describe, expect, it } from "vitest";
import {
  createDoneJob,
  createWorkingJob,
  WORK_SUMMARY,
} from "../factories/jobs.ts";
import {
  createDoneRepeatJob,
  createPaidJob,
  payJob,
  refundJob,
} from "../factories/payments.ts";
import { createReviewedJob } from "../factories/reviews.ts";
import {
  createApprovedMechanic,
  createDispatcher,
  createOperator,
  updateMechanicProfile,
} from "../factories/users.ts";
import { getSuccessBody } from "../support/clients.ts";

function fetchSummary(user, job) {
  return getSuccessBody(user.client.get(`/jobs/${job.id}/summary`));
}

describe("GET /jobs/{id}/summary", () => {
  it("describes a done job before payment", async () => {
    const { job, operator } = await createDoneJob();

    const summary = await fetchSummary(operator, job);

    expect(summary).toMatchObject({
      notice: expect.stringContaining("not the aircraft maintenance record"),
      workSummary: WORK_SUMMARY,
      repairOutcome: "repaired",
      doneAt: job.doneAt,
      payment: null,
      review: null,
    });
  });

  it("names the mechanic as verified at the match", async () => {
    const mechanic = await createApprovedMechanic({
      legalName: "Dana Marie Ortiz",
      certNumber: "1234567",
    });
    const { job, operator } = await createPaidJob({ mechanic });

    await updateMechanicProfile(mechanic, {
      legalName: "Dana Becker",
      certNumber: "7654321",
    });

    expect(await fetchSummary(operator, job)).toMatchObject({
      mechanicName: "Dana Marie Ortiz",
      certNumber: "1234567",
    });
  });

  it("shows the operator the discounted total and the card that paid it", async () => {
    const { job, operator } = await payJob(await createDoneRepeatJob());

    const summary = await fetchSummary(operator, job);

    expect(summary).toMatchObject({
      price: { discountCents: 2_250, totalCents: 62_750 },
      payment: { totalCents: 62_750, cardBrand: "Visa", cardLast4: "4242" },
    });
  });

  it("shows the mechanic the fee and the net", async () => {
    const { job, mechanic } = await payJob(await createDoneRepeatJob());

    const { price } = await fetchSummary(mechanic, job);

    expect(price).toMatchObject({
      platformFeeCents: 6_750,
      mechanicNetCents: 58_250,
    });
  });

  it("hides the fee and the net from the operator", async () => {
    const { job, operator } = await createPaidJob();

    const summary = await fetchSummary(operator, job);

    expect(JSON.stringify(summary)).not.toMatch(/feePercent|FeeCents|NetCents/);
  });

  it("does not discount the job that earned the repeat discount", async () => {
    const { job, operator } = await createPaidJob();

    const { price } = await fetchSummary(operator, job);

    expect(price).toMatchObject({ discountCents: 0, totalCents: 80_000 });
  });

  it("includes the review", async () => {
    const { job, mechanic, review } = await createReviewedJob();

    expect(await fetchSummary(mechanic, job)).toMatchObject({ review });
  });

  it("includes a refund", async () => {
    const { job, operator } = await createPaidJob();

    await refundJob(job);

    expect((await fetchSummary(operator, job)).refund).toMatchObject({
      status: "refunded",
      amountCents: 80_000,
    });
  });

  it("opens for the operator after the mechanic's deletion", async () => {
    const { job, operator, mechanic } = await createPaidJob();
    // A mechanic with unsent earnings cannot delete their account.
    await refundJob(job);

    await getSuccessBody(mechanic.client.delete("/me"));

    expect(await fetchSummary(operator, job)).toMatchObject({
      mechanicName: "Deleted user",
      certNumber: null,
    });
  });

  it("opens for the mechanic after the operator's deletion", async () => {
    const { job, operator, mechanic } = await createReviewedJob({
      text: "Fast and tidy.",
    });

    await getSuccessBody(operator.client.delete("/me"));

    expect(await fetchSummary(mechanic, job)).toMatchObject({
      operatorName: "Deleted user",
      review: { stars: 5, text: null },
    });
  });
});

describe.each(["summary", "summary.pdf"])(
  "access to /jobs/{id}/%s",
  (resource) => {
    it("is refused until the job is done", async () => {
      const { job, operator } = await createWorkingJob();

      const response = await operator.client.get(`/jobs/${job.id}/${resource}`);

      expect(response.body).toMatchObject({
        status: 409,
        code: "job_not_done",
      });
    });

    it.each([
      ["a dispatcher", 200, createDispatcher],
      ["another operator", 404, createOperator],
      ["another mechanic", 404, createApprovedMechanic],
    ])(
      "responds to %s with %i",
      async (_description, expectedStatus, createViewer) => {
        const { job } = await createDoneJob();
        const viewer = await createViewer();

        const response = await viewer.client.get(`/jobs/${job.id}/${resource}`);

        expect(response.status).toBe(expectedStatus);
      },
    );
  },
);
