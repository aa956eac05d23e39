import { useCallback, useEffect } from "react";
import { AppState } from "react-native";
import { useIsDeviceOnline } from "../api/connectivity";
import type { JobStatus, JobStatusEvent } from "../api/generated";
import { useDeviceAdapters } from "../device/device-adapters";
import { useForegroundEffect } from "../hooks/useForegroundEffect";
import { isQueued } from "../outbox/outbox-entry";
import { useOutboxStore } from "../outbox/outbox-store";
import { socket } from "../realtime/socket";
import { useSessionStore } from "../api/session-store";
import { SECOND_MS } from "../utils/time";
import { syncSharingChanges } from "./sync-sharing";
import {
  disableAllSharing,
  removeTrackedJob,
  resumeTracking,
} from "./tracking-commands";
import { getJobTracking, useTrackingStore } from "./tracking-store";

const SYNC_RETRY_INTERVAL_MS = 3 * SECOND_MS;

/** The server still reports matched while On the way is in the outbox. */
const TRACKABLE_STATUSES: JobStatus[] = ["matched", "en_route"];

function useStopAfterEnRoute(): void {
  const { location, crashReporter } = useDeviceAdapters();

  useEffect(() => {
    function handleStatus({
      jobId,
      status,
    }: Omit<JobStatusEvent, "version">): void {
      if (
        getJobTracking(jobId).isTracked &&
        !TRACKABLE_STATUSES.includes(status)
      ) {
        removeTrackedJob(location, jobId).catch(crashReporter.reportError);
      }
    }

    function handleQueuedStatuses(): void {
      for (const entry of useOutboxStore.getState().entries) {
        if (entry.type === "status" && isQueued(entry)) {
          handleStatus({ jobId: entry.jobId, status: entry.change.status });
        }
      }
    }

    handleQueuedStatuses();
    const unsubscribeFromOutbox =
      useOutboxStore.subscribe(handleQueuedStatuses);
    socket.on("job:status", handleStatus);

    return () => {
      unsubscribeFromOutbox();
      socket.off("job:status", handleStatus);
    };
  }, [location, crashReporter]);
}

function useStopAtSignOut(): void {
  const { location, crashReporter } = useDeviceAdapters();

  // Unmounting is no sign-out: Android can destroy the activity while the foreground service runs.
  useEffect(
    () =>
      useSessionStore.subscribe(({ token }) => {
        if (token === null) {
          disableAllSharing(location).catch(crashReporter.reportError);
        }
      }),
    [location, crashReporter],
  );
}

function useResumeInForeground(): void {
  const { location, crashReporter } = useDeviceAdapters();

  const runResume = useCallback(() => {
    if (AppState.currentState !== "background") {
      resumeTracking(location).catch(crashReporter.reportError);
    }
  }, [location, crashReporter]);

  useEffect(runResume, [runResume]);
  useForegroundEffect(runResume);
}

function useSharingSync(): void {
  const { location, crashReporter } = useDeviceAdapters();
  const token = useSessionStore((state) => state.token);
  const unsyncedJobIds = useTrackingStore((state) => state.unsyncedJobIds);
  const isDeviceOnline = useIsDeviceOnline();

  useEffect(() => {
    if (token === null || !isDeviceOnline || unsyncedJobIds.length === 0) {
      return;
    }

    const runSync = (): void => {
      syncSharingChanges(location, token).catch(crashReporter.reportError);
    };

    runSync();
    const retryTimer = setInterval(runSync, SYNC_RETRY_INTERVAL_MS);
    return () => clearInterval(retryTimer);
  }, [location, crashReporter, token, unsyncedJobIds, isDeviceOnline]);
}

export function useLocationTracking(): void {
  useStopAfterEnRoute();
  useStopAtSignOut();
  useResumeInForeground();
  useSharingSync();
}
