import type { JobRow } from "../../db/schema/jobs.ts";
import { addMilliseconds, DAY_MS } from "../../utils/time.ts";
import { IN_PROGRESS_STATUSES } from "./lifecycle.ts";

const CHAT_WRITABLE_AFTER_PAYMENT_MS = 7 * DAY_MS;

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
