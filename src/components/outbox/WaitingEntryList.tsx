import { useState, type ReactElement } from "react";
import { isQueued, type OutboxEntry } from "../../outbox/outbox-entry";
import { useWaitingReason } from "../../outbox/useWaitingReason";
import { joinDetails } from "../../utils/text";
import {
  CardInset,
  Column,
  IconButton,
  ListRow,
  RowGroup,
  SectionLabel,
  Text,
} from "../ui";
import { DeleteEntriesSheet } from "./DeleteEntriesSheet";
import { describeEntry } from "./describe-entry";
import { useEntryJob } from "./useEntryJob";

function WaitingEntryRow({
  entry,
  onDelete,
}: {
  entry: OutboxEntry;
  onDelete: () => void;
}): ReactElement {
  const { jobTitle } = useEntryJob(entry);
  const waitingReason = useWaitingReason(entry);
  const { label, text } = describeEntry(entry);

  return (
    <Column gap="sm">
      <ListRow
        icon="time-outline"
        tone="emphasis"
        title={joinDetails(label, jobTitle)}
        subtitle={waitingReason ?? "Sending…"}
        trailing={
          <IconButton
            icon="trash-outline"
            label={`Delete unsent ${label}`}
            color="secondary"
            onPress={onDelete}
          />
        }
      />
      {text !== null && (
        <CardInset>
          <Text variant="small" numberOfLines={2}>
            {text}
          </Text>
        </CardInset>
      )}
    </Column>
  );
}

/** The server would refuse a job's later statuses without an earlier one, so they are deleted with it. */
function listEntriesToDelete(
  entry: OutboxEntry,
  entries: OutboxEntry[],
): OutboxEntry[] {
  return entry.type === "status"
    ? entries
        .slice(entries.indexOf(entry))
        .filter(({ type, jobId }) => type === "status" && jobId === entry.jobId)
    : [entry];
}

/** Lists those of `entries` that are queued, each with the reason that it waits. */
export function WaitingEntryList({
  entries,
}: {
  entries: OutboxEntry[];
}): ReactElement {
  const [entriesToDelete, setEntriesToDelete] = useState<OutboxEntry[]>([]);
  const queuedEntries = entries.filter(isQueued);

  return (
    <>
      {queuedEntries.length > 0 && (
        <>
          <SectionLabel>Waiting to send</SectionLabel>
          <RowGroup>
            {queuedEntries.map((entry) => (
              <WaitingEntryRow
                key={entry.clientId}
                entry={entry}
                onDelete={() =>
                  setEntriesToDelete(listEntriesToDelete(entry, queuedEntries))
                }
              />
            ))}
          </RowGroup>
        </>
      )}
      <DeleteEntriesSheet
        entries={entriesToDelete}
        onClose={() => setEntriesToDelete([])}
      />
    </>
  );
}
