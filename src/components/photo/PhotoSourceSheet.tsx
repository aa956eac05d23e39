import { useMutation } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { ActivityIndicator } from "react-native";
import { useDeviceAdapters } from "../../device/device-adapters";
import type { PhotoRequest } from "../../device/interfaces";
import { textColors } from "../../theme";
import { Banner, Button, ListRow, Sheet } from "../ui";
import { usePhotoPicker } from "./usePhotoPicker";

type PhotoSource = PhotoRequest["source"];

export interface PhotoSourceSheetProps {
  isOpen: boolean;
  onClose: () => void;
  title?: string;
  /** Distinguishes the photo fields of one screen. Defaults to `title`. */
  fieldId?: string;
  maxCount?: number;
  isTemporary?: PhotoRequest["isTemporary"];
  camera?: Exclude<PhotoSource, "library">;
  /** Android can end the app behind the camera or the library, so save any draft here. */
  onBeforePick?: () => Promise<void>;
  /** Receives at least one stored photo. The caller deletes each file when it no longer needs it. */
  onPicked: (fileNames: string[]) => void;
}

function CameraDeniedNotice(): ReactElement {
  const { externalApps, crashReporter } = useDeviceAdapters();

  return (
    <>
      <Banner
        tone="emphasis"
        icon="lock-closed-outline"
        title="Camera access is off"
      >
        Allow it in Settings to take a photo. You can still choose one from your
        library.
      </Banner>
      <Button
        label="Open Settings"
        variant="secondary"
        onPress={() =>
          externalApps.openSettings().catch(crashReporter.reportError)
        }
      />
    </>
  );
}

/** Stays open behind the system picker, so that it can explain a denied permission and offer the other source. */
export function PhotoSourceSheet({
  isOpen,
  onClose,
  title = "Add a photo",
  fieldId = title,
  maxCount = 1,
  isTemporary = false,
  camera = "camera",
  onBeforePick,
  onPicked,
}: PhotoSourceSheetProps): ReactElement {
  const { crashReporter } = useDeviceAdapters();
  const pickPhotos = usePhotoPicker(fieldId, onPicked);

  const photoPick = useMutation({
    async mutationFn(source: PhotoSource) {
      await onBeforePick?.();
      return pickPhotos({ source, maxCount, isTemporary });
    },
    onSuccess(result) {
      if (result.status === "picked" && result.fileNames.length > 0) {
        onClose();
        onPicked(result.fileNames);
      }
    },
    onError: (error) => crashReporter.reportError(error),
  });

  function closeSheet(): void {
    photoPick.reset();
    onClose();
  }

  const sourceRows = [
    { source: camera, icon: "camera-outline", title: "Take a photo" },
    { source: "library", icon: "images-outline", title: "Choose from library" },
  ] as const;

  return (
    <Sheet isOpen={isOpen} title={title} onClose={closeSheet}>
      {sourceRows.map(({ source, ...content }) => (
        <ListRow
          key={source}
          {...content}
          tone="accent"
          disabled={photoPick.isPending}
          trailing={
            photoPick.isPending &&
            photoPick.variables === source && (
              <ActivityIndicator color={textColors.accent} aria-hidden />
            )
          }
          onPress={() => photoPick.mutate(source)}
        />
      ))}
      {photoPick.data?.status === "camera_denied" && <CameraDeniedNotice />}
      {photoPick.isError && (
        <Banner tone="danger" icon="alert-circle">
          That photo could not be added. Try again, or use another one.
        </Banner>
      )}
    </Sheet>
  );
}
