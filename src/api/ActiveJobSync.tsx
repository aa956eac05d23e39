import { memo, useEffect, type ReactElement } from "react";
import { useChangeRequests } from "./change-requests";
import { eraseUnmountedContactDetails } from "./contact-details";
import type { Job } from "./generated";
import { useJobQuotes } from "./job-quotes";
import { useJobList } from "./jobs";
import { useConversations, useRecentMessages } from "./messages";
import { useUnreadJobNotifications } from "./notifications";
import { usePrefetchedPhotos } from "./photos";

const MAX_SYNCED_JOB_COUNT = 100;

/** The list item is the whole job, which `useJob` reads, so only its resources need queries. */
const JobSync = memo(function JobSync({ job }: { job: Job }): null {
  const { data: chat } = useRecentMessages(job.id, {
    enabled: job.allowedActions.includes("open_chat"),
  });
  useChangeRequests(job.id, {
    enabled: job.changeRequestCount > 0 || job.pendingChangeRequestId !== null,
  });
  useUnreadJobNotifications(job.id, { enabled: job.changeRequestCount > 0 });
  useJobQuotes(job.id, { enabled: Boolean(job.quoteCount) });
  usePrefetchedPhotos([
    ...job.photoKeys,
    ...(chat?.messages ?? []).flatMap(({ photoKey }) => photoKey ?? []),
  ]);

  return null;
});

/** Keeps the queries of every active job mounted, so that events and reconnects refetch them with no screen open. */
export function ActiveJobSync(): ReactElement {
  const {
    data: jobs = [],
    dataUpdatedAt,
    hasNextPage,
    isFetching,
    isError,
    fetchNextPage,
  } = useJobList("active");
  useConversations();

  const needsNextPage =
    hasNextPage &&
    jobs.length < MAX_SYNCED_JOB_COUNT &&
    !isFetching &&
    !isError;
  useEffect(() => {
    if (needsNextPage) {
      void fetchNextPage({ cancelRefetch: false });
    }
  }, [needsNextPage, jobs.length, fetchNextPage]);

  useEffect(() => {
    if (dataUpdatedAt > 0) {
      eraseUnmountedContactDetails();
    }
  }, [dataUpdatedAt]);

  return (
    <>
      {jobs.slice(0, MAX_SYNCED_JOB_COUNT).map((job) => (
        <JobSync key={job.id} job={job} />
      ))}
    </>
  );
}
