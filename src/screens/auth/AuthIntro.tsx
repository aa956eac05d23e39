import type { ReactElement, ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Column, IconTile, Text, type IconName } from "../../components/ui";
import { spacing } from "../../theme";

export function AuthIntro({
  icon,
  title,
  children,
}: {
  icon: IconName;
  title: string;
  children: ReactNode;
}): ReactElement {
  return (
    <Column gap="lg" style={styles.intro}>
      <IconTile icon={icon} tone="accent" />
      <Column gap="xs">
        <Text role="heading" variant="brandTitle">
          {title}
        </Text>
        <Text color="secondary">{children}</Text>
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({ intro: { paddingBottom: spacing.sm } });
