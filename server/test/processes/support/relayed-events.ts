import { vi } from "vitest";
import { commitNotification } from "../../factories/notifications.ts";

/** Notifies `user` through the in-process server until `connection`, to another server, receives an event. */
export function waitForRelayedEvent(user, { socket, listEvents }) {
  const initialCount = listEvents("notification:new").length;

  return vi.waitUntil(
    async () => {
      // The app reconnects too. This has no effect on a socket that is connected.
      socket.connect();
      await commitNotification([user]);
      return listEvents("notification:new")[initialCount];
    },
    { timeout: 30_000, interval: 500 },
  );
}
