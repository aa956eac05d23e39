import { useDeviceAdapters } from "../device/device-adapters";
import type { OutboxEntry } from "./outbox-entry";
import { removeEntry, requeueEntries } from "./outbox-store";

interface EntryActions {
  retryEntries: () => void;
  deleteEntries: () => void;
}

export function useEntryActions(entries: OutboxEntry[]): EntryActions {
  const { photos, crashReporter } = useDeviceAdapters();

  return {
    retryEntries() {
      requeueEntries(entries).catch(crashReporter.reportError);
    },
    deleteEntries() {
      Promise.all(entries.map((entry) => removeEntry(photos, entry))).catch(
        crashReporter.reportError,
      );
    },
  };
}
