import type { Actor, TeamPermission } from "../../actor.ts";
import type { UserRole } from "../../db/schema/users.ts";
import { LIMITS } from "../../limits.ts";
import { ACCOUNT_SUSPENDED } from "../accounts/suspension.ts";
import {
  requireCondition,
  requireMechanic,
  requireMode,
  requireNoPayment,
  requireNoPendingChange,
  requirePosted,
  requireStatus,
  requireTransition,
  type ActionCheck,
} from "./action-checks.ts";
import { isChatWritable } from "./chat-window.ts";
import type { JobAction } from "./job-action.ts";
import type { JobState } from "./job-state.ts";
import {
  BEFORE_ARRIVAL_STATUSES,
  IN_PROGRESS_STATUSES,
  UNDER_WAY_STATUSES,
} from "./lifecycle.ts";
import { findPause } from "./pause.ts";
import { isUnrepaired } from "./repair-outcomes.ts";

interface ActionRule {
  roles: UserRole[];
  /** What an operator's team role must allow. Without it, every member may. */
  permission?:
    TeamPermission | ((job: JobState, actor: Actor) => TeamPermission);
  /** The first check that fails gives the refusal. */
  checks: ActionCheck[];
}

const PARTY_ROLES: UserRole[] = ["operator", "mechanic"];

const CHAT_READ_ONLY = {
  code: "chat_read_only",
  title: "This chat is closed to new messages",
};

const requireChangeDecided = requireNoPendingChange(
  "Approve or decline the change request before you pay",
);

const requirePendingChange = requireCondition(
  ({ job }) => job.pendingChangeRequestId !== null,
);

const requireNoReplacement = requireCondition(
  ({ job }) => job.nextJobId === null,
  { code: "job_replaced", title: "This job already has a replacement" },
);

/** Crew may cancel only a job that they posted, and only until it has a mechanic. */
function getCancelPermission(job: JobState, actor: Actor): TeamPermission {
  return job.postedById === actor.id && job.mechanicId === null
    ? "request_work"
    : "approve_work";
}

/** Posting a job with a budget commits the account to that amount. */
function getPostPermission(job: JobState): TeamPermission {
  return job.mode === "budget" ? "approve_work" : "request_work";
}

const requireActiveAccount = requireCondition(
  ({ job }) => !job.isOperatorSuspended,
  ACCOUNT_SUSPENDED,
);

/** Who may do what to a job, and when. It assumes that the actor may see the job. */
export const ACTION_RULES: Record<JobAction, ActionRule> = {
  accept: {
    roles: ["mechanic"],
    checks: [requirePosted, requireMode("budget", "This job takes quotes")],
  },
  quote: {
    roles: ["mechanic"],
    checks: [
      requirePosted,
      requireMode("open", "This job has a set budget and takes no quotes"),
    ],
  },
  decline: { roles: ["mechanic"], checks: [requirePosted] },
  edit: {
    roles: ["operator"],
    permission: "request_work",
    checks: [requirePosted],
  },
  hire: {
    roles: ["operator"],
    permission: "approve_work",
    checks: [
      requireTransition("matched"),
      requireMode("open", "This job has a set budget and takes no quotes"),
    ],
  },
  raise_budget: {
    roles: ["operator"],
    permission: "approve_work",
    checks: [
      requirePosted,
      requireMode("budget", "A job that is open for quotes has no budget"),
    ],
  },
  cancel: {
    roles: PARTY_ROLES,
    permission: getCancelPermission,
    checks: [requireTransition("cancelled")],
  },
  repost: {
    roles: ["operator"],
    permission: "request_work",
    checks: [
      requireActiveAccount,
      requireStatus(["expired", "cancelled"]),
      requireNoReplacement,
    ],
  },
  replace_mechanic: {
    roles: ["operator"],
    permission: getPostPermission,
    checks: [
      requireActiveAccount,
      requireStatus(UNDER_WAY_STATUSES),
      requireCondition(({ job }) => !job.hasMechanicAccess, {
        code: "mechanic_available",
        title: "Your mechanic is available and can finish this job",
      }),
      requireNoReplacement,
    ],
  },
  change_on_site_member: {
    roles: ["operator"],
    permission: "request_work",
    checks: [
      requireStatus(["posted", "matched", ...UNDER_WAY_STATUSES]),
      requireCondition(({ job }) => job.hasTeam, {
        code: "no_team",
        title: "Invite someone to your team first",
      }),
    ],
  },

  change_arrival: {
    roles: ["mechanic"],
    checks: [requireStatus(BEFORE_ARRIVAL_STATUSES)],
  },
  mark_en_route: {
    roles: ["mechanic"],
    checks: [requireTransition("en_route")],
  },
  mark_working: { roles: ["mechanic"], checks: [requireTransition("working")] },
  pause: { roles: ["mechanic"], checks: [requireStatus(["working"])] },
  resume: {
    roles: ["mechanic"],
    checks: [requireCondition(({ job }) => findPause(job) !== null)],
  },
  mark_done: { roles: ["mechanic"], checks: [requireTransition("done")] },
  attach_logbook_photo: {
    roles: ["mechanic"],
    checks: [requireStatus(["done", "paid"])],
  },
  share_location: {
    roles: ["mechanic"],
    checks: [requireStatus(["en_route"])],
  },

  open_chat: {
    roles: PARTY_ROLES,
    permission: "chat",
    checks: [requireMechanic],
  },
  send_message: {
    roles: PARTY_ROLES,
    permission: "chat",
    checks: [
      requireMechanic,
      requireCondition(
        ({ job, now }) => isChatWritable(job, job.hasDeletedParty, now),
        CHAT_READ_ONLY,
      ),
    ],
  },
  send_question: {
    roles: PARTY_ROLES,
    permission: "chat",
    checks: [requireStatus(["posted"], CHAT_READ_ONLY)],
  },

  request_change: {
    roles: ["mechanic"],
    checks: [
      requireStatus(IN_PROGRESS_STATUSES),
      requireNoPendingChange(
        "The operator has not answered your last change request yet",
      ),
      requireCondition(
        ({ job }) => job.changeRequestCount < LIMITS.maxChangeRequestsPerJob,
        {
          code: "too_many_change_requests",
          title: `A job can have at most ${LIMITS.maxChangeRequestsPerJob} change requests`,
        },
      ),
      requireNoPayment("The operator has already started paying for this job"),
    ],
  },
  withdraw_change: { roles: ["mechanic"], checks: [requirePendingChange] },
  decide_change: {
    roles: ["operator"],
    permission: "approve_work",
    checks: [requirePendingChange],
  },

  pay: {
    roles: ["operator"],
    permission: "pay",
    checks: [requireStatus(IN_PROGRESS_STATUSES), requireChangeDecided],
  },
  charge_card: {
    roles: ["operator"],
    permission: "pay",
    checks: [
      requireTransition("paid"),
      requireCondition(({ job }) => !job.isPaidDirectly, {
        code: "paid_directly",
        title: "Pay your mechanic directly for this job",
      }),
      requireChangeDecided,
      requireNoPayment("Your payment for this job is still being confirmed"),
    ],
  },
  confirm_charge: {
    roles: ["operator"],
    permission: "pay",
    checks: [requireCondition(({ job }) => job.confirmationUrl !== null)],
  },
  confirm_direct_payment: {
    roles: ["mechanic", "dispatcher"],
    checks: [
      requireCondition(({ job }) => job.isPaidDirectly, {
        code: "paid_by_card",
        title: "The operator pays for this job by card",
      }),
      requireTransition("paid"),
      requireNoPendingChange(
        "The operator has not answered the change request yet",
      ),
    ],
  },
  review: {
    roles: ["operator"],
    permission: "approve_work",
    checks: [
      requireStatus(["paid"], {
        code: "job_not_paid",
        title: "You can review a job once it is paid",
      }),
      requireCondition(({ job }) => job.reviewStars === null, {
        code: "already_reviewed",
        title: "You have already reviewed this job",
      }),
    ],
  },
  view_summary: {
    roles: PARTY_ROLES,
    checks: [
      requireCondition(({ job }) => job.doneAt !== null, {
        code: "job_not_done",
        title: "The summary is ready once the work is done",
      }),
    ],
  },
  post_follow_up: {
    roles: ["operator"],
    permission: "request_work",
    checks: [
      requireActiveAccount,
      requireCondition(({ job }) => isUnrepaired(job.repairOutcome)),
    ],
  },
  report_incident: {
    roles: PARTY_ROLES,
    permission: "request_work",
    checks: [
      requireCondition(
        ({ job, status, role }) =>
          job.mechanicId !== null ||
          (role === "operator" && status === "posted"),
      ),
    ],
  },

  alert_again: { roles: ["dispatcher"], checks: [requirePosted] },
  invite: { roles: ["dispatcher"], checks: [requirePosted] },
  complete: { roles: ["dispatcher"], checks: [requireTransition("done")] },
  close: {
    roles: ["dispatcher"],
    checks: [
      requireTransition("cancelled"),
      requireNoPayment("A payment for this job is still being confirmed"),
    ],
  },
  refund: {
    roles: ["dispatcher"],
    checks: [
      requireCondition(({ job }) => job.paymentStatus === "captured", {
        code: "payment_not_captured",
        title: "This job has no completed payment to refund",
      }),
      requireCondition(({ job }) => !job.isPaidDirectly, {
        code: "paid_directly",
        title:
          "The mechanic was paid directly, so Rampside has nothing to refund",
      }),
    ],
  },
};
