import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { dimensions, getToneStyle, radii, type Tone } from "../../theme";
import { Icon, type IconName } from "./Icon";

export function IconTile({
  icon,
  tone = "secondary",
}: {
  icon: IconName;
  tone?: Tone;
}): ReactElement {
  return (
    <View style={[styles.tile, getToneStyle(tone)]}>
      <Icon name={icon} color={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: dimensions.iconTile,
    height: dimensions.iconTile,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.tile,
  },
});
