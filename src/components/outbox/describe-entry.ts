import type {
  ChangeRequestEntry,
  OutboxEntry,
} from "../../outbox/outbox-entry";
import { formatAddition } from "../../utils/money";
import { joinDetails } from "../../utils/text";
import { JOB_STATUS_APPEARANCE } from "../job/job-labels";

/** "+2 h · +$85.00 parts" */
function formatAddedWork({
  addHours,
  addPartsCents,
}: ChangeRequestEntry): string {
  return joinDetails(
    addHours > 0 && `+${addHours} h`,
    addPartsCents > 0 && `${formatAddition(addPartsCents)} parts`,
  );
}

/** Null for any entry but a Done. */
export function getEntryWorkSummary(entry: OutboxEntry): string | null {
  return entry.type === "status" && entry.change.status === "done"
    ? entry.change.workSummary
    : null;
}

/** `text` is what the user wrote, if anything. */
export function describeEntry(entry: OutboxEntry): {
  label: string;
  text: string | null;
} {
  switch (entry.type) {
    case "message":
      return {
        label: entry.photoFileName === null ? "Message" : "Photo",
        text: entry.text,
      };
    case "change_request":
      return {
        label: "Change request",
        text: `${formatAddedWork(entry)}\n${entry.reason}`,
      };
    case "status":
      return {
        label: JOB_STATUS_APPEARANCE[entry.change.status].label,
        text: getEntryWorkSummary(entry),
      };
  }
}

/** "On the way, Working, Done" */
export function formatEntryLabels(entries: OutboxEntry[]): string {
  return entries.map((entry) => describeEntry(entry).label).join(", ");
}
