import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { colors, dimensions, radii } from "../../theme";
import { getInitials } from "../../utils/text";
import { Text } from "./Text";

interface AvatarProps {
  name: string;
  size?: number;
  /** An image that replaces the initials. */
  children?: ReactNode;
}

export function Avatar({
  name,
  size = dimensions.avatar,
  children,
}: AvatarProps): ReactElement {
  return (
    <View style={[styles.avatar, { width: size, height: size }]} aria-hidden>
      {children ?? (
        <Text
          variant={size > dimensions.avatar ? "heading" : "bodyStrong"}
          allowFontScaling={false}
        >
          {getInitials(name)}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.round,
    backgroundColor: colors.raised,
    overflow: "hidden",
  },
});
