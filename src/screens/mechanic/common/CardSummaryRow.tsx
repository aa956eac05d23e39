import type { ReactElement, ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Row, Text } from "../../../components/ui";

interface CardSummaryRowProps {
  detail: string | undefined;
  /** The card's main figure or action. */
  children: ReactNode;
}

/** The last line of a job card. It wraps when both parts do not fit. */
export function CardSummaryRow({
  detail,
  children,
}: CardSummaryRowProps): ReactElement {
  return (
    <Row gap="sm" justify="space-between" wrap>
      {detail !== undefined && (
        <Text variant="small" color="secondary" style={styles.detail}>
          {detail}
        </Text>
      )}
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({ detail: { flexShrink: 1 } });
