import { isAxiosError } from "axios";
import { api, getBody } from "../api/client";
import { getProblem } from "../api/errors";
import { refreshJob, storeJob, updateCachedJob } from "../api/job-cache";
import { uploadPhoto } from "../api/photos";
import type { DeviceAdapters } from "../device/device-adapters";
import type { PhotoAdapter } from "../device/interfaces";
import { deleteWorkSummaryDraft } from "../store/work-summary-drafts";
import {
  isAwaitingUpload,
  type ChangeRequestEntry,
  type OutboxEntry,
  type StatusEntry,
} from "./outbox-entry";
import { sendMessage } from "./send-message";
import { classifyFailure, type SendResult } from "./send-result";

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
      return isAwaitingUpload(entry)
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
