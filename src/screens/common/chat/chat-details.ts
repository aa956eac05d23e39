import { isChatWritable, type Chat } from "../../../api/chat-key";
import type { Conversation, Job } from "../../../api/generated";
import {
  describeConversationStatus,
  JOB_TAKEN_LABEL,
} from "../../../components/chat/conversation-status";
import { getJobAppearance } from "../../../components/job/job-labels";

/** What the screen shows around the messages. */
export interface ChatDetails {
  chat: Chat;
  otherPartyName: string;
  tailNumber: string;
  statusLabel: string;
  timeZone: string;
  /** Null while the chat takes messages. */
  readOnlyReason: string | null;
}

function describeReadOnlyReason({
  isJobTaken,
  jobStatus,
}: Pick<Conversation, "isJobTaken" | "jobStatus">): string {
  if (isJobTaken) {
    return "This job went to another mechanic, so the chat is read-only.";
  }

  switch (jobStatus) {
    case "cancelled":
      return "This job was cancelled, so the chat is read-only.";
    case "expired":
      return "This job has expired, so the chat is read-only.";
    case "posted":
      return "This job is no longer available to you, so the chat is read-only.";
    default:
      return "This job is closed, so the chat is read-only.";
  }
}

export function getJobChatDetails(
  job: Job,
  mechanicId: string,
  otherPartyName: string,
): ChatDetails {
  const isAssigned = job.mechanicId === mechanicId;
  const isJobTaken = job.mechanicId !== null && !isAssigned;
  const chat = { jobId: job.id, mechanicId, isAssigned };

  return {
    chat,
    otherPartyName,
    tailNumber: job.tailNumber,
    statusLabel: isJobTaken ? JOB_TAKEN_LABEL : getJobAppearance(job).label,
    timeZone: job.airport.timeZone,
    readOnlyReason: isChatWritable(job, chat)
      ? null
      : describeReadOnlyReason({ isJobTaken, jobStatus: job.status }),
  };
}

/** For a mechanic who asked about a job that they can no longer open. */
export function getClosedChatDetails(conversation: Conversation): ChatDetails {
  const { jobId, mechanicId, isAssigned } = conversation;

  return {
    chat: { jobId, mechanicId, isAssigned },
    otherPartyName: conversation.otherParty.displayName,
    tailNumber: conversation.tailNumber,
    statusLabel: describeConversationStatus(conversation),
    timeZone: conversation.timeZone,
    readOnlyReason: describeReadOnlyReason(conversation),
  };
}
