import { StackActions, useNavigation } from "@react-navigation/native";
import {
  useMarkNotificationRead,
  type NotificationReference,
} from "../api/notifications";
import { useCurrentUser } from "../session/current-user";
import { getNotificationRoute, isSameRoute } from "./notification-routes";

/** Opens a notification's screen and marks it read. With no signal it stays unread. */
export function useOpenNotification(): (
  notification: NotificationReference,
) => void {
  const navigation = useNavigation();
  const { role } = useCurrentUser();
  const markRead = useMarkNotificationRead();

  return (notification) => {
    const route = getNotificationRoute(notification, role);
    const openRoute = navigation.getState()?.routes.at(-1);

    if (route.name === "Drawer") {
      navigation.dispatch(StackActions.popTo(route.name, route.params));
    } else if (!openRoute || !isSameRoute(route, openRoute)) {
      // `navigate` would reuse another job's open screen, with its typed text.
      navigation.dispatch(StackActions.push(route.name, route.params));
    }

    markRead.mutate(notification);
  };
}
