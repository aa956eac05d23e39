import type { ReactElement } from "react";
import { useCurrentUserRefresh } from "../api/auth";
import { useQueryCachePersistence } from "../api/query-persistence";
import { useLocationTracking } from "../location/useLocationTracking";
import { NotificationServices } from "../notifications/NotificationServices";
import { useOutboxDelivery } from "../outbox/useOutboxDelivery";
import { useCacheUpdates } from "../realtime/useCacheUpdates";
import { useMessageUpdates } from "../realtime/useMessageUpdates";
import { useSocketConnection } from "../realtime/useSocketConnection";
import { useCurrentUser } from "./current-user";

/** Everything that runs for as long as a user with a role is signed in. */
export function SessionServices(): ReactElement {
  useQueryCachePersistence(useCurrentUser().id);
  useCurrentUserRefresh();
  useSocketConnection();
  useCacheUpdates();
  useMessageUpdates();
  useOutboxDelivery();
  useLocationTracking();

  return <NotificationServices />;
}
