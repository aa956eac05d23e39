import type { JobRow } from "./tables.ts";

/** Names a job in notifications and emails: "N123AB at KDEN". */
export function formatJobLabel(
  job: Pick<JobRow, "tailNumber" | "airportCode">,
): string {
  return `${job.tailNumber} at ${job.airportCode}`;
}
