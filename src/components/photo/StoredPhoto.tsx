import { Image } from "expo-image";
import { useMemo, type ReactElement } from "react";
import { StyleSheet } from "react-native";
import { useDeviceAdapters } from "../../device/device-adapters";

/** A photo from the phone's storage that fills its parent. */
export function StoredPhoto({ fileName }: { fileName: string }): ReactElement {
  const { photos } = useDeviceAdapters();
  const source = useMemo(
    () => ({ uri: photos.getPhotoUri(fileName) }),
    [photos, fileName],
  );

  return (
    <Image
      source={source}
      recyclingKey={fileName}
      cachePolicy="none"
      accessible={false}
      style={StyleSheet.absoluteFill}
    />
  );
}
