import { useNavigation } from "@react-navigation/native";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet } from "react-native";
import { MAX_HEADER_FONT_SCALE, spacing } from "../../theme";
import { Column, IconButton, Row, Text } from "../ui";

const LEADING_BUTTONS = {
  back: { icon: "arrow-back", label: "Back" },
  close: { icon: "close", label: "Close" },
  menu: { icon: "menu", label: "Open menu" },
} as const;

interface ScreenHeaderProps {
  title?: string;
  subtitle?: string;
  leading?: keyof typeof LEADING_BUTTONS;
  /** Defaults to going back. */
  onLeadingPress?: () => void;
  trailing?: ReactNode;
}

export function ScreenHeader({
  title,
  subtitle,
  leading = "back",
  onLeadingPress,
  trailing,
}: ScreenHeaderProps): ReactElement {
  const navigation = useNavigation();

  return (
    <Row gap="xs" style={styles.header}>
      <IconButton
        {...LEADING_BUTTONS[leading]}
        onPress={onLeadingPress ?? navigation.goBack}
      />
      <Column gap="none" fill>
        {title !== undefined && (
          <Text
            role="heading"
            variant="heading"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
          >
            {title}
          </Text>
        )}
        {subtitle !== undefined && (
          <Text
            variant="small"
            color="secondary"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
          >
            {subtitle}
          </Text>
        )}
      </Column>
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 68,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.sm,
  },
});
