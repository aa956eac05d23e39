import { describe, expect, it } from "vitest";
import {
  calculateLevel,
  getLevelProgress,
} from "../../src/domain/mechanics/levels.ts";

describe("calculateLevel", () => {
  it.each([
    [0, null, "certified"],
    [9, 5, "certified"],
    [10, 4.69, "certified"],
    [40, null, "certified"],
    [10, 4.7, "top_rated"],
    [39, 5, "top_rated"],
    [40, 4.84, "top_rated"],
    [40, 4.85, "elite"],
  ])(
    "maps %i jobs and rating %s to %s",
    (completedJobs, ratingAvg, expectedLevel) => {
      expect(calculateLevel({ completedJobs, ratingAvg })).toBe(expectedLevel);
    },
  );
});

describe("getLevelProgress", () => {
  it("counts the jobs that remain to the next level", () => {
    const progress = getLevelProgress({
      level: "certified",
      completedJobs: 9,
      ratingAvg: 4.8,
    });

    expect(progress).toMatchObject({
      nextLevel: { level: "top_rated", feePercent: 12 },
      remainingJobCount: 1,
      jobProgress: 0.9,
      isRatingMet: true,
    });
  });

  it("reports when only the rating is below the next level's minimum", () => {
    const progress = getLevelProgress({
      level: "top_rated",
      completedJobs: 45,
      ratingAvg: 4.8,
    });

    expect(progress).toMatchObject({
      remainingJobCount: 0,
      jobProgress: 1,
      isRatingMet: false,
    });
  });

  it("reports no rating progress before the first review", () => {
    const progress = getLevelProgress({
      level: "certified",
      completedJobs: 0,
      ratingAvg: null,
    });

    expect(progress).toMatchObject({ ratingProgress: 0, isRatingMet: false });
  });

  it("returns null at elite", () => {
    expect(
      getLevelProgress({ level: "elite", completedJobs: 40, ratingAvg: 5 }),
    ).toBeNull();
  });
});
