import { isAxiosError } from "axios";
import { api, getBody } from "../api/client";
import { getProblem } from "../api/errors";
import type { Job } from "../api/generated";
import { refreshJob, storeJob, updateCachedJob } from "../api/job-cache";
import { uploadPhoto } from "../api/photos";
import type { DeviceAdapters } from "../device/device-adapters";
import type { PhotoAdapter } from "../device/interfaces";
import { deleteWorkSummaryDraft } from "../store/work-summary-drafts";
import { findNextUpload, listEntryPhotos } from "./entry-photos";
import type {
  ChangeRequestEntry,
  OutboxEntry,
  StatusEntry,
} from "./outbox-entry";
import { sendMessage } from "./send-message";
import { classifyFailure, type SendResult } from "./send-result";

function listPhotoKeys(entry: OutboxEntry): string[] {
  return listEntryPhotos(entry).flatMap(({ photoKey }) => photoKey ?? []);
}

async function sendChangeRequest(
  entry: ChangeRequestEntry,
): Promise<SendResult> {
  const {
    jobId,
    clientId,
    addHours,
    addPartsCents,
    addCalloutCents,
    partsLines,
    reason,
  } = entry;
  const photoKeys = entry.photos && listPhotoKeys(entry);
  const body = {
    clientId,
    addHours,
    addPartsCents,
    addCalloutCents,
    partsLines,
    reason,
    photoKeys,
  };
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

function storeDeliveredJob({ data: job }: { data: Job }): SendResult {
  storeJob(job);
  return { type: "delivered" };
}

async function sendNextRequest(
  photos: PhotoAdapter,
  entry: OutboxEntry,
): Promise<SendResult> {
  const upload = findNextUpload(entry);
  if (upload) {
    const photoKey = await uploadPhoto(photos, upload.fileName);
    return { type: "photo_uploaded", photo: { ...upload, photoKey } };
  }

  const path = { id: entry.jobId };
  const occurredAt = entry.createdAt;
  switch (entry.type) {
    case "message":
      return sendMessage(entry);
    case "status":
      return sendStatusChange(entry);
    case "change_request":
      return sendChangeRequest(entry);
    case "pause": {
      const { returnAt, note, trackingNumber } = entry;
      const body = { returnAt, note, trackingNumber, occurredAt };
      return api.pauseJob({ path, body }).then(storeDeliveredJob);
    }
    case "resume":
      return api
        .resumeJob({ path, query: { occurredAt } })
        .then(storeDeliveredJob);
    case "logbook_photo": {
      const [photoKey] = listPhotoKeys(entry);
      if (photoKey === undefined) {
        throw new Error(`entry ${entry.clientId} has no photoKey`);
      }

      return api
        .attachLogbookPhoto({ path, body: { photoKey } })
        .then(storeDeliveredJob);
    }
  }
}

/** Makes one attempt. An entry takes one call for each of its photos, then one for itself. */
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
