import { useQueries } from "@tanstack/react-query";
import { useDeviceAdapters } from "../device/device-adapters";
import type { PhotoAdapter } from "../device/interfaces";
import { MINUTE_MS } from "../utils/time";
import { api, createAuthorizationHeader } from "./client";
import { queryKeys } from "./query-keys";
import { useSessionStore } from "./session-store";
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

/** Downloads both sizes of each photo to the phone's image cache. */
export function usePrefetchedPhotos(photoKeys: string[]): void {
  const { photos } = useDeviceAdapters();
  const token = useSessionStore((state) => state.token);
  const urls = [...new Set(photoKeys)].flatMap((photoKey) => [
    getPhotoUrl(photoKey, "thumbnail"),
    getPhotoUrl(photoKey, "full"),
  ]);

  useQueries({
    queries: urls.map((url) => ({
      queryKey: [...queryKeys.device, "photo", url],
      async queryFn() {
        await photos.prefetchPhoto(url, createAuthorizationHeader(token));
        return url;
      },
      staleTime: Infinity,
      gcTime: 0,
    })),
  });
}
