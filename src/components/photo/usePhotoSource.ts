import type { ImageSource } from "expo-image";
import { useMemo } from "react";
import { createAuthorizationHeader } from "../../api/client";
import { getPhotoUrl, type PhotoSize } from "../../api/photos";
import { useSessionStore } from "../../api/session-store";

/** Memoized, because expo-image fetches again whenever `source` is a new object. */
export function usePhotoSource(photoKey: string, size: PhotoSize): ImageSource {
  const token = useSessionStore((state) => state.token);

  return useMemo(
    () => ({
      uri: getPhotoUrl(photoKey, size),
      headers: createAuthorizationHeader(token),
    }),
    [photoKey, size, token],
  );
}
