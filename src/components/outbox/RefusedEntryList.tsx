import { useState, type ReactElement } from "react";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import type { OutboxEntry } from "../../outbox/outbox-entry";
import { useEntryActions } from "../../outbox/useEntryActions";
import { getToneStyle } from "../../theme";
import { Button, ButtonRow, Card, CardInset, ListRow, Text } from "../ui";
import { DeleteEntriesSheet } from "./DeleteEntriesSheet";
import { describeEntry } from "./describe-entry";

interface RefusedGroup {
  key: string;
  refusalMessage: string;
  entries: OutboxEntry[];
}

/** A job's status changes depend on each other, so they are retried or deleted together. */
function groupRefusedEntries(entries: OutboxEntry[]): RefusedGroup[] {
  const groups = new Map<string, RefusedGroup>();

  for (const entry of entries) {
    if (entry.refusalMessage !== null) {
      const key = entry.type === "status" ? entry.jobId : entry.clientId;
      const group = groups.get(key) ?? {
        key,
        refusalMessage: entry.refusalMessage,
        entries: [],
      };
      groups.set(key, { ...group, entries: [...group.entries, entry] });
    }
  }

  return [...groups.values()];
}

function RefusedGroupCard({
  group,
  onDelete,
}: {
  group: RefusedGroup;
  onDelete: () => void;
}): ReactElement {
  const { retryEntries } = useEntryActions(group.entries);
  const descriptions = group.entries.map(describeEntry);
  const title = `Not sent: ${descriptions.map(({ label }) => label).join(", ")}`;
  const writtenText = descriptions.find(({ text }) => text !== null)?.text;
  useAnnouncement(title);

  return (
    <Card style={{ borderColor: getToneStyle("danger").borderColor }}>
      <ListRow
        icon="alert-circle"
        tone="danger"
        title={title}
        subtitle={group.refusalMessage}
      />
      {writtenText ? (
        <CardInset>
          <Text selectable>{writtenText}</Text>
        </CardInset>
      ) : null}
      <ButtonRow>
        <Button
          label="Retry"
          icon="refresh"
          variant="secondary"
          fill
          onPress={retryEntries}
        />
        <Button
          label="Delete"
          icon="trash-outline"
          variant="destructive"
          fill
          onPress={onDelete}
        />
      </ButtonRow>
    </Card>
  );
}

/** Explains those of `entries` that the server refused. */
export function RefusedEntryList({
  entries,
}: {
  entries: OutboxEntry[];
}): ReactElement {
  const [entriesToDelete, setEntriesToDelete] = useState<OutboxEntry[]>([]);

  return (
    <>
      {groupRefusedEntries(entries).map((group) => (
        <RefusedGroupCard
          key={group.key}
          group={group}
          onDelete={() => setEntriesToDelete(group.entries)}
        />
      ))}
      <DeleteEntriesSheet
        entries={entriesToDelete}
        onClose={() => setEntriesToDelete([])}
      />
    </>
  );
}
