import { addBlock, removeBlock } from "../../factories/blocks.ts";
import {
  postInvitation,
  postOperatorDecision,
} from "../../factories/dispatch.ts";
import { getSuccessBody } from "../../support/clients.ts";
import {
  expectOutcome,
  isCandidate,
  pickItem,
  setJobStatus,
  withdrawQuotes,
} from "../model.ts";

const isPosted = (job) => job.status === "posted";

function getBlockedUser({ operator, mechanic, blocker }) {
  return blocker === operator ? mechanic : operator;
}

export const moderationCommands = {
  inviteMechanic: {
    weight: 1,
    isTarget: isPosted,
    async run({ model, job, mechanic }) {
      const response = await postInvitation(model.dispatcher, job, mechanic);

      expectOutcome(
        response,
        isPosted(job) && isCandidate(model, job, mechanic),
      );
      if (response.ok) {
        job.decliningMechanics = job.decliningMechanics.filter(
          (other) => other !== mechanic,
        );
      }
    },
  },

  addBlock: {
    weight: 1,
    async run({ model, operator, mechanic, optionIndex }) {
      const block = {
        operator,
        mechanic,
        blocker: pickItem([operator, mechanic], optionIndex),
      };

      await addBlock(block.blocker, getBlockedUser(block));

      model.blocks.push(block);
      for (const job of model.jobs) {
        if (job.operator === operator && isPosted(job)) {
          withdrawQuotes(job, mechanic);
        }
      }
    },
  },

  removeBlocks: {
    weight: 2,
    async run({ model }) {
      for (const block of model.blocks.splice(0)) {
        await removeBlock(block.blocker, getBlockedUser(block));
      }
    },
  },

  suspendOperator: {
    weight: 1,
    async run({ model, operator }) {
      await getSuccessBody(
        postOperatorDecision(model.dispatcher, operator, "suspend"),
      );

      model.suspendedOperators.add(operator);
      for (const job of model.jobs) {
        if (job.operator === operator && isPosted(job)) {
          setJobStatus(job, "cancelled");
        }
      }
    },
  },

  reinstateOperators: {
    weight: 5,
    async run({ model }) {
      for (const operator of model.suspendedOperators) {
        await getSuccessBody(
          postOperatorDecision(model.dispatcher, operator, "reinstate"),
        );
      }

      model.suspendedOperators.clear();
    },
  },
};
