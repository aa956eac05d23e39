import { DateTime } from "luxon";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { Text } from "../../../components/ui";
import { useCurrentTime } from "../../../hooks/useCurrentTime";
import { spacing } from "../../../theme";

function formatDay(day: DateTime, now: DateTime): string {
  if (day.hasSame(now, "day")) {
    return "Today";
  }

  if (day.hasSame(now.minus({ days: 1 }), "day")) {
    return "Yesterday";
  }

  return day.toFormat(day.hasSame(now, "year") ? "cccc, LLL d" : "LLL d, yyyy");
}

/** "Today" and "Yesterday" are relative to the time zone of `day`. */
export function DaySeparator({ day }: { day: DateTime }): ReactElement {
  const now = DateTime.fromMillis(useCurrentTime(), { zone: day.zone });

  return (
    <Text
      role="heading"
      variant="smallStrong"
      color="secondary"
      style={styles.separator}
    >
      {formatDay(day, now)}
    </Text>
  );
}

const styles = StyleSheet.create({
  separator: { alignSelf: "center", paddingVertical: spacing.sm },
});
