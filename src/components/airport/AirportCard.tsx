import type { ReactElement, ReactNode } from "react";
import type { Airport } from "../../api/generated";
import { useCurrentTime } from "../../hooks/useCurrentTime";
import { useIsCompactWidth } from "../../hooks/useIsCompactWidth";
import { joinDetails } from "../../utils/text";
import { formatAirportTime } from "../../utils/time";
import { formatAirportTitle } from "../job/job-labels";
import { Card, ListRow, TextButton } from "../ui";
import { formatAirportLocation } from "./airport-labels";

interface AirportCardProps {
  airport: Airport;
  onChangePress: () => void;
  children?: ReactNode;
}

export function AirportCard({
  airport,
  onChangePress,
  children,
}: AirportCardProps): ReactElement {
  const isCompact = useIsCompactWidth();
  const now = new Date(useCurrentTime()).toISOString();

  return (
    <Card>
      <ListRow
        icon={isCompact ? undefined : "location"}
        tone="info"
        title={formatAirportTitle(airport)}
        subtitle={joinDetails(
          formatAirportLocation(airport),
          formatAirportTime(now, airport.timeZone),
        )}
        detail={
          <TextButton
            label="Change"
            accessibilityLabel="Change airport"
            onPress={onChangePress}
          />
        }
      />
      {children}
    </Card>
  );
}
