import { screen } from "@testing-library/react-native";
import { createJob } from "../../../../test/factories/jobs";
import {
  createNetworkError,
  mockRoute,
} from "../../../../test/support/mock-api";
import { renderWithProviders } from "../../../../test/support/render";
import { AircraftDetailScreen } from "./AircraftDetailScreen";
import { AircraftListScreen } from "./AircraftListScreen";

const KING_AIR = {
  id: "aircraft-1",
  tailNumber: "N412KA",
  aircraftType: "King Air B200",
  lastUsedAt: "2027-01-09T16:00:00.000Z",
  jobCount: 2,
  spentCents: 124_000,
};

function renderDetailScreen() {
  mockRoute("GET /aircraft/aircraft-1/jobs", {
    items: [createJob({ problem: "Flat left main tire" })],
    nextCursor: null,
  });
  renderWithProviders(
    <AircraftDetailScreen route={{ params: { aircraftId: KING_AIR.id } }} />,
  );
}

it("lists an aircraft with its job count and spend", async () => {
  mockRoute("GET /me/unread-counts", { notificationCount: 0, messageCount: 0 });
  mockRoute("GET /aircraft", { items: [KING_AIR], nextCursor: null });

  renderWithProviders(<AircraftListScreen />);

  expect(
    await screen.findByRole("button", { name: /N412KA/ }),
  ).toHaveTextContent(/2 jobs.*\$1,240\.00 spent/);
});

it("shows an aircraft's spend and jobs", async () => {
  mockRoute("GET /aircraft/aircraft-1", KING_AIR);

  renderDetailScreen();

  expect(await screen.findByText("Flat left main tire")).toBeOnTheScreen();
  expect(screen.getByText("$1,240.00")).toBeOnTheScreen();
});

it("shows no amount when the aircraft cannot load", async () => {
  mockRoute("GET /aircraft/aircraft-1").mockRejectedValue(createNetworkError());

  renderDetailScreen();

  expect(await screen.findByText("Could not load")).toBeOnTheScreen();
  expect(screen.queryByText(/\$/)).toBeNull();
});
