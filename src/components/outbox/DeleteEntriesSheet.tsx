import type { ReactElement } from "react";
import type { OutboxEntry } from "../../outbox/outbox-entry";
import { useEntryActions } from "../../outbox/useEntryActions";
import { ConfirmSheet } from "../ui";

interface DeleteEntriesSheetProps {
  /** The sheet is open while this is not empty. */
  entries: OutboxEntry[];
  onClose: () => void;
}

/** Render it outside the entries' rows, which unmount when they are deleted or recycled. */
export function DeleteEntriesSheet({
  entries,
  onClose,
}: DeleteEntriesSheetProps): ReactElement {
  const { deleteEntries } = useEntryActions(entries);

  return (
    <ConfirmSheet
      isOpen={entries.length > 0}
      onClose={onClose}
      title="Delete without sending?"
      message="It is saved only on this phone, so it cannot be recovered."
      confirmLabel="Delete"
      dismissLabel="Keep it"
      isDestructive
      onConfirm={() => {
        deleteEntries();
        onClose();
      }}
    />
  );
}
