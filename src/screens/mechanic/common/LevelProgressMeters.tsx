import type { ReactElement } from "react";
import type { MechanicProfile } from "../../../api/generated";
import { Column, Icon, ProgressBar, Row, Text } from "../../../components/ui";
import { formatCount, joinDetails } from "../../../utils/text";
import { describeLevelProgress, formatJobProgress } from "./level-labels";
import { useCurrentUser } from "../../../session/current-user";

interface MeterProps {
  label: string;
  fraction: number;
  isMet: boolean;
}

function Meter({ label, fraction, isMet }: MeterProps): ReactElement {
  return (
    <Column gap="sm" fill>
      <Row gap="xs" wrap>
        <Text variant="smallStrong">{label}</Text>
        {isMet && <Icon name="checkmark-circle" size={16} color="success" />}
      </Row>
      <ProgressBar fraction={fraction} />
    </Column>
  );
}

/** The progress in jobs and in rating toward the next level. */
export function LevelProgressMeters({
  profile,
}: {
  profile: MechanicProfile;
}): ReactElement {
  const { isPaymentDirect } = useCurrentUser();
  const { levelProgress, completedJobs, ratingAvg } = profile;
  const ratingLabel =
    ratingAvg === null ? "No rating yet" : `${ratingAvg.toFixed(2)} rating`;

  if (!levelProgress) {
    return (
      <Text variant="small" color="secondary">
        {joinDetails(
          "Highest level",
          formatCount(completedJobs, "job"),
          ratingLabel,
        )}
      </Text>
    );
  }

  return (
    <Column>
      <Row align="flex-end">
        <Meter
          label={formatJobProgress(
            completedJobs,
            levelProgress.nextLevel.minCompletedJobs,
          )}
          fraction={levelProgress.jobProgress}
          isMet={levelProgress.remainingJobCount === 0}
        />
        <Meter
          label={ratingLabel}
          fraction={levelProgress.ratingProgress}
          isMet={levelProgress.isRatingMet}
        />
      </Row>
      <Text variant="small" color="secondary">
        {describeLevelProgress(levelProgress, isPaymentDirect)}
      </Text>
    </Column>
  );
}
