import AsyncStorage from "@react-native-async-storage/async-storage";
import {
  createNetworkError,
  createProblemError,
  mockRoute,
} from "../../test/support/mock-api";
import { createMockDeviceAdapters } from "../../test/support/mock-device-adapters";
import { httpClient } from "../api/client";
import { socket } from "../realtime/socket";
import { defineLocationTask } from "./location-task";
import { disableSharing } from "./tracking-commands";
import { useTrackingStore } from "./tracking-store";

const POSITION = { lat: 39.57, lng: -104.85 };

function createProblem(status, code) {
  return { status, code, title: "Refused" };
}

function defineTask(trackingState = {}) {
  useTrackingStore.setState({
    jobIds: ["job-1"],
    unsyncedJobIds: [],
    ...trackingState,
  });
  const deviceAdapters = createMockDeviceAdapters();
  deviceAdapters.tokenStorage.readToken.mockResolvedValue("stored-token");

  defineLocationTask(deviceAdapters);
  const [handlePosition] = deviceAdapters.location.defineTask.mock.lastCall;

  return {
    ...deviceAdapters,
    putLocation: mockRoute("PUT /jobs/job-1/location"),
    putSharing: mockRoute("PUT /jobs/job-1/location-sharing"),
    runTask: (recordedAtMs = 0) =>
      handlePosition({ ...POSITION, recordedAtMs }),
  };
}

function mockConnectedSocket() {
  socket.connected = true;
  return jest.spyOn(socket, "emitWithAck").mockResolvedValue({ ok: true });
}

beforeEach(() => {
  socket.connected = false;
});

it("reads the job and the token from storage when no session is restored", async () => {
  const { runTask } = defineTask({ jobIds: [] });
  const state = { jobIds: ["job-1"], unsyncedJobIds: [] };
  await AsyncStorage.setItem(
    "rampside.tracking",
    JSON.stringify({ state, version: 1 }),
  );
  jest
    .spyOn(useTrackingStore.persist, "hasHydrated")
    .mockReturnValueOnce(false);
  const adapter = jest.spyOn(httpClient.defaults, "adapter");

  await runTask();

  const [request] = adapter.mock.lastCall;
  expect(request.url).toMatch("/jobs/job-1/location");
  expect(request.headers.Authorization).toBe("Bearer stored-token");
});

it("sends every tenth position of those that arrive each second", async () => {
  const { runTask, putLocation } = defineTask();

  for (const recordedAtMs of [0, 1_000, 9_000, 10_000, 11_000]) {
    await runTask(recordedAtMs);
  }

  expect(
    putLocation.mock.calls.map(([{ body }]) => Date.parse(body.recordedAt)),
  ).toEqual([0, 10_000]);
});

it("sends a position that arrives slightly before the interval ends", async () => {
  const { runTask, putLocation } = defineTask();

  await runTask(0);
  await runTask(9_800);

  expect(putLocation).toHaveBeenCalledTimes(2);
});

it("gives each of its requests a 5-second timeout", async () => {
  const { runTask } = defineTask({ unsyncedJobIds: ["job-1"] });
  const adapter = jest.spyOn(httpClient.defaults, "adapter");

  await runTask();

  expect(adapter.mock.calls.map(([{ timeout }]) => timeout)).toEqual([
    5_000, 5_000,
  ]);
});

it("emits a volatile packet in place of the request while the socket is connected", async () => {
  const { runTask, putLocation } = defineTask();
  const emitWithAck = mockConnectedSocket();
  const getVolatile = jest.spyOn(socket, "volatile", "get");

  await runTask();

  expect(emitWithAck).toHaveBeenCalledWith(
    "location:update",
    expect.objectContaining({ jobId: "job-1", ...POSITION }),
  );
  expect(getVolatile).toHaveBeenCalled();
  expect(putLocation).not.toHaveBeenCalled();
});

it("sends the request when the socket does not acknowledge", async () => {
  const { runTask, putLocation } = defineTask();
  mockConnectedSocket().mockRejectedValue(new Error("operation has timed out"));

  await runTask();

  expect(putLocation).toHaveBeenCalledTimes(1);
});

it.each([
  [401, "unauthenticated"],
  [404, "not_found"],
  [409, "location_sharing_off"],
])("stops tracking on a %d response", async (status, code) => {
  const { runTask, putLocation, location } = defineTask();
  putLocation.mockRejectedValue(
    createProblemError(createProblem(status, code)),
  );

  await runTask();

  expect(location.stopTracking).toHaveBeenCalled();
});

it("stops tracking when the socket refuses the position", async () => {
  const { runTask, location } = defineTask();
  mockConnectedSocket().mockResolvedValue({
    ok: false,
    error: createProblem(409, "location_sharing_off"),
  });

  await runTask();

  expect(location.stopTracking).toHaveBeenCalled();
});

it("keeps tracking for a second job when the first is refused", async () => {
  const { runTask, putLocation, location } = defineTask({
    jobIds: ["job-1", "job-2"],
  });
  putLocation.mockRejectedValue(
    createProblemError(createProblem(409, "location_sharing_off")),
  );
  mockRoute("PUT /jobs/job-2/location");

  await runTask();

  expect(useTrackingStore.getState().jobIds).toEqual(["job-2"]);
  expect(location.stopTracking).not.toHaveBeenCalled();
});

it("keeps tracking with no signal", async () => {
  const { runTask, putLocation, location } = defineTask();
  putLocation.mockRejectedValue(createNetworkError());

  await runTask();

  expect(location.stopTracking).not.toHaveBeenCalled();
});

it("keeps tracking when the token cannot be read", async () => {
  const { runTask, tokenStorage, location } = defineTask();
  tokenStorage.readToken.mockRejectedValue(new Error("keychain locked"));

  await runTask();

  expect(location.stopTracking).not.toHaveBeenCalled();
});

it("stops tracking when no token is stored", async () => {
  const { runTask, tokenStorage, location } = defineTask();
  tokenStorage.readToken.mockResolvedValue(null);

  await runTask();

  expect(location.stopTracking).toHaveBeenCalled();
});

it("holds positions until the server has received On the way and enabled sharing", async () => {
  const { runTask, putSharing, putLocation } = defineTask({
    unsyncedJobIds: ["job-1"],
  });
  putSharing.mockRejectedValueOnce(
    createProblemError(createProblem(409, "job_matched")),
  );

  await runTask(0);
  await runTask(10_000);

  expect(
    putLocation.mock.calls.map(([{ body }]) => Date.parse(body.recordedAt)),
  ).toEqual([10_000]);
});

it("keeps a switch to off that was made while sharing was being enabled", async () => {
  const { runTask, putSharing, putLocation, location } = defineTask({
    unsyncedJobIds: ["job-1"],
  });
  putSharing.mockImplementationOnce(() => disableSharing(location, "job-1"));

  await runTask();

  expect(useTrackingStore.getState()).toEqual({
    jobIds: [],
    unsyncedJobIds: ["job-1"],
  });
  expect(putLocation).not.toHaveBeenCalled();
});
