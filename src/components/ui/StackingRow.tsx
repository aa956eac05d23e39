import type { ReactElement, ReactNode } from "react";
import { StyleSheet } from "react-native";
import { useIsLargeText } from "../../hooks/useIsLargeText";
import { Column, Row, type LayoutProps } from "./layout";

interface StackingRowProps extends LayoutProps {
  /** Shown after `children`, or below them with large text. */
  trailing: ReactNode;
}

export function StackingRow({
  children,
  trailing,
  ...layoutProps
}: StackingRowProps): ReactElement {
  if (useIsLargeText()) {
    return (
      <Column {...layoutProps} gap="xs" align="flex-start">
        <Column gap="none" style={styles.stackedContent}>
          {children}
        </Column>
        {trailing}
      </Column>
    );
  }

  return (
    <Row {...layoutProps}>
      <Column gap="none" fill>
        {children}
      </Column>
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({ stackedContent: { alignSelf: "stretch" } });
