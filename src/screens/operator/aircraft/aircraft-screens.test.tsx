import {
  fireEvent,
  screen,
  userEvent,
  waitFor,
} from "@testing-library/react-native";
import { Modal } from "react-native";
import { createJob } from "../../../../test/factories/jobs";
import {
  createNetworkError,
  mockRoute,
} from "../../../../test/support/mock-api";
import { renderWithProviders } from "../../../../test/support/render";
import { AircraftDetailScreen } from "./AircraftDetailScreen";
import { AircraftListScreen } from "./AircraftListScreen";
import { AircraftMenu } from "./AircraftMenu";

const KING_AIR = {
  id: "aircraft-1",
  tailNumber: "N412KA",
  aircraftType: "King Air B200",
  requiredQualifications: [],
  lastUsedAt: "2027-01-09T16:00:00.000Z",
  jobCount: 2,
  spentCents: 124_000,
};

/** On iOS a menu runs its item once its modal has been dismissed. */
async function selectMenuItem(title) {
  await userEvent.press(screen.getByText(title));
  screen
    .UNSAFE_getAllByType(Modal)
    .forEach((modal) => fireEvent(modal, "dismiss"));
}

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

it("sends only the edited field", async () => {
  const updateAircraft = mockRoute("PATCH /aircraft/aircraft-1", KING_AIR);
  renderWithProviders(<AircraftMenu aircraft={KING_AIR} />);
  await userEvent.press(screen.getByLabelText("More actions"));
  await selectMenuItem("Edit aircraft");

  await userEvent.paste(await screen.findByLabelText("Tail number"), "N88SR");
  await userEvent.press(screen.getByText("Save"));

  await waitFor(() => expect(updateAircraft).toHaveBeenCalled());
  expect(updateAircraft.mock.calls[0][0].body).toEqual({ tailNumber: "N88SR" });
});
