import * as Notifications from "expo-notifications";
import { Platform } from "react-native";
import type { NotificationAdapter } from "../device/interfaces";

/** A push sender addresses these by id. app.config.ts makes "updates" the default. */
const ANDROID_CHANNELS: Record<string, Notifications.NotificationChannelInput> =
  {
    job_alerts: {
      name: "Job alerts",
      description: "Grounded aircraft near your base",
      importance: Notifications.AndroidImportance.MAX,
      vibrationPattern: [0, 400, 200, 400],
    },
    updates: {
      name: "Updates",
      description: "Quotes, messages, job progress and payments",
      importance: Notifications.AndroidImportance.DEFAULT,
    },
  };

async function createAndroidChannels(): Promise<void> {
  if (Platform.OS === "android") {
    await Promise.all(
      Object.entries(ANDROID_CHANNELS).map(([id, channel]) =>
        Notifications.setNotificationChannelAsync(id, channel),
      ),
    );
  }
}

/** No notification handler is set, so the system shows no push in the foreground, where the app has its banner. */
export const notificationAdapter: NotificationAdapter = {
  async getPermission() {
    const { status, granted, canAskAgain } =
      await Notifications.getPermissionsAsync();

    // Android 13 reports "denied" before the user has been asked.
    return !granted && canAskAgain ? "undetermined" : status;
  },

  async requestPermission() {
    // Android 13 shows no prompt until a channel exists.
    await createAndroidChannels();
    return (await Notifications.requestPermissionsAsync()).status;
  },

  async getPushToken() {
    // Before Android 13 the permission is granted with no request.
    await createAndroidChannels();

    return Notifications.getDevicePushTokenAsync().then(
      ({ type, data }) => ({
        token: data,
        platform: type === "ios" ? "ios" : "android",
      }),
      () => null,
    );
  },

  subscribeToTaps(listener) {
    let handledIdentifier: string | undefined;

    // The tap that launched the app can arrive both as the last response and as an event.
    function handleResponse({
      notification,
    }: Notifications.NotificationResponse): void {
      const { identifier, content } = notification.request;
      Notifications.clearLastNotificationResponse();

      if (identifier !== handledIdentifier) {
        handledIdentifier = identifier;
        listener(content.data);
      }
    }

    const subscription =
      Notifications.addNotificationResponseReceivedListener(handleResponse);
    const lastResponse = Notifications.getLastNotificationResponse();
    if (lastResponse) {
      handleResponse(lastResponse);
    }

    return () => subscription.remove();
  },
};
