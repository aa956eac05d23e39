import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import type { EarningsWeek } from "../../../api/generated";
import { Card, Column, Row, Text } from "../../../components/ui";
import { useIsCompactWidth } from "../../../hooks/useIsCompactWidth";
import { applyOpacity, colors } from "../../../theme";
import { formatCents } from "../../../utils/money";
import { formatDate, parseTimestamp } from "../../../utils/time";

const MIN_BAR_HEIGHT = 4;
const MAX_BAR_HEIGHT = 84;

interface WeekBarProps {
  week: EarningsWeek;
  /** The net of the tallest bar. */
  maxNetCents: number;
  isCurrent: boolean;
}

function WeekBar({
  week: { startDate, netCents },
  maxNetCents,
  isCurrent,
}: WeekBarProps): ReactElement {
  const isCompact = useIsCompactWidth();
  const fraction = netCents === 0 ? 0 : netCents / maxNetCents;
  const height = MIN_BAR_HEIGHT + fraction * (MAX_BAR_HEIGHT - MIN_BAR_HEIGHT);

  return (
    <Column
      accessible
      role="img"
      aria-label={`Week of ${formatDate(startDate)}: ${formatCents(netCents)}`}
      gap="xs"
      fill
    >
      <View style={[styles.bar, isCurrent && styles.currentBar, { height }]} />
      <Text
        variant="caption"
        color={isCurrent ? "primary" : "secondary"}
        align="center"
        maxFontSizeMultiplier={1.2}
      >
        {isCompact
          ? parseTimestamp(startDate).toFormat("L/d")
          : formatDate(startDate)}
      </Text>
    </Column>
  );
}

interface WeeklyChartProps {
  /** Oldest first, ending with the current week. */
  weeks: EarningsWeek[];
  totalCents: number;
}

export function WeeklyChart({
  weeks,
  totalCents,
}: WeeklyChartProps): ReactElement {
  const maxNetCents = Math.max(...weeks.map((week) => week.netCents));

  return (
    <Card>
      <Row gap="xs" justify="space-between" wrap>
        <Text role="heading" variant="bodyStrong">
          Last {weeks.length} weeks
        </Text>
        <Text variant="bodyStrong" color="emphasis">
          {formatCents(totalCents)}
        </Text>
      </Row>
      <Row gap="sm" align="flex-end">
        {weeks.map((week, index) => (
          <WeekBar
            key={week.startDate}
            week={week}
            maxNetCents={maxNetCents}
            isCurrent={index === weeks.length - 1}
          />
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  bar: {
    borderRadius: 6,
    backgroundColor: applyOpacity(colors.controlBorder, 0.45),
  },
  currentBar: { backgroundColor: colors.accentFill },
});
