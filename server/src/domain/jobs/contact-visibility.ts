import type { Actor } from "../../actor.ts";
import { isChatWritable } from "./chat-window.ts";
import type { JobState } from "./job-state.ts";
import { isJobParticipant } from "./participants.ts";

interface ContactVisibility {
  /** The access note and the operator's number. */
  operator: boolean;
  /** The mechanic's number. */
  mechanic: boolean;
}

/** A party always sees their own details, and the other party's only while the chat is writable. */
export function getContactVisibility(
  job: JobState,
  viewer: Actor,
  now: Date,
): ContactVisibility {
  if (viewer.role === "dispatcher") {
    return { operator: true, mechanic: true };
  }

  if (!isJobParticipant(job, viewer)) {
    return { operator: false, mechanic: false };
  }

  const isShared = isChatWritable(job, job.hasDeletedParty, now);
  return {
    operator: isShared || viewer.role === "operator",
    mechanic: isShared || viewer.role === "mechanic",
  };
}
