import { screen, userEvent } from "@testing-library/react-native";
import { createJob, createMatchedJob } from "../../../../test/factories/jobs";
import { createMechanicProfile } from "../../../../test/factories/mechanic-profiles";
import { createMechanicUser } from "../../../../test/factories/users";
import {
  createNetworkError,
  createProblemError,
  mockRoute,
} from "../../../../test/support/mock-api";
import { enqueueStatus, listEntries } from "../../../../test/support/outbox";
import { renderWithProviders } from "../../../../test/support/render";
import { storeJob } from "../../../api/job-cache";
import { updateEntry } from "../../../outbox/outbox-store";
import { MechanicHomeScreen } from "./MechanicHomeScreen";

beforeEach(() => {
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

it("says that a paused job is waiting for parts", async () => {
  const pause = { returnAt: "2030-01-02T16:00:00.000Z" };
  mockRoute("GET /jobs", {
    items: [createMatchedJob({ status: "working", pause })],
    nextCursor: null,
  });

  renderHome();

  expect(await screen.findByText("Waiting for parts")).toBeOnTheScreen();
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

describe("a refused Done whose job no longer opens", () => {
  beforeEach(async () => {
    storeJob(createMatchedJob());
    await enqueueStatus("done");
    await updateEntry(listEntries()[0].clientId, {
      refusalMessage: "Job not found",
    });
    mockRoute("GET /jobs/job-1").mockRejectedValue(
      createProblemError({
        status: 404,
        code: "not_found",
        title: "Job not found",
      }),
    );

    renderHome();
    await screen.findByText("No open jobs nearby");
  });

  it("names its job and shows its text", () => {
    expect(screen.getByText("N412KA · KDEN · Job not found")).toBeOnTheScreen();
    expect(screen.getByText("Replaced the brushes")).toBeOnTheScreen();
  });

  it("offers no Retry", () => {
    expect(screen.queryByText("Retry")).toBeNull();
  });
});

it("stays on duty when switching off fails", async () => {
  mockRoute("PATCH /mechanic/profile").mockRejectedValue(createNetworkError());
  renderHome();

  await userEvent.press(await screen.findByRole("switch"));

  expect(await screen.findByText("Retry")).toBeOnTheScreen();
  expect(screen.getByText("On duty")).toBeOnTheScreen();
});
