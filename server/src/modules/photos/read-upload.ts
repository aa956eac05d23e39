import { promisify } from "node:util";
import type { Request, Response } from "express";
import multer from "multer";
import { createFieldError, type ApiError } from "../../errors.ts";
import { LIMITS } from "../../limits.ts";
import { createTooLargeError } from "./encode-photo.ts";

export const UPLOAD_FIELD = "file";

const BYTES_PER_MEGABYTE = 1024 * 1024;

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
  }

  if (!request.file) {
    throw createMalformedUploadError();
  }

  return request.file.buffer;
}
