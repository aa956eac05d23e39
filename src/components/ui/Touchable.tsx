import type { ReactElement } from "react";
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from "react-native";
import { useReducedMotion } from "react-native-reanimated";
import { animation, dimensions } from "../../theme";
import { useGuardedPress } from "./double-tap-guard";

interface TouchableProps extends Omit<
  PressableProps,
  "style" | "onPress" | "onPressIn"
> {
  style?: StyleProp<ViewStyle>;
  onPress?: () => void;
}

/** The base of every control: the minimum touch target, feedback while pressed, and the double-tap guard. */
export function Touchable({
  role = "button",
  style,
  onPress,
  ...pressableProps
}: TouchableProps): ReactElement {
  const isMotionReduced = useReducedMotion();
  const guardedHandlers = useGuardedPress(onPress, pressableProps["aria-busy"]);

  // A choice stays in place and commits to nothing, and users correct one quickly.
  const isChoice = role === "radio" || role === "checkbox";

  return (
    <Pressable
      role={role}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.dimmed,
        pressed && !isMotionReduced && styles.scaled,
      ]}
      {...(isChoice ? { onPress } : guardedHandlers)}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  target: {
    minWidth: dimensions.touchTarget,
    minHeight: dimensions.touchTarget,
  },
  dimmed: { opacity: animation.pressedOpacity },
  scaled: { transform: [{ scale: animation.pressedScale }] },
});
