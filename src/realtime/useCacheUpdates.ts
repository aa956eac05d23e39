import { useEffect } from "react";
import { eraseContactDetails } from "../api/contact-details";
import type { JobStatusEvent, NotificationEvent } from "../api/generated";
import { refreshJob } from "../api/job-cache";
import { storeJobLocation } from "../api/job-location";
import { refreshInbox } from "../api/notifications";
import { refreshQueries } from "../api/query-client";
import { queryKeys } from "../api/query-keys";
import { refreshTeam } from "../api/team";
import { socket } from "./socket";

function handleJobStatus({ jobId, status }: JobStatusEvent): void {
  // The signal can drop before the refetch is answered.
  if (status === "cancelled") {
    eraseContactDetails(jobId);
  }

  refreshJob(jobId);
}

function handleNotification({ type, jobId }: NotificationEvent): void {
  if (jobId === null) {
    // A verification result, level or payout can change what every screen shows.
    refreshQueries(queryKeys.all);
  } else if (type !== "message") {
    refreshJob(jobId);
  }
}

/** Applies socket events to the query cache. An event is a hint to refetch, except for a position. */
export function useCacheUpdates(): void {
  useEffect(() => {
    socket
      .on("account:changed", refreshTeam)
      .on("inbox:changed", refreshInbox)
      .on("job:status", handleJobStatus)
      .on("location:update", storeJobLocation)
      .on("notification:new", handleNotification);

    return () => {
      socket
        .off("account:changed", refreshTeam)
        .off("inbox:changed", refreshInbox)
        .off("job:status", handleJobStatus)
        .off("location:update", storeJobLocation)
        .off("notification:new", handleNotification);
    };
  }, []);
}
