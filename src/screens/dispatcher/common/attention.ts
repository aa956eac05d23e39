import type {
  AttentionItem,
  AttentionReason,
  BoardJob,
} from "../../../api/generated";
import type { Tone } from "../../../theme";
import { formatCount, joinDetails } from "../../../utils/text";
import { formatDuration, MINUTE_MS } from "../../../utils/time";

interface AttentionAppearance {
  label: string;
  tone: Tone;
  /** Precedes the time for which the reason has applied. */
  durationPrefix: string;
}

export const ATTENTION_APPEARANCE: Record<
  AttentionReason,
  AttentionAppearance
> = {
  nobody_alerted: {
    label: "No coverage",
    tone: "danger",
    durationPrefix: "Nobody alerted for",
  },
  unfilled: {
    label: "Unfilled",
    tone: "danger",
    durationPrefix: "No mechanic for",
  },
  mechanic_suspended: {
    label: "Suspended",
    tone: "danger",
    durationPrefix: "Mechanic suspended for",
  },
  incident_reported: {
    label: "Reported",
    tone: "emphasis",
    durationPrefix: "Report open for",
  },
  mechanic_late: {
    label: "Late",
    tone: "emphasis",
    durationPrefix: "Mechanic late by",
  },
  return_missed: {
    label: "Not back",
    tone: "emphasis",
    durationPrefix: "Return with parts overdue by",
  },
  charge_declined: {
    label: "Card declined",
    tone: "danger",
    durationPrefix: "Card declined, unpaid for",
  },
  payment_unconfirmed: {
    label: "Unconfirmed",
    tone: "emphasis",
    durationPrefix: "Payment unconfirmed for",
  },
  unpaid: {
    label: "Unpaid",
    tone: "danger",
    durationPrefix: "Done but unpaid for",
  },
  review_reported: {
    label: "Review",
    tone: "info",
    durationPrefix: "Reported review open for",
  },
};

export function formatAttentionDuration(
  { since }: Pick<AttentionItem, "since">,
  nowMs: number,
): string {
  return formatDuration(Math.max(nowMs - Date.parse(since), MINUTE_MS));
}

/** "Mechanic late by 35 min" */
export function describeAttention(item: AttentionItem, nowMs: number): string {
  return `${ATTENTION_APPEARANCE[item.reason].durationPrefix} ${formatAttentionDuration(item, nowMs)}`;
}

/** "2 alerted · 1 viewed · no quotes" */
export function describeAlertReach(job: BoardJob): string {
  return joinDetails(
    `${job.alertedMechanicCount} alerted`,
    `${job.viewedMechanicCount} viewed`,
    job.mode === "open" &&
      (job.quoteCount ? formatCount(job.quoteCount, "quote") : "no quotes"),
  );
}

export function describeAttentionCount(jobCount: number): string {
  return jobCount === 0
    ? "Nothing needs attention"
    : `${formatCount(jobCount, "job needs", "jobs need")} attention`;
}
