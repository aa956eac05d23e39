import { memo, useEffect, type ReactElement } from "react";
import { useChangeRequests } from "./change-requests";
import type { ChatKey } from "./chat-key";
import { eraseUnmountedContactDetails } from "./contact-details";
import { useConversations, useJobConversations } from "./conversations";
import type { Job } from "./generated";
import { useJobQuotes } from "./job-quotes";
import { useJobList } from "./jobs";
import { useRecentMessages } from "./messages";
import { useUnreadJobNotifications } from "./notifications";
import { usePrefetchedPhotos } from "./photos";

const MAX_SYNCED_JOB_COUNT = 100;

function ChatSync(chat: ChatKey): null {
  const { data } = useRecentMessages(chat);
  usePrefetchedPhotos(
    (data?.messages ?? []).flatMap(({ photoKey }) => photoKey ?? []),
  );

  return null;
}

/** The list item is the whole job, which `useJob` reads, so only its resources need queries. */
const JobSync = memo(function JobSync({ job }: { job: Job }): ReactElement[] {
  const { data: conversations = [] } = useJobConversations(job.id, {
    enabled: job.allowedActions.includes("send_question"),
  });
  const { data: changeRequests = [] } = useChangeRequests(job.id, {
    enabled: job.changeRequestCount > 0 || job.pendingChangeRequestId !== null,
  });
  useUnreadJobNotifications(job.id, { enabled: job.changeRequestCount > 0 });
  useJobQuotes(job.id, { enabled: Boolean(job.quoteCount) });
  usePrefetchedPhotos([
    ...job.photoKeys,
    ...changeRequests.flatMap(({ photoKeys }) => photoKeys),
    ...(job.logbookPhotoKey === null ? [] : [job.logbookPhotoKey]),
  ]);

  const mechanicIds =
    job.mechanicId !== null && job.allowedActions.includes("open_chat")
      ? [job.mechanicId]
      : conversations.map(({ mechanicId }) => mechanicId);
  return mechanicIds.map((mechanicId) => (
    <ChatSync key={mechanicId} jobId={job.id} mechanicId={mechanicId} />
  ));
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
