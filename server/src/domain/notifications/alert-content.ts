import type { JobRow, Urgency } from "../../db/schema/jobs.ts";
import { createExcerpt, formatCentsCompact } from "../../utils/format.ts";
import { formatJobLabel } from "../jobs/job-label.ts";
import type { NotificationContent } from "./notification-content.ts";

const URGENCY_LABELS: Record<Urgency, string> = {
  aog_now: "AOG now",
  today: "Today",
  scheduled: "Scheduled",
};

export type AlertJob = Pick<
  JobRow,
  | "id"
  | "alertRound"
  | "tailNumber"
  | "aircraftType"
  | "airportCode"
  | "problem"
  | "urgency"
  | "budgetCents"
>;

export interface AlertContent extends NotificationContent {
  urgency: Urgency;
}

/** "AOG now · $800 budget" */
export function describeAlertTerms({ urgency, budgetCents }: AlertJob): string {
  const offer =
    budgetCents === null
      ? "Open for quotes"
      : `${formatCentsCompact(budgetCents)} budget`;

  return `${URGENCY_LABELS[urgency]} · ${offer}`;
}

/** Leads with the aircraft, the airport and the problem. */
export function createAlertContent(job: AlertJob): AlertContent {
  const jobLabel = formatJobLabel(job);
  const problem = createExcerpt(job.problem).replace(/\.$/, "");

  return {
    type: "job_alert",
    jobId: job.id,
    alertRound: job.alertRound,
    urgency: job.urgency,
    title:
      job.aircraftType === null ? jobLabel : `${job.aircraftType} ${jobLabel}`,
    body: `${problem} · ${describeAlertTerms(job)}`,
  };
}

/** An alert outside any round. Like every alert, it is neither pushed nor emailed to an off-duty mechanic. */
export function createInvitationContent(job: AlertJob): AlertContent {
  const alert = createAlertContent(job);
  return {
    ...alert,
    alertRound: undefined,
    title: `Dispatch invites you: ${alert.title}`,
  };
}
