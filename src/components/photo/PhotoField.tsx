import { useState, type ReactElement } from "react";
import { StyleSheet } from "react-native";
import { isNetworkError } from "../../api/errors";
import { useSheet } from "../../hooks/useSheet";
import { textColors, type TextColor } from "../../theme";
import { Card, Column, Row, Text, type IconName } from "../ui";
import {
  EmptyPhotoTile,
  PendingPhotoTile,
  UploadedPhotoTile,
} from "./photo-tiles";
import {
  PhotoSourceSheet,
  type PhotoSourceSheetProps,
} from "./PhotoSourceSheet";
import { UploadMessage } from "./UploadMessage";
import { usePhotoUploads, type PhotoUploads } from "./usePhotoUploads";

interface PhotoFieldProps extends Pick<
  PhotoSourceSheetProps,
  "camera" | "fieldId" | "onBeforePick"
> {
  label: string;
  hint: string;
  icon?: IconName;
  /** The key of the uploaded photo. */
  value: string | null;
  onChange: (photoKey: string | null) => void;
  /** Reports whether a picked photo has yet to be uploaded, so that a form can wait for it. */
  onPendingChange?: (isPending: boolean) => void;
  isIdentityDocument?: boolean;
  error?: string;
}

function describeStatus(
  photoKey: string | null,
  uploads: PhotoUploads,
): { text: string; color: TextColor } {
  if (isNetworkError(uploads.uploadError)) {
    return { text: "Waiting for a signal", color: "secondary" };
  }

  if (uploads.uploadError) {
    return { text: "Not uploaded", color: "danger" };
  }

  if (uploads.isUploading) {
    return { text: "Uploading", color: "secondary" };
  }

  return photoKey === null
    ? { text: "Add photo", color: "emphasis" }
    : { text: "Added", color: "success" };
}

/** A form field for one photo, which it uploads as soon as it is picked. The photo can show an ID, so it stays out of backups. */
export function PhotoField({
  label,
  hint,
  icon,
  value,
  onChange,
  onPendingChange,
  isIdentityDocument,
  error,
  ...sourceProps
}: PhotoFieldProps): ReactElement {
  const { openSheet, sheetProps } = useSheet();
  const [fileNames, setFileNames] = useState<string[]>([]);

  function setPendingFiles(nextFileNames: string[]): void {
    setFileNames(nextFileNames);
    onPendingChange?.(nextFileNames.length > 0);
  }

  const uploads = usePhotoUploads(fileNames, (_fileName, photoKey) => {
    setPendingFiles([]);
    onChange(photoKey);
  });

  const isEmpty = value === null && fileNames.length === 0;
  const status = describeStatus(value, uploads);
  const isInvalid = status.color === "danger" || error !== undefined;

  return (
    <Column gap="sm">
      <Card
        onPress={isEmpty ? openSheet : undefined}
        style={isInvalid && styles.invalidCard}
      >
        <Row gap="lg">
          {isEmpty && <EmptyPhotoTile icon={icon} />}
          {fileNames.map((fileName) => (
            <PendingPhotoTile
              key={fileName}
              label={label}
              fileName={fileName}
              uploads={uploads}
              onRemove={() => setPendingFiles([])}
            />
          ))}
          {value !== null && (
            <UploadedPhotoTile
              label={label}
              photoKey={value}
              isIdentityDocument={isIdentityDocument}
              onRemove={() => onChange(null)}
            />
          )}
          <Column gap="xxs" fill>
            <Text variant="bodyStrong">{label}</Text>
            <Text variant="small" color="secondary">
              {hint}
            </Text>
            <Text variant="smallStrong" color={status.color}>
              {status.text}
            </Text>
          </Column>
        </Row>
      </Card>
      <UploadMessage uploadError={uploads.uploadError} error={error} />
      <PhotoSourceSheet
        {...sheetProps}
        {...sourceProps}
        title={label}
        isTemporary
        onPicked={setPendingFiles}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  invalidCard: { borderColor: textColors.danger },
});
