import * as Notifications from "expo-notifications";
import { Platform } from "react-native";
import { notificationAdapter } from "./notification-adapter";

jest.mock("expo-notifications", () => ({
  AndroidImportance: { DEFAULT: "default", MAX: "max" },
  setNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(() => ({
    remove: jest.fn(),
  })),
  getLastNotificationResponse: jest.fn(() => null),
  clearLastNotificationResponse: jest.fn(),
}));

const PUSH_DATA = { type: "job_alert", jobId: "job-1" };
const TAP = {
  notification: {
    request: { identifier: "push-1", content: { data: PUSH_DATA } },
  },
};

function subscribeToTaps({ launchTap = null } = {}) {
  const listener = jest.fn();
  Notifications.getLastNotificationResponse.mockReturnValueOnce(launchTap);
  notificationAdapter.subscribeToTaps(listener);
  const [emitTap] =
    Notifications.addNotificationResponseReceivedListener.mock.lastCall;

  return { listener, emitTap };
}

it.each([
  [{ status: "granted", granted: true, canAskAgain: true }, "granted"],
  [{ status: "denied", granted: false, canAskAgain: false }, "denied"],
  [{ status: "denied", granted: false, canAskAgain: true }, "undetermined"],
])("reads the permission %j as %s", async (response, expectedStatus) => {
  Notifications.getPermissionsAsync.mockResolvedValueOnce(response);

  expect(await notificationAdapter.getPermission()).toBe(expectedStatus);
});

it.each(["granted", "denied"])(
  "reports a request that is %s",
  async (status) => {
    Notifications.requestPermissionsAsync.mockResolvedValueOnce({ status });

    expect(await notificationAdapter.requestPermission()).toBe(status);
  },
);

it("creates the channels before the prompt, on Android only", async () => {
  let channelsAtPrompt;
  Notifications.requestPermissionsAsync.mockImplementationOnce(async () => {
    channelsAtPrompt = Notifications.setNotificationChannelAsync.mock.calls.map(
      ([id, { importance }]) => `${id}: ${importance}`,
    );
    return { status: "granted" };
  });

  await notificationAdapter.requestPermission();

  expect(channelsAtPrompt).toEqual(
    Platform.select({
      ios: [],
      android: ["job_alerts: max", "updates: default"],
    }),
  );
});

it("returns the device's push token and platform", async () => {
  Notifications.getDevicePushTokenAsync.mockResolvedValueOnce({
    type: Platform.OS,
    data: "push-token",
  });

  expect(await notificationAdapter.getPushToken()).toEqual({
    token: "push-token",
    platform: Platform.OS,
  });
});

it("returns null when the token cannot be fetched", async () => {
  Notifications.getDevicePushTokenAsync.mockRejectedValueOnce(
    new Error("SERVICE_NOT_AVAILABLE"),
  );

  expect(await notificationAdapter.getPushToken()).toBeNull();
});

it("delivers a tap while the app runs", () => {
  const { listener, emitTap } = subscribeToTaps();

  emitTap(TAP);

  expect(listener.mock.calls).toEqual([[PUSH_DATA]]);
});

it("delivers and clears the tap that launched the app", () => {
  const { listener } = subscribeToTaps({ launchTap: TAP });

  expect(listener.mock.calls).toEqual([[PUSH_DATA]]);
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
});

it("delivers the launch tap once when it also arrives as an event", () => {
  const { listener, emitTap } = subscribeToTaps({ launchTap: TAP });

  emitTap(TAP);

  expect(listener).toHaveBeenCalledTimes(1);
});
