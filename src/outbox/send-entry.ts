import { isAxiosError } from "axios";
import { api, getBody } from "../api/client";
import { getProblem, isRefusalProblem } from "../api/errors";
import type { Problem } from "../api/generated";
import { refreshJob, storeJob, updateCachedJob } from "../api/job-cache";
import { storeMessage } from "../api/message-cache";
import { uploadPhoto } from "../api/photos";
import type { DeviceAdapters } from "../device/device-adapters";
import type { PhotoAdapter } from "../device/interfaces";
import { socket } from "../realtime/socket";
import { deleteWorkSummaryDraft } from "../store/work-summary-drafts";
import { SECOND_MS } from "../utils/time";
import type {
  ChangeRequestEntry,
  MessageEntry,
  OutboxEntry,
  StatusEntry,
} from "./outbox-entry";

const ACKNOWLEDGEMENT_TIMEOUT_MS = 10 * SECOND_MS;

/** After "retryable" the server may or may not have the entry. It ignores a repeat. */
export type SendResult =
  | { type: "delivered" }
  | { type: "photo_uploaded"; photoKey: string }
  | { type: "refused"; refusalMessage: string }
  | { type: "retryable" };

function classifyFailure(problem: Problem | undefined): SendResult {
  // After an expired session, the entry is sent once the same account has signed in again.
  if (
    !problem ||
    !isRefusalProblem(problem) ||
    problem.code === "unauthenticated"
  ) {
    return { type: "retryable" };
  }

  return {
    type: "refused",
    refusalMessage: problem.errors?.[0]?.message ?? problem.title,
  };
}

async function sendMessage({
  jobId,
  clientId,
  text,
  photoKey,
}: MessageEntry): Promise<SendResult> {
  // Socket.IO would buffer the packet and send it on reconnect, outside the queue's control.
  if (!socket.connected) {
    return { type: "retryable" };
  }

  // emitWithAck rejects only on a timeout or a disconnection.
  const acknowledgement = await socket
    .timeout(ACKNOWLEDGEMENT_TIMEOUT_MS)
    .emitWithAck("message:send", { jobId, clientId, text, photoKey })
    .catch(() => undefined);
  if (!acknowledgement?.ok) {
    return classifyFailure(acknowledgement?.error);
  }

  storeMessage(acknowledgement.data);
  return { type: "delivered" };
}

async function sendChangeRequest({
  jobId,
  clientId,
  addHours,
  addPartsCents,
  reason,
}: ChangeRequestEntry): Promise<SendResult> {
  const body = { clientId, addHours, addPartsCents, reason };
  const { id, status } = await api
    .requestChange({ path: { id: jobId }, body })
    .then(getBody);

  // The connection can drop before the job is refetched, and the request must not vanish from the screen.
  if (status === "pending") {
    updateCachedJob(jobId, (job) => ({ ...job, pendingChangeRequestId: id }));
  }

  refreshJob(jobId);
  return { type: "delivered" };
}

async function sendStatusChange({
  jobId,
  change,
  createdAt,
}: StatusEntry): Promise<SendResult> {
  const body = { ...change, occurredAt: createdAt };
  const { data: job } = await api.changeJobStatus({
    path: { id: jobId },
    body,
  });
  storeJob(job);

  if (change.status !== "done") {
    return { type: "delivered" };
  }

  // If a dispatcher completed the job first, the server treats this request as a repeat and drops its text.
  if (job.workSummary !== change.workSummary) {
    return {
      type: "refused",
      refusalMessage:
        "This job was already marked done, with a different summary",
    };
  }

  await deleteWorkSummaryDraft(jobId);
  return { type: "delivered" };
}

async function sendNextRequest(
  photos: PhotoAdapter,
  entry: OutboxEntry,
): Promise<SendResult> {
  switch (entry.type) {
    case "status":
      return sendStatusChange(entry);
    case "change_request":
      return sendChangeRequest(entry);
    case "message":
      return entry.photoFileName !== null && entry.photoKey === null
        ? {
            type: "photo_uploaded",
            photoKey: await uploadPhoto(photos, entry.photoFileName),
          }
        : sendMessage(entry);
  }
}

/** Makes one attempt. A message with a photo takes two calls: the upload, then the message. */
export async function sendEntry(
  { photos, crashReporter }: DeviceAdapters,
  entry: OutboxEntry,
): Promise<SendResult> {
  try {
    return await sendNextRequest(photos, entry);
  } catch (error) {
    if (isAxiosError(error)) {
      return classifyFailure(getProblem(error));
    }

    // A local failure, such as an unreadable photo, would block the job's queue if it were retried.
    crashReporter.reportError(error);
    return {
      type: "refused",
      refusalMessage: "Something went wrong on this phone",
    };
  }
}
