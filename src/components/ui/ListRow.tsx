import type { ReactElement, ReactNode } from "react";
import { StyleSheet } from "react-native";
import { useIsLargeText } from "../../hooks/useIsLargeText";
import type { TextColor, Tone } from "../../theme";
import { Icon, type IconName } from "./Icon";
import { IconTile } from "./IconTile";
import { Row } from "./layout";
import { NameText } from "./NameText";
import { StackingRow } from "./StackingRow";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

export interface ListRowContent {
  title: string;
  subtitle?: string;
  icon?: IconName;
  tone?: Tone;
}

interface ListRowProps extends ListRowContent {
  titleColor?: TextColor;
  /** Truncates a subtitle that cannot wrap between words, such as an email address. */
  isSubtitleOneLine?: boolean;
  /** Shown before the title, for rows with no `icon`. */
  leading?: ReactNode;
  /** An amount, badge or link. With large text it moves below the subtitle, unlike `trailing`. */
  detail?: ReactNode;
  trailing?: ReactNode;
  /** Makes the row a control with a chevron. */
  onPress?: () => void;
  disabled?: boolean;
}

export function ListRow({
  title,
  subtitle,
  icon,
  tone,
  titleColor,
  isSubtitleOneLine,
  leading,
  detail,
  trailing,
  onPress,
  disabled,
}: ListRowProps): ReactElement {
  // The icon is decorative, and large text needs its width.
  const isLargeText = useIsLargeText();

  const content = (
    <Row>
      {leading}
      {icon && !isLargeText && (
        <IconTile icon={icon} tone={disabled ? "secondary" : tone} />
      )}
      <StackingRow trailing={detail} fill>
        <NameText
          variant="bodyStrong"
          color={disabled ? "secondary" : titleColor}
        >
          {title}
        </NameText>
        {subtitle !== undefined && (
          <Text
            variant="small"
            color="secondary"
            numberOfLines={isSubtitleOneLine ? 1 : undefined}
          >
            {subtitle}
          </Text>
        )}
      </StackingRow>
      {trailing}
      {onPress && !disabled && (
        <Icon name="chevron-forward" size={18} color="secondary" />
      )}
    </Row>
  );

  if (!onPress) {
    return content;
  }

  return (
    <Touchable
      onPress={() => onPress()}
      disabled={disabled}
      style={styles.control}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({ control: { justifyContent: "center" } });
