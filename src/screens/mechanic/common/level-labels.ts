import type { LevelProgress, MechanicLevel } from "../../../api/generated";
import { LEVEL_LABELS } from "../../../components/mechanic/mechanic-labels";
import type { IconName } from "../../../components/ui";
import { formatCount } from "../../../utils/text";

export const LEVEL_ICONS: Record<MechanicLevel, IconName> = {
  certified: "ribbon",
  top_rated: "star",
  elite: "trophy",
};

/** "9 of 10 jobs", or "11 jobs" once `completedCount` has reached `goalCount`. */
export function formatJobProgress(
  completedCount: number,
  goalCount: number,
): string {
  return completedCount < goalCount
    ? `${completedCount} of ${goalCount} jobs`
    : formatCount(completedCount, "job");
}

/** "One more job to Top Rated and a 12% fee" */
export function describeLevelProgress(
  { nextLevel, remainingJobCount, isRatingMet }: LevelProgress,
  isPaymentDirect: boolean,
): string {
  const levelLabel = LEVEL_LABELS[nextLevel.level];
  const goal = isPaymentDirect
    ? levelLabel
    : `${levelLabel} and a ${nextLevel.feePercent}% fee`;
  if (remainingJobCount === 0) {
    return `Reach a ${nextLevel.minRating} rating for ${goal}`;
  }

  const jobs =
    remainingJobCount === 1 ? "One more job" : `${remainingJobCount} more jobs`;
  return isRatingMet
    ? `${jobs} to ${goal}`
    : `${jobs} and a ${nextLevel.minRating} rating to ${levelLabel}`;
}
