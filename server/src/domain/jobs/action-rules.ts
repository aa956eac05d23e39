import type { Actor, TeamPermission } from "../../actor.ts";
import type { UserRole } from "../../db/schema/users.ts";
import {
  requireMechanic,
  requireMode,
  requireNoPayment,
  requireNoPendingChange,
  requirePosted,
  requireStatus,
  requireTransition,
  type ActionCheck,
} from "./action-checks.ts";
import {
  requireActiveAccount,
  requireCapturedPayment,
  requireCardPayment,
  requireChangeDecided,
  requireChangeRequestQuota,
  requireDirectPayment,
  requireDoneWork,
  requireNoReplacement,
  requireNoReview,
  requireOpenMode,
  requireOpenQuestions,
  requirePaidJob,
  requirePause,
  requirePendingChange,
  requireRefundableMethod,
  requireReportableJob,
  requireTeam,
  requireUnavailableMechanic,
  requireUnconfirmedCharge,
  requireUnrepairedAircraft,
  requireWritableChat,
} from "./action-conditions.ts";
import type { JobAction } from "./job-action.ts";
import type { JobState } from "./job-state.ts";
import {
  BEFORE_ARRIVAL_STATUSES,
  IN_PROGRESS_STATUSES,
  UNDER_WAY_STATUSES,
} from "./lifecycle.ts";

interface ActionRule {
  roles: UserRole[];
  /** What an operator's team role must allow. Without it, every member may. */
  permission?:
    TeamPermission | ((job: JobState, actor: Actor) => TeamPermission);
  /** The first check that fails gives the refusal. */
  checks: ActionCheck[];
}

const PARTY_ROLES: UserRole[] = ["operator", "mechanic"];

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

/** Who may do what to a job, and when. It assumes that the actor may see the job. */
export const ACTION_RULES: Record<JobAction, ActionRule> = {
  accept: {
    roles: ["mechanic"],
    checks: [requirePosted, requireMode("budget", "This job takes quotes")],
  },
  quote: {
    roles: ["mechanic"],
    checks: [requirePosted, requireOpenMode],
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
    checks: [requireTransition("matched"), requireOpenMode],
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
      requireUnavailableMechanic,
      requireNoReplacement,
    ],
  },
  change_on_site_member: {
    roles: ["operator"],
    permission: "request_work",
    checks: [
      requireStatus(["posted", "matched", ...UNDER_WAY_STATUSES]),
      requireTeam,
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
  resume: { roles: ["mechanic"], checks: [requirePause] },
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
    checks: [requireMechanic, requireWritableChat],
  },
  send_question: {
    roles: PARTY_ROLES,
    permission: "chat",
    checks: [requireOpenQuestions],
  },

  request_change: {
    roles: ["mechanic"],
    checks: [
      requireStatus(IN_PROGRESS_STATUSES),
      requireNoPendingChange(
        "The operator has not answered your last change request yet",
      ),
      requireChangeRequestQuota,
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
      requireCardPayment,
      requireChangeDecided,
      requireNoPayment("Your payment for this job is still being confirmed"),
    ],
  },
  confirm_charge: {
    roles: ["operator"],
    permission: "pay",
    checks: [requireUnconfirmedCharge],
  },
  confirm_direct_payment: {
    roles: ["mechanic", "dispatcher"],
    checks: [
      requireDirectPayment,
      requireTransition("paid"),
      requireNoPendingChange(
        "The operator has not answered the change request yet",
      ),
    ],
  },
  review: {
    roles: ["operator"],
    permission: "approve_work",
    checks: [requirePaidJob, requireNoReview],
  },
  view_summary: {
    roles: PARTY_ROLES,
    checks: [requireDoneWork],
  },
  post_follow_up: {
    roles: ["operator"],
    permission: "request_work",
    checks: [requireActiveAccount, requireUnrepairedAircraft],
  },
  report_incident: {
    roles: PARTY_ROLES,
    permission: "request_work",
    checks: [requireReportableJob],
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
    checks: [requireCapturedPayment, requireRefundableMethod],
  },
};
