import type { ReactElement } from "react";
import { RefusedEntryList } from "../../../components/outbox/RefusedEntryList";
import { useOutboxStore } from "../../../outbox/outbox-store";

/** Refused statuses and change requests. Their job may have left Home, as a cancelled one does. */
export function RefusedWorkList(): ReactElement {
  const entries = useOutboxStore((state) => state.entries);
  return (
    <RefusedEntryList
      entries={entries.filter(({ type }) => type !== "message")}
    />
  );
}
