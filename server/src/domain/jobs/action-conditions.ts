import { LIMITS } from "../../limits.ts";
import { ACCOUNT_SUSPENDED } from "../accounts/suspension.ts";
import {
  requireCondition,
  requireMode,
  requireNoPendingChange,
  requireStatus,
} from "./action-checks.ts";
import { isChatWritable } from "./chat-window.ts";
import { findPause } from "./pause.ts";
import { isUnrepaired } from "./repair-outcomes.ts";

// The named checks of `ACTION_RULES`, each with its refusal.

const CHAT_READ_ONLY = {
  code: "chat_read_only",
  title: "This chat is closed to new messages",
};

export const requireChangeDecided = requireNoPendingChange(
  "Approve or decline the change request before you pay",
);

export const requirePendingChange = requireCondition(
  ({ job }) => job.pendingChangeRequestId !== null,
);

export const requireNoReplacement = requireCondition(
  ({ job }) => job.nextJobId === null,
  { code: "job_replaced", title: "This job already has a replacement" },
);

export const requireActiveAccount = requireCondition(
  ({ job }) => !job.isOperatorSuspended,
  ACCOUNT_SUSPENDED,
);

export const requireUnavailableMechanic = requireCondition(
  ({ job }) => !job.hasMechanicAccess,
  {
    code: "mechanic_available",
    title: "Your mechanic is available and can finish this job",
  },
);

export const requireTeam = requireCondition(({ job }) => job.hasTeam, {
  code: "no_team",
  title: "Invite someone to your team first",
});

export const requirePause = requireCondition(
  ({ job }) => findPause(job) !== null,
);

export const requireWritableChat = requireCondition(
  ({ job, now }) => isChatWritable(job, job.hasDeletedParty, now),
  CHAT_READ_ONLY,
);

export const requireChangeRequestQuota = requireCondition(
  ({ job }) => job.changeRequestCount < LIMITS.maxChangeRequestsPerJob,
  {
    code: "too_many_change_requests",
    title: `A job can have at most ${LIMITS.maxChangeRequestsPerJob} change requests`,
  },
);

export const requireCardPayment = requireCondition(
  ({ job }) => !job.isPaidDirectly,
  {
    code: "paid_directly",
    title: "Pay your mechanic directly for this job",
  },
);

export const requireUnconfirmedCharge = requireCondition(
  ({ job }) => job.confirmationUrl !== null,
);

export const requireDirectPayment = requireCondition(
  ({ job }) => job.isPaidDirectly,
  {
    code: "paid_by_card",
    title: "The operator pays for this job by card",
  },
);

export const requireNoReview = requireCondition(
  ({ job }) => job.reviewStars === null,
  {
    code: "already_reviewed",
    title: "You have already reviewed this job",
  },
);

export const requireDoneWork = requireCondition(
  ({ job }) => job.doneAt !== null,
  {
    code: "job_not_done",
    title: "The summary is ready once the work is done",
  },
);

export const requireUnrepairedAircraft = requireCondition(({ job }) =>
  isUnrepaired(job.repairOutcome),
);

export const requireReportableJob = requireCondition(
  ({ job, status, role }) =>
    job.mechanicId !== null || (role === "operator" && status === "posted"),
);

export const requireCapturedPayment = requireCondition(
  ({ job }) => job.paymentStatus === "captured",
  {
    code: "payment_not_captured",
    title: "This job has no completed payment to refund",
  },
);

export const requireRefundableMethod = requireCondition(
  ({ job }) => !job.isPaidDirectly,
  {
    code: "paid_directly",
    title: "The mechanic was paid directly, so Rampside has nothing to refund",
  },
);

export const requireOpenQuestions = requireStatus(["posted"], CHAT_READ_ONLY);

export const requireOpenMode = requireMode(
  "open",
  "This job has a set budget and takes no quotes",
);

export const requirePaidJob = requireStatus(["paid"], {
  code: "job_not_paid",
  title: "You can review a job once it is paid",
});
