import { act, screen } from "@testing-library/react-native";
import { createJob, createMatchedJob } from "../../../../test/factories/jobs";
import { mockRoute } from "../../../../test/support/mock-api";
import { createMockDeviceAdapters } from "../../../../test/support/mock-device-adapters";
import { renderScreen } from "../../../../test/support/render-screen";
import { JobDetailScreen } from "./JobDetailScreen";

function createTrackedJob() {
  return createMatchedJob({
    status: "en_route",
    isLocationShared: true,
    location: {
      lat: 39.78,
      lng: -104.873,
      recordedAt: new Date().toISOString(),
      distanceMiles: 12,
      etaMinutes: 18,
    },
  });
}

async function renderJobDetail(job, TrackingMap = null) {
  mockRoute("GET /jobs/job-1", job);
  renderScreen(
    JobDetailScreen,
    { jobId: job.id },
    { deviceAdapters: { ...createMockDeviceAdapters(), TrackingMap } },
  );

  await screen.findByText("N412KA · KDEN");
}

function advanceTime(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

beforeEach(() => jest.useFakeTimers());

it("explains that nobody was alerted", async () => {
  await renderJobDetail(createJob({ alertedMechanicCount: 0 }));

  expect(screen.getByText("Nobody alerted yet")).toBeOnTheScreen();
});

it("does not report zero alerts before the first round is sent", async () => {
  await renderJobDetail(
    createJob({ alertedMechanicCount: 0, isAlertPending: true }),
  );

  expect(screen.queryByText("Nobody alerted yet")).toBeNull();
});

it("draws the mechanic on the range chart when there is no map", async () => {
  await renderJobDetail(createTrackedJob());

  expect(
    screen.getByRole("img", { name: "Mechanic's position" }),
  ).toBeOnTheScreen();
});

it("passes both positions to the map", async () => {
  const TrackingMap = jest.fn(() => null);

  await renderJobDetail(createTrackedJob(), TrackingMap);

  expect(TrackingMap.mock.lastCall[0]).toEqual({
    mechanicPosition: { lat: 39.78, lng: -104.873 },
    isPositionStale: false,
    airportPosition: { lat: 39.8617, lng: -104.6732 },
    airportCode: "KDEN",
  });
});

it("updates the position's age without re-rendering the map", async () => {
  const TrackingMap = jest.fn(() => null);
  await renderJobDetail(createTrackedJob(), TrackingMap);
  TrackingMap.mockClear();

  await advanceTime(4_000);

  expect(screen.getByText("12 mi out · updated 4 s ago")).toBeOnTheScreen();
  expect(TrackingMap).not.toHaveBeenCalled();
});

it.each([
  [119, "about 18 min"],
  [121, "location paused"],
])(
  "after %d seconds with no position shows %s",
  async (seconds, expectedText) => {
    await renderJobDetail(createTrackedJob());

    await advanceTime(seconds * 1_000);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  },
);

it("marks the map's position as stale together with the badge", async () => {
  const TrackingMap = jest.fn(() => null);
  await renderJobDetail(createTrackedJob(), TrackingMap);

  await advanceTime(121_000);

  expect(TrackingMap.mock.lastCall[0].isPositionStale).toBe(true);
});

it("leads with a change request that awaits the operator's decision", async () => {
  await renderJobDetail(
    createMatchedJob({
      status: "working",
      pendingChangeRequestId: "change-1",
      allowedActions: ["decide_change"],
    }),
  );

  expect(
    screen.getByRole("heading", { name: "Review change" }),
  ).toBeOnTheScreen();
});
