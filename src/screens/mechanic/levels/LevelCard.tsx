import type { ReactElement } from "react";
import type { LevelTerms, MechanicProfile } from "../../../api/generated";
import { LEVEL_LABELS } from "../../../components/mechanic/mechanic-labels";
import {
  Card,
  Divider,
  HighlightedCard,
  ListRow,
  StatusBadge,
  ValueRow,
} from "../../../components/ui";
import { PAYOUT_SCHEDULE_TEXTS } from "../common/payout-labels";
import { LEVEL_ICONS } from "../common/level-labels";
import { LevelProgressMeters } from "../common/LevelProgressMeters";
import { useCurrentUser } from "../../../session/current-user";

interface LevelCardProps {
  terms: LevelTerms;
  profile: MechanicProfile | null | undefined;
}

function describeRequirements({
  minCompletedJobs,
  minRating,
}: LevelTerms): string {
  return minCompletedJobs === 0
    ? "Starts at approval"
    : `${minCompletedJobs} jobs and a ${minRating} rating`;
}

export function LevelCard({ terms, profile }: LevelCardProps): ReactElement {
  const { isPaymentDirect } = useCurrentUser();
  const isCurrent = profile?.level === terms.level;
  const Surface = isCurrent ? HighlightedCard : Card;

  return (
    <Surface>
      <ListRow
        icon={LEVEL_ICONS[terms.level]}
        tone={isCurrent ? "accent" : "secondary"}
        title={LEVEL_LABELS[terms.level]}
        subtitle={describeRequirements(terms)}
        detail={isCurrent && <StatusBadge label="Your level" tone="accent" />}
      />
      {!isPaymentDirect && (
        <>
          <ValueRow label="Fee" value={`${terms.feePercent}%`} />
          <ValueRow
            label="Payouts"
            value={PAYOUT_SCHEDULE_TEXTS[terms.payoutSchedule].label}
          />
        </>
      )}
      {isCurrent && (
        <>
          <Divider />
          <LevelProgressMeters profile={profile} />
        </>
      )}
    </Surface>
  );
}
