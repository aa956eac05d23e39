import type { ReactElement } from "react";
import { StyleSheet, View, type ViewStyle } from "react-native";
import Svg, { Circle, Line } from "react-native-svg";
import { Icon, Row, Text } from "../../../../components/ui";
import type { TrackingMapProps } from "../../../../device/interfaces";
import {
  applyOpacity,
  colors,
  radii,
  spacing,
  textColors,
} from "../../../../theme";
import { formatMiles } from "../../../../location/location-age";
import {
  calculateRangeChartLayout,
  CHART_HEIGHT,
  RING_SPACING,
  type ChartPoint,
} from "./range-chart-layout";

export const MECHANIC_PIN_LABEL = "Mechanic's position";

/** Wider than any card, so that the drawing is cropped at its sides and one unit stays one point. */
const VIEW_BOX_WIDTH = 2000;
const VIEW_BOX = `${-VIEW_BOX_WIDTH / 2} ${-CHART_HEIGHT / 2} ${VIEW_BOX_WIDTH} ${CHART_HEIGHT}`;

const RING_COUNT = 7;
const RING_RADII = Array.from(
  { length: RING_COUNT },
  (_, index) => (index + 1) * RING_SPACING,
);

function getMarkerStyle({ x, y }: ChartPoint): ViewStyle {
  return {
    position: "absolute",
    transform: [{ translateX: x }, { translateY: y }],
  };
}

/** The mechanic's bearing and distance from the airport, for a phone with no map. It fills its parent. */
export function RangeChart({
  airportCode,
  airportPosition,
  mechanicPosition,
  distanceMiles,
}: TrackingMapProps & { distanceMiles: number }): ReactElement {
  const { airportPoint, mechanicPoint, ringIntervalMiles } =
    calculateRangeChartLayout(airportPosition, mechanicPosition, distanceMiles);

  return (
    <View style={styles.chart}>
      <Svg
        width="100%"
        height={CHART_HEIGHT}
        viewBox={VIEW_BOX}
        preserveAspectRatio="xMidYMid slice"
        aria-hidden
      >
        {RING_RADII.map((radius) => (
          <Circle
            key={radius}
            cx={airportPoint.x}
            cy={airportPoint.y}
            r={radius}
            fill="none"
            stroke={colors.raised}
          />
        ))}
        <Line
          x1={mechanicPoint.x}
          y1={mechanicPoint.y}
          x2={airportPoint.x}
          y2={airportPoint.y}
          stroke={textColors.accent}
          strokeWidth={2}
          strokeDasharray="2 6"
          strokeLinecap="round"
        />
      </Svg>

      <Row gap="xxs" style={styles.northIndicator} aria-hidden>
        <Icon name="arrow-up" size={13} color="secondary" />
        <Text
          variant="captionStrong"
          color="secondary"
          allowFontScaling={false}
        >
          N
        </Text>
      </Row>
      <Text
        variant="caption"
        color="secondary"
        allowFontScaling={false}
        style={styles.scale}
        aria-hidden
      >
        {formatMiles(ringIntervalMiles)} rings
      </Text>

      <View style={[styles.airport, getMarkerStyle(airportPoint)]}>
        <Text variant="captionStrong" color="onFill" allowFontScaling={false}>
          {airportCode}
        </Text>
      </View>
      <View
        accessible
        role="img"
        aria-label={MECHANIC_PIN_LABEL}
        style={[styles.pinHalo, getMarkerStyle(mechanicPoint)]}
      >
        <View style={styles.pin} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flex: 1, alignItems: "center", justifyContent: "center" },
  northIndicator: { position: "absolute", top: spacing.md, left: spacing.md },
  scale: { position: "absolute", right: spacing.md, bottom: spacing.xs },
  airport: {
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    borderRadius: radii.round,
    backgroundColor: textColors.primary,
  },
  pinHalo: {
    padding: spacing.md,
    borderRadius: radii.round,
    backgroundColor: applyOpacity(colors.accentFill, 0.22),
  },
  pin: {
    width: 22,
    height: 22,
    borderRadius: radii.round,
    borderWidth: 3,
    borderColor: textColors.primary,
    backgroundColor: colors.accentFill,
  },
});
