import type { LevelProgress, MechanicLevel } from "../../../api/generated";
import { LEVEL_LABELS } from "../../../components/mechanic/mechanic-labels";
import type { IconName } from "../../../components/ui";

export const LEVEL_ICONS: Record<MechanicLevel, IconName> = {
  certified: "ribbon",
  top_rated: "star",
  elite: "trophy",
};

/** "One more job to Top Rated and a 12% fee" */
export function describeLevelProgress({
  nextLevel,
  remainingJobCount,
  isRatingMet,
}: LevelProgress): string {
  const requirements = [
    remainingJobCount === 1 && "One more job",
    remainingJobCount > 1 && `${remainingJobCount} more jobs`,
    !isRatingMet &&
      `${remainingJobCount === 0 ? "A" : "a"} ${nextLevel.minRating} rating`,
  ];

  return `${requirements.filter(Boolean).join(" with ")} to ${LEVEL_LABELS[nextLevel.level]} and a ${nextLevel.feePercent}% fee`;
}
