/** The expected state of the marketplace. It restates the product's rules and imports none of them. */
import { expect } from "vitest";
import {
  createApprovedMechanic,
  createDispatcher,
  createOperator,
} from "../factories/users.ts";
import { clock } from "../support/test-server.ts";

const DISCOUNT_PERCENT = 5;
const FEE_PERCENT = 15;

export async function createModel() {
  return {
    dispatcher: await createDispatcher(),
    operators: await Promise.all([createOperator(), createOperator()]),
    mechanics: await Promise.all([
      createApprovedMechanic(),
      createApprovedMechanic(),
      createApprovedMechanic(),
    ]),
    // The number of each operator's card on file.
    savedCards: new Map(),
    suspendedMechanics: new Set(),
    suspendedOperators: new Set(),
    // Each is `{ operator, mechanic, blocker }`.
    blocks: [],
    jobs: [],
  };
}

export function createModelJob({ id, mode, budgetCents, expiresAt }, operator) {
  return {
    id,
    mode,
    operator,
    expiresAt: new Date(expiresAt),
    status: "posted",
    statusHistory: [],
    mechanic: null,
    formerMechanics: [],
    decliningMechanics: [],
    replacement: null,
    // Labour and call-out. Null until an open job is matched.
    serviceCents: budgetCents,
    partsCents: 0,
    // Added hours cost nothing on a budget job.
    rateCents: 0,
    quotes: [],
    // For each message, the mechanic whose conversation it is in.
    messageMechanics: [],
    lastChange: null,
    isPaidDirectly: false,
    isBackedByCard: false,
    billedAt: null,
    isChargeDeclined: false,
    lastPayment: null,
    lastRefund: null,
    // The totals of the refunds that have succeeded.
    refundedCents: 0,
    refundShareCents: 0,
    // The part of refundShareCents that the mechanic bears.
    deductedCents: 0,
    earningState: "unpaid",
  };
}

export function pickItem(items, index) {
  return items[index % items.length];
}

export function isInProgress(job) {
  return ["matched", "en_route", "working", "done"].includes(job.status);
}

export function hasPendingChange(job) {
  return job.lastChange?.status === "pending";
}

export function hasPendingPayment(job) {
  return job.lastPayment?.status === "pending";
}

export function hasPendingRefund(job) {
  return job.lastRefund?.status === "pending";
}

export function isActiveMechanic(model, job, mechanic) {
  return job.mechanic === mechanic && !model.suspendedMechanics.has(mechanic);
}

/** Eligible, except perhaps for a decline. */
export function isCandidate(model, job, mechanic) {
  return (
    !model.suspendedMechanics.has(mechanic) &&
    !job.formerMechanics.includes(mechanic) &&
    !model.blocks.some(
      (block) => block.operator === job.operator && block.mechanic === mechanic,
    )
  );
}

export function isEligible(model, job, mechanic) {
  return (
    isCandidate(model, job, mechanic) &&
    !job.decliningMechanics.includes(mechanic)
  );
}

/** Every job in the model is an AOG job. */
export function isAtAogLimit(model, mechanic) {
  const waitingJobs = model.jobs.filter(
    (job) =>
      job.mechanic === mechanic && ["matched", "en_route"].includes(job.status),
  );
  return waitingJobs.length >= 3;
}

export function restartBilling(job) {
  job.billedAt = clock.now();
  job.isChargeDeclined = false;
}

export function setJobStatus(job, status) {
  job.status = status;
  job.statusHistory.push(status);

  if (status === "done") {
    restartBilling(job);
  }

  if (status === "cancelled" && hasPendingChange(job)) {
    job.lastChange.status = "lapsed";
  }
}

export function withdrawQuotes(job, mechanic) {
  for (const quote of job.quotes) {
    if (quote.mechanic === mechanic && quote.status === "offered") {
      quote.status = "withdrawn";
    }
  }
}

function deductPercent({ serviceCents, partsCents }, percent) {
  return serviceCents + partsCents - Math.round((serviceCents * percent) / 100);
}

export function calculateTotalCents(model, job) {
  const hasPaidJob = model.jobs.some(
    ({ operator, status }) => operator === job.operator && status === "paid",
  );
  return deductPercent(
    job,
    hasPaidJob && !job.isPaidDirectly ? DISCOUNT_PERCENT : 0,
  );
}

export function calculateNetCents(job) {
  return deductPercent(job, job.isPaidDirectly ? 0 : FEE_PERCENT);
}

export function calculateEarnedCents(job) {
  return calculateNetCents(job) - job.deductedCents;
}

/** The mechanic bears every refund share until sending starts, and again after a payout fails. */
export function deductRefundShares(job) {
  if (!["sending", "sent"].includes(job.earningState)) {
    job.deductedCents = job.refundShareCents;
  }
}

/** Asserts that the server accepted the request if `isAllowed`, and refused it otherwise. */
export function expectOutcome(response, isAllowed) {
  expect(response.status, response.text).toBeOneOf(
    isAllowed ? [200, 201, 204] : [404, 409],
  );
}
