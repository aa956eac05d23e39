import type { ReactElement } from "react";
import type { OutboxEntry } from "../../outbox/outbox-entry";
import { useOutboxStore } from "../../outbox/outbox-store";
import { useEntryActions } from "../../outbox/useEntryActions";
import { ConfirmSheet } from "../ui";

interface DeleteEntriesSheetProps {
  /** The sheet is open while one of these is in the outbox, so it closes if they are sent meanwhile. */
  entries: OutboxEntry[];
  onClose: () => void;
}

/** Render it outside the entries' rows, which unmount when they are deleted or recycled. */
export function DeleteEntriesSheet({
  entries,
  onClose,
}: DeleteEntriesSheetProps): ReactElement {
  const { deleteEntries } = useEntryActions(entries);
  const isOpen = useOutboxStore((outbox) =>
    entries.some((entry) => outbox.entries.includes(entry)),
  );

  return (
    <ConfirmSheet
      isOpen={isOpen}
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
