import { useEffect, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import {
  clampTransform,
  IDENTITY_TRANSFORM,
  scaleTransform,
  type Point,
  type Size,
  type ZoomTransform,
} from "./zoom-geometry";

const DEFAULT_ZOOM_SCALE = 2.5;

/** Without a limit, two quick swipes count as a double tap. */
const MAX_DOUBLE_TAP_DISTANCE = 32;

export interface ZoomProps {
  viewport: Size;
  isZoomed: boolean;
  onZoomChange: (isZoomed: boolean) => void;
}

/** Zooms by pinch, by double tap or when `isZoomed` changes, and pans while zoomed. */
export function ZoomableView({
  viewport,
  photoSize,
  isZoomed,
  onZoomChange,
  children,
}: ZoomProps & { photoSize: Size; children: ReactNode }): ReactElement {
  const transform = useSharedValue(IDENTITY_TRANSFORM);
  const isFollowingTouch = useSharedValue(false);

  useEffect(() => {
    if (isZoomed !== transform.get().scale > 1) {
      isFollowingTouch.set(false);
      transform.set({
        ...IDENTITY_TRANSFORM,
        scale: isZoomed ? DEFAULT_ZOOM_SCALE : 1,
      });
    }
  }, [isZoomed, isFollowingTouch, transform]);

  function setTransform(nextTransform: ZoomTransform): void {
    "worklet";
    transform.set(clampTransform(nextTransform, photoSize, viewport));
  }

  function scalePhoto(factor: number, focalPoint: Point): void {
    "worklet";
    setTransform(scaleTransform(transform.get(), factor, focalPoint, viewport));
  }

  function reportZoom(): void {
    "worklet";
    scheduleOnRN(onZoomChange, transform.get().scale > 1);
  }

  const pinch = Gesture.Pinch()
    .withTestId("pinch")
    .onChange(({ scaleChange, focalX, focalY }) => {
      isFollowingTouch.set(true);
      scalePhoto(scaleChange, { x: focalX, y: focalY });
    })
    .onEnd(reportZoom);

  const pan = Gesture.Pan()
    .enabled(isZoomed)
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      const { scale, x, y } = transform.get();
      isFollowingTouch.set(true);
      setTransform({ scale, x: x + changeX, y: y + changeY });
    });

  const doubleTap = Gesture.Tap()
    .withTestId("doubleTap")
    .numberOfTaps(2)
    .maxDistance(MAX_DOUBLE_TAP_DISTANCE)
    .onStart(({ x, y }) => {
      isFollowingTouch.set(false);
      if (transform.get().scale > 1) {
        setTransform(IDENTITY_TRANSFORM);
      } else {
        scalePhoto(DEFAULT_ZOOM_SCALE, { x, y });
      }
      reportZoom();
    });

  const animatedStyle = useAnimatedStyle(() => {
    const { scale, x, y } = transform.get();
    const animateValue = (value: number): number =>
      isFollowingTouch.get() ? value : withTiming(value);

    return {
      transform: [
        { translateX: animateValue(x) },
        { translateY: animateValue(y) },
        { scale: animateValue(scale) },
      ],
    };
  });

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, pan, doubleTap)}>
      <View collapsable={false} style={styles.viewport}>
        <Animated.View style={[StyleSheet.absoluteFill, animatedStyle]}>
          {children}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ viewport: { flex: 1, overflow: "hidden" } });
