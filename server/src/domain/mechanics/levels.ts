import type {
  MechanicLevel,
  MechanicProfileRow,
} from "../../db/schema/mechanics.ts";
import type { LevelProgress, LevelTerms } from "./level-schemas.ts";

type MechanicStatistics = Pick<
  MechanicProfileRow,
  "completedJobs" | "ratingAvg"
>;

/** In ascending order. */
export const LEVELS: MechanicLevel[] = ["certified", "top_rated", "elite"];

export const LEVEL_TERMS: Record<MechanicLevel, LevelTerms> = {
  certified: {
    level: "certified",
    minCompletedJobs: 0,
    minRating: 0,
    feePercent: 15,
    payoutSchedule: "weekly",
  },
  top_rated: {
    level: "top_rated",
    minCompletedJobs: 10,
    minRating: 4.7,
    feePercent: 12,
    payoutSchedule: "twice_weekly",
  },
  elite: {
    level: "elite",
    minCompletedJobs: 40,
    minRating: 4.85,
    feePercent: 10,
    payoutSchedule: "daily",
  },
};

function isRatingMet(ratingAvg: number | null, terms: LevelTerms): boolean {
  return ratingAvg !== null && ratingAvg >= terms.minRating;
}

export function calculateLevel({
  completedJobs,
  ratingAvg,
}: MechanicStatistics): MechanicLevel {
  const highestLevel = LEVELS.findLast(
    (level) =>
      completedJobs >= LEVEL_TERMS[level].minCompletedJobs &&
      isRatingMet(ratingAvg, LEVEL_TERMS[level]),
  );

  return highestLevel ?? "certified";
}

/** Returns null at the highest level. */
export function getLevelProgress({
  level,
  completedJobs,
  ratingAvg,
}: MechanicStatistics & { level: MechanicLevel }): LevelProgress | null {
  const nextLevel = LEVELS[LEVELS.indexOf(level) + 1];
  if (nextLevel === undefined) {
    return null;
  }

  const terms = LEVEL_TERMS[nextLevel];
  return {
    nextLevel: terms,
    remainingJobCount: Math.max(terms.minCompletedJobs - completedJobs, 0),
    jobProgress: Math.min(completedJobs / terms.minCompletedJobs, 1),
    ratingProgress:
      ratingAvg === null ? 0 : Math.min(ratingAvg / terms.minRating, 1),
    isRatingMet: isRatingMet(ratingAvg, terms),
  };
}
