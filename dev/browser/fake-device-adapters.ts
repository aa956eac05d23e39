import type { DeviceAdapters } from "../../src/device/device-adapters";
import type {
  ConnectivityAdapter,
  ExternalAppAdapter,
  FileSharingAdapter,
  NotificationAdapter,
  TokenStorage,
} from "../../src/device/interfaces";
import {
  fakeDevice,
  getFakePermission,
  requestFakePermission,
} from "./fake-device";
import { createFakeLocationAdapter } from "./fake-location-adapter";
import { createFakePhotoAdapter } from "./fake-photo-adapter";
import { FakeDateTimePicker } from "./FakeDateTimePicker";

const TOKEN_KEY = "fakeDevice.token";

function createFakeTokenStorage(): TokenStorage {
  return {
    readToken: async () => localStorage.getItem(TOKEN_KEY),
    writeToken: async (token) => localStorage.setItem(TOKEN_KEY, token),
    deleteToken: async () => localStorage.removeItem(TOKEN_KEY),
  };
}

function createFakeConnectivityAdapter(): ConnectivityAdapter {
  // `navigator.onLine` is false on a host with only a loopback interface, so only its changes are followed.
  window.addEventListener("online", () =>
    fakeDevice.setState({ isOnline: true }),
  );
  window.addEventListener("offline", () =>
    fakeDevice.setState({ isOnline: false }),
  );

  return {
    checkIsOnline: async () => fakeDevice.getState().isOnline,
    subscribeToChanges: (listener) =>
      fakeDevice.subscribe((state) => listener(state.isOnline)),
  };
}

function createFakeNotificationAdapter(): NotificationAdapter {
  return {
    getPermission: () => getFakePermission("notifications"),
    requestPermission: () => requestFakePermission("notifications"),
    getPushToken: async () => ({
      token: fakeDevice.getState().pushToken,
      platform: "ios",
    }),
    subscribeToTaps(listener) {
      function deliverTap(): void {
        const { tappedPush } = fakeDevice.getState();
        if (tappedPush !== null) {
          fakeDevice.setState({ tappedPush: null });
          listener(tappedPush);
        }
      }

      deliverTap();
      return fakeDevice.subscribe(deliverTap);
    },
  };
}

function createFakeFileSharingAdapter(): FileSharingAdapter {
  return {
    async shareFile({ fileName, mimeType, bytes }) {
      const link = document.createElement("a");
      link.href = URL.createObjectURL(new Blob([bytes], { type: mimeType }));
      link.download = fileName;
      link.click();
    },
  };
}

function createFakeExternalAppAdapter(): ExternalAppAdapter {
  async function recordUrl(url: string): Promise<void> {
    console.info(`A phone would open ${url}`);
    fakeDevice.setState((state) => ({
      openedUrls: [...state.openedUrls, url],
    }));
  }

  return {
    openSettings: () => recordUrl("app-settings:"),
    openWebPage: recordUrl,
    openDirections: ({ lat, lng }) => recordUrl(`geo:${lat},${lng}`),
    startCall: (phone) => recordUrl(`tel:${phone}`),
    composeEmail: (address) => recordUrl(`mailto:${address}`),
  };
}

export function createFakeDeviceAdapters(): DeviceAdapters {
  return {
    tokenStorage: createFakeTokenStorage(),
    connectivity: createFakeConnectivityAdapter(),
    location: createFakeLocationAdapter(),
    notifications: createFakeNotificationAdapter(),
    photos: createFakePhotoAdapter(),
    fileSharing: createFakeFileSharingAdapter(),
    externalApps: createFakeExternalAppAdapter(),
    crashReporter: { reportError: console.error },
    TrackingMap: null,
    DateTimePicker: FakeDateTimePicker,
  };
}
