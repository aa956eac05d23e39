import { DrawerActions, useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useUnreadCounts } from "../../api/unread-counts";
import { appendUnreadCount } from "../../utils/text";
import { IconButton } from "../ui";
import { ScreenHeader } from "./ScreenHeader";

interface DrawerHeaderProps {
  title: string;
  subtitle?: string;
  /** Replaces the notifications button. */
  trailing?: ReactElement | null;
}

function NotificationsButton(): ReactElement {
  const navigation = useNavigation();
  const unreadCount = useUnreadCounts().data?.notificationCount;

  return (
    <IconButton
      icon="notifications-outline"
      label={appendUnreadCount("Notifications", unreadCount)}
      badgeCount={unreadCount}
      onPress={() => navigation.navigate("Drawer", { screen: "Notifications" })}
    />
  );
}

/** The header of a screen that the drawer lists. */
export function DrawerHeader({
  title,
  subtitle,
  trailing = <NotificationsButton />,
}: DrawerHeaderProps): ReactElement {
  const navigation = useNavigation();

  return (
    <ScreenHeader
      title={title}
      subtitle={subtitle}
      leading="menu"
      onLeadingPress={() => navigation.dispatch(DrawerActions.openDrawer())}
      trailing={trailing}
    />
  );
}
