import { describe, expect, it, vi } from "vitest";
import { createDoneJob } from "../factories/jobs.ts";
import { payJob, submitPayment } from "../factories/payments.ts";
import { DECLINED_CARD_NUMBER } from "../fakes/fake-payment-processor.ts";
import {
  paymentProcessor,
  useProductionRateLimits,
} from "../support/test-server.ts";

const card = { number: DECLINED_CARD_NUMBER };

async function submitPayments(doneJob, requestCount, values) {
  for (let index = 0; index < requestCount; index++) {
    await submitPayment(doneJob, values);
  }
}

describe("a declined card", () => {
  it("responds with 402", async () => {
    const response = await submitPayment(await createDoneJob(), { card });

    expect(response.body).toMatchObject({ status: 402, code: "card_declined" });
  });

  it("leaves the job payable with another card", async () => {
    const doneJob = await createDoneJob();
    await submitPayment(doneJob, { card });

    const { job } = await payJob(doneJob);

    expect(job.status).toBe("paid");
  });

  it("is not sent to the processor again when the request is repeated", async () => {
    const doneJob = await createDoneJob();
    await submitPayment(doneJob, { clientId: "first", card });
    const chargeCard = vi.spyOn(paymentProcessor, "chargeCard");

    const response = await submitPayment(doneJob, { clientId: "first", card });

    expect(response.status).toBe(402);
    expect(chargeCard).not.toHaveBeenCalled();
  });
});

describe("the declined-card limit", () => {
  it.each([
    [201, 9, "declined cards", { card }],
    [429, 10, "declined cards", { card }],
    [201, 10, "copies of one declined request", { card, clientId: "first" }],
    [201, 10, "requests with a wrong total", { expectedTotalCents: 1 }],
  ])(
    "responds with %i after %i %s",
    async (expectedStatus, requestCount, _description, values) => {
      const doneJob = await createDoneJob();
      useProductionRateLimits();
      await submitPayments(doneJob, requestCount, values);

      const response = await submitPayment(doneJob);

      expect(response.status).toBe(expectedStatus);
    },
  );
});
