import fc from "fast-check";
import { createFaultyService } from "../fault-injection/faulty-service.ts";
import { context, paymentProcessor } from "../support/test-server.ts";
import { billingCommands } from "./commands/billing.ts";
import { dispatchCommands } from "./commands/dispatch.ts";
import { hiringCommands } from "./commands/hiring.ts";
import { messageCommands } from "./commands/messages.ts";
import { moderationCommands } from "./commands/moderation.ts";
import { moneyCommands } from "./commands/money.ts";
import { refundCommands } from "./commands/refunds.ts";
import { replacementCommands } from "./commands/replacements.ts";
import { workCommands } from "./commands/work.ts";
import { pickItem } from "./model.ts";

/**
 * A definition has a relative `weight`, and a `run` function that sends a request, checks the response
 * and updates the model. One that acts on a job also has `isTarget`, which selects the jobs that it is
 * meant for, and may have `isApplicable`, which selects those for which its request can be built.
 */
const COMMAND_DEFINITIONS = {
  ...hiringCommands,
  ...workCommands,
  ...messageCommands,
  ...moneyCommands,
  ...billingCommands,
  ...refundCommands,
  ...dispatchCommands,
  ...replacementCommands,
};

/** Blocks and suspensions keep most jobs from reaching payment, so they run without the money commands. */
export const MODERATION_DEFINITIONS = {
  ...hiringCommands,
  ...workCommands,
  ...messageCommands,
  ...dispatchCommands,
  ...replacementCommands,
  ...moderationCommands,
};

function createWeightedArbitrary(weightedValues) {
  return fc.oneof(
    ...weightedValues.map(([value, weight]) => ({
      arbitrary: fc.constant(value),
      weight,
    })),
  );
}

function createParametersArbitrary(definitions) {
  return fc.record({
    name: createWeightedArbitrary(
      Object.entries(definitions).map(([name, { weight }]) => [name, weight]),
    ),
    // A guided command takes a target job and its parties, so that jobs progress. Any other takes any job and user.
    isGuided: createWeightedArbitrary([
      [true, 4],
      [false, 1],
    ]),
    faultName: createWeightedArbitrary([
      ["none", 4],
      ["request_lost", 1],
      ["reply_lost", 1],
    ]),
    jobIndex: fc.nat(999),
    userIndex: fc.nat(999),
    optionIndex: fc.nat(999),
    amountCents: fc.integer({ min: 100_00, max: 999_99 }),
  });
}

function listCandidateJobs(
  model,
  { isApplicable = () => true, isTarget },
  isGuided,
) {
  return model.jobs.filter(
    (job) => isApplicable(job) && (!isGuided || isTarget(job)),
  );
}

function selectSubjects(model, definition, { isGuided, jobIndex, userIndex }) {
  const job =
    definition.isTarget &&
    pickItem(listCandidateJobs(model, definition, isGuided), jobIndex);
  const parties = isGuided ? job : undefined;

  return {
    job,
    operator: parties?.operator ?? pickItem(model.operators, userIndex),
    mechanic: parties?.mechanic ?? pickItem(model.mechanics, userIndex),
  };
}

/** Generates fast-check commands, each of which awaits `checkState(model)` after it has run. */
export function createCommandArbitrary(
  checkState,
  definitions = COMMAND_DEFINITIONS,
) {
  return createParametersArbitrary(definitions).map((parameters) => {
    const definition = definitions[parameters.name];

    return {
      check: (model) =>
        !definition.isTarget ||
        listCandidateJobs(model, definition, parameters.isGuided).length > 0,

      async run(model) {
        context.paymentProcessor = createFaultyService(
          paymentProcessor,
          () => parameters.faultName,
        );
        const subjects = selectSubjects(model, definition, parameters);
        await definition.run({ model, ...parameters, ...subjects });
        await checkState(model);
      },

      toString: () => `\n${JSON.stringify(parameters)}`,
    };
  });
}
