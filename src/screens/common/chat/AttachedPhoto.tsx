import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { StoredPhoto } from "../../../components/photo/StoredPhoto";
import { IconButton, ListRow } from "../../../components/ui";
import { colors, dimensions, radii } from "../../../theme";

export function AttachedPhoto({
  fileName,
  onRemove,
}: {
  fileName: string;
  onRemove: () => void;
}): ReactElement {
  return (
    <ListRow
      leading={
        <View style={styles.thumbnail}>
          <StoredPhoto fileName={fileName} />
        </View>
      }
      title="Photo attached"
      subtitle="A caption is optional"
      trailing={
        <IconButton
          icon="close"
          label="Remove photo"
          color="secondary"
          onPress={onRemove}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  thumbnail: {
    width: dimensions.controlHeight,
    height: dimensions.controlHeight,
    borderRadius: radii.tile,
    backgroundColor: colors.raised,
    overflow: "hidden",
  },
});
