import type {
  ChangeRequestEntry,
  OutboxEntry,
} from "../../outbox/outbox-entry";
import { formatSignedCents } from "../../utils/money";
import { joinDetails } from "../../utils/text";
import { JOB_STATUS_APPEARANCE } from "../job/job-labels";

/** "+2 h · +$150.00 call-out · +$85.00 parts" */
function formatAddedWork({
  addHours,
  addCalloutCents = 0,
  addPartsCents,
}: ChangeRequestEntry): string {
  return joinDetails(
    addHours !== 0 && `${addHours > 0 ? "+" : "−"}${Math.abs(addHours)} h`,
    addCalloutCents !== 0 && `${formatSignedCents(addCalloutCents)} call-out`,
    addPartsCents !== 0 && `${formatSignedCents(addPartsCents)} parts`,
  );
}

function formatChangeRequest(entry: ChangeRequestEntry): string {
  const lineTexts = (entry.partsLines ?? []).map(
    ({ description, partNumber, amountCents }) =>
      joinDetails(
        `${formatSignedCents(amountCents)} ${description}`,
        partNumber,
      ),
  );

  return [formatAddedWork(entry), ...lineTexts, entry.reason]
    .filter((text) => text !== "")
    .join("\n");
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
        text: formatChangeRequest(entry),
      };
    case "pause":
      return {
        label: "Pause for parts",
        text: joinDetails(entry.trackingNumber, entry.note) || null,
      };
    case "resume":
      return { label: "Resume", text: null };
    case "logbook_photo":
      return { label: "Logbook photo", text: null };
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
