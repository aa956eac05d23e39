import {
  postChangeDecision,
  postChangeRequest,
} from "../../factories/change-requests.ts";
import {
  postCancellation,
  postStatus,
  WORK_SUMMARY,
} from "../../factories/jobs.ts";
import { clock } from "../../support/test-server.ts";
import {
  expectOutcome,
  hasPendingChange,
  hasPendingPayment,
  isActiveMechanic,
  isInProgress,
  pickItem,
  restartBilling,
  setJobStatus,
} from "../model.ts";
import { addReplacement } from "./replacements.ts";

const NEXT_STATUSES = {
  matched: "en_route",
  en_route: "working",
  working: "done",
};

const isCancellable = (job) => ["posted", "matched"].includes(job.status);
const isOpenToChanges = (job) =>
  isInProgress(job) && !hasPendingChange(job) && !hasPendingPayment(job);

export const workCommands = {
  changeStatus: {
    weight: 18,
    isTarget: (job) => job.status in NEXT_STATUSES,
    async run({ model, job, mechanic, isGuided, optionIndex }) {
      const nextStatus = NEXT_STATUSES[job.status];
      const status = isGuided
        ? nextStatus
        : pickItem(Object.values(NEXT_STATUSES), optionIndex);
      const isRepeat = job.statusHistory.includes(status);

      const response = await postStatus(mechanic, job, {
        status,
        workSummary: WORK_SUMMARY,
      });

      expectOutcome(
        response,
        isActiveMechanic(model, job, mechanic) &&
          (status === nextStatus || isRepeat),
      );
      if (response.ok && !isRepeat) {
        setJobStatus(job, status);
      }
    },
  },

  cancelJob: {
    weight: 1,
    isTarget: isCancellable,
    async run({ model, job, operator, mechanic, optionIndex }) {
      const user = pickItem([operator, mechanic], optionIndex);
      const isParty =
        user === job.operator || isActiveMechanic(model, job, user);
      const isReplaced = job.status === "matched" && user === job.mechanic;

      const response = await postCancellation(user, job, "Plans changed.");

      expectOutcome(
        response,
        isParty && (isCancellable(job) || job.status === "cancelled"),
      );
      if (response.ok) {
        setJobStatus(job, "cancelled");
      }
      if (response.ok && isReplaced) {
        await addReplacement(model, job);
      }
    },
  },

  requestChange: {
    weight: 3,
    isTarget: isInProgress,
    async run({ model, job, mechanic, amountCents }) {
      const addition = { addHours: 2, addPartsCents: amountCents };

      const response = await postChangeRequest(mechanic, job, addition);

      expectOutcome(
        response,
        isActiveMechanic(model, job, mechanic) && isOpenToChanges(job),
      );
      if (response.ok) {
        job.lastChange = {
          id: response.body.id,
          status: "pending",
          createdAt: clock.now(),
          ...addition,
        };
      }
    },
  },

  decideChange: {
    weight: 5,
    isApplicable: (job) => job.lastChange !== null,
    isTarget: hasPendingChange,
    async run({ job, operator, optionIndex }) {
      const change = job.lastChange;
      const [action, status] = pickItem(
        [
          ["approve", "approved"],
          ["decline", "declined"],
        ],
        optionIndex,
      );

      const response = await postChangeDecision(operator, change, action);

      expectOutcome(
        response,
        operator === job.operator &&
          ["pending", status].includes(change.status),
      );
      if (response.ok && hasPendingChange(job)) {
        change.status = status;
        if (status === "approved") {
          restartBilling(job);
          job.serviceCents += change.addHours * job.rateCents;
          job.partsCents += change.addPartsCents;
        }
      }
    },
  },
};
