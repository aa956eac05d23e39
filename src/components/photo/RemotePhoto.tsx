import { Image } from "expo-image";
import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useIsOffline } from "../../api/connectivity";
import type { PhotoSize } from "../../api/photos";
import { Icon } from "../ui";
import { usePhotoSource } from "./usePhotoSource";

interface RemotePhotoProps {
  photoKey: string;
  size: PhotoSize;
  contentFit?: "cover" | "contain";
  /** An identity document is never cached on the phone. */
  isIdentityDocument?: boolean;
  onLoadResult?: (result: "loaded" | "failed") => void;
}

/** An uploaded photo that fills its parent. An icon shows until it has loaded. */
export function RemotePhoto({
  photoKey,
  size,
  contentFit = "cover",
  isIdentityDocument = false,
  onLoadResult,
}: RemotePhotoProps): ReactElement {
  const isOffline = useIsOffline();
  const source = usePhotoSource(photoKey, size);
  const [hasFailed, setHasFailed] = useState(false);

  function handleLoadResult(result: "loaded" | "failed"): void {
    setHasFailed(result === "failed");
    onLoadResult?.(result);
  }

  return (
    <View style={[StyleSheet.absoluteFill, styles.frame]}>
      <Icon name="image-outline" size={24} color="secondary" />
      <Image
        // Remounting retries a download that failed while offline.
        key={String(hasFailed && isOffline)}
        onError={() => handleLoadResult("failed")}
        onLoad={() => handleLoadResult("loaded")}
        source={source}
        recyclingKey={photoKey}
        contentFit={contentFit}
        cachePolicy={isIdentityDocument ? "none" : "memory-disk"}
        accessible={false}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: "center", justifyContent: "center" },
});
