import type { Job } from "../../api/generated";
import { useJob } from "../../api/jobs";
import type { OutboxEntry } from "../../outbox/outbox-entry";
import { formatJobTitle } from "../job/job-labels";

/** `job` is undefined while it loads, and once the user has lost access to it. */
export function useEntryJob(entry: OutboxEntry): {
  job: Job | undefined;
  jobTitle: string | null;
} {
  const job = useJob(entry.jobId).data;
  return { job, jobTitle: job ? formatJobTitle(job) : entry.jobTitle };
}
