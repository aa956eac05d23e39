import { CommonActions, useNavigation } from "@react-navigation/native";
import { useEffect } from "react";
import { useDeviceAdapters } from "../device/device-adapters";
import { setPhotoPick, usePhotoPickStore } from "../store/photo-pick";

/** At launch, reopens the screen whose photo pick Android interrupted. Its field then takes the photos. */
export function usePhotoRecovery(): void {
  const { photos, crashReporter } = useDeviceAdapters();
  const navigation = useNavigation();

  useEffect(() => {
    async function recoverPhotos(): Promise<void> {
      const { pick } = usePhotoPickStore.getState();
      if (!pick || pick.recoveredFileNames) {
        return;
      }

      const recoveredFileNames = await photos.recoverPhotos(pick.request);
      if (recoveredFileNames.length === 0) {
        return setPhotoPick(null);
      }

      const { routeName, routeParams } = pick.target;
      navigation.dispatch(
        CommonActions.reset({
          index: 1,
          routes: [
            { name: "Drawer" },
            { name: routeName, params: routeParams },
          ],
        }),
      );
      await setPhotoPick({ ...pick, recoveredFileNames });
    }

    recoverPhotos().catch(crashReporter.reportError);
  }, [photos, crashReporter, navigation]);
}
