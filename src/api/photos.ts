import type { PhotoAdapter } from "../device/interfaces";
import { MINUTE_MS } from "../utils/time";
import { api } from "./client";
import { API_URL } from "./settings";

const UPLOAD_TIMEOUT_MS = 2 * MINUTE_MS;

export type PhotoSize = "thumbnail" | "full";

export function getPhotoUrl(photoKey: string, size: PhotoSize): string {
  return `${API_URL}/photos/${photoKey}?size=${size}`;
}

/** Uploads a stored photo and resolves to its key. `onProgress` receives a fraction from 0 to 1. */
export async function uploadPhoto(
  photos: PhotoAdapter,
  fileName: string,
  onProgress?: (fraction: number) => void,
): Promise<string> {
  const body = new FormData();
  body.append("file", await photos.createUploadPart(fileName));

  const { data } = await api.uploadPhoto({
    body,
    bodySerializer: null,
    // Without it axios labels the body as URL-encoded, which Android refuses to send.
    headers: { "Content-Type": "multipart/form-data" },
    timeout: UPLOAD_TIMEOUT_MS,
    onUploadProgress: ({ progress }) =>
      progress !== undefined && onProgress?.(progress),
  });

  return data.key;
}
