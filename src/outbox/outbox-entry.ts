import { isChatWritable } from "../api/chat-key";
import type { BillLine, Job, JobAction, RepairOutcome } from "../api/generated";

// These types are the saved format. Changing one, other than by an optional field, needs a new version and a `migrate` step in outbox-store.ts.

export interface MessageContent {
  type: "message";
  /** The chat's mechanic. Without it, the message goes to the assigned mechanic's chat. */
  mechanicId?: string;
  text: string | null;
  photoFileName: string | null;
  /** Saved after the upload, so that every attempt sends the same request. */
  photoKey: string | null;
}

export interface EntryPhoto {
  fileName: string;
  /** Saved after the upload, so that every attempt sends the same request. */
  photoKey: string | null;
}

export interface ChangeRequestContent {
  type: "change_request";
  addHours: number;
  /** An amount with no lines. */
  addPartsCents: number;
  addCalloutCents?: number;
  partsLines?: BillLine[];
  photos?: EntryPhoto[];
  reason: string;
}

export interface PauseContent {
  type: "pause";
  returnAt: string;
  note: string | null;
  trackingNumber: string | null;
}

export interface LogbookPhotoContent {
  type: "logbook_photo";
  photoFileName: string;
  photoKey: string | null;
}

export type StatusChange =
  | { status: "en_route" | "working" }
  | {
      status: "done";
      workSummary: string;
      repairOutcome: RepairOutcome;
      calloutCents?: number;
    };

export interface StatusContent {
  type: "status";
  change: StatusChange;
}

export type EntryContent =
  | MessageContent
  | ChangeRequestContent
  | StatusContent
  | PauseContent
  | { type: "resume" }
  | LogbookPhotoContent;

interface EntryMetadata {
  clientId: string;
  jobId: string;
  /** Names the job after the user has lost access to it. Null when the job was not cached. */
  jobTitle: string | null;
  /** The time of the tap. */
  createdAt: string;
  /** Why the server refused the entry. A refused entry is kept, and sent again only on Retry. */
  refusalMessage: string | null;
}

export type MessageEntry = EntryMetadata & MessageContent;
export type ChangeRequestEntry = EntryMetadata & ChangeRequestContent;
export type StatusEntry = EntryMetadata & StatusContent;
export type OutboxEntry = EntryMetadata & EntryContent;

export function isQueued(entry: OutboxEntry): boolean {
  return entry.refusalMessage === null;
}

/** Whether `job` allows the action that the server requires before it accepts `entry`. */
export function isEntryAllowed(entry: OutboxEntry, job: Job): boolean {
  return entry.type === "message"
    ? isChatWritable(job, entry)
    : job.allowedActions.includes(getRequiredAction(entry));
}

function getRequiredAction(
  entry: Exclude<OutboxEntry, MessageEntry>,
): JobAction {
  switch (entry.type) {
    case "change_request":
      return "request_change";
    case "pause":
    case "resume":
      return entry.type;
    case "logbook_photo":
      return "attach_logbook_photo";
    case "status":
      return `mark_${entry.change.status}`;
  }
}
