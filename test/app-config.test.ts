import { execFileSync } from "node:child_process";
import createConfig from "../app.config";

function runExpo(command, settings) {
  return execFileSync(
    process.execPath,
    ["node_modules/expo/bin/cli", ...command.split(" ")],
    {
      env: {
        PATH: process.env.PATH,
        EXPO_NO_DOTENV: "1",
        EXPO_OFFLINE: "1",
        EXPO_NO_TELEMETRY: "1",
        ...settings,
      },
      encoding: "utf8",
      stdio: "pipe",
    },
  );
}

describe("native projects", () => {
  let infoPlist;
  let entitlements;
  let androidManifest;

  beforeAll(() => {
    const config = JSON.parse(
      runExpo("config --type introspect --json", {
        GOOGLE_MAPS_API_KEY: "test-maps-key",
      }),
    );
    infoPlist = config._internal.modResults.ios.infoPlist;
    entitlements = config._internal.modResults.ios.entitlements;
    androidManifest = config._internal.modResults.android.manifest.manifest;
  });

  it("explains exactly the camera, photo library, when-in-use location, motion and development-only local network permissions on iOS", () => {
    const usageTexts = Object.entries(infoPlist).filter(([key]) =>
      key.endsWith("UsageDescription"),
    );

    expect(Object.fromEntries(usageTexts)).toEqual({
      NSCameraUsageDescription: expect.stringContaining("Rampside"),
      NSPhotoLibraryUsageDescription: expect.stringContaining("Rampside"),
      NSLocationWhenInUseUsageDescription: expect.stringContaining("Rampside"),
      NSMotionUsageDescription: expect.stringContaining("Rampside"),
      // expo-dev-client removes it from a release build, but only while it has this text.
      NSLocalNetworkUsageDescription:
        expect.stringContaining("Expo Dev Launcher"),
    });
  });

  it("declares the scene delegate on iOS", () => {
    expect(
      infoPlist.UIApplicationSceneManifest.UISceneConfigurations,
    ).toMatchObject({
      UIWindowSceneSessionRoleApplication: [
        { UISceneDelegateClassName: "EXExpoAppSceneDelegate" },
      ],
    });
  });

  it("is entitled to time-sensitive notifications on iOS", () => {
    expect(entitlements).toMatchObject({
      "com.apple.developer.usernotifications.time-sensitive": true,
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

  it("keeps the app's files out of backups and device transfers on Android", () => {
    // The rules of expo-secure-store include only shared preferences.
    expect(androidManifest.application[0].$).toMatchObject({
      "android:allowBackup": "false",
      "android:dataExtractionRules": "@xml/secure_store_data_extraction_rules",
    });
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
  const EXPORT_COMMAND = "export --platform ios";
  const NATIVE_BUILD_COMMAND =
    "export:embed --platform android --dev false --entry-file index.ts --bundle-output dist/index.bundle";

  it.each([
    [undefined, EXPORT_COMMAND],
    ["http://api.rampside.example", EXPORT_COMMAND],
    ["http://api.rampside.example", NATIVE_BUILD_COMMAND],
  ])("refuses %s in the release command %s", (apiUrl, command) => {
    expect(() => runExpo(command, { EXPO_PUBLIC_API_URL: apiUrl })).toThrow(
      "EXPO_PUBLIC_API_URL must be an https:// URL",
    );
  });

  it("accepts a LAN address in development", () => {
    expect(() =>
      runExpo("config", { EXPO_PUBLIC_API_URL: "http://192.168.1.20:4000" }),
    ).not.toThrow();
  });
});

describe("policy and support settings", () => {
  const RELEASE_SETTINGS = {
    NODE_ENV: "production",
    EXPO_PUBLIC_API_URL: "https://api.rampside.example",
    EXPO_PUBLIC_TERMS_URL: "https://rampside.example/terms",
    EXPO_PUBLIC_PRIVACY_URL: "https://rampside.example/privacy",
    EXPO_PUBLIC_SUPPORT_EMAIL: "support@rampside.example",
  };

  it.each([
    ["EXPO_PUBLIC_TERMS_URL", ""],
    ["EXPO_PUBLIC_PRIVACY_URL", "rampside.example/privacy"],
    ["EXPO_PUBLIC_SUPPORT_EMAIL", "support"],
  ])("refuses %s of %j in a release build", (name, value) => {
    const environment = jest.replaceProperty(process, "env", {
      ...RELEASE_SETTINGS,
      [name]: value,
    });

    expect(createConfig).toThrow(new RegExp(`^${name} must be [^\\n]*$`));
    environment.restore();
  });
});
