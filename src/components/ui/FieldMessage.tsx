import { useEffect, type ReactElement } from "react";
import { StyleSheet } from "react-native";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import { Icon } from "./Icon";
import { Row } from "./layout";
import { useScrollIntoView } from "./scroll-into-view";
import { Text } from "./Text";

/** The line under a field: its error, which scrolls into view, or its hint. */
export function FieldMessage({
  error,
  hint,
}: {
  error?: string;
  hint?: string;
}): ReactElement | null {
  const { viewRef, scrollIntoView } = useScrollIntoView();
  useAnnouncement(error);

  useEffect(() => {
    if (error !== undefined) {
      scrollIntoView();
    }
  }, [error, scrollIntoView]);

  if (error !== undefined) {
    return (
      <Row ref={viewRef} role="alert" gap="xs">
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
