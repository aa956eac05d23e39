import {
  patchJob,
  postAcceptance,
  postDecline,
  postJob,
} from "../../factories/jobs.ts";
import { postQuote } from "../../factories/quotes.ts";
import { context } from "../../support/test-server.ts";
import { hasOverdueJob } from "../billing.ts";
import {
  createModelJob,
  expectOutcome,
  isActiveMechanic,
  isAtAogLimit,
  isEligible,
  pickItem,
  setJobStatus,
  withdrawQuotes,
} from "../model.ts";

const isOpenToAccept = (job) =>
  job.status === "posted" && job.mode === "budget";
const isOpenToQuotes = (job) => job.status === "posted" && job.mode === "open";

async function addJob(model, operator, values) {
  const isPaidDirectly = context.paymentProcessor === undefined;

  const response = await postJob(operator, values);

  expectOutcome(
    response,
    !hasOverdueJob(model, operator) && !model.suspendedOperators.has(operator),
  );
  if (response.ok) {
    model.jobs.push({
      ...createModelJob(response.body, operator),
      isPaidDirectly,
      isBackedByCard: model.savedCards.has(operator) && !isPaidDirectly,
    });
  }
}

export const hiringCommands = {
  postBudgetJob: {
    weight: 3,
    run: ({ model, operator, amountCents }) =>
      addJob(model, operator, { budgetCents: amountCents }),
  },

  postDirectJob: {
    weight: 1,
    run({ model, operator, amountCents }) {
      context.paymentProcessor = undefined;
      return addJob(model, operator, { budgetCents: amountCents });
    },
  },

  postOpenJob: {
    weight: 3,
    run: ({ model, operator }) =>
      addJob(model, operator, { mode: "open", budgetCents: null }),
  },

  raiseBudget: {
    weight: 1,
    isTarget: isOpenToAccept,
    async run({ job, amountCents }) {
      const budgetCents = job.serviceCents + amountCents;

      const response = await patchJob(job.operator, job, { budgetCents });

      expectOutcome(response, isOpenToAccept(job));
      if (response.ok) {
        job.serviceCents = budgetCents;
        job.decliningMechanics = [];
      }
    },
  },

  switchToQuotes: {
    weight: 1,
    isTarget: isOpenToAccept,
    async run({ job }) {
      const isSwitch = isOpenToAccept(job);

      const response = await patchJob(job.operator, job, { mode: "open" });

      expectOutcome(response, isSwitch || job.mode === "open");
      if (isSwitch) {
        Object.assign(job, {
          mode: "open",
          serviceCents: null,
          decliningMechanics: [],
        });
      }
    },
  },

  declineJob: {
    weight: 1,
    isTarget: (job) => job.status === "posted",
    async run({ model, job, mechanic }) {
      const isRepeat = job.decliningMechanics.includes(mechanic);
      const isDecline =
        job.status === "posted" && isEligible(model, job, mechanic);

      const response = await postDecline(mechanic, job);

      expectOutcome(response, isDecline || isRepeat);
      if (isDecline) {
        job.decliningMechanics.push(mechanic);
        withdrawQuotes(job, mechanic);
      }
    },
  },

  acceptJob: {
    weight: 6,
    isTarget: isOpenToAccept,
    async run({ model, job, mechanic }) {
      const isRepeat =
        isActiveMechanic(model, job, mechanic) && job.status !== "cancelled";
      const isMatch =
        isOpenToAccept(job) &&
        isEligible(model, job, mechanic) &&
        !isAtAogLimit(model, mechanic);

      const response = await postAcceptance(mechanic, job);

      expectOutcome(response, isMatch || isRepeat);
      if (isMatch) {
        job.mechanic = mechanic;
        setJobStatus(job, "matched");
      }
    },
  },

  offerQuote: {
    weight: 6,
    isTarget: isOpenToQuotes,
    async run({ model, job, mechanic, amountCents }) {
      const response = await postQuote(mechanic, job, {
        hours: 2,
        rateCents: amountCents,
        calloutCents: 7_500,
        partsLines: [{ description: "Tire", amountCents: 30_000 }],
      });

      expectOutcome(
        response,
        isOpenToQuotes(job) && isEligible(model, job, mechanic),
      );
      if (response.ok) {
        withdrawQuotes(job, mechanic);
        job.quotes.push({
          id: response.body.id,
          status: "offered",
          mechanic,
          terms: {
            rateCents: amountCents,
            serviceCents: 2 * amountCents + 7_500,
            partsCents: 30_000,
          },
        });
      }
    },
  },

  hireQuote: {
    weight: 5,
    isApplicable: (job) => job.quotes.length > 0,
    isTarget: isOpenToQuotes,
    async run({ model, job, optionIndex }) {
      const quote = pickItem(job.quotes, optionIndex);
      const isMatch =
        isOpenToQuotes(job) &&
        quote.status === "offered" &&
        !hasOverdueJob(model, job.operator) &&
        !isAtAogLimit(model, quote.mechanic);

      const response = await job.operator.client.post(
        `/quotes/${quote.id}/hire`,
      );

      expectOutcome(response, isMatch || quote.status === "hired");
      if (isMatch) {
        quote.status = "hired";
        Object.assign(job, quote.terms, { mechanic: quote.mechanic });
        setJobStatus(job, "matched");
      }
    },
  },
};
