import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import {
  CountBadge,
  Icon,
  Text,
  Touchable,
  type IconName,
} from "../components/ui";
import { dimensions, getToneStyle, radii, spacing } from "../theme";
import { appendUnreadCount } from "../utils/text";

interface DrawerRowProps {
  label: string;
  icon: IconName;
  onPress: () => void;
  isActive?: boolean;
  unreadCount?: number;
}

export function DrawerRow({
  label,
  icon,
  onPress,
  isActive = false,
  unreadCount,
}: DrawerRowProps): ReactElement {
  return (
    <Touchable
      role="menuitem"
      aria-label={appendUnreadCount(label, unreadCount)}
      aria-selected={isActive}
      onPress={onPress}
      style={[styles.row, isActive && getToneStyle("accent")]}
    >
      <Icon name={icon} size={22} color={isActive ? "accent" : "secondary"} />
      <Text
        variant={isActive ? "bodyStrong" : "body"}
        color={isActive ? "accent" : "primary"}
        style={styles.label}
      >
        {label}
      </Text>
      <CountBadge count={unreadCount} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: dimensions.controlHeight,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: 14,
    borderRadius: radii.tile,
  },
  label: { flex: 1 },
});
