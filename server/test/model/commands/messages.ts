import { expect } from "vitest";
import { postMessage } from "../../factories/messages.ts";
import { expectOutcome, isEligible, isInProgress } from "../model.ts";

function isChatOpen(model, job, mechanic) {
  return job.status === "posted"
    ? isEligible(model, job, mechanic)
    : job.mechanic === mechanic && isInProgress(job);
}

/** A chat closes some days after payment, which the model does not track. */
const common = {
  weight: 1,
  isApplicable: (job) => job.status !== "paid",
  isTarget: (job) => job.status === "posted" || isInProgress(job),
};

function recordMessage(job, mechanic, response) {
  if (response.ok) {
    job.messageMechanics.push(mechanic);

    const messageCount = job.messageMechanics.filter(
      (other) => other === mechanic,
    ).length;
    expect(response.body).toMatchObject({
      mechanicId: mechanic.id,
      sequence: messageCount,
    });
  }
}

export const messageCommands = {
  sendMechanicMessage: {
    ...common,
    async run({ model, job, mechanic }) {
      const response = await postMessage(mechanic, job);

      expectOutcome(
        response,
        isChatOpen(model, job, mechanic) &&
          !model.suspendedMechanics.has(mechanic),
      );
      recordMessage(job, mechanic, response);
    },
  },

  sendOperatorMessage: {
    ...common,
    async run({ model, job, operator, mechanic }) {
      const isReachable =
        job.mechanic === mechanic ||
        job.messageMechanics.includes(mechanic) ||
        job.quotes.some((quote) => quote.mechanic === mechanic);

      const response = await postMessage(operator, job, {
        mechanicId: mechanic.id,
      });

      expectOutcome(
        response,
        operator === job.operator &&
          isReachable &&
          isChatOpen(model, job, mechanic),
      );
      recordMessage(job, mechanic, response);
    },
  },
};
