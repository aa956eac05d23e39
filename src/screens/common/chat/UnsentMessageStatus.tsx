import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { useIsOffline } from "../../../api/connectivity";
import {
  Column,
  Icon,
  Row,
  Text,
  TextButton,
  type IconName,
} from "../../../components/ui";
import { useAnnouncement } from "../../../hooks/useAnnouncement";
import type { MessageEntry } from "../../../outbox/outbox-entry";
import { useEntryActions } from "../../../outbox/useEntryActions";
import type { Tone } from "../../../theme";

function StatusLine({
  icon,
  tone,
  text,
}: {
  icon: IconName;
  tone: Tone;
  text: string;
}): ReactElement {
  return (
    <Row gap="xs" style={styles.line}>
      <Icon name={icon} size={15} color={tone} />
      <Text variant="caption" color={tone} style={styles.line}>
        {text}
      </Text>
    </Row>
  );
}

export function UnsentMessageStatus({
  entry,
  onDelete,
}: {
  entry: MessageEntry;
  onDelete: () => void;
}): ReactElement {
  const isOffline = useIsOffline();
  const { retryEntries } = useEntryActions([entry]);
  const failureText =
    entry.refusalMessage === null
      ? undefined
      : `Not sent. ${entry.refusalMessage}`;
  useAnnouncement(failureText);

  const deleteButton = (
    <TextButton label="Delete" size="small" color="danger" onPress={onDelete} />
  );

  if (failureText !== undefined) {
    return (
      <Column gap="none" align="flex-end" style={styles.line}>
        <StatusLine icon="alert-circle" tone="danger" text={failureText} />
        <Row>
          <TextButton label="Retry" size="small" onPress={retryEntries} />
          {deleteButton}
        </Row>
      </Column>
    );
  }

  // Until its photo is uploaded the message has not left the phone, and it delays everything queued after it.
  const isAwaitingUpload =
    entry.photoFileName !== null && entry.photoKey === null;

  return (
    <Row gap="sm" style={styles.line}>
      <StatusLine
        icon="time-outline"
        tone="secondary"
        text={isOffline ? "Sends when you are back online" : "Sending…"}
      />
      {isAwaitingUpload && deleteButton}
    </Row>
  );
}

const styles = StyleSheet.create({ line: { maxWidth: "100%", flexShrink: 1 } });
