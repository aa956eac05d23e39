import type { JobStatus } from "../../db/schema/jobs.ts";
import type { NotificationType } from "../../db/schema/notifications.ts";

export interface NotificationState {
  type: NotificationType;
  isRead: boolean;
  /** The recipient has a later notification of the same type about the same job. */
  isSuperseded: boolean;
  isRecipientOnDuty: boolean;
  job: NotifiedJobState | null;
}

interface NotifiedJobState {
  /** The effective status. */
  status: JobStatus;
  hasOfferedQuote: boolean;
  hasPendingChangeRequest: boolean;
}

type JobRule = (job: NotifiedJobState, isRecipientOnDuty: boolean) => boolean;

/** Only the latest notification of each of these types describes the present. */
const SUPERSEDABLE_TYPES: NotificationType[] = [
  "job_alert",
  "job_status",
  "arrival_changed",
  "arrival_overdue",
  "change_request",
  "payment_reminder",
  "charge_notice",
  "level_change",
  "verification_result",
];

function hasStatus(...statuses: JobStatus[]): JobRule {
  return (job) => statuses.includes(job.status);
}

const hasQuoteToHire: JobRule = (job) =>
  job.status === "posted" && job.hasOfferedQuote;

/** What must hold for a notification to be current. The other types report a fact that stays true. */
const JOB_RULES: Partial<Record<NotificationType, JobRule>> = {
  job_alert: (job, isRecipientOnDuty) =>
    job.status === "posted" && isRecipientOnDuty,
  first_quote: hasQuoteToHire,
  new_quote: hasQuoteToHire,
  quote_withdrawn: hasStatus("posted"),
  job_edited: hasStatus("posted"),
  job_matched: hasStatus("matched", "en_route", "working"),
  job_status: hasStatus("matched", "en_route", "working", "done"),
  mechanic_unavailable: hasStatus("en_route", "working"),
  mechanic_reinstated: hasStatus("en_route", "working"),
  job_replaced: hasStatus("posted"),
  arrival_changed: hasStatus("matched", "en_route"),
  arrival_overdue: hasStatus("matched", "en_route"),
  change_request: (job) => job.hasPendingChangeRequest,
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
  job,
}: NotificationState): boolean {
  if (isRead || (isSuperseded && SUPERSEDABLE_TYPES.includes(type))) {
    return true;
  }

  const isCurrent = JOB_RULES[type];
  return (
    job !== null &&
    isCurrent !== undefined &&
    !isCurrent(job, isRecipientOnDuty)
  );
}
