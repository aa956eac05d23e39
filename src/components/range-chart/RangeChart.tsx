import { useState, type ReactElement } from "react";
import {
  StyleSheet,
  useWindowDimensions,
  View,
  type ViewStyle,
} from "react-native";
import type { Job } from "../../api/generated";
import { formatMiles } from "../../location/location-age";
import { radii, spacing, textColors } from "../../theme";
import { Text } from "../ui";
import { CHART_HEIGHT, ChartFrame } from "./ChartFrame";
import { ChartLines } from "./ChartLines";
import type { Box } from "./label-boxes";
import {
  calculateRangeChartLayout,
  LANDMARK_DOT_SIZE,
  type ChartMarker,
} from "./range-chart-layout";
import { useLandmarks } from "./useLandmarks";

interface RangeChartProps {
  job: Pick<Job, "airport" | "airportLat" | "airportLng">;
  markers: ChartMarker[];
  accessibilityLabel: string;
}

function getBoxStyle({ x, y, width, height }: Box): ViewStyle {
  return {
    position: "absolute",
    top: "50%",
    left: "50%",
    width,
    height,
    transform: [{ translateX: x - width / 2 }, { translateY: y - height / 2 }],
  };
}

function PinLabel({
  label,
  box,
  color,
}: {
  label: string;
  box: Box;
  color: string;
}): ReactElement {
  return (
    <View style={[styles.pin, getBoxStyle(box), { backgroundColor: color }]}>
      <Text variant="captionStrong" color="onFill" allowFontScaling={false}>
        {label}
      </Text>
    </View>
  );
}

/** Mechanics by bearing and distance from the job's airport, north up. It must be a card's first child. */
export function RangeChart({
  job,
  markers,
  accessibilityLabel,
}: RangeChartProps): ReactElement {
  const windowWidth = useWindowDimensions().width;
  const [width, setWidth] = useState(windowWidth - 2 * spacing.lg);
  const landmarks = useLandmarks(job.airportLat);

  const chartSize = { width, height: CHART_HEIGHT };
  const layout = calculateRangeChartLayout(
    {
      airportCode: job.airport.displayCode,
      airportPosition: { lat: job.airportLat, lng: job.airportLng },
      markers,
      landmarks,
    },
    chartSize,
  );

  return (
    <ChartFrame
      accessibilityLabel={accessibilityLabel}
      // A screen that is hidden behind another can report a width of 0.
      onLayout={({ nativeEvent }) =>
        setWidth(nativeEvent.layout.width || width)
      }
    >
      <ChartLines layout={layout} chartSize={chartSize} />
      {layout.landmarks.map(({ code, box }) => (
        <View key={code} style={[styles.landmark, getBoxStyle(box)]}>
          <View style={styles.landmarkDot} />
          <Text variant="caption" color="secondary" allowFontScaling={false}>
            {code}
          </Text>
        </View>
      ))}
      <PinLabel
        label={job.airport.displayCode}
        box={layout.airportBox}
        color={textColors.primary}
      />
      {layout.markers.map(({ id, label, box, tone }) => (
        <PinLabel key={id} label={label} box={box} color={textColors[tone]} />
      ))}
      <Text
        variant="caption"
        color="secondary"
        allowFontScaling={false}
        style={styles.scale}
      >
        {formatMiles(layout.ringIntervalMiles)} rings
      </Text>
    </ChartFrame>
  );
}

const styles = StyleSheet.create({
  pin: {
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.round,
  },
  landmark: { flexDirection: "row", alignItems: "center", gap: spacing.xs },
  landmarkDot: {
    width: LANDMARK_DOT_SIZE,
    height: LANDMARK_DOT_SIZE,
    borderRadius: radii.round,
    borderWidth: 1.5,
    borderColor: textColors.info,
  },
  scale: { position: "absolute", right: spacing.md, bottom: spacing.sm },
});
