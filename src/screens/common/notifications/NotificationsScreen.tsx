import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import {
  useMarkAllNotificationsRead,
  useNotifications,
} from "../../../api/notifications";
import { useUnreadCounts } from "../../../api/unread-counts";
import { NotificationPermissionBanner } from "../../../components/notifications/NotificationPermissionBanner";
import {
  DrawerHeader,
  PagedList,
  RequestErrorBanner,
  Screen,
} from "../../../components/screen";
import {
  Button,
  RowGroupItem,
  SkeletonRows,
  StateMessage,
} from "../../../components/ui";
import { usePermission } from "../../../hooks/usePermission";
import { useCurrentTime } from "../../../hooks/useCurrentTime";
import { useOpenNotification } from "../../../notifications/useOpenNotification";
import { describeUnreadCount } from "../../../utils/text";
import { NotificationRow } from "./NotificationRow";

function MarkAllReadFooter(): ReactElement {
  const markAllRead = useMarkAllNotificationsRead();

  return (
    <>
      <RequestErrorBanner
        error={markAllRead.error}
        onRetry={markAllRead.mutate}
      />
      <Button
        label="Mark all read"
        icon="checkmark-done"
        variant="secondary"
        isBusy={markAllRead.isPending}
        onPress={markAllRead.mutate}
      />
    </>
  );
}

function EmptyInbox(): ReactElement {
  const navigation = useNavigation();

  return (
    <StateMessage
      icon="notifications"
      title="No notifications yet"
      message="Alerts and job updates are kept here, so that you can catch up at any time."
    >
      <Button
        label="Notification settings"
        variant="secondary"
        onPress={() => navigation.navigate("NotificationSettings")}
      />
    </StateMessage>
  );
}

export function NotificationsScreen(): ReactElement {
  const notifications = useNotifications();
  const unreadCounts = useUnreadCounts();
  const permission = usePermission("notifications");
  const openNotification = useOpenNotification();
  const nowMs = useCurrentTime();

  const subtitle =
    unreadCounts.data &&
    describeUnreadCount(unreadCounts.data.notificationCount);
  const canMarkAllRead = Boolean(
    notifications.data && unreadCounts.data?.notificationCount,
  );

  return (
    <Screen
      header={
        <DrawerHeader
          title="Notifications"
          subtitle={subtitle}
          trailing={null}
        />
      }
      footer={canMarkAllRead && <MarkAllReadFooter />}
    >
      <PagedList
        query={notifications}
        items={notifications.data}
        layout="rows"
        header={permission.isMissing && <NotificationPermissionBanner />}
        keyExtractor={(item) => item.id}
        renderItem={({ item, index }) => (
          <RowGroupItem
            isFirst={index === 0}
            isLast={item === notifications.data?.at(-1)}
          >
            <NotificationRow
              notification={item}
              nowMs={nowMs}
              onPress={() => openNotification(item)}
            />
          </RowGroupItem>
        )}
        onRefresh={() =>
          Promise.all([notifications.refetch(), unreadCounts.refetch()])
        }
        skeleton={<SkeletonRows rowCount={6} />}
        emptyState={<EmptyInbox />}
      />
    </Screen>
  );
}
