import { useNavigation } from "@react-navigation/native";
import type { NotificationEvent } from "../api/generated";
import { useMarkNotificationsRead } from "../api/notifications";
import { useCurrentUser } from "../session/current-user";
import { createOpenAction, getNotificationRoute } from "./notification-routes";
import { isJobScreen } from "./notification-visibility";

type NotificationReference = Pick<
  NotificationEvent,
  "id" | "type" | "jobId" | "mechanicId"
>;

/** Opens a notification's screen and marks it read. */
export function useOpenNotification(): (
  notification: NotificationReference,
) => void {
  const navigation = useNavigation();
  const { role } = useCurrentUser();
  const markRead = useMarkNotificationsRead();

  return (notification) => {
    const route = getNotificationRoute(notification, role);
    const action = createOpenAction(
      route,
      navigation.getState()?.routes.at(-1),
    );
    if (action) {
      navigation.dispatch(action);
    }

    // A job's screen marks its notifications itself, once it has shown them.
    if (notification.id !== undefined && !isJobScreen(route.name)) {
      markRead.mutate([notification.id]);
    }
  };
}
