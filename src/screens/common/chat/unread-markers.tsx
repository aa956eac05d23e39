import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Icon, Row, Text, Touchable } from "../../../components/ui";
import { useAnnouncement } from "../../../hooks/useAnnouncement";
import { colors, radii, spacing } from "../../../theme";
import { formatCount } from "../../../utils/text";

export function UnreadSeparator(): ReactElement {
  return (
    <Row style={styles.separator}>
      <View style={styles.line} />
      <Text role="heading" variant="captionStrong" color="accent">
        New
      </Text>
      <View style={styles.line} />
    </Row>
  );
}

/** Floats over the list's lower edge while unread messages are out of view. */
export function UnseenMessagesButton({
  count,
  isAbove,
  onPress,
}: {
  count: number;
  isAbove: boolean;
  onPress: () => void;
}): ReactElement {
  const label = formatCount(count, "new message");
  useAnnouncement(label);

  return (
    <View style={styles.buttonPosition}>
      <Touchable
        aria-label={label}
        onPress={() => onPress()}
        style={styles.button}
      >
        <Icon
          name={isAbove ? "arrow-up" : "arrow-down"}
          size={18}
          color="accent"
        />
        <Text variant="smallStrong">{label}</Text>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  separator: { alignSelf: "stretch", paddingVertical: spacing.xs },
  line: { flex: 1, height: 1, backgroundColor: colors.accentFill },
  buttonPosition: {
    position: "absolute",
    bottom: spacing.sm,
    alignSelf: "center",
  },
  button: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.round,
    borderWidth: 1,
    borderColor: colors.accentFill,
    backgroundColor: colors.card,
  },
});
