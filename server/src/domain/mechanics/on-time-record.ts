import type { JobRow } from "../../db/schema/jobs.ts";
import { MINUTE_MS } from "../../utils/time.ts";

type ArrivalTimes = Pick<JobRow, "firstEtaAt" | "workingAt" | "cancelledAt">;

export interface OnTimeRecord {
  onTimeCount: number;
  promisedCount: number;
}

/** Times are shown to the minute, so all of the promised minute is on time. */
function isAfterPromise(time: Date, firstEtaAt: Date): boolean {
  return (
    Math.floor(time.getTime() / MINUTE_MS) >
    Math.floor(firstEtaAt.getTime() / MINUTE_MS)
  );
}

/** Null for a job that says nothing about punctuality. One cancelled while the mechanic was overdue is late. */
function getArrivalOutcome({
  firstEtaAt,
  workingAt,
  cancelledAt,
}: ArrivalTimes): "on_time" | "late" | null {
  if (firstEtaAt === null) {
    return null;
  }
  if (workingAt !== null) {
    return isAfterPromise(workingAt, firstEtaAt) ? "late" : "on_time";
  }

  return cancelledAt !== null && isAfterPromise(cancelledAt, firstEtaAt)
    ? "late"
    : null;
}

export function calculateOnTimeRecord(jobs: ArrivalTimes[]): OnTimeRecord {
  const outcomes = jobs.map(getArrivalOutcome);

  return {
    onTimeCount: outcomes.filter((outcome) => outcome === "on_time").length,
    promisedCount: outcomes.filter((outcome) => outcome !== null).length,
  };
}
