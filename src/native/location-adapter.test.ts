import * as Location from "expo-location";
import * as TaskManager from "expo-task-manager";
import { locationAdapter } from "./location-adapter";

jest.mock("expo-task-manager", () => ({ defineTask: jest.fn() }));
jest.mock("expo-location", () => ({
  ...jest.requireActual("expo-location"),
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  hasServicesEnabledAsync: jest.fn(async () => true),
  hasStartedLocationUpdatesAsync: jest.fn(),
  startLocationUpdatesAsync: jest.fn(),
  stopLocationUpdatesAsync: jest.fn(),
}));

function defineTask() {
  const handlePosition = jest.fn();
  locationAdapter.defineTask(handlePosition);
  const [taskName, runTask] = TaskManager.defineTask.mock.lastCall;

  return { handlePosition, taskName, runTask };
}

describe.each([
  ["getPermission", Location.getForegroundPermissionsAsync],
  ["requestPermission", Location.requestForegroundPermissionsAsync],
])("%s", (methodName, nativeMethod) => {
  it.each([
    ["granted", { ios: { scope: "whenInUse", accuracy: "full" } }, "granted"],
    [
      "granted",
      { ios: { scope: "whenInUse", accuracy: "reduced" } },
      "approximate",
    ],
    ["denied", { ios: { scope: "none", accuracy: "reduced" } }, "denied"],
    [
      "undetermined",
      { ios: { scope: "none", accuracy: "reduced" } },
      "undetermined",
    ],
    ["granted", { android: { accuracy: "fine" } }, "granted"],
    ["granted", { android: { accuracy: "coarse" } }, "approximate"],
    ["denied", { android: { accuracy: "none" } }, "denied"],
  ])("maps %s with %j to %s", async (status, details, expectedStatus) => {
    nativeMethod.mockResolvedValueOnce({
      status,
      granted: status === "granted",
      canAskAgain: status !== "denied",
      expires: "never",
      ...details,
    });

    expect(await locationAdapter[methodName]()).toBe(expectedStatus);
  });
});

it("asks Android for one position every 10 seconds", async () => {
  await locationAdapter.startTracking();

  const [, options] = Location.startLocationUpdatesAsync.mock.lastCall;
  expect(options.timeInterval).toBe(10_000);
});

it("starts its task with options that keep a stopped vehicle reporting in the background", async () => {
  const { taskName } = defineTask();

  await locationAdapter.startTracking();

  expect(Location.startLocationUpdatesAsync).toHaveBeenCalledWith(
    taskName,
    expect.objectContaining({
      accuracy: Location.Accuracy.High,
      distanceInterval: 0,
      pausesUpdatesAutomatically: false,
      foregroundService: expect.any(Object),
    }),
  );
});

it("rejects a start while the phone's location services are off", async () => {
  Location.hasServicesEnabledAsync.mockResolvedValueOnce(false);

  await expect(locationAdapter.startTracking()).rejects.toThrow(
    "location services are disabled",
  );
});

it("rejects a start that the system refuses", async () => {
  Location.startLocationUpdatesAsync.mockRejectedValueOnce(
    new Error("app is in the background"),
  );

  await expect(locationAdapter.startTracking()).rejects.toThrow(
    "app is in the background",
  );
});

it.each([
  [true, 1],
  [false, 0],
])(
  "stops the updates only if they have started (%s)",
  async (hasStarted, expectedCallCount) => {
    Location.hasStartedLocationUpdatesAsync.mockResolvedValueOnce(hasStarted);

    await locationAdapter.stopTracking();

    expect(Location.stopLocationUpdatesAsync).toHaveBeenCalledTimes(
      expectedCallCount,
    );
  },
);

it("passes on only the latest position of a batch", async () => {
  const { handlePosition, runTask } = defineTask();
  const locations = [
    { coords: { latitude: 39.5, longitude: -104.8 }, timestamp: 1_000 },
    { coords: { latitude: 39.6, longitude: -104.7 }, timestamp: 2_000 },
  ];

  await runTask({ data: { locations }, error: null });

  expect(handlePosition.mock.calls).toEqual([
    [{ lat: 39.6, lng: -104.7, recordedAtMs: 2_000 }],
  ]);
});

it("passes on nothing when the task receives an error", async () => {
  const { handlePosition, runTask } = defineTask();

  await runTask({
    data: null,
    error: { code: 0, message: "location unknown" },
  });

  expect(handlePosition).not.toHaveBeenCalled();
});
