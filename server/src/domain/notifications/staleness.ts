import type { JobStatus } from "../../db/schema/jobs.ts";
import type { NotificationType } from "../../db/schema/notifications.ts";

export interface NotificationState {
  type: NotificationType;
  isRead: boolean;
  /** The recipient has a later notification of the same type, about the same job and from the same user. */
  isSuperseded: boolean;
  isRecipientOnDuty: boolean;
  /** The user whom the notification names has an application in the dispatchers' queue. */
  isSourceAwaitingReview: boolean;
  job: NotifiedJobState | null;
}

interface NotifiedJobState {
  /** The effective status. */
  status: JobStatus;
  /** From the mechanic whom the notification names, or else from its recipient. */
  hasOfferedQuote: boolean;
  hasPendingChangeRequest: boolean;
  hasOpenReport: boolean;
  /** The recipient is a mechanic, and either they or the job's account has blocked the other. */
  isRecipientBlocked: boolean;
  isRecipientOnSite: boolean;
}

type JobRule = (job: NotifiedJobState, isRecipientOnDuty: boolean) => boolean;

const UNFINISHED_STATUSES: JobStatus[] = [
  "posted",
  "matched",
  "en_route",
  "working",
];

/** Only the latest notification of each of these types describes the present. */
const SUPERSEDABLE_TYPES: NotificationType[] = [
  "job_alert",
  "new_quote",
  "job_edited",
  "job_status",
  "arrival_changed",
  "arrival_overdue",
  "change_request",
  "payment_reminder",
  "charge_notice",
  "level_change",
  "verification_result",
  "new_application",
];

function hasStatus(...statuses: JobStatus[]): JobRule {
  return (job) => statuses.includes(job.status);
}

const hasQuoteToHire: JobRule = (job) =>
  job.status === "posted" && job.hasOfferedQuote;

/** What must hold for a notification to be current. The other types report a fact that stays true. */
const JOB_RULES: Partial<Record<NotificationType, JobRule>> = {
  job_alert: (job, isRecipientOnDuty) =>
    job.status === "posted" && isRecipientOnDuty && !job.isRecipientBlocked,
  first_quote: hasQuoteToHire,
  new_quote: hasQuoteToHire,
  quote_withdrawn: hasStatus("posted"),
  job_edited: hasQuoteToHire,
  job_matched: hasStatus("matched", "en_route", "working"),
  job_status: hasStatus("matched", "en_route", "working", "done"),
  mechanic_unavailable: hasStatus("en_route", "working"),
  mechanic_reinstated: hasStatus("en_route", "working"),
  job_replaced: hasStatus("posted"),
  arrival_changed: hasStatus("matched", "en_route"),
  arrival_overdue: hasStatus("matched", "en_route"),
  change_request: (job) => job.hasPendingChangeRequest,
  change_decision: hasStatus("matched", "en_route", "working", "done"),
  team_changed: (job) =>
    job.isRecipientOnSite && UNFINISHED_STATUSES.includes(job.status),
  incident_report: (job) => job.hasOpenReport,
  incident_reply: (job) => job.hasOpenReport,
  payment_reminder: hasStatus("done"),
  payment_failed: hasStatus("done"),
  charge_notice: hasStatus("done"),
  charge_declined: hasStatus("done"),
};

/** A stale notification stays in the inbox, but is neither pushed nor emailed. */
export function isNotificationStale({
  type,
  isRead,
  isSuperseded,
  isRecipientOnDuty,
  isSourceAwaitingReview,
  job,
}: NotificationState): boolean {
  if (isRead || (isSuperseded && SUPERSEDABLE_TYPES.includes(type))) {
    return true;
  }

  if (type === "new_application") {
    return !isSourceAwaitingReview;
  }

  const isCurrent = JOB_RULES[type];
  return (
    job !== null &&
    isCurrent !== undefined &&
    !isCurrent(job, isRecipientOnDuty)
  );
}
