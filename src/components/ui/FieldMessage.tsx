import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import { Icon } from "./Icon";
import { Row } from "./layout";
import { Text } from "./Text";

/** The line under a field: its error or, with no error, its hint. */
export function FieldMessage({
  error,
  hint,
}: {
  error?: string;
  hint?: string;
}): ReactElement | null {
  useAnnouncement(error);

  if (error !== undefined) {
    return (
      <Row role="alert" gap="xs" align="flex-start">
        <Icon name="alert-circle" size={17} color="danger" />
        <Text variant="smallStrong" color="danger" style={styles.error}>
          {error}
        </Text>
      </Row>
    );
  }

  return hint === undefined ? null : (
    <Text variant="small" color="secondary">
      {hint}
    </Text>
  );
}

const styles = StyleSheet.create({ error: { flex: 1 } });
