import type { ReactElement } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import Animated, {
  useAnimatedStyle,
  withTiming,
} from "react-native-reanimated";
import { colors, radii, textColors } from "../../theme";
import { ListRow, type ListRowContent } from "./ListRow";
import { Touchable } from "./Touchable";

const THUMB_TRAVEL = 20;
const THUMB_ANIMATION_MS = 150;

interface ToggleRowProps extends ListRowContent {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  isBusy?: boolean;
}

/** A switch whose touch target is the whole row. */
export function ToggleRow({
  isOn,
  onChange,
  isBusy = false,
  ...content
}: ToggleRowProps): ReactElement {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      {
        translateX: withTiming(isOn ? THUMB_TRAVEL : 0, {
          duration: THUMB_ANIMATION_MS,
        }),
      },
    ],
  }));

  const track = (
    <View style={[styles.track, isOn && styles.activeTrack]}>
      <Animated.View style={[styles.thumb, thumbStyle]}>
        {isBusy && <ActivityIndicator color={textColors.onFill} aria-hidden />}
      </Animated.View>
    </View>
  );

  return (
    <Touchable
      role="switch"
      aria-checked={isOn}
      aria-busy={isBusy}
      disabled={isBusy}
      onPress={() => onChange(!isOn)}
      style={styles.control}
    >
      <ListRow {...content} trailing={track} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  control: { justifyContent: "center" },
  track: {
    width: 52,
    height: 32,
    padding: 3,
    borderRadius: radii.round,
    backgroundColor: colors.controlBorder,
  },
  activeTrack: { backgroundColor: colors.accentFill },
  thumb: {
    width: 26,
    height: 26,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.round,
    backgroundColor: textColors.primary,
  },
});
