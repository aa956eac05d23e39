import fc from "fast-check";
import { expect, it } from "vitest";
import { MONDAY_NOON } from "../factories/payouts.ts";
import {
  clock,
  context,
  paymentProcessor,
  resetDatabase,
} from "../support/test-server.ts";
import {
  createCommandArbitrary,
  MODERATION_DEFINITIONS,
} from "./command-arbitrary.ts";
import {
  compareJobs,
  compareListedEarnings,
  trackEarnings,
} from "./compare-state.ts";
import { findInvariantViolations } from "./invariants.ts";
import { createModel } from "./model.ts";
import { listCurrentStates, REQUIRED_STATES } from "./required-states.ts";

const SEED = Number(process.env.MODEL_SEED ?? 1);
const SEQUENCE_COUNT = Number(process.env.MODEL_SEQUENCE_COUNT ?? 8);
const MAX_EXTRA_SEQUENCE_COUNT = 40;
const MAX_COMMAND_COUNT = 400;
const SEQUENCE_TIMEOUT_MS = 40_000;
const TEST_TIMEOUT_MS =
  (SEQUENCE_COUNT + MAX_EXTRA_SEQUENCE_COUNT) * SEQUENCE_TIMEOUT_MS;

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

async function runSequences(commandArbitrary, sequenceCount, seed) {
  const sequenceArbitrary = fc.commands([commandArbitrary], {
    maxCommands: MAX_COMMAND_COUNT,
    size: "max",
  });

  // Shrinking would replay hundreds of sequences, so a failure reports its sequence as generated.
  await fc.assert(fc.asyncProperty(sequenceArbitrary, runSequence), {
    seed,
    numRuns: sequenceCount,
    unbiased: true,
    endOnFailure: true,
  });
}

/** Another seed or command weight can miss a rare state. Sequences with the following seeds then run until `isCovered()`. */
async function runUntilCovered(commandArbitrary, minSequenceCount, isCovered) {
  await runSequences(commandArbitrary, minSequenceCount, SEED);

  for (
    let offset = 1;
    offset <= MAX_EXTRA_SEQUENCE_COUNT && !isCovered();
    offset++
  ) {
    await runSequences(commandArbitrary, 1, SEED + offset);
  }
}

it(
  "matches the model after every step of random command sequences",
  { timeout: TEST_TIMEOUT_MS },
  async () => {
    const unreachedStates = new Set(REQUIRED_STATES);
    const commandArbitrary = createCommandArbitrary(async (model) => {
      expect(await findInvariantViolations()).toEqual([]);
      await compareJobs(model);
      await trackEarnings(model);

      for (const state of await listCurrentStates(model)) {
        unreachedStates.delete(state);
      }
    });

    await runUntilCovered(
      commandArbitrary,
      SEQUENCE_COUNT,
      () => unreachedStates.size === 0,
    );

    expect([...unreachedStates]).toEqual([]);
  },
);

it(
  "matches the model under invitations, blocks and operator suspensions",
  { timeout: TEST_TIMEOUT_MS },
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

    await runUntilCovered(
      commandArbitrary,
      Math.ceil(SEQUENCE_COUNT / 3),
      () => hasReachedRestrictions,
    );

    expect(hasReachedRestrictions).toBe(true);
  },
);
