import { fetchJob } from "../../factories/jobs.ts";
import { createArrivalTime } from "../../factories/quotes.ts";
import { postReplacement, putArrival } from "../../factories/replacements.ts";
import { createModelJob, expectOutcome, isActiveMechanic } from "../model.ts";

const isBeforeArrival = (job) => ["matched", "en_route"].includes(job.status);

/** Adds the replacement that the server must have posted for `job`, unless the model has it or the account is suspended. */
export async function addReplacement(model, job) {
  if (job.replacement || model.suspendedOperators.has(job.operator)) {
    return;
  }

  const { operator, mode } = job;
  const { nextJobId: id } = await fetchJob(operator, job);
  const { expiresAt } = await fetchJob(operator, { id });
  const budgetCents = mode === "budget" ? job.serviceCents : null;

  job.replacement = {
    ...createModelJob({ id, mode, budgetCents, expiresAt }, operator),
    isPaidDirectly: job.isPaidDirectly,
    isBackedByCard: job.isBackedByCard && model.savedCards.has(operator),
    formerMechanics: [...job.formerMechanics, job.mechanic],
  };
  model.jobs.push(job.replacement);
}

export const replacementCommands = {
  replaceMechanic: {
    weight: 2,
    isTarget: (job) => job.status === "working",
    async run({ model, job, operator }) {
      const isReplaceable =
        job.status === "working" &&
        model.suspendedMechanics.has(job.mechanic) &&
        !model.suspendedOperators.has(job.operator);

      const response = await postReplacement(operator, job);

      expectOutcome(
        response,
        operator === job.operator &&
          (isReplaceable || job.replacement !== null),
      );
      if (response.ok) {
        await addReplacement(model, job);
      }
    },
  },

  changeArrival: {
    weight: 1,
    isTarget: isBeforeArrival,
    async run({ model, job, mechanic, amountCents }) {
      const etaAt = createArrivalTime(amountCents / 100);

      const response = await putArrival(mechanic, job, etaAt);

      expectOutcome(
        response,
        isActiveMechanic(model, job, mechanic) && isBeforeArrival(job),
      );
    },
  },
};
