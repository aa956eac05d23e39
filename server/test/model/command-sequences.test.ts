import fc from "fast-check";
import { expect, it } from "vitest";
import { MONDAY_NOON } from "../factories/payouts.ts";
import { clock, context, paymentProcessor, resetDatabase } from "../support/test-server.ts";
import { hasOverdueJob } from "./billing.ts";
import {
  createCommandArbitrary,
  MODERATION_DEFINITIONS,
} from "./command-arbitrary.ts";
import {
  compareJobs,
  compareListedEarnings,
  listStoredStates,
  trackEarnings,
} from "./compare-state.ts";
import { findInvariantViolations } from "./invariants.ts";
import { createModel } from "./model.ts";

const SEED = Number(process.env.MODEL_SEED ?? 1);
const SEQUENCE_COUNT = Number(process.env.MODEL_SEQUENCE_COUNT ?? 8);
const MAX_COMMAND_COUNT = 400;
const SEQUENCE_TIMEOUT_MS = 40_000;

/** The test fails if the sequences stop reaching one of these, since the checks would then prove little. */
const REQUIRED_STATES = [
  ...["paid", "cancelled", "expired"].map((status) => `jobs:${status}`),
  ...["hired", "withdrawn", "lost"].map((status) => `quotes:${status}`),
  ...["approved", "declined"].map((status) => `change_requests:${status}`),
  ...["pending", "failed", "refunded"].map((status) => `payments:${status}`),
  ...["pending", "failed"].map((status) => `refunds:${status}`),
  ...["direct", "held", "scheduled", "sending", "sent", "reversed"].map(
    (state) => `earnings:${state}`,
  ),
  "jobs:replaced",
  "jobs:reduced_to_callout",
  "payments:automatic",
  "payments:raced",
  "payments:needs_confirmation",
  "jobs:charge_declined",
  "accounts:overdue",
  "refunds:partial",
  "refunds:borne_by_platform",
  "payouts:failed",
  "mechanic_profiles:suspended",
];

function listRefundStates(job) {
  return [
    job.refundedCents > 0 &&
      job.lastPayment.status === "captured" &&
      "refunds:partial",
    job.deductedCents < job.refundShareCents && "refunds:borne_by_platform",
  ].filter(Boolean);
}

function listBillingStates(model, job) {
  return [
    job.lastPayment?.isAutomatic && "payments:automatic",
    job.lastPayment?.wasRaced && "payments:raced",
    job.lastPayment?.needsConfirmation && "payments:needs_confirmation",
    job.lastChange?.isCalloutReduction &&
      job.lastChange.status === "approved" &&
      "jobs:reduced_to_callout",
    job.isChargeDeclined && "jobs:charge_declined",
    hasOverdueJob(model, job.operator) && "accounts:overdue",
  ].filter(Boolean);
}

async function runSequence(commands) {
  await resetDatabase();
  paymentProcessor.ledger.clear();
  clock.setTime(MONDAY_NOON);
  const model = await createModel();

  await fc.asyncModelRun(() => ({ model, real: context }), commands);

  for (const mechanic of model.mechanics) {
    await compareListedEarnings(model, mechanic);
  }
}

async function runSequences(commandArbitrary, sequenceCount) {
  const sequenceArbitrary = fc.commands([commandArbitrary], {
    maxCommands: MAX_COMMAND_COUNT,
    size: "max",
  });

  // Shrinking would replay hundreds of sequences, so a failure reports its sequence as generated.
  await fc.assert(fc.asyncProperty(sequenceArbitrary, runSequence), {
    seed: SEED,
    numRuns: sequenceCount,
    unbiased: true,
    endOnFailure: true,
  });
}

it(
  "matches the model after every step of random command sequences",
  { timeout: SEQUENCE_COUNT * SEQUENCE_TIMEOUT_MS },
  async () => {
    const unreachedStates = new Set(REQUIRED_STATES);
    const commandArbitrary = createCommandArbitrary(async (model) => {
      expect(await findInvariantViolations()).toEqual([]);
      await compareJobs(model);
      await trackEarnings(model);

      const earningStates = model.jobs.map(
        (job) => `earnings:${job.earningState}`,
      );
      for (const state of [
        ...earningStates,
        ...model.jobs.flatMap((job) =>
          job.replacement ? "jobs:replaced" : [],
        ),
        ...model.jobs.flatMap(listRefundStates),
        ...model.jobs.flatMap((job) => listBillingStates(model, job)),
        ...(await listStoredStates()),
      ]) {
        unreachedStates.delete(state);
      }
    });

    await runSequences(commandArbitrary, SEQUENCE_COUNT);

    expect([...unreachedStates]).toEqual([]);
  },
);

it(
  "matches the model under invitations, blocks and operator suspensions",
  { timeout: SEQUENCE_COUNT * SEQUENCE_TIMEOUT_MS },
  async () => {
    let hasReachedRestrictions = false;
    const commandArbitrary = createCommandArbitrary(async (model) => {
      expect(await findInvariantViolations()).toEqual([]);
      await compareJobs(model);

      hasReachedRestrictions ||=
        model.jobs.length > 0 &&
        model.blocks.length > 0 &&
        model.suspendedOperators.size > 0;
    }, MODERATION_DEFINITIONS);

    await runSequences(commandArbitrary, Math.ceil(SEQUENCE_COUNT / 3));

    expect(hasReachedRestrictions).toBe(true);
  },
);
