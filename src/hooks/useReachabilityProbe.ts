import { useEffect } from "react";
import { api } from "../api/client";
import { useIsDeviceOnline, useIsOffline } from "../api/connectivity";
import { isNetworkError } from "../api/errors";
import { queryClient } from "../api/query-client";
import { SECOND_MS } from "../utils/time";

const PROBE_INTERVAL_MS = 3 * SECOND_MS;

/** Notices when an unreachable server answers again, and refetches what failed in the meantime. */
export function useReachabilityProbe(): void {
  const isDeviceOnline = useIsDeviceOnline();
  const isOffline = useIsOffline();

  useEffect(() => {
    if (!isOffline) {
      void queryClient.refetchQueries(
        {
          type: "active",
          predicate: ({ state }) => isNetworkError(state.error),
        },
        { cancelRefetch: false },
      );
    }
  }, [isOffline]);

  useEffect(() => {
    if (isOffline && isDeviceOnline) {
      // The HTTP client records the outcome of every request, so the result is not needed here.
      const timer = setInterval(
        () => void api.getHealth({ throwOnError: false }),
        PROBE_INTERVAL_MS,
      );
      return () => clearInterval(timer);
    }
  }, [isOffline, isDeviceOnline]);
}
