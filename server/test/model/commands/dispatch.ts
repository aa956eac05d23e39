import { postDecision } from "../../factories/applications.ts";
import { WORK_SUMMARY } from "../../factories/jobs.ts";
import { getSuccessBody } from "../../support/clients.ts";
import {
  expectOutcome,
  hasPendingPayment,
  isInProgress,
  setJobStatus,
  withdrawQuotes,
} from "../model.ts";
import { addReplacement } from "./replacements.ts";

const reason = "The mechanic cannot be reached.";

export const dispatchCommands = {
  closeJob: {
    weight: 1,
    isTarget: isInProgress,
    async run({ model, job, optionIndex }) {
      const repost = isInProgress(job) && optionIndex % 2 === 0;

      const response = await model.dispatcher.client
        .post(`/dispatch/jobs/${job.id}/close`)
        .send({ reason, repost });

      expectOutcome(
        response,
        !["paid", "expired"].includes(job.status) && !hasPendingPayment(job),
      );
      if (response.ok) {
        setJobStatus(job, "cancelled");
      }
      if (response.ok && repost) {
        await addReplacement(model, job);
      }
    },
  },

  completeJob: {
    weight: 1,
    isTarget: (job) => job.status === "working",
    async run({ model, job }) {
      const response = await model.dispatcher.client
        .post(`/dispatch/jobs/${job.id}/complete`)
        .send({ reason, workSummary: WORK_SUMMARY });

      expectOutcome(
        response,
        job.status === "working" || job.statusHistory.includes("done"),
      );
      if (job.status === "working") {
        setJobStatus(job, "done");
      }
    },
  },

  suspendMechanic: {
    weight: 1,
    async run({ model, mechanic }) {
      await getSuccessBody(
        postDecision(model.dispatcher, mechanic, "suspend", { reason }),
      );

      model.suspendedMechanics.add(mechanic);
      for (const job of model.jobs) {
        withdrawQuotes(job, mechanic);
        if (
          job.mechanic === mechanic &&
          ["matched", "en_route"].includes(job.status)
        ) {
          setJobStatus(job, "cancelled");
          await addReplacement(model, job);
        }
      }
    },
  },

  reinstateMechanic: {
    weight: 4,
    async run({ model, mechanic }) {
      await getSuccessBody(
        postDecision(model.dispatcher, mechanic, "reinstate"),
      );

      model.suspendedMechanics.delete(mechanic);
    },
  },
};
