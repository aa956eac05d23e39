import type { ReactElement } from "react";
import { LIMITS } from "../../../../api/generated/limits";
import {
  EmptyPhotoTile,
  PendingPhotoTile,
  UploadedPhotoTile,
} from "../../../../components/photo/photo-tiles";
import { PhotoSourceSheet } from "../../../../components/photo/PhotoSourceSheet";
import { UploadMessage } from "../../../../components/photo/UploadMessage";
import type { PhotoUploads } from "../../../../components/photo/usePhotoUploads";
import {
  Column,
  Row,
  SectionLabel,
  Touchable,
} from "../../../../components/ui";
import { useSheet } from "../../../../hooks/useSheet";
import type { DraftPhoto } from "../../../../store/post-job-draft";

interface JobPhotosFieldProps {
  photos: DraftPhoto[];
  uploads: PhotoUploads;
  error?: string;
  onChange: (photos: DraftPhoto[]) => void;
  onBeforePick?: () => Promise<void>;
}

export function JobPhotosField({
  photos,
  uploads,
  error,
  onChange,
  onBeforePick,
}: JobPhotosFieldProps): ReactElement {
  const { openSheet, sheetProps } = useSheet();
  const remainingCount = LIMITS.maxPhotosPerJob - photos.length;

  function renderTile(photo: DraftPhoto, index: number): ReactElement {
    const tileProps = {
      label: `photo ${index + 1}`,
      onRemove: () => onChange(photos.filter((other) => other !== photo)),
    };

    return "photoKey" in photo ? (
      <UploadedPhotoTile
        key={photo.photoKey}
        {...tileProps}
        photoKey={photo.photoKey}
      />
    ) : (
      <PendingPhotoTile
        key={photo.fileName}
        {...tileProps}
        fileName={photo.fileName}
        uploads={uploads}
      />
    );
  }

  return (
    <Column>
      <SectionLabel>
        {photos.length === 0
          ? "Photos (optional)"
          : `Photos · ${photos.length} of ${LIMITS.maxPhotosPerJob}`}
      </SectionLabel>
      <Row wrap>
        {photos.map(renderTile)}
        {remainingCount > 0 && (
          <Touchable aria-label="Add photo" onPress={openSheet}>
            <EmptyPhotoTile />
          </Touchable>
        )}
      </Row>
      <UploadMessage uploadError={uploads.uploadError} error={error} />
      <PhotoSourceSheet
        {...sheetProps}
        maxCount={remainingCount}
        onBeforePick={onBeforePick}
        onPicked={(fileNames) =>
          onChange([...photos, ...fileNames.map((fileName) => ({ fileName }))])
        }
      />
    </Column>
  );
}
