import { randomUUID } from "node:crypto";
import { expect } from "vitest";
import { tasks } from "../../../src/registry.ts";
import { DAY_MS, HOUR_MS, MINUTE_MS } from "../../../src/utils/time.ts";
import { submitPayment } from "../../factories/payments.ts";
import { submitPayoutAccount } from "../../factories/payouts.ts";
import { createSession } from "../../factories/users.ts";
import {
  CAPTURED_CARD_NUMBER,
  CONFIRMATION_CARD_NUMBER,
  DECLINED_CARD_NUMBER,
} from "../../fakes/fake-payment-processor.ts";
import {
  CLOSED_ACCOUNT_NUMBER,
  RETURNING_ACCOUNT_NUMBER,
  UNVERIFIED_ACCOUNT_NUMBER,
} from "../../fakes/fake-payout-accounts.ts";
import { clock, context } from "../../support/test-server.ts";
import {
  applyProcessorResult,
  listOperatorJobs,
  trackAutomaticCharges,
  trackPayment,
} from "../billing.ts";
import {
  calculateTotalCents,
  expectOutcome,
  hasPendingChange,
  hasPendingPayment,
  hasPendingRefund,
  pickItem,
  setJobStatus,
} from "../model.ts";
import { settleRefund } from "./refunds.ts";

export const CARD_NUMBERS = [
  ...Array(4).fill(CAPTURED_CARD_NUMBER),
  CONFIRMATION_CARD_NUMBER,
  DECLINED_CARD_NUMBER,
];
const BANK_ACCOUNTS = [
  {},
  {},
  {},
  ...[
    CLOSED_ACCOUNT_NUMBER,
    RETURNING_ACCOUNT_NUMBER,
    UNVERIFIED_ACCOUNT_NUMBER,
  ].map((accountNumber) => ({ accountNumber })),
];
const DURATIONS_MS = [MINUTE_MS, 13 * HOUR_MS, 5 * DAY_MS];

function expectPaymentResponse(response, { status }) {
  if (status === "failed") {
    expect(response.status).toBe(402);
  } else {
    expect(response.body).toMatchObject({ status });
  }
}

export const moneyCommands = {
  payJob: {
    weight: 8,
    isTarget: (job) => job.status === "done",
    async run({ model, job, operator, optionIndex, faultName }) {
      const request = {
        clientId: randomUUID(),
        expectedTotalCents: calculateTotalCents(model, job),
        card: { number: pickItem(CARD_NUMBERS, optionIndex) },
      };
      const isAllowed =
        operator === job.operator &&
        job.status === "done" &&
        !hasPendingChange(job) &&
        !job.isPaidDirectly &&
        !listOperatorJobs(model, operator).some(hasPendingPayment);

      const response = await submitPayment({ job, operator }, request);

      if (!isAllowed) {
        return expectOutcome(response, false);
      }
      await trackPayment(model, job, { request });
      if (faultName === "none") {
        applyProcessorResult(job);
      }
      expectPaymentResponse(response, job.lastPayment);
    },
  },

  repeatPayment: {
    weight: 3,
    isApplicable: (job) => job.lastPayment?.request !== undefined,
    isTarget: hasPendingPayment,
    async run({ job, faultName }) {
      const { operator, lastPayment } = job;

      const response = await submitPayment(
        { job, operator },
        lastPayment.request,
      );

      if (hasPendingPayment(job) && faultName === "none") {
        applyProcessorResult(job);
      }
      expectPaymentResponse(response, lastPayment);
    },
  },

  connectPayoutAccount: {
    weight: 3,
    async run({ mechanic, optionIndex, faultName }) {
      const response = await submitPayoutAccount(
        mechanic,
        pickItem(BANK_ACCOUNTS, optionIndex),
      );

      expect(response.status).toBe(faultName === "none" ? 200 : 503);
    },
  },

  advanceTime: {
    weight: 4,
    async run({ model, optionIndex, faultName }) {
      clock.advanceTime(pickItem(DURATIONS_MS, optionIndex));
      model.dispatcher = await createSession(model.dispatcher);

      for (const task of tasks.filter(({ cronSchedule }) => cronSchedule)) {
        await task.run(context);
      }

      for (const job of model.jobs) {
        if (job.status === "posted" && job.expiresAt <= clock.now()) {
          setJobStatus(job, "expired");
        }
        if (faultName === "none" && hasPendingPayment(job)) {
          applyProcessorResult(job);
        }
        if (faultName === "none" && hasPendingRefund(job)) {
          settleRefund(job);
        }
      }
      await trackAutomaticCharges(model, faultName);
    },
  },
};
