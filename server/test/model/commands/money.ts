import { randomUUID } from "node:crypto";
import { expect } from "vitest";
import { tasks } from "../../../src/registry.ts";
import { DAY_MS, HOUR_MS, MINUTE_MS } from "../../../src/utils/time.ts";
import { submitPayment } from "../../factories/payments.ts";
import { submitPayoutAccount } from "../../factories/payouts.ts";
import { createSession } from "../../factories/users.ts";
import {
  CAPTURED_CARD_NUMBER,
  CLOSED_ACCOUNT_NUMBER,
  DECLINED_CARD_NUMBER,
} from "../../fakes/fake-payment-processor.ts";
import { hasProcessorSucceeded } from "../../support/processor.ts";
import { clock, context } from "../../support/test-server.ts";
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

const CARD_NUMBERS = [
  ...Array(3).fill(CAPTURED_CARD_NUMBER),
  DECLINED_CARD_NUMBER,
];
const BANK_ACCOUNTS = [{}, {}, { accountNumber: CLOSED_ACCOUNT_NUMBER }];
const DURATIONS_MS = [MINUTE_MS, 13 * HOUR_MS, 5 * DAY_MS];

function settlePayment(job, isCaptured) {
  job.lastPayment.status = isCaptured ? "captured" : "failed";
  if (isCaptured) {
    setJobStatus(job, "paid");
  }
}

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
      const operatorJobs = model.jobs.filter(
        (other) => other.operator === operator,
      );
      const isAllowed =
        operator === job.operator &&
        job.status === "done" &&
        !hasPendingChange(job) &&
        !operatorJobs.some(hasPendingPayment);

      const response = await submitPayment({ job, operator }, request);

      if (!isAllowed) {
        return expectOutcome(response, false);
      }
      job.lastPayment = { id: response.body.id, status: "pending", request };
      if (faultName === "none") {
        settlePayment(job, request.card.number === CAPTURED_CARD_NUMBER);
      }
      expectPaymentResponse(response, job.lastPayment);
    },
  },

  repeatPayment: {
    weight: 3,
    isApplicable: (job) => job.lastPayment !== null,
    isTarget: hasPendingPayment,
    async run({ job, faultName }) {
      const { operator, lastPayment } = job;

      const response = await submitPayment(
        { job, operator },
        lastPayment.request,
      );

      if (hasPendingPayment(job) && faultName === "none") {
        settlePayment(job, hasProcessorSucceeded(lastPayment.id));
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
          settlePayment(job, hasProcessorSucceeded(job.lastPayment.id));
        }
        if (faultName === "none" && hasPendingRefund(job)) {
          settleRefund(job);
        }
      }
    },
  },
};
