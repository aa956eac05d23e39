import type { JobRow } from "../../db/schema/jobs.ts";

/** Names a job in notifications and emails: "N123AB at KDEN". */
export function formatJobLabel(
  job: Pick<JobRow, "tailNumber" | "airportCode">,
): string {
  return `${job.tailNumber} at ${job.airportCode}`;
}
