import Constants from "expo-constants";
import { Platform } from "react-native";
import { AndroidDateTimePicker } from "./AndroidDateTimePicker";
import { createExpoDeviceAdapters } from "./expo-device-adapters";
import { IosDateTimePicker } from "./IosDateTimePicker";
import { TrackingMap } from "./TrackingMap";

jest.mock("@react-native-community/datetimepicker", () => ({}));
jest.mock("@sentry/react-native", () => ({}));
jest.mock("react-native-maps", () => ({}));
jest.mock("expo-notifications", () => ({ AndroidImportance: {} }));
jest.mock("expo-constants", () => ({ expoConfig: {} }));

it("offers the map with a Google Maps key", () => {
  Constants.expoConfig.extra = { hasGoogleMapsKey: true };

  expect(createExpoDeviceAdapters().TrackingMap).toBe(TrackingMap);
});

it("offers the map only on iOS without a Google Maps key", () => {
  Constants.expoConfig.extra = { hasGoogleMapsKey: false };

  expect(createExpoDeviceAdapters().TrackingMap).toBe(
    Platform.select({ ios: TrackingMap, android: null }),
  );
});

it("uses the platform's date and time picker", () => {
  expect(createExpoDeviceAdapters().DateTimePicker).toBe(
    Platform.select({ ios: IosDateTimePicker, android: AndroidDateTimePicker }),
  );
});
