import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { colors, radii } from "../../theme";
import { Row, Touchable } from "../ui";
import { RemotePhoto } from "./RemotePhoto";

/** Each thumbnail opens the full-screen viewer. */
export function PhotoThumbnails({
  photoKeys,
}: {
  photoKeys: string[];
}): ReactElement | null {
  const navigation = useNavigation();

  if (photoKeys.length === 0) {
    return null;
  }

  return (
    <Row gap="sm" wrap>
      {photoKeys.map((photoKey, index) => (
        <Touchable
          key={photoKey}
          aria-label={`View photo ${index + 1} of ${photoKeys.length}`}
          onPress={() =>
            navigation.navigate("PhotoViewer", {
              photoKeys,
              initialIndex: index,
            })
          }
          style={styles.thumbnail}
        >
          <RemotePhoto photoKey={photoKey} size="thumbnail" />
        </Touchable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  thumbnail: {
    width: 64,
    height: 64,
    borderRadius: radii.tile,
    backgroundColor: colors.raised,
    overflow: "hidden",
  },
});
