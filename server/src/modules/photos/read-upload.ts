import { promisify } from "node:util";
import type { Request, Response } from "express";
import multer from "multer";
import { createFieldError, type ApiError } from "../../errors.ts";
import { LIMITS } from "../../limits.ts";
import { createTooLargeError } from "./photo-errors.ts";

export const UPLOAD_FIELD = "file";

const BYTES_PER_MEGABYTE = 1024 * 1024;

/** A phone that lost its signal must not keep its upload slot. */
const INACTIVITY_TIMEOUT_MS = 30_000;

const parseMultipartBody = promisify(
  multer({
    limits: { fileSize: LIMITS.maxPhotoBytes, files: 1, fields: 0 },
  }).single(UPLOAD_FIELD),
);

function createMalformedUploadError(): ApiError {
  return createFieldError(UPLOAD_FIELD, "Attach one photo");
}

/** Buffers at most `LIMITS.maxPhotoBytes` of the multipart file in `UPLOAD_FIELD`. */
export async function readUpload(
  request: Request,
  response: Response,
): Promise<Buffer> {
  // multer would wait forever for a client that disconnected before this call.
  if (request.destroyed) {
    throw createMalformedUploadError();
  }

  request.setTimeout(INACTIVITY_TIMEOUT_MS);
  try {
    await parseMultipartBody(request, response);
  } catch (error) {
    if (
      error instanceof multer.MulterError &&
      error.code === "LIMIT_FILE_SIZE"
    ) {
      throw createTooLargeError(
        `${LIMITS.maxPhotoBytes / BYTES_PER_MEGABYTE} MB`,
      );
    }

    // Memory storage does no I/O, so every other error is caused by the request.
    throw createMalformedUploadError();
  } finally {
    request.setTimeout(0);
  }

  if (!request.file) {
    throw createMalformedUploadError();
  }

  return request.file.buffer;
}
