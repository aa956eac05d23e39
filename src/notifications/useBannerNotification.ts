import { useNavigation } from "@react-navigation/native";
import { useEffect, useState } from "react";
import type { NotificationEvent } from "../api/generated";
import { socket } from "../realtime/socket";
import { SECOND_MS } from "../utils/time";
import { isSubjectOnScreen } from "./notification-routes";

// The banner covers the header's controls, so it hides by itself. The inbox keeps the notification.
const DEFAULT_DURATION_MS = 5 * SECOND_MS;
const JOB_ALERT_DURATION_MS = 10 * SECOND_MS;

/** Only another job alert replaces a job alert. */
function selectNotification(
  shown: NotificationEvent | null,
  received: NotificationEvent,
): NotificationEvent {
  return shown?.type === "job_alert" && received.type !== "job_alert"
    ? shown
    : received;
}

export function useBannerNotification(): {
  notification: NotificationEvent | null;
  dismissNotification: () => void;
} {
  const navigation = useNavigation();
  const [notification, setNotification] = useState<NotificationEvent | null>(
    null,
  );

  useEffect(() => {
    const receivedAlertKeys = new Set<string>();

    function handleNotification(event: NotificationEvent): void {
      if (event.type === "job_alert") {
        const alertKey = `${event.jobId}:${event.alertRound}`;
        if (receivedAlertKeys.has(alertKey)) {
          return;
        }
        receivedAlertKeys.add(alertKey);
      }

      const openRoute = navigation.getState()?.routes.at(-1);
      if (!openRoute || !isSubjectOnScreen(event, openRoute)) {
        setNotification((shown) => selectNotification(shown, event));
      }
    }

    socket.on("notification:new", handleNotification);
    return () => {
      socket.off("notification:new", handleNotification);
    };
  }, [navigation]);

  useEffect(() => {
    if (notification === null) {
      return;
    }

    const timer = setTimeout(
      () => setNotification(null),
      notification.type === "job_alert"
        ? JOB_ALERT_DURATION_MS
        : DEFAULT_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [notification]);

  return { notification, dismissNotification: () => setNotification(null) };
}
