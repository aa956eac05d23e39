import { expect } from "vitest";
import { chargeDueJobs } from "../../../src/modules/payments/charge-due-jobs.ts";
import { addMilliseconds, HOUR_MS } from "../../../src/utils/time.ts";
import { submitDirectPayment } from "../../factories/direct-payments.ts";
import { submitPayment } from "../../factories/payments.ts";
import { submitCard } from "../../factories/saved-cards.ts";
import { CAPTURED_CARD_NUMBER } from "../../fakes/fake-payment-processor.ts";
import { clock, context, paymentProcessor } from "../../support/test-server.ts";
import {
  applyProcessorResult,
  awaitsAutomaticCharge,
  listDueJobs,
  listOperatorJobs,
  trackAutomaticCharges,
  trackPayment,
} from "../billing.ts";
import {
  calculateTotalCents,
  expectOutcome,
  hasPendingChange,
  hasPendingPayment,
  isActiveMechanic,
  isInProgress,
  pickItem,
  setJobStatus,
} from "../model.ts";
import { CARD_NUMBERS } from "./money.ts";

const awaitsConfirmation = (job) =>
  hasPendingPayment(job) && job.lastPayment.needsConfirmation === true;

async function makeChargeDue(job) {
  job.billedAt = addMilliseconds(clock.now(), -49 * HOUR_MS);
  await context.pool.query("update jobs set billed_at = $1 where id = $2", [
    job.billedAt,
    job.id,
  ]);
}

export const billingCommands = {
  saveCard: {
    weight: 2,
    async run({ model, operator, optionIndex, faultName }) {
      const number = pickItem(CARD_NUMBERS, optionIndex);

      const response = await submitCard(operator, { number });

      expect(response.status).toBe(faultName === "none" ? 200 : 503);
      if (response.ok) {
        model.savedCards.set(operator, number);
        for (const job of listOperatorJobs(model, operator)) {
          job.isChargeDeclined = false;
        }
      }
    },
  },

  removeCard: {
    weight: 1,
    async run({ model, operator }) {
      const isInUse = listOperatorJobs(model, operator).some(
        (job) =>
          job.isBackedByCard && (job.status === "posted" || isInProgress(job)),
      );

      const response = await operator.client.delete("/account/card");

      expect(response.status).toBe(isInUse ? 409 : 204);
      if (response.ok) {
        model.savedCards.delete(operator);
      }
    },
  },

  answerConfirmation: {
    weight: 4,
    isApplicable: awaitsConfirmation,
    isTarget: awaitsConfirmation,
    async run({ job, optionIndex, faultName }) {
      paymentProcessor.answerConfirmation(
        job.lastPayment.id,
        optionIndex % 3 > 0,
      );

      const response = await job.operator.client.post(
        `/jobs/${job.id}/charge-confirmation/check`,
      );

      expectOutcome(response, true);
      if (faultName === "none") {
        applyProcessorResult(job);
      }
    },
  },

  raceAutomaticCharge: {
    weight: 3,
    isApplicable: awaitsAutomaticCharge,
    isTarget: awaitsAutomaticCharge,
    async run({ model, job }) {
      const { operator } = job;
      const hasOneOutcome =
        model.savedCards.get(operator) === CAPTURED_CARD_NUMBER &&
        listDueJobs(model, operator).length === 0 &&
        !listOperatorJobs(model, operator).some(hasPendingPayment);
      await makeChargeDue(job);
      if (!hasOneOutcome) {
        return;
      }

      context.paymentProcessor = paymentProcessor;
      await Promise.all([
        chargeDueJobs(context),
        submitPayment(
          { job, operator },
          { expectedTotalCents: calculateTotalCents(model, job) },
        ),
      ]);

      await trackPayment(model, job, { wasRaced: true });
      applyProcessorResult(job);
      expect(job.status).toBe("paid");
      await trackAutomaticCharges(model, "none");
    },
  },

  confirmDirectPayment: {
    weight: 3,
    isTarget: (job) => job.status === "done" && job.isPaidDirectly,
    async run({ model, job, mechanic, optionIndex }) {
      const user = pickItem([mechanic, model.dispatcher], optionIndex);
      const isAllowed =
        (user === model.dispatcher || isActiveMechanic(model, job, user)) &&
        job.status === "done" &&
        job.isPaidDirectly &&
        !hasPendingChange(job);

      const response = await submitDirectPayment(user, job, {
        expectedTotalCents: calculateTotalCents(model, job),
      });

      expectOutcome(response, isAllowed);
      if (isAllowed) {
        await trackPayment(model, job, { status: "captured" });
        setJobStatus(job, "paid");
      }
    },
  },
};
