import { createExcerpt, formatCentsCompact } from "../../utils/format.ts";
import { jobs, type JobRow, type Urgency } from "../../db/schema/jobs.ts";
import type { NotificationEvent } from "../../domain/notifications/schemas.ts";

const URGENCY_LABELS: Record<Urgency, string> = {
  aog_now: "AOG now",
  today: "Today",
  scheduled: "Scheduled",
};

/** The columns that `createAlertContent` reads. */
export const alertJobSelection = {
  id: jobs.id,
  alertRound: jobs.alertRound,
  tailNumber: jobs.tailNumber,
  aircraftType: jobs.aircraftType,
  airportCode: jobs.airportCode,
  problem: jobs.problem,
  urgency: jobs.urgency,
  budgetCents: jobs.budgetCents,
};

export type AlertJob = Pick<JobRow, keyof typeof alertJobSelection>;

/** Leads with the aircraft, the airport and the problem. */
export function createAlertContent(job: AlertJob): NotificationEvent {
  const aircraft =
    job.aircraftType === null
      ? job.tailNumber
      : `${job.aircraftType} ${job.tailNumber}`;
  const offer =
    job.budgetCents === null
      ? "Open for quotes"
      : `${formatCentsCompact(job.budgetCents)} budget`;

  return {
    type: "job_alert",
    jobId: job.id,
    alertRound: job.alertRound,
    title: `${aircraft} at ${job.airportCode}`,
    body: [
      createExcerpt(job.problem).replace(/\.$/, ""),
      URGENCY_LABELS[job.urgency],
      offer,
    ].join(" · "),
  };
}
