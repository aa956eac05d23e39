import { act } from "@testing-library/react-native";
import { receiveSocketEvent } from "../../test/support/device-events";
import { mockRoute } from "../../test/support/mock-api";
import { createMockDeviceAdapters } from "../../test/support/mock-device-adapters";
import { renderHookWithProviders } from "../../test/support/render";
import { enqueueEntry, useOutboxStore } from "../outbox/outbox-store";
import { endSession } from "../session/session-lifecycle";
import { useTrackingStore } from "./tracking-store";
import { useLocationTracking } from "./useLocationTracking";

async function launchWithTrackedJob({ permission = "granted" } = {}) {
  useOutboxStore.setState({ entries: [] });
  useTrackingStore.setState({ jobIds: ["job-1"], unsyncedJobIds: [] });
  const deviceAdapters = createMockDeviceAdapters();
  deviceAdapters.location.getPermission.mockResolvedValue(permission);

  const { unmount } = renderHookWithProviders(useLocationTracking, {
    deviceAdapters,
  });
  await act(async () => {});

  return { deviceAdapters, location: deviceAdapters.location, unmount };
}

it("resumes tracking at launch", async () => {
  const { location } = await launchWithTrackedJob();

  expect(location.startTracking).toHaveBeenCalledTimes(1);
});

it.each(["denied", "approximate"])(
  "switches sharing off at launch when the permission has become %s",
  async (permission) => {
    const putSharing = mockRoute("PUT /jobs/job-1/location-sharing");

    const { location } = await launchWithTrackedJob({ permission });

    expect(location.startTracking).not.toHaveBeenCalled();
    expect(putSharing).toHaveBeenCalledWith({ body: { enabled: false } });
  },
);

it.each([
  ["working", 1],
  ["en_route", 0],
])(
  "with %s queued in the outbox, stops tracking %d times",
  async (status, expectedCallCount) => {
    const { location } = await launchWithTrackedJob();

    await act(() =>
      enqueueEntry("job-1", { type: "status", change: { status } }),
    );

    expect(location.stopTracking).toHaveBeenCalledTimes(expectedCallCount);
  },
);

it("stops when the job is cancelled", async () => {
  const { location } = await launchWithTrackedJob();

  await receiveSocketEvent("job:status", {
    jobId: "job-1",
    status: "cancelled",
    version: 4,
  });

  expect(location.stopTracking).toHaveBeenCalled();
});

it("continues when another job is cancelled", async () => {
  const { location } = await launchWithTrackedJob();

  await receiveSocketEvent("job:status", {
    jobId: "job-2",
    status: "cancelled",
    version: 4,
  });

  expect(location.stopTracking).not.toHaveBeenCalled();
});

it("stops at sign-out", async () => {
  const { deviceAdapters, location } = await launchWithTrackedJob();

  await act(() => endSession(deviceAdapters));

  expect(location.stopTracking).toHaveBeenCalled();
});

it("continues when the React tree unmounts", async () => {
  const { location, unmount } = await launchWithTrackedJob();

  await act(async () => unmount());

  expect(location.stopTracking).not.toHaveBeenCalled();
});
