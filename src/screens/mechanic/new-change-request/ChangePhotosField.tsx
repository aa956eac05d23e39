import { useEffect, useEffectEvent, type ReactElement } from "react";
import { useController } from "react-hook-form";
import { LIMITS } from "../../../api/generated/limits";
import {
  EmptyPhotoTile,
  StoredPhotoTile,
} from "../../../components/photo/photo-tiles";
import { PhotoSourceSheet } from "../../../components/photo/PhotoSourceSheet";
import { Row, Touchable } from "../../../components/ui";
import { useDeviceAdapters } from "../../../device/device-adapters";
import { useSheet } from "../../../hooks/useSheet";
import { listEntryPhotos } from "../../../outbox/entry-photos";
import { useOutboxStore } from "../../../outbox/outbox-store";
import type { ChangeRequestFormState } from "./change-request-schema";

function isInOutbox(fileName: string): boolean {
  return useOutboxStore
    .getState()
    .entries.flatMap(listEntryPhotos)
    .some((photo) => photo.fileName === fileName);
}

export function ChangePhotosField({
  form,
}: {
  form: ChangeRequestFormState;
}): ReactElement {
  const { photos } = useDeviceAdapters();
  const { openSheet, sheetProps } = useSheet();
  const {
    field: { value: fileNames, onChange },
  } = useController({ control: form.control, name: "photoFileNames" });
  const remainingCount = LIMITS.maxPhotosPerChangeRequest - fileNames.length;

  const deleteUnqueuedFiles = useEffectEvent(() =>
    fileNames
      .filter((fileName) => !isInOutbox(fileName))
      .forEach((fileName) => photos.deletePhoto(fileName)),
  );
  useEffect(() => () => deleteUnqueuedFiles(), []);

  function removePhoto(fileName: string): void {
    onChange(fileNames.filter((other) => other !== fileName));
    photos.deletePhoto(fileName);
  }

  return (
    <Row wrap>
      {fileNames.map((fileName, index) => (
        <StoredPhotoTile
          key={fileName}
          label={`photo ${index + 1}`}
          fileName={fileName}
          onRemove={() => removePhoto(fileName)}
        />
      ))}
      {remainingCount > 0 && (
        <Touchable aria-label="Add photo" onPress={openSheet}>
          <EmptyPhotoTile />
        </Touchable>
      )}
      <PhotoSourceSheet
        {...sheetProps}
        maxCount={remainingCount}
        onPicked={(pickedFileNames) =>
          onChange([...fileNames, ...pickedFileNames])
        }
      />
    </Row>
  );
}
