import { randomUUID } from "node:crypto";
import { expect } from "vitest";
import { hasProcessorSucceeded } from "../../support/processor.ts";
import {
  calculateNetCents,
  deductRefundShares,
  expectOutcome,
  hasPendingRefund,
  pickItem,
} from "../model.ts";

function getTotalCents(job) {
  return job.lastPayment.totalCents;
}

function calculateShareCents(job, amountCents) {
  const netCents = calculateNetCents(job);
  const totalCents = getTotalCents(job);

  return job.refundedCents + amountCents === totalCents
    ? netCents - job.refundShareCents
    : Math.round((amountCents * netCents) / totalCents);
}

export function settleRefund(job) {
  const { id, amountCents } = job.lastRefund;
  if (!hasProcessorSucceeded(id)) {
    job.lastRefund.status = "failed";
    return;
  }

  job.lastRefund.status = "refunded";
  job.refundShareCents += calculateShareCents(job, amountCents);
  job.refundedCents += amountCents;
  deductRefundShares(job);
  if (job.refundedCents === getTotalCents(job)) {
    job.lastPayment.status = "refunded";
  }
}

function postRefund({ dispatcher }, job, request) {
  return dispatcher.client
    .post(`/dispatch/jobs/${job.id}/refund`)
    .send(request);
}

function expectRefundResponse(response, { status, amountCents }) {
  expect(response.body).toMatchObject(
    status === "failed" ? { code: "refund_failed" } : { status, amountCents },
  );
}

export const refundCommands = {
  refundPayment: {
    weight: 4,
    isTarget: (job) => job.lastPayment?.status === "captured",
    async run({ model, job, amountCents, optionIndex, faultName }) {
      const request = {
        reason: "The fault came back.",
        clientId: randomUUID(),
        amountCents: pickItem(
          [undefined, amountCents, Math.ceil(amountCents / 7)],
          optionIndex,
        ),
      };

      const response = await postRefund(model, job, request);

      if (
        job.lastPayment?.status !== "captured" ||
        job.isPaidDirectly ||
        hasPendingRefund(job)
      ) {
        return expectOutcome(response, false);
      }
      const refundableCents = getTotalCents(job) - job.refundedCents;
      if (request.amountCents > refundableCents) {
        return expect(response.status).toBe(400);
      }
      job.lastRefund = {
        id: response.body.id,
        status: "pending",
        amountCents: request.amountCents ?? refundableCents,
        request,
      };
      if (faultName === "none") {
        settleRefund(job);
      }
      expectRefundResponse(response, job.lastRefund);
    },
  },

  repeatRefund: {
    weight: 1,
    isApplicable: (job) => job.lastRefund !== null,
    isTarget: hasPendingRefund,
    async run({ model, job, faultName }) {
      const response = await postRefund(model, job, job.lastRefund.request);

      if (hasPendingRefund(job) && faultName === "none") {
        settleRefund(job);
      }
      expectRefundResponse(response, job.lastRefund);
    },
  },
};
