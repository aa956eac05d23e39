import { useEffect, useRef } from "react";
import type { GestureResponderEvent } from "react-native";
import { create } from "zustand";

/** In window coordinates. */
interface TapPoint {
  x: number;
  y: number;
}

/** `DoubleTapGuard` covers `guardedPoint`. Each new object restarts its timeout. */
export const useDoubleTapStore = create<{ guardedPoint: TapPoint | null }>(
  () => ({ guardedPoint: null }),
);

function guardPoint(point: TapPoint): void {
  useDoubleTapStore.setState({ guardedPoint: { ...point } });
}

interface GuardedPressHandlers {
  onPressIn: (event: GestureResponderEvent) => void;
  onPress: () => void;
}

/**
 * Handlers for a `Pressable` that guard the tapped point against a second tap. A control that `isBusy`
 * is replaced only when its request ends, so the point is guarded again at that time.
 */
export function useGuardedPress(
  onPress?: () => void,
  isBusy = false,
): GuardedPressHandlers {
  // A screen reader activates a control with no touch, which leaves this null.
  const tapPoint = useRef<TapPoint>(null);

  useEffect(() => {
    const point = tapPoint.current;

    if (isBusy && point) {
      return () =>
        guardPoint(useDoubleTapStore.getState().guardedPoint ?? point);
    }
  }, [isBusy]);

  return {
    onPressIn({ nativeEvent }) {
      tapPoint.current = { x: nativeEvent.pageX, y: nativeEvent.pageY };
    },
    onPress() {
      if (tapPoint.current) {
        guardPoint(tapPoint.current);
      }
      onPress?.();
    },
  };
}
