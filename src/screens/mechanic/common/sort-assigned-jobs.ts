import type { Job, JobStatus } from "../../../api/generated";

/** A done job comes last, because it waits for the operator. */
const STATUS_ORDER: JobStatus[] = ["working", "en_route", "matched", "done"];

export function sortAssignedJobs(jobs: Job[]): Job[] {
  return STATUS_ORDER.flatMap((status) =>
    jobs.filter((job) => job.status === status),
  );
}
