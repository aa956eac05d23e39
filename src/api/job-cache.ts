import type { InfiniteData, QueryKey } from "@tanstack/react-query";
import type { Job } from "./generated";
import { queryClient, refreshQueries } from "./query-client";
import { queryKeys } from "./query-keys";
import { flattenPages, type Page } from "./usePagedQuery";

type JobPages = InfiniteData<Page<Job>>;

export const ACTIVE_JOBS_KEY = [...queryKeys.jobLists, "active"];

/** `resource` names something that belongs to the job, such as "quotes". */
export function getJobKey(jobId: string, ...resource: string[]): QueryKey {
  return [...queryKeys.job, jobId, ...resource];
}

/** The newest copy of the job in any cached list. */
export function findListedJob(jobId: string): Job | undefined {
  return queryClient
    .getQueriesData<JobPages>({ queryKey: queryKeys.jobLists })
    .flatMap(([, pages]) => (pages ? flattenPages(pages) : []))
    .filter((job) => job.id === jobId)
    .sort((left, right) => right.version - left.version)[0];
}

export function findCachedJob(jobId: string): Job | undefined {
  return (
    queryClient.getQueryData<Job>(getJobKey(jobId)) ?? findListedJob(jobId)
  );
}

export function hasListedJobs(): boolean {
  return queryClient
    .getQueriesData<JobPages>({ queryKey: queryKeys.jobLists })
    .some(([, pages]) => pages !== undefined && flattenPages(pages).length > 0);
}

export function listCachedActiveJobs(): Job[] {
  const pages = queryClient.getQueryData<JobPages>(ACTIVE_JOBS_KEY);
  return pages ? flattenPages(pages) : [];
}

/** Replaces every cached copy of the job. Other list items keep their identity, so their rows do not re-render. */
export function updateCachedJob(
  jobId: string,
  getUpdatedJob: (job: Job) => Job,
): void {
  queryClient.setQueryData<Job>(
    getJobKey(jobId),
    (job) => job && getUpdatedJob(job),
  );

  queryClient.setQueriesData<JobPages>(
    { queryKey: queryKeys.jobLists },
    (data) => {
      if (!data || !flattenPages(data).some((job) => job.id === jobId)) {
        return undefined;
      }

      const pages = data.pages.map((page) => ({
        ...page,
        items: page.items.map((job) =>
          job.id === jobId ? getUpdatedJob(job) : job,
        ),
      }));
      return { ...data, pages };
    },
  );
}

export function removeListedJob(jobId: string): void {
  queryClient.setQueriesData<JobPages>(
    { queryKey: queryKeys.jobLists },
    (data) =>
      data && {
        ...data,
        pages: data.pages.map((page) => ({
          ...page,
          items: page.items.filter((job) => job.id !== jobId),
        })),
      },
  );
}

/** Responses can arrive out of order, so a lower version never replaces a higher one. */
export function selectNewerJob(
  cachedJob: Job | undefined,
  receivedJob: Job,
): Job {
  return cachedJob && cachedJob.version > receivedJob.version
    ? cachedJob
    : receivedJob;
}

/** Refetches the job and everything that is derived from it. */
export function refreshJob(jobId: string): void {
  refreshQueries(
    getJobKey(jobId),
    queryKeys.jobLists,
    queryKeys.mechanic,
    queryKeys.statements,
    queryKeys.cardOnFile,
    queryKeys.aircraft,
    queryKeys.conversations,
    queryKeys.dispatch,
  );
}

/** Shows the job that a mutation returned at once. */
export function storeJob(job: Job): void {
  queryClient.setQueryData<Job>(
    getJobKey(job.id),
    (cachedJob) => cachedJob ?? job,
  );
  updateCachedJob(job.id, (cachedJob) => selectNewerJob(cachedJob, job));
  refreshJob(job.id);
}
