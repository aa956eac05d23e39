import type { Job, JobStatus } from "../../../api/generated";

export type HomeItem =
  | { type: "label"; key: string; text: string }
  | { type: "highlighted_job" | "active_job"; key: string; job: Job }
  | {
      type: "past_job";
      key: string;
      job: Job;
      isFirst: boolean;
      isLast: boolean;
    };

/** Live work comes first. Jobs of equal status stay newest first. */
const STATUS_ORDER: JobStatus[] = [
  "en_route",
  "working",
  "done",
  "matched",
  "posted",
];

function createSection(text: string, items: HomeItem[]): HomeItem[] {
  return items.length === 0
    ? []
    : [{ type: "label", key: text, text }, ...items];
}

export function createHomeItems(
  activeJobs: Job[],
  pastJobs: Job[] = [],
): HomeItem[] {
  // The two lists are refetched separately, so a job that has just ended can be in both.
  const pastJobIds = new Set(pastJobs.map((job) => job.id));

  const activeItems = activeJobs
    .filter((job) => !pastJobIds.has(job.id))
    .sort(
      (left, right) =>
        STATUS_ORDER.indexOf(left.status) - STATUS_ORDER.indexOf(right.status),
    )
    .map((job, index): HomeItem => ({
      type: index === 0 ? "highlighted_job" : "active_job",
      key: job.id,
      job,
    }));

  const pastItems = pastJobs.map((job, index): HomeItem => ({
    type: "past_job",
    key: job.id,
    job,
    isFirst: index === 0,
    isLast: index === pastJobs.length - 1,
  }));

  return [
    ...createSection("Active", activeItems),
    ...createSection("Past", pastItems),
  ];
}
