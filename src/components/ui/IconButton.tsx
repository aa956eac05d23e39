import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import type { TextColor } from "../../theme";
import { CountBadge } from "./CountBadge";
import { Icon, type IconName } from "./Icon";
import { Touchable } from "./Touchable";

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  color?: TextColor;
  badgeCount?: number;
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  color,
  badgeCount,
  disabled,
}: IconButtonProps): ReactElement {
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      disabled={disabled}
      style={styles.button}
    >
      <Icon name={icon} size={24} color={disabled ? "secondary" : color} />
      <View style={styles.badge}>
        <CountBadge count={badgeCount} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: "center", justifyContent: "center" },
  badge: { position: "absolute", top: 4, right: 2 },
});
