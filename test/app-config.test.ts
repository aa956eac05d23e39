import { execFileSync } from "node:child_process";

const INTROSPECT_ARGUMENTS = [
  "node_modules/expo/bin/cli",
  "config",
  "--type",
  "introspect",
  "--json",
];
const LOAD_ARGUMENTS = [
  "--eval",
  'require("expo/config").getConfig(process.cwd(), { skipPlugins: true })',
];

function runNode(nodeArguments, settings) {
  return execFileSync(process.execPath, nodeArguments, {
    env: {
      PATH: process.env.PATH,
      EXPO_NO_DOTENV: "1",
      EXPO_OFFLINE: "1",
      EXPO_NO_TELEMETRY: "1",
      ...settings,
    },
    encoding: "utf8",
    stdio: "pipe",
  });
}

describe("native projects", () => {
  let infoPlist;
  let androidManifest;

  beforeAll(() => {
    const config = JSON.parse(
      runNode(INTROSPECT_ARGUMENTS, { GOOGLE_MAPS_API_KEY: "test-maps-key" }),
    );
    infoPlist = config._internal.modResults.ios.infoPlist;
    androidManifest = config._internal.modResults.android.manifest.manifest;
  });

  it("explains exactly the camera, photo library and when-in-use location permissions on iOS", () => {
    const usageTexts = Object.entries(infoPlist).filter(([key]) =>
      key.endsWith("UsageDescription"),
    );

    expect(Object.fromEntries(usageTexts)).toEqual({
      NSCameraUsageDescription: expect.stringContaining("Rampside"),
      NSPhotoLibraryUsageDescription: expect.stringContaining("Rampside"),
      NSLocationWhenInUseUsageDescription: expect.stringContaining("Rampside"),
    });
  });

  it("enables only the location background mode on iOS", () => {
    expect(infoPlist.UIBackgroundModes).toEqual(["location"]);
  });

  it("declares exactly the needed permissions on Android", () => {
    const permissions = androidManifest["uses-permission"]
      .filter(({ $ }) => $["tools:node"] !== "remove")
      .map(({ $ }) => $["android:name"].replace("android.permission.", ""));

    expect(permissions.sort()).toEqual([
      "ACCESS_COARSE_LOCATION",
      "ACCESS_FINE_LOCATION",
      "ACCESS_NETWORK_STATE",
      "CAMERA",
      "FOREGROUND_SERVICE",
      "FOREGROUND_SERVICE_LOCATION",
      "INTERNET",
      "POST_NOTIFICATIONS",
      "READ_EXTERNAL_STORAGE",
      "RECEIVE_BOOT_COMPLETED",
      "VIBRATE",
      "WRITE_EXTERNAL_STORAGE",
    ]);
  });

  it("passes the Google Maps key to Android", () => {
    expect(androidManifest.application[0]["meta-data"]).toContainEqual({
      $: {
        "android:name": "com.google.android.geo.API_KEY",
        "android:value": "test-maps-key",
      },
    });
  });
});

describe("API address", () => {
  const loadConfig = (mode, apiUrl) =>
    runNode(LOAD_ARGUMENTS, { NODE_ENV: mode, EXPO_PUBLIC_API_URL: apiUrl });

  it.each([undefined, "http://api.rampside.example", "https://"])(
    "refuses %s in a release build",
    (apiUrl) => {
      expect(() => loadConfig("production", apiUrl)).toThrow(
        "EXPO_PUBLIC_API_URL must be an https:// URL",
      );
    },
  );

  it.each([
    ["https://api.rampside.example", "production"],
    ["http://192.168.1.20:4000", "development"],
  ])("accepts %s in %s", (apiUrl, mode) => {
    expect(() => loadConfig(mode, apiUrl)).not.toThrow();
  });
});
