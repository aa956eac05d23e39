import { useEffect, type ReactElement } from "react";
import { useCurrentUserRefresh } from "../session/auth";
import { ActiveJobSync } from "../api/ActiveJobSync";
import { prefetchMechanicJobs } from "../api/jobs";
import { useQueryCachePersistence } from "../api/query-persistence";
import { useLocationTracking } from "../location/useLocationTracking";
import { NotificationServices } from "../notifications/NotificationServices";
import { useOutboxDelivery } from "../outbox/useOutboxDelivery";
import { useCacheUpdates } from "../realtime/useCacheUpdates";
import { useMessageUpdates } from "../realtime/useMessageUpdates";
import { useSocketConnection } from "../realtime/useSocketConnection";
import { useCurrentUser } from "../session/current-user";
import { usePhotoRecovery } from "./usePhotoRecovery";

/** Everything that runs for as long as a user with a role is signed in. */
export function SessionServices(): ReactElement {
  const { id: userId, role } = useCurrentUser();

  useEffect(() => {
    if (role === "mechanic") {
      prefetchMechanicJobs();
    }
  }, [role]);

  useQueryCachePersistence(userId);
  useCurrentUserRefresh();
  useSocketConnection();
  useCacheUpdates();
  useMessageUpdates();
  useOutboxDelivery();
  useLocationTracking();
  usePhotoRecovery();

  return (
    <>
      {role !== "dispatcher" && <ActiveJobSync />}
      <NotificationServices />
    </>
  );
}
