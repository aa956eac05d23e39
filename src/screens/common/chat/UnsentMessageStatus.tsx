import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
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
import { useWaitingReason } from "../../../outbox/useWaitingReason";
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
  isChatWritable,
  onDelete,
}: {
  entry: MessageEntry;
  isChatWritable: boolean;
  onDelete: () => void;
}): ReactElement {
  const waitingReason = useWaitingReason(entry);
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
          {isChatWritable && (
            <TextButton label="Retry" size="small" onPress={retryEntries} />
          )}
          {deleteButton}
        </Row>
      </Column>
    );
  }

  return (
    <Row gap="sm" style={styles.line}>
      <StatusLine
        icon="time-outline"
        tone="secondary"
        text={waitingReason ?? "Sending…"}
      />
      {waitingReason !== null && deleteButton}
    </Row>
  );
}

const styles = StyleSheet.create({ line: { maxWidth: "100%", flexShrink: 1 } });
