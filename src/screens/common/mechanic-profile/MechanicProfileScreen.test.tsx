import { screen } from "@testing-library/react-native";
import { createMechanicSummary } from "../../../../test/factories/jobs";
import {
  createNetworkError,
  mockRoute,
} from "../../../../test/support/mock-api";
import { renderScreen } from "../../../../test/support/render-screen";
import { MechanicProfileScreen } from "./MechanicProfileScreen";

const REVIEWS_ROUTE = "GET /mechanics/mechanic-1/reviews";

function renderProfile(values) {
  mockRoute(
    "GET /mechanics/mechanic-1",
    createMechanicSummary({
      approvedQualifications: [],
      qualificationExpiries: [],
      verifiedAt: null,
      experience: null,
      onTimeRecord: { onTimeCount: 0, promisedCount: 0 },
      baseAirport: null,
      joinedAt: "2026-03-15T16:00:00.000Z",
      ...values,
    }),
  );
  renderScreen(MechanicProfileScreen, { mechanicId: "mechanic-1" });
}

it("lists the approved qualifications", async () => {
  mockRoute(REVIEWS_ROUTE, { items: [], nextCursor: null });

  renderProfile({ approvedQualifications: ["inspection_authorization"] });

  expect(await screen.findByText("Inspection Authorization")).toBeOnTheScreen();
});

it("shows the last valid day of a qualification", async () => {
  mockRoute(REVIEWS_ROUTE, { items: [], nextCursor: null });

  renderProfile({
    approvedQualifications: ["liability_insurance"],
    qualificationExpiries: [
      { qualification: "liability_insurance", expiresOn: "2027-03-31" },
    ],
  });

  expect(
    await screen.findByText("Valid through Mar 31, 2027"),
  ).toBeOnTheScreen();
});

it("keeps the profile on screen when the reviews fail to load", async () => {
  mockRoute(REVIEWS_ROUTE).mockRejectedValue(createNetworkError());

  renderProfile();

  expect(await screen.findByText("Could not load")).toBeOnTheScreen();
  expect(screen.getByText("Dana Ortiz")).toBeOnTheScreen();
});
