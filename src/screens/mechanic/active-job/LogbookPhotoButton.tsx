import { useMutation } from "@tanstack/react-query";
import type { ReactElement } from "react";
import type { Job } from "../../../api/generated";
import { PhotoSourceSheet } from "../../../components/photo/PhotoSourceSheet";
import { RequestErrorBanner } from "../../../components/screen";
import { Button } from "../../../components/ui";
import { useSheet } from "../../../hooks/useSheet";
import { enqueueEntry, useJobEntries } from "../../../outbox/outbox-store";

export function LogbookPhotoButton({ job }: { job: Job }): ReactElement {
  const { openSheet, sheetProps } = useSheet();
  const isQueued = useJobEntries(job.id).some(
    ({ type }) => type === "logbook_photo",
  );
  const attachPhoto = useMutation({
    mutationFn: (photoFileName: string) =>
      enqueueEntry(job.id, {
        type: "logbook_photo",
        photoFileName,
        photoKey: null,
      }),
  });

  return (
    <>
      <RequestErrorBanner error={attachPhoto.error} onRetry={openSheet} />
      <Button
        label={
          job.logbookPhotoKey !== null || isQueued
            ? "Replace logbook photo"
            : "Add logbook photo"
        }
        icon="camera-outline"
        variant="secondary"
        onPress={openSheet}
      />
      <PhotoSourceSheet
        {...sheetProps}
        title="Photo of the signed entry"
        onPicked={(fileNames) =>
          fileNames.forEach((fileName) => attachPhoto.mutate(fileName))
        }
      />
    </>
  );
}
