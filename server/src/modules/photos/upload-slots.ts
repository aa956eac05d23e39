import pLimit, { type LimitFunction } from "p-limit";
import { ApiError } from "../../errors.ts";

/** An upload in a slot holds its whole file in memory. One that waits for a slot is not read. */
const MAX_SLOTS_PER_PROCESS = 24;
export const MAX_SLOTS_PER_USER = 2;

/** Includes the uploads that are waiting. The app starts all of a job's photos at once. */
export const MAX_UPLOADS_PER_USER = 24;

const RETRY_AFTER_SECONDS = 5;

interface UserUploads {
  limit: LimitFunction;
  uploadCount: number;
}

const processLimit = pLimit(MAX_SLOTS_PER_PROCESS);
const uploadsByUserId = new Map<string, UserUploads>();

/** Runs `processUpload` once a slot is free. Throws 429 if the user already has `MAX_UPLOADS_PER_USER`. */
export async function runInUploadSlot<Result>(
  userId: string,
  processUpload: () => Promise<Result>,
): Promise<Result> {
  const uploads = uploadsByUserId.get(userId) ?? {
    limit: pLimit(MAX_SLOTS_PER_USER),
    uploadCount: 0,
  };
  if (uploads.uploadCount >= MAX_UPLOADS_PER_USER) {
    throw new ApiError({
      status: 429,
      code: "too_many_uploads",
      title: "Too many photos are uploading. Try again in a moment.",
      retryAfterSeconds: RETRY_AFTER_SECONDS,
    });
  }

  uploads.uploadCount++;
  uploadsByUserId.set(userId, uploads);
  try {
    return await uploads.limit(() => processLimit(processUpload));
  } finally {
    uploads.uploadCount--;
    if (uploads.uploadCount === 0) {
      uploadsByUserId.delete(userId);
    }
  }
}
