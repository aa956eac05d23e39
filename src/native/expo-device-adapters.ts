import Constants from "expo-constants";
import { Platform } from "react-native";
import type { DeviceAdapters } from "../device/device-adapters";
import { AndroidDateTimePicker } from "./AndroidDateTimePicker";
import { connectivityAdapter } from "./connectivity-adapter";
import { createCrashReporter } from "./crash-reporter";
import { externalAppAdapter } from "./external-app-adapter";
import { fileSharingAdapter } from "./file-sharing-adapter";
import { IosDateTimePicker } from "./IosDateTimePicker";
import { locationAdapter } from "./location-adapter";
import { notificationAdapter } from "./notification-adapter";
import { photoAdapter } from "./photo-adapter";
import { tokenStorage } from "./token-storage";
import { TrackingMap } from "./TrackingMap";

/** Apple Maps needs no key. Google Maps crashes the app without one. */
function isMapAvailable(): boolean {
  return (
    Platform.OS === "ios" ||
    Constants.expoConfig?.extra?.hasGoogleMapsKey === true
  );
}

export function createExpoDeviceAdapters(): DeviceAdapters {
  return {
    tokenStorage,
    connectivity: connectivityAdapter,
    location: locationAdapter,
    notifications: notificationAdapter,
    photos: photoAdapter,
    fileSharing: fileSharingAdapter,
    externalApps: externalAppAdapter,
    crashReporter: createCrashReporter(process.env.EXPO_PUBLIC_SENTRY_DSN),
    TrackingMap: isMapAvailable() ? TrackingMap : null,
    DateTimePicker:
      Platform.OS === "ios" ? IosDateTimePicker : AndroidDateTimePicker,
  };
}
