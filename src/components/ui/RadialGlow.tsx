import { useId, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Defs, RadialGradient, Rect, Stop } from "react-native-svg";

const CENTERS = { topRight: { cx: 95, cy: 0 }, bottomLeft: { cx: 0, cy: 100 } };

interface RadialGlowProps {
  corner: keyof typeof CENTERS;
  color: string;
  opacity: number;
  /** As a percentage of the parent's size. */
  radius: number;
}

/** Fills its parent with a gradient that fades out from one corner. */
export function RadialGlow({
  corner,
  color,
  opacity,
  radius,
}: RadialGlowProps): ReactElement {
  const gradientId = useId();

  return (
    <View style={[StyleSheet.absoluteFill, styles.glow]} aria-hidden>
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 100 100"
        preserveAspectRatio="none"
      >
        <Defs>
          <RadialGradient
            id={gradientId}
            gradientUnits="userSpaceOnUse"
            r={radius}
            {...CENTERS[corner]}
          >
            <Stop offset={0} stopColor={color} stopOpacity={opacity} />
            <Stop offset={1} stopColor={color} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Rect width={100} height={100} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ glow: { pointerEvents: "none" } });
