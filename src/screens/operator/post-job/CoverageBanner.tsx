import type { ReactElement } from "react";
import { useAirportCoverage } from "../../../api/airports";
import { Banner, Text } from "../../../components/ui";
import type { PostJobValues } from "../../../store/post-job-draft";
import { formatCount } from "../../../utils/text";

interface CoverageBannerProps {
  values: PostJobValues;
  /** For a step whose button already states a count above zero. */
  isWarningOnly?: boolean;
}

/** Renders nothing while the count is unknown, because it never blocks posting. */
export function CoverageBanner({
  values,
  isWarningOnly = false,
}: CoverageBannerProps): ReactElement | null {
  const { data, isError, isPaused } = useAirportCoverage(
    values.airport?.icao,
    values.requiredQualifications,
  );

  if (!data || isError || isPaused) {
    return null;
  }

  const mechanicNoun =
    values.requiredQualifications.length > 0
      ? "qualified mechanic"
      : "mechanic";

  if (data.mechanicCount === 0) {
    return (
      <Banner
        tone="emphasis"
        icon="radio-outline"
        title={`No ${mechanicNoun} on duty covers this airport`}
      >
        You can still post. Mechanics are alerted as they come on duty.
      </Banner>
    );
  }

  return isWarningOnly ? null : (
    <Banner tone="success" icon="radio-outline">
      <Text variant="smallStrong">
        {formatCount(data.mechanicCount, mechanicNoun)}
      </Text>
      {` on duty ${data.mechanicCount === 1 ? "covers" : "cover"} this airport`}
    </Banner>
  );
}
