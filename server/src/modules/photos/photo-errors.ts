import { ApiError } from "../../errors.ts";

const TOO_LARGE_CODE = "photo_too_large";
const UNSUPPORTED_CODE = "unsupported_photo";

export function createTooLargeError(limitText: string): ApiError {
  return new ApiError({
    status: 413,
    code: TOO_LARGE_CODE,
    title: `Use a photo of at most ${limitText}`,
  });
}

export function createUnsupportedError(decoderError: unknown): ApiError {
  return new ApiError({
    status: 415,
    code: UNSUPPORTED_CODE,
    title: "This photo could not be read. Use a JPEG, PNG or WebP image.",
    message: `image decoding failed: ${String(decoderError)}`,
  });
}

/** True when the file itself was refused, so that the same upload would be refused again. */
export function isFileRefusal(error: unknown): boolean {
  return (
    error instanceof ApiError &&
    [TOO_LARGE_CODE, UNSUPPORTED_CODE].includes(error.code)
  );
}
