import { LinearGradient } from "expo-linear-gradient";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { colors, getToneStyle, highlightGradients } from "../../theme";
import { Card, type CardProps } from "./Card";
import { RadialGlow } from "./RadialGlow";

const GLOW_COLORS = { accent: colors.accentFill, danger: colors.staffGlow };

/** The most important card of a screen. Use at most one. */
export function HighlightedCard({
  tone = "accent",
  children,
  style,
  onPress,
}: CardProps & { tone?: "accent" | "danger" }): ReactElement {
  return (
    <Card
      onPress={onPress}
      style={[{ borderColor: getToneStyle(tone).borderColor }, style]}
    >
      <LinearGradient
        colors={highlightGradients[tone]}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 1 }}
        style={StyleSheet.absoluteFill}
      />
      <RadialGlow
        corner="topRight"
        color={GLOW_COLORS[tone]}
        opacity={0.28}
        radius={85}
      />
      {children}
    </Card>
  );
}
