import { useState, type ReactElement } from "react";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import { isEntryAllowed, type OutboxEntry } from "../../outbox/outbox-entry";
import { useEntryActions } from "../../outbox/useEntryActions";
import { getToneStyle } from "../../theme";
import { joinDetails } from "../../utils/text";
import { Button, ButtonRow, Card, CardInset, ListRow, Text } from "../ui";
import { CopyButton } from "./CopyButton";
import { DeleteEntriesSheet } from "./DeleteEntriesSheet";
import { describeEntry, formatEntryLabels } from "./describe-entry";
import { useEntryJob } from "./useEntryJob";

interface RefusedGroup {
  key: string;
  firstEntry: OutboxEntry;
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
        firstEntry: entry,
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
  const title = `Not sent: ${formatEntryLabels(group.entries)}`;
  const writtenText = descriptions.find(({ text }) => text !== null)?.text;
  useAnnouncement(title);

  const { job, jobTitle } = useEntryJob(group.firstEntry);
  const canRetry = job && isEntryAllowed(group.firstEntry, job);

  return (
    <Card style={{ borderColor: getToneStyle("danger").borderColor }}>
      <ListRow
        icon="alert-circle"
        tone="danger"
        title={title}
        subtitle={joinDetails(jobTitle, group.firstEntry.refusalMessage)}
      />
      {writtenText ? (
        <CardInset>
          <Text selectable>{writtenText}</Text>
        </CardInset>
      ) : null}
      <ButtonRow>
        {canRetry && (
          <Button
            label="Retry"
            icon="refresh"
            variant="secondary"
            fill
            onPress={retryEntries}
          />
        )}
        {!canRetry && writtenText ? (
          <CopyButton
            label="Copy text"
            variant="secondary"
            fill
            text={writtenText}
          />
        ) : null}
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

/** Explains those of `entries` that the server refused. Retry is offered only while the job allows the action. */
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
