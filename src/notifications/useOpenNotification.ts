import { StackActions, useNavigation } from "@react-navigation/native";
import type { NotificationEvent } from "../api/generated";
import { useMarkNotificationsRead } from "../api/notifications";
import { useCurrentUser } from "../session/current-user";
import { getNotificationRoute, isSameRoute } from "./notification-routes";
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
    const openRoute = navigation.getState()?.routes.at(-1);

    if (route.name === "Drawer") {
      navigation.dispatch(StackActions.popTo(route.name, route.params));
    } else if (!openRoute || !isSameRoute(route, openRoute)) {
      // `navigate` would reuse another job's open screen, with its typed text.
      navigation.dispatch(StackActions.push(route.name, route.params));
    }

    // A job's screen marks its notifications itself, once it has shown them.
    if (notification.id !== undefined && !isJobScreen(route.name)) {
      markRead.mutate([notification.id]);
    }
  };
}
