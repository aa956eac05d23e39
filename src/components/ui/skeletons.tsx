import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View, type DimensionValue } from "react-native";
import Animated, { useReducedMotion } from "react-native-reanimated";
import { colors, dimensions, radii, spacing } from "../../theme";
import { Card } from "./Card";
import { Column, Row } from "./layout";
import { RowGroup } from "./RowGroup";

const PULSE_ANIMATION = {
  animationName: { to: { opacity: 0.5 } },
  animationDuration: 800,
  animationDirection: "alternate",
  animationIterationCount: "infinite",
} as const;

/** Wraps the placeholders of one loading area, and announces it once. */
export function SkeletonGroup({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const isMotionReduced = useReducedMotion();

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label="Loading"
      style={[styles.group, !isMotionReduced && PULSE_ANIMATION]}
    >
      {children}
    </Animated.View>
  );
}

export function SkeletonBlock({
  width = "100%",
  height = 14,
}: {
  width?: DimensionValue;
  height?: number;
}): ReactElement {
  return <View style={[styles.block, { width, height }]} />;
}

export function SkeletonCard({
  lineCount = 2,
}: {
  lineCount?: number;
}): ReactElement {
  return (
    <Card>
      <Row justify="space-between">
        <SkeletonBlock width="50%" height={20} />
        <SkeletonBlock width={64} height={20} />
      </Row>
      {Array.from({ length: lineCount }, (_, index) => (
        <SkeletonBlock
          key={index}
          width={index === lineCount - 1 ? "60%" : "100%"}
        />
      ))}
    </Card>
  );
}

export function SkeletonRows({
  rowCount = 3,
}: {
  rowCount?: number;
}): ReactElement {
  return (
    <RowGroup>
      {Array.from({ length: rowCount }, (_, index) => (
        <Row key={index}>
          <SkeletonBlock
            width={dimensions.iconTile}
            height={dimensions.iconTile}
          />
          <Column gap="sm" fill>
            <SkeletonBlock width="55%" />
            <SkeletonBlock width="80%" height={12} />
          </Column>
        </Row>
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.md },
  block: { borderRadius: radii.control, backgroundColor: colors.raised },
});
