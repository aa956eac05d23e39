import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { isNetworkError } from "../../api/errors";
import { colors, getToneStyle, radii, spacing, textColors } from "../../theme";
import { Icon, ProgressBar, Row, Text, Touchable, type IconName } from "../ui";
import { RemotePhoto } from "./RemotePhoto";
import { StoredPhoto } from "./StoredPhoto";
import type { PhotoUploads } from "./usePhotoUploads";

const TILE_SIZE = 80;

interface RemovableTileProps {
  /** Names the photo for screen readers, such as "photo 2". */
  label: string;
  onRemove: () => void;
}

function RemovableTile({
  label,
  onRemove,
  children,
}: RemovableTileProps & { children: ReactNode }): ReactElement {
  return (
    <View>
      {children}
      <Touchable
        aria-label={`Remove ${label}`}
        onPress={() => onRemove()}
        style={styles.removeButton}
      >
        <View style={styles.removeBadge}>
          <Icon name="close" size={16} />
        </View>
      </Touchable>
    </View>
  );
}

export function UploadedPhotoTile({
  photoKey,
  isIdentityDocument,
  ...tileProps
}: RemovableTileProps & {
  photoKey: string;
  isIdentityDocument?: boolean;
}): ReactElement {
  return (
    <RemovableTile {...tileProps}>
      <View
        accessible
        role="img"
        aria-label={`Uploaded ${tileProps.label}`}
        style={styles.tile}
      >
        <RemotePhoto
          photoKey={photoKey}
          size="thumbnail"
          isIdentityDocument={isIdentityDocument}
        />
      </View>
    </RemovableTile>
  );
}

/** A photo that the outbox uploads later. */
export function StoredPhotoTile({
  fileName,
  ...tileProps
}: RemovableTileProps & { fileName: string }): ReactElement {
  return (
    <RemovableTile {...tileProps}>
      <View
        accessible
        role="img"
        aria-label={`Added ${tileProps.label}`}
        style={styles.tile}
      >
        <StoredPhoto fileName={fileName} />
      </View>
    </RemovableTile>
  );
}

function UploadOverlay({
  fileName,
  children,
}: {
  fileName: string;
  children: ReactNode;
}): ReactElement {
  return (
    <>
      <StoredPhoto fileName={fileName} />
      <View style={[StyleSheet.absoluteFill, styles.overlay]}>{children}</View>
    </>
  );
}

interface UploadTileProps {
  label: string;
  fileName: string;
  uploads: PhotoUploads;
}

function UploadTile({
  label,
  fileName,
  uploads,
}: UploadTileProps): ReactElement {
  const { progress, error } = uploads.getUploadState(fileName);
  const percent = Math.round(progress * 100);
  const retryProps = {
    "aria-label": `Retry uploading ${label}`,
    onPress: () => uploads.retryUpload(fileName),
  };

  if (isNetworkError(error)) {
    return (
      <Touchable {...retryProps} style={styles.tile}>
        <UploadOverlay fileName={fileName}>
          <Row justify="center">
            <Icon name="cloud-offline-outline" size={24} />
          </Row>
        </UploadOverlay>
      </Touchable>
    );
  }

  if (error) {
    return (
      <Touchable {...retryProps} style={[styles.tile, styles.failedTile]}>
        <Icon name="refresh" color="danger" />
        <Text variant="smallStrong" color="danger" maxFontSizeMultiplier={1.5}>
          Retry
        </Text>
      </Touchable>
    );
  }

  return (
    <View
      accessible
      role="progressbar"
      aria-label={`Uploading ${label}`}
      aria-valuenow={percent}
      style={styles.tile}
    >
      <UploadOverlay fileName={fileName}>
        <Text variant="smallStrong" align="center" maxFontSizeMultiplier={1.5}>
          {percent}%
        </Text>
        <ProgressBar fraction={progress} />
      </UploadOverlay>
    </View>
  );
}

/** A stored photo that is uploading, is waiting for a signal, or offers Retry after a failure. */
export function PendingPhotoTile({
  onRemove,
  ...tileProps
}: RemovableTileProps & UploadTileProps): ReactElement {
  const { label, fileName, uploads } = tileProps;

  function removePhoto(): void {
    onRemove();
    uploads.discardUpload(fileName);
  }

  return (
    <RemovableTile label={label} onRemove={removePhoto}>
      <UploadTile {...tileProps} />
    </RemovableTile>
  );
}

/** The placeholder for a photo that can be added. The control around it carries the label. */
export function EmptyPhotoTile({
  icon = "camera-outline",
}: {
  icon?: IconName;
}): ReactElement {
  return (
    <View style={[styles.tile, styles.emptyTile]}>
      <Icon name={icon} size={26} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: TILE_SIZE,
    height: TILE_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.tile,
    backgroundColor: colors.raised,
    overflow: "hidden",
  },
  emptyTile: {
    borderWidth: 1,
    borderStyle: "dashed",
    borderColor: colors.controlBorder,
    backgroundColor: colors.inset,
  },
  failedTile: {
    ...getToneStyle("danger"),
    borderWidth: 1,
    borderColor: textColors.danger,
  },
  overlay: {
    justifyContent: "center",
    gap: spacing.xs,
    padding: spacing.md,
    backgroundColor: colors.backdrop,
  },
  removeButton: {
    position: "absolute",
    top: -spacing.lg,
    right: -spacing.lg,
    alignItems: "center",
    justifyContent: "center",
  },
  removeBadge: {
    padding: spacing.xxs,
    borderRadius: radii.round,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    backgroundColor: colors.raised,
  },
});
