import type { MechanicLevel } from "./tables.ts";

export type PayoutSchedule = "weekly" | "twice_weekly" | "daily";

export interface LevelTerms {
  minCompletedJobs: number;
  minRating: number;
  /** Charged on labour and call-out, never on parts. */
  feePercent: number;
  payoutSchedule: PayoutSchedule;
}

export const LEVEL_TERMS: Record<MechanicLevel, LevelTerms> = {
  certified: {
    minCompletedJobs: 0,
    minRating: 0,
    feePercent: 15,
    payoutSchedule: "weekly",
  },
  top_rated: {
    minCompletedJobs: 10,
    minRating: 4.7,
    feePercent: 12,
    payoutSchedule: "twice_weekly",
  },
  elite: {
    minCompletedJobs: 40,
    minRating: 4.85,
    feePercent: 10,
    payoutSchedule: "daily",
  },
};
