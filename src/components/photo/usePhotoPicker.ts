import { useRoute } from "@react-navigation/native";
import { hashKey } from "@tanstack/react-query";
import { useEffect, useEffectEvent } from "react";
import { useDeviceAdapters } from "../../device/device-adapters";
import type { PhotoPickResult, PhotoRequest } from "../../device/interfaces";
import { setPhotoPick, usePhotoPickStore } from "../../store/photo-pick";

/** Returns the function that opens the picker. If the app restarts behind it, `onRecovered` receives the photos instead. */
export function usePhotoPicker(
  fieldId: string,
  onRecovered: (fileNames: string[]) => void,
): (request: PhotoRequest) => Promise<PhotoPickResult> {
  const { photos, crashReporter } = useDeviceAdapters();
  const { name, params } = useRoute();
  const target = { routeName: name, routeParams: params, fieldId };

  const recoveredFileNames = usePhotoPickStore(({ pick }) =>
    pick && hashKey([pick.target]) === hashKey([target])
      ? pick.recoveredFileNames
      : undefined,
  );

  const takeRecoveredPhotos = useEffectEvent((fileNames: string[]) => {
    setPhotoPick(null).catch(crashReporter.reportError);
    onRecovered(fileNames);
  });

  useEffect(() => {
    if (recoveredFileNames) {
      takeRecoveredPhotos(recoveredFileNames);
    }
  }, [recoveredFileNames]);

  return async (request) => {
    await setPhotoPick({ target, request });

    return photos.pickPhotos(request).finally(() => {
      setPhotoPick(null).catch(crashReporter.reportError);
    });
  };
}
