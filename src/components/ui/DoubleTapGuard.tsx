import { useEffect, type ReactElement } from "react";
import { Pressable, StyleSheet } from "react-native";
import { useDoubleTapStore, useGuardedPress } from "./double-tap-guard";

const DOUBLE_TAP_TIMEOUT_MS = 650;

/** Wider than the drift between two taps, and short of the center of an adjacent control. */
const GUARDED_RADIUS = 32;

/** An invisible square that absorbs taps at the guarded point. Each native window renders one, as its last child. */
export function GuardedArea(): ReactElement | null {
  const point = useDoubleTapStore((state) => state.guardedPoint);
  const pressHandlers = useGuardedPress();

  return (
    point && (
      <Pressable
        testID="guarded-area"
        aria-hidden
        accessible={false}
        focusable={false}
        android_disableSound
        style={[styles.area, { left: point.x, top: point.y }]}
        {...pressHandlers}
      />
    )
  );
}

/**
 * Keeps the second tap of a double tap from whatever has taken the tapped control's place: a new screen,
 * a sheet, another footer or the next row. The rest of the window stays responsive.
 */
export function DoubleTapGuard(): ReactElement {
  const point = useDoubleTapStore((state) => state.guardedPoint);

  // The timeout starts once the tap's result has rendered, so a slow render does not shorten it.
  useEffect(() => {
    if (point) {
      const timer = setTimeout(
        () => useDoubleTapStore.setState({ guardedPoint: null }),
        DOUBLE_TAP_TIMEOUT_MS,
      );
      return () => clearTimeout(timer);
    }
  }, [point]);

  return <GuardedArea />;
}

const styles = StyleSheet.create({
  area: {
    position: "absolute",
    width: 2 * GUARDED_RADIUS,
    height: 2 * GUARDED_RADIUS,
    marginLeft: -GUARDED_RADIUS,
    marginTop: -GUARDED_RADIUS,
  },
});
