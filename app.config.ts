import type { ExpoConfig } from "expo/config";
import { withInfoPlist } from "expo/config-plugins";
import { z } from "zod";

const APPLICATION_ID = "com.rampside.app";
const BACKGROUND_COLOR = "#0A0E14";
const ACCENT_COLOR = "#FF6B00";
const NOTIFICATION_ICON = "./assets/notification-icon.png";

const STATIC_CONFIG: ExpoConfig = {
  name: "Rampside",
  slug: "rampside",
  version: "2.0.0",
  scheme: "rampside",
  platforms: ["ios", "android"],
  orientation: "portrait",
  userInterfaceStyle: "dark",
  backgroundColor: BACKGROUND_COLOR,
  primaryColor: ACCENT_COLOR,
  icon: "./assets/icon.png",

  ios: {
    bundleIdentifier: APPLICATION_ID,
    buildNumber: "1",
    config: { usesNonExemptEncryption: false },
    // Without it, the Sleep and Driving Focus modes silence job alerts.
    entitlements: {
      "com.apple.developer.usernotifications.time-sensitive": true,
    },
  },

  android: {
    package: APPLICATION_ID,
    versionCode: 1,
    // A restored outbox or cache would be out of date, and holds other people's details.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: "./assets/adaptive-icon.png",
      monochromeImage: "./assets/monochrome-icon.png",
      backgroundColor: BACKGROUND_COLOR,
    },
    // The location task is scheduled as a persisted job, which needs RECEIVE_BOOT_COMPLETED.
    permissions: [
      "ACCESS_NETWORK_STATE",
      "CAMERA",
      "POST_NOTIFICATIONS",
      "RECEIVE_BOOT_COMPLETED",
    ],
    blockedPermissions: ["android.permission.SYSTEM_ALERT_WINDOW"],
  },
};

function createPlugins(
  googleMapsKey: string | undefined,
  sentryDsn: string | undefined,
): ExpoConfig["plugins"] {
  return [
    "@react-native-community/datetimepicker",
    // An app built with the iOS 27 SDK crashes at launch without a scene manifest (expo/expo#46664).
    ["expo-build-properties", { ios: { enableSceneSupport: true } }],
    [
      "expo-image-picker",
      {
        cameraPermission:
          "Rampside uses the camera for photos of the aircraft, and for a mechanic's ID and selfie.",
        photosPermission:
          "Rampside uses the photos you choose for jobs, messages and mechanic verification.",
        microphonePermission: false,
      },
    ],
    [
      "expo-location",
      {
        locationWhenInUsePermission:
          "Rampside shows the operator how far out you are while you drive to a job. Sharing stops when you start work.",
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        // expo-location links Core Motion, so App Store Connect requires this text (expo/expo#49319).
        motionUsagePermission:
          "Rampside does not read your motion activity. It only uses your location, while you drive to a job.",
        isIosBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
        androidForegroundServiceIcon: NOTIFICATION_ICON,
      },
    ],
    [
      "expo-notifications",
      {
        icon: NOTIFICATION_ICON,
        color: ACCENT_COLOR,
        defaultChannel: "updates",
      },
    ],
    ["expo-secure-store", { faceIDPermission: false }],
    [
      "expo-splash-screen",
      {
        image: "./assets/splash-icon.png",
        imageWidth: 128,
        backgroundColor: BACKGROUND_COLOR,
      },
    ],
    ["react-native-maps", { androidGoogleMapsApiKey: googleMapsKey }],
    // This plugin uploads source maps, which fails a build that has no Sentry project.
    ...(sentryDsn ? ["@sentry/react-native/expo"] : []),
  ];
}

const HTTPS_URL_RULE = {
  schema: z.url({ protocol: /^https$/ }).max(300),
  description: "an https:// URL of up to 300 characters",
};

const RELEASE_SETTING_RULES = {
  EXPO_PUBLIC_API_URL: HTTPS_URL_RULE,
  EXPO_PUBLIC_TERMS_URL: HTTPS_URL_RULE,
  EXPO_PUBLIC_PRIVACY_URL: HTTPS_URL_RULE,
  EXPO_PUBLIC_SUPPORT_EMAIL: {
    schema: z.email(),
    description: "an email address",
  },
};

function assertReleaseSettings(settings: NodeJS.ProcessEnv): void {
  const errors = Object.entries(RELEASE_SETTING_RULES)
    .filter(([name, { schema }]) => !schema.safeParse(settings[name]).success)
    .map(
      ([name, { description }]) =>
        `${name} must be ${description} in a release build, but it is ${settings[name] || "not set"}`,
    );

  if (errors.length > 0) {
    throw new Error(errors.join("\n"));
  }
}

/** expo-task-manager's plugin is applied automatically, and adds a background mode that the app does not use. */
function removeBackgroundFetch(config: ExpoConfig): ExpoConfig {
  return withInfoPlist(config, (plistConfig) => {
    plistConfig.modResults.UIBackgroundModes =
      plistConfig.modResults.UIBackgroundModes?.filter(
        (mode) => mode !== "fetch",
      );
    return plistConfig;
  });
}

/** Reads the settings on each call, because Expo CLI loads this module before it loads .env and sets NODE_ENV. */
export default function createConfig(): ExpoConfig {
  const sentryDsn = process.env.EXPO_PUBLIC_SENTRY_DSN;
  const googleMapsKey = process.env.GOOGLE_MAPS_API_KEY;

  // Expo CLI sets this for every release bundle, including those that Xcode and Gradle request.
  if (process.env.NODE_ENV === "production") {
    assertReleaseSettings(process.env);
  }

  return removeBackgroundFetch({
    ...STATIC_CONFIG,
    plugins: createPlugins(googleMapsKey, sentryDsn),
    extra: { hasGoogleMapsKey: Boolean(googleMapsKey) },
  });
}
