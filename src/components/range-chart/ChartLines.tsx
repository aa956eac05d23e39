import type { ReactElement } from "react";
import Svg, { Circle, Line } from "react-native-svg";
import { colors, textColors } from "../../theme";
import type { Size } from "./label-boxes";
import type { RangeChartLayout } from "./range-chart-layout";

/** The range rings and the markers' routes. */
export function ChartLines({
  layout: { airportBox, markers, ringSpacing },
  chartSize: { width, height },
}: {
  layout: RangeChartLayout;
  chartSize: Size;
}): ReactElement {
  const ringRadii = Array.from(
    { length: Math.ceil(width / ringSpacing) },
    (_, index) => (index + 1) * ringSpacing,
  );

  return (
    <Svg
      width={width}
      height={height}
      viewBox={`${-width / 2} ${-height / 2} ${width} ${height}`}
    >
      {ringRadii.map((radius) => (
        <Circle
          key={radius}
          cx={airportBox.x}
          cy={airportBox.y}
          r={radius}
          fill="none"
          stroke={colors.raised}
        />
      ))}
      {markers
        .filter(({ hasRoute }) => hasRoute)
        .map(({ id, box }) => (
          <Line
            key={id}
            x1={box.x}
            y1={box.y}
            x2={airportBox.x}
            y2={airportBox.y}
            stroke={textColors.accent}
            strokeWidth={2}
            strokeDasharray="2 6"
            strokeLinecap="round"
          />
        ))}
    </Svg>
  );
}
