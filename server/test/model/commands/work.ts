import {
  postChangeDecision,
  postChangeRequest,
} from "../../factories/change-requests.ts";
import {
  postCancellation,
  postStatus,
  WORK_SUMMARY,
} from "../../factories/jobs.ts";
import { deletePause, putPause } from "../../factories/visits.ts";
import { clock } from "../../support/test-server.ts";
import { postponeCharge } from "../billing.ts";
import {
  calculateTotalCents,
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

const UNREACHABLE_CALLOUT_CENTS = 100_00;

const isCancellable = (job) => ["posted", "matched"].includes(job.status);
const isOpenToChanges = (job) =>
  isInProgress(job) && !hasPendingChange(job) && !hasPendingPayment(job);

/** An unitemized addition, a second visit, or a credit for all the parts if there are any. */
function pickAddition(job, amountCents, optionIndex) {
  const createLines = (cents) => [
    { description: "Coupling", amountCents: cents },
  ];

  return pickItem(
    [
      { addHours: 2, addCalloutCents: 0, addPartsCents: amountCents },
      {
        addHours: 0,
        addCalloutCents: 150_00,
        addPartsCents: 0,
        partsLines: createLines(amountCents),
      },
      {
        addHours: 0,
        addCalloutCents: 0,
        addPartsCents: 0,
        partsLines: createLines(-job.partsCents || amountCents),
      },
    ],
    optionIndex,
  );
}

async function withdrawChange(model, job) {
  const change = job.lastChange;

  const response = await postChangeDecision(job.mechanic, change, "withdraw");

  expectOutcome(
    response,
    isActiveMechanic(model, job, job.mechanic) &&
      ["pending", "withdrawn"].includes(change.status),
  );
  if (response.ok && hasPendingChange(job)) {
    change.status = "withdrawn";
    postponeCharge(job);
  }
}

/** "Could not reach the aircraft" replaces any pending change with one that leaves the call-out, if that lowers the total. */
function proposeCalloutReduction(model, job, changeRequestId) {
  const reducedJob = {
    ...job,
    serviceCents: UNREACHABLE_CALLOUT_CENTS,
    partsCents: 0,
  };

  if (
    calculateTotalCents(model, reducedJob) < calculateTotalCents(model, job)
  ) {
    job.lastChange = {
      id: changeRequestId,
      status: "pending",
      createdAt: clock.now(),
      isCalloutReduction: true,
      addHours: 0,
      addCalloutCents: UNREACHABLE_CALLOUT_CENTS - job.serviceCents,
      partsCents: -job.partsCents,
    };
  }
}

async function pauseOrResume(model, job, mechanic, optionIndex) {
  const response = await pickItem([putPause, deletePause], optionIndex)(
    mechanic,
    job,
  );

  expectOutcome(
    response,
    isActiveMechanic(model, job, mechanic) && job.status === "working",
  );
}

export const workCommands = {
  changeStatus: {
    weight: 18,
    isTarget: (job) => job.status in NEXT_STATUSES,
    async run({ model, job, mechanic, isGuided, optionIndex, amountCents }) {
      const nextStatus = NEXT_STATUSES[job.status];
      const status = isGuided
        ? nextStatus
        : pickItem(Object.values(NEXT_STATUSES), optionIndex);
      const isRepeat = job.statusHistory.includes(status);
      const isUnreachable = status === "done" && amountCents % 9 === 0;

      if (status === "done") {
        await pauseOrResume(model, job, mechanic, optionIndex);
      }

      const response = await postStatus(mechanic, job, {
        status,
        workSummary: WORK_SUMMARY,
        ...(isUnreachable && {
          repairOutcome: "could_not_reach",
          calloutCents: UNREACHABLE_CALLOUT_CENTS,
        }),
      });

      expectOutcome(
        response,
        isActiveMechanic(model, job, mechanic) &&
          (status === nextStatus || isRepeat),
      );
      if (response.ok && !isRepeat) {
        setJobStatus(job, status);
        if (isUnreachable) {
          proposeCalloutReduction(
            model,
            job,
            response.body.pendingChangeRequestId,
          );
        }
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
    async run({ model, job, mechanic, amountCents, optionIndex }) {
      const addition = pickAddition(job, amountCents, optionIndex);
      const partsCents =
        addition.partsLines?.[0].amountCents ?? addition.addPartsCents;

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
          partsCents,
        };
      }
    },
  },

  decideChange: {
    weight: 5,
    isApplicable: (job) => job.lastChange !== null,
    isTarget: hasPendingChange,
    async run({ model, job, operator, optionIndex, amountCents }) {
      const change = job.lastChange;
      const [action, status] = pickItem(
        [
          ["approve", "approved"],
          ["decline", "declined"],
        ],
        optionIndex,
      );

      const isWithdrawnFirst =
        action === "decline" &&
        operator === job.operator &&
        amountCents % 2 === 0;
      if (isWithdrawnFirst) {
        await withdrawChange(model, job);
      }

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
          job.serviceCents +=
            change.addHours * job.rateCents + change.addCalloutCents;
          job.partsCents += change.partsCents;
        } else {
          postponeCharge(job);
        }
      }
    },
  },
};
