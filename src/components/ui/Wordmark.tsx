import type { ReactElement } from "react";
import Svg, { Path } from "react-native-svg";
import { colors, textColors } from "../../theme";
import { Row } from "./layout";
import { Text } from "./Text";

const HEXAGON_PATH = "M24 4 41.3 14v20L24 44 6.7 34V14z";
const AIRCRAFT_PATH =
  "M24 9c1.4 0 2.2 2 2.2 4v7L37 26.5v3l-10.8-3.2v6.2l3.3 2.6v2.4L24 36l-5.5 1.5v-2.4l3.3-2.6v-6.2L11 29.5v-3L21.8 20v-7c0-2 .8-4 2.2-4z";

export function Wordmark(): ReactElement {
  return (
    <Row gap="sm">
      <Svg width={34} height={34} viewBox="0 0 48 48">
        <Path
          d={HEXAGON_PATH}
          fill={colors.accentFill}
          stroke={colors.accentFill}
          strokeWidth={6}
          strokeLinejoin="round"
        />
        <Path d={AIRCRAFT_PATH} fill={textColors.onFill} />
      </Svg>
      <Text variant="wordmark" allowFontScaling={false}>
        Rampside
      </Text>
    </Row>
  );
}
