import type { Job } from "./generated";

/** A job has one private chat for each mechanic. */
export interface ChatKey {
  jobId: string;
  mechanicId: string;
}

export interface Chat extends ChatKey {
  /** True when the chat's mechanic has the job. */
  isAssigned: boolean;
}

/** A draft or an outbox entry. One without `mechanicId` is for the assigned mechanic's chat. */
export interface ChatAddress {
  jobId: string;
  mechanicId?: string;
}

export function isSameChat(left: ChatKey, right: ChatKey): boolean {
  return left.jobId === right.jobId && left.mechanicId === right.mechanicId;
}

export function isAddressedToChat(address: ChatAddress, chat: Chat): boolean {
  return (
    address.jobId === chat.jobId &&
    (address.mechanicId === undefined
      ? chat.isAssigned
      : address.mechanicId === chat.mechanicId)
  );
}

export function isChatWritable(job: Job, { mechanicId }: ChatAddress): boolean {
  const isAssigned = mechanicId === undefined || mechanicId === job.mechanicId;
  return job.allowedActions.includes(
    isAssigned ? "send_message" : "send_question",
  );
}
