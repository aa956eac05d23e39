import { screen } from "@testing-library/react-native";
import {
  createLevelProgress,
  createMechanicProfile,
} from "../../../../test/factories/mechanic-profiles";
import { createMechanicUser } from "../../../../test/factories/users";
import { mockRoute } from "../../../../test/support/mock-api";
import { renderWithProviders } from "../../../../test/support/render";
import { LevelsScreen } from "./LevelsScreen";

const LEVELS = [
  {
    level: "certified",
    minCompletedJobs: 0,
    minRating: 0,
    feePercent: 15,
    payoutSchedule: "weekly",
  },
  {
    level: "elite",
    minCompletedJobs: 40,
    minRating: 4.85,
    feePercent: 10,
    payoutSchedule: "daily",
  },
];

function renderLevels(profileValues) {
  mockRoute("GET /mechanic/levels", { items: LEVELS, nextCursor: null });
  mockRoute("GET /mechanic/profile", createMechanicProfile(profileValues));
  renderWithProviders(<LevelsScreen />, { user: createMechanicUser() });
}

it.each([
  [1, true, "One more job to Top Rated and a 12% fee"],
  [6, false, "6 more jobs and a 4.7 rating to Top Rated"],
  [0, false, "Reach a 4.7 rating for Top Rated and a 12% fee"],
])(
  "describes %i remaining jobs with isRatingMet %s as %j",
  async (remainingJobCount, isRatingMet, expectedText) => {
    renderLevels({
      levelProgress: createLevelProgress({ remainingJobCount, isRatingMet }),
    });

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  },
);

it("shows totals instead of progress at the highest level", async () => {
  renderLevels({
    level: "elite",
    levelProgress: null,
    completedJobs: 52,
    ratingAvg: 4.9,
  });

  expect(
    await screen.findByText("Highest level · 52 jobs · 4.90 rating"),
  ).toBeOnTheScreen();
});
