import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { useIsOffline } from "../../api/connectivity";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import { getToneStyle, spacing } from "../../theme";
import { Icon, Row, Text } from "../ui";

export function OfflineBar(): ReactElement | null {
  const isOffline = useIsOffline();
  useAnnouncement(isOffline ? "Offline" : undefined);

  if (!isOffline) {
    return null;
  }

  return (
    <Row
      role="status"
      gap="sm"
      justify="center"
      style={[styles.bar, getToneStyle("emphasis")]}
    >
      <Icon name="cloud-offline-outline" size={17} color="emphasis" />
      <Text variant="smallStrong" color="emphasis">
        Offline
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { minHeight: 32, marginBottom: spacing.sm },
});
