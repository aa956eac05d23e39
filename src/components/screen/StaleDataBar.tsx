import { useTransition, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useIsOffline } from "../../api/connectivity";
import {
  retryFailedRefetches,
  useHasFailedRefetch,
} from "../../api/failed-refetches";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import { getToneStyle, spacing } from "../../theme";
import { Icon, Row, Text, TextButton, type IconName } from "../ui";

interface WarningBarProps {
  icon: IconName;
  message: string;
  children?: ReactNode;
}

function WarningBar({
  icon,
  message,
  children,
}: WarningBarProps): ReactElement {
  useAnnouncement(message);

  return (
    <Row
      role="status"
      gap="sm"
      justify="center"
      style={[styles.bar, getToneStyle("emphasis")]}
    >
      <Icon name={icon} size={17} color="emphasis" />
      <Text variant="smallStrong" color="emphasis" style={styles.message}>
        {message}
      </Text>
      {children ? <View style={styles.action}>{children}</View> : null}
    </Row>
  );
}

function RefreshButton(): ReactElement {
  const [isRefreshing, startRefresh] = useTransition();

  return (
    <TextButton
      label={isRefreshing ? "Refreshing…" : "Refresh"}
      icon="refresh"
      color="primary"
      size="small"
      disabled={isRefreshing}
      onPress={() => startRefresh(retryFailedRefetches)}
    />
  );
}

/** Says why the screen's data may be out of date: there is no connection, or a refetch failed. */
export function StaleDataBar(): ReactElement | null {
  const isOffline = useIsOffline();
  const hasFailedRefetch = useHasFailedRefetch();

  if (isOffline) {
    return <WarningBar icon="cloud-offline-outline" message="Offline" />;
  }

  return hasFailedRefetch ? (
    <WarningBar icon="alert-circle-outline" message="May be out of date">
      <RefreshButton />
    </WarningBar>
  ) : null;
}

const styles = StyleSheet.create({
  bar: {
    minHeight: 32,
    marginBottom: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
  message: { flexShrink: 1 },
  action: { marginLeft: "auto" },
});
