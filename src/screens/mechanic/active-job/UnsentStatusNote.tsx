import { useState, type ReactElement } from "react";
import { DeleteEntriesSheet } from "../../../components/outbox/DeleteEntriesSheet";
import { describeEntry } from "../../../components/outbox/describe-entry";
import { TextButton } from "../../../components/ui";
import { isQueued, type OutboxEntry } from "../../../outbox/outbox-entry";
import { useJobEntries } from "../../../outbox/outbox-store";
import { useWaitingReason } from "../../../outbox/useWaitingReason";
import { InsetNote } from "./InsetNote";

function WaitingNote({
  entry,
  onDelete,
}: {
  entry: OutboxEntry;
  onDelete: () => void;
}): ReactElement {
  const waitingReason = useWaitingReason(entry);

  return (
    <>
      <InsetNote icon="time-outline" color="emphasis">
        {waitingReason === null
          ? "Waiting to send"
          : `The operator does not have this yet. ${waitingReason}.`}
      </InsetNote>
      {waitingReason !== null && (
        <TextButton
          label={`Delete unsent “${describeEntry(entry).label}”`}
          size="small"
          color="danger"
          onPress={onDelete}
        />
      )}
    </>
  );
}

/** Says why the job's latest status is not sent yet. Deleting it returns the job to its previous step. */
export function UnsentStatusNote({ jobId }: { jobId: string }): ReactElement {
  const [entriesToDelete, setEntriesToDelete] = useState<OutboxEntry[]>([]);
  const entry = useJobEntries(jobId).findLast(
    (candidate) => candidate.type === "status" && isQueued(candidate),
  );

  return (
    <>
      {entry && (
        <WaitingNote
          entry={entry}
          onDelete={() => setEntriesToDelete([entry])}
        />
      )}
      <DeleteEntriesSheet
        entries={entriesToDelete}
        onClose={() => setEntriesToDelete([])}
      />
    </>
  );
}
