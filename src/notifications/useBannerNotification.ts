import { useNavigation } from "@react-navigation/native";
import { useEffect, useState } from "react";
import type { JobStatusEvent, NotificationEvent } from "../api/generated";
import { socket } from "../realtime/socket";
import { SECOND_MS } from "../utils/time";
import { enqueueBanner, removeJobAlerts } from "./banner-queue";
import { isSubjectOnScreen } from "./notification-visibility";

// The banner covers the header's controls, so it hides by itself. The inbox keeps the notification.
const DEFAULT_DURATION_MS = 5 * SECOND_MS;
const JOB_ALERT_DURATION_MS = 10 * SECOND_MS;

export function useBannerNotification(): {
  notification: NotificationEvent | null;
  dismissNotification: () => void;
} {
  const navigation = useNavigation();
  const [queue, setQueue] = useState<NotificationEvent[]>([]);
  const notification = queue[0] ?? null;

  useEffect(() => {
    const receivedAlertKeys = new Set<string>();

    function isBannerNeeded(event: NotificationEvent): boolean {
      const openRoute = navigation.getState()?.routes.at(-1);
      return !openRoute || !isSubjectOnScreen(event, openRoute);
    }

    function handleNotification(event: NotificationEvent): void {
      if (event.type === "job_alert") {
        const alertKey = `${event.jobId}:${event.alertRound}`;
        if (receivedAlertKeys.has(alertKey)) {
          return;
        }
        receivedAlertKeys.add(alertKey);
      }

      if (isBannerNeeded(event)) {
        setQueue((banners) => enqueueBanner(banners, event));
      }
    }

    function handleJobStatus({ jobId, status }: JobStatusEvent): void {
      if (status !== "posted") {
        setQueue((banners) => removeJobAlerts(banners, jobId));
      }
    }

    // An open job moves on to its replacement just after the notification about it arrives.
    const removeStateListener = navigation.addListener("state", () =>
      setQueue((banners) => banners.filter(isBannerNeeded)),
    );

    socket
      .on("notification:new", handleNotification)
      .on("job:status", handleJobStatus);
    return () => {
      removeStateListener();
      socket
        .off("notification:new", handleNotification)
        .off("job:status", handleJobStatus);
    };
  }, [navigation]);

  useEffect(() => {
    if (notification === null) {
      return;
    }

    const timer = setTimeout(
      () => setQueue((banners) => banners.slice(1)),
      notification.type === "job_alert"
        ? JOB_ALERT_DURATION_MS
        : DEFAULT_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [notification]);

  return {
    notification,
    dismissNotification: () => setQueue((banners) => banners.slice(1)),
  };
}
