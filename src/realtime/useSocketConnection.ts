import { focusManager } from "@tanstack/react-query";
import { useEffect } from "react";
import { setServerReachable, useIsDeviceOnline } from "../api/connectivity";
import { refreshQueries } from "../api/query-client";
import { queryKeys } from "../api/query-keys";
import { SECOND_MS } from "../utils/time";
import { socket } from "./socket";

const REFUSED_CONNECTION_RETRY_MS = 3 * SECOND_MS;
const FALLBACK_POLL_INTERVAL_MS = 15 * SECOND_MS;

/** Keeps the socket connected while the phone is online, and polls while it delivers no events. */
export function useSocketConnection(): void {
  const isDeviceOnline = useIsDeviceOnline();

  useEffect(() => {
    const pollTimer = setInterval(() => {
      if (isDeviceOnline && focusManager.isFocused() && !socket.connected) {
        refreshQueries(queryKeys.all);
      }
    }, FALLBACK_POLL_INTERVAL_MS);

    return () => clearInterval(pollTimer);
  }, [isDeviceOnline]);

  useEffect(() => {
    if (!isDeviceOnline) {
      return;
    }

    let retryTimer: ReturnType<typeof setTimeout> | undefined;

    function handleConnect(): void {
      setServerReachable(true);

      // Events were missed while the socket was down.
      refreshQueries(queryKeys.all);
    }

    // Socket.IO reconnects by itself, with backoff, unless the server refused or closed the connection.
    function retryIfInactive(): void {
      if (!socket.active) {
        // If the session has ended, this request's 401 signs the user out.
        refreshQueries(queryKeys.currentUser);
        retryTimer = setTimeout(
          () => socket.connect(),
          REFUSED_CONNECTION_RETRY_MS,
        );
      }
    }

    // A network can block WebSockets and still pass HTTP, so a request decides whether the server is reachable.
    function handleConnectError(): void {
      if (socket.active) {
        refreshQueries(queryKeys.currentUser);
      }
      retryIfInactive();
    }

    socket
      .on("connect", handleConnect)
      .on("disconnect", retryIfInactive)
      .on("connect_error", handleConnectError);
    socket.connect();

    return () => {
      clearTimeout(retryTimer);
      socket
        .off("connect", handleConnect)
        .off("disconnect", retryIfInactive)
        .off("connect_error", handleConnectError);
      socket.disconnect();
    };
  }, [isDeviceOnline]);
}
