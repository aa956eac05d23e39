import { screen, userEvent } from "@testing-library/react-native";
import { createJob, createMatchedJob } from "../../../../test/factories/jobs";
import { createMechanicProfile } from "../../../../test/factories/mechanic-profiles";
import { createMechanicUser } from "../../../../test/factories/users";
import {
  createNetworkError,
  createProblemError,
  mockRoute,
} from "../../../../test/support/mock-api";
import { enqueueStatus } from "../../../../test/support/outbox";
import { renderWithProviders } from "../../../../test/support/render";
import { MechanicHomeScreen } from "./MechanicHomeScreen";

beforeEach(() => {
  mockRoute("GET /me/unread-counts", { notificationCount: 0, messageCount: 0 });
  mockRoute("GET /mechanic/profile", createMechanicProfile());
  mockRoute("GET /jobs", { items: [], nextCursor: null });
  mockRoute("GET /mechanic/nearby-jobs", { items: [], nextCursor: null });
});

function renderHome() {
  renderWithProviders(<MechanicHomeScreen />, { user: createMechanicUser() });
}

it("offers the application when the profile is not found", async () => {
  mockRoute("GET /mechanic/profile").mockRejectedValue(
    createProblemError({
      status: 404,
      code: "not_found",
      title: "Mechanic profile not found",
    }),
  );

  renderHome();

  expect(await screen.findByText("Start application")).toBeOnTheScreen();
});

it("titles a nearby job by its tail number when it has no aircraft type", async () => {
  mockRoute("GET /mechanic/nearby-jobs", {
    items: [createJob({ aircraftType: null })],
    nextCursor: null,
  });

  renderHome();

  expect(await screen.findByText("N412KA · KDEN")).toBeOnTheScreen();
});

it("shows an active job's unsent status", async () => {
  mockRoute("GET /jobs", {
    items: [createMatchedJob({ allowedActions: ["mark_en_route"] })],
    nextCursor: null,
  });
  await enqueueStatus("en_route");

  renderHome();

  expect(await screen.findByText("Waiting to send")).toBeOnTheScreen();
  expect(screen.getByLabelText("Step 3 of 5: On the way")).toBeOnTheScreen();
});

it("stays on duty when switching off fails", async () => {
  mockRoute("PATCH /mechanic/profile").mockRejectedValue(createNetworkError());
  renderHome();

  await userEvent.press(await screen.findByRole("switch"));

  expect(await screen.findByText("Retry")).toBeOnTheScreen();
  expect(screen.getByText("On duty")).toBeOnTheScreen();
});
