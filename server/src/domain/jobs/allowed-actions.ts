import { z } from "zod";
import { LIMITS } from "../../limits.ts";
import { addMilliseconds, DAY_MS } from "../../utils/time.ts";
import type { PaymentStatus } from "../../db/schema/payments.ts";
import type { JobRelation } from "./job-access.ts";
import { IN_PROGRESS_STATUSES, isTransitionAllowed } from "./lifecycle.ts";
import type { JobRow, JobStatus } from "../../db/schema/jobs.ts";

const CHAT_WRITABLE_AFTER_PAYMENT_MS = 7 * DAY_MS;

export const jobActionSchema = z
  .enum([
    "accept",
    "quote",
    "hire",
    "raise_budget",
    "cancel",
    "repost",
    "mark_en_route",
    "mark_working",
    "mark_done",
    "share_location",
    "open_chat",
    "send_message",
    "request_change",
    "decide_change",
    "pay",
    "charge_card",
    "review",
    "view_summary",
    "post_follow_up",
    "report_incident",
    "alert_again",
    "complete",
    "close",
    "refund",
  ])
  .meta({
    id: "JobAction",
    description:
      "pay opens the price breakdown; charge_card also requires a done job",
  });

export type JobAction = z.output<typeof jobActionSchema>;

export interface JobState {
  job: JobRow;
  /** The effective status at `now`. */
  status: JobStatus;
  now: Date;
  hasDeletedParty: boolean;
  paymentStatus: PaymentStatus | null;
  pendingChangeRequestId: string | null;
  changeRequestCount: number;
  reviewStars: number | null;
}

type ActionRules = Partial<Record<JobAction, (state: JobState) => boolean>>;

export function isChatWritable(
  job: Pick<JobRow, "status" | "paidAt">,
  hasDeletedParty: boolean,
  now: Date,
): boolean {
  if (hasDeletedParty) {
    return false;
  }

  if (job.paidAt !== null) {
    return now < addMilliseconds(job.paidAt, CHAT_WRITABLE_AFTER_PAYMENT_MS);
  }

  return IN_PROGRESS_STATUSES.includes(job.status);
}

function isPayEnabled({ status, pendingChangeRequestId }: JobState): boolean {
  return (
    IN_PROGRESS_STATUSES.includes(status) && pendingChangeRequestId === null
  );
}

const PARTY_RULES: ActionRules = {
  open_chat: ({ job }) => job.mechanicId !== null,
  send_message: ({ job, hasDeletedParty, now }) =>
    isChatWritable(job, hasDeletedParty, now),
  view_summary: ({ job }) => job.doneAt !== null,
  report_incident: ({ job }) => job.mechanicId !== null,
};

const RULES_BY_RELATION: Record<JobRelation, ActionRules> = {
  operator: {
    ...PARTY_RULES,
    hire: ({ job, status }) => status === "posted" && job.mode === "open",
    raise_budget: ({ job, status }) =>
      status === "posted" && job.mode === "budget",
    cancel: ({ status }) =>
      isTransitionAllowed(status, "cancelled", "operator"),
    repost: ({ status }) => status === "expired" || status === "cancelled",
    decide_change: ({ pendingChangeRequestId }) =>
      pendingChangeRequestId !== null,
    pay: isPayEnabled,
    charge_card: (state) =>
      isPayEnabled(state) &&
      isTransitionAllowed(state.status, "paid", "operator") &&
      state.paymentStatus === null,
    review: ({ status, reviewStars }) =>
      status === "paid" && reviewStars === null,
    post_follow_up: ({ job }) =>
      job.repairOutcome === "needs_parts" ||
      job.repairOutcome === "diagnosis_only",
  },

  candidate_mechanic: {
    accept: ({ job, status }) => status === "posted" && job.mode === "budget",
    quote: ({ job, status }) => status === "posted" && job.mode === "open",
  },

  assigned_mechanic: {
    ...PARTY_RULES,
    cancel: ({ status }) =>
      isTransitionAllowed(status, "cancelled", "mechanic"),
    mark_en_route: ({ status }) =>
      isTransitionAllowed(status, "en_route", "mechanic"),
    mark_working: ({ status }) =>
      isTransitionAllowed(status, "working", "mechanic"),
    mark_done: ({ status }) => isTransitionAllowed(status, "done", "mechanic"),
    share_location: ({ status }) => status === "en_route",
    request_change: ({
      status,
      paymentStatus,
      pendingChangeRequestId,
      changeRequestCount,
    }) =>
      IN_PROGRESS_STATUSES.includes(status) &&
      paymentStatus === null &&
      pendingChangeRequestId === null &&
      changeRequestCount < LIMITS.maxChangeRequestsPerJob,
  },

  dispatcher: {
    alert_again: ({ status }) => status === "posted",
    complete: ({ status }) => isTransitionAllowed(status, "done", "dispatcher"),
    close: ({ status, paymentStatus }) =>
      isTransitionAllowed(status, "cancelled", "dispatcher") &&
      paymentStatus === null,
    refund: ({ paymentStatus }) => paymentStatus === "captured",
  },
};

export function getAllowedActions(
  state: JobState,
  relation: JobRelation,
): JobAction[] {
  const rules = RULES_BY_RELATION[relation];
  return jobActionSchema.options.filter((action) => rules[action]?.(state));
}
