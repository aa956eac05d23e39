import type { ReactElement } from "react";
import { useDeviceAdapters } from "../../device/device-adapters";
import { isQueued, type OutboxEntry } from "../../outbox/outbox-entry";
import { useOutboxStore } from "../../outbox/outbox-store";
import { useEntryActions } from "../../outbox/useEntryActions";
import {
  deleteWorkSummaryDraft,
  findWorkSummaryDraft,
} from "../../store/work-summary-drafts";
import { DeleteUnsentSheet } from "./DeleteUnsentSheet";
import { formatEntryLabels, getEntryWorkSummary } from "./describe-entry";

interface DeleteEntriesSheetProps {
  /** The sheet is open while one of these is in the outbox, so it closes if they are sent meanwhile. */
  entries: OutboxEntry[];
  onClose: () => void;
}

/** The draft stays after a queued Done, which returns to its form, and if it was edited since. */
function hasRedundantDraft(entry: OutboxEntry): boolean {
  return (
    !isQueued(entry) &&
    findWorkSummaryDraft(entry.jobId)?.workSummary.trim() ===
      getEntryWorkSummary(entry)
  );
}

/** Render it outside the entries' rows, which unmount when they are deleted or recycled. */
export function DeleteEntriesSheet({
  entries,
  onClose,
}: DeleteEntriesSheetProps): ReactElement {
  const { crashReporter } = useDeviceAdapters();
  const { deleteEntries } = useEntryActions(entries);
  const isOpen = useOutboxStore((outbox) =>
    entries.some(({ clientId }) =>
      outbox.entries.some((entry) => entry.clientId === clientId),
    ),
  );

  function confirmDeletion(): void {
    for (const { jobId } of entries.filter(hasRedundantDraft)) {
      deleteWorkSummaryDraft(jobId).catch(crashReporter.reportError);
    }

    deleteEntries();
    onClose();
  }

  return (
    <DeleteUnsentSheet
      title={
        entries.length > 1 ? `Delete ${formatEntryLabels(entries)}?` : undefined
      }
      isOpen={isOpen}
      onClose={onClose}
      onConfirm={confirmDeletion}
    />
  );
}
