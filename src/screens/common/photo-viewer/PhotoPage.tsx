import { Image } from "expo-image";
import { useState, type ReactElement } from "react";
import { ActivityIndicator, StyleSheet } from "react-native";
import { usePhotoSource } from "../../../components/photo/usePhotoSource";
import { Button, Column, StateMessage } from "../../../components/ui";
import { textColors } from "../../../theme";
import type { Size } from "./zoom-geometry";
import { ZoomableView, type ZoomProps } from "./ZoomableView";

interface PhotoPageProps extends ZoomProps {
  photoKey: string;
  isIdentityDocument: boolean;
}

export function PhotoPage({
  photoKey,
  isIdentityDocument,
  ...zoomProps
}: PhotoPageProps): ReactElement {
  const [photoSize, setPhotoSize] = useState<Size | null>(null);
  const [hasFailed, setHasFailed] = useState(false);
  const source = usePhotoSource(photoKey, "full");

  if (hasFailed) {
    return (
      <Column justify="center" fill>
        <StateMessage
          icon="image-outline"
          tone="danger"
          title="Could not load the photo"
          message="Check your connection and retry."
        >
          <Button
            label="Retry"
            icon="refresh"
            variant="secondary"
            onPress={() => setHasFailed(false)}
          />
        </StateMessage>
      </Column>
    );
  }

  return (
    <ZoomableView {...zoomProps} photoSize={photoSize ?? zoomProps.viewport}>
      {photoSize === null && (
        <ActivityIndicator
          aria-label="Loading"
          size="large"
          color={textColors.accent}
          style={StyleSheet.absoluteFill}
        />
      )}
      <Image
        source={source}
        accessible
        accessibilityLabel={isIdentityDocument ? "Identity photo" : "Photo"}
        contentFit="contain"
        // A bitmap downscaled to the viewport would blur when zoomed.
        allowDownscaling={false}
        cachePolicy={isIdentityDocument ? "none" : "memory-disk"}
        onLoad={({ source: { width, height } }) =>
          setPhotoSize({ width, height })
        }
        onError={() => setHasFailed(true)}
        style={StyleSheet.absoluteFill}
      />
    </ZoomableView>
  );
}
