import * as Location from "expo-location";
import * as TaskManager from "expo-task-manager";
import { colors } from "../theme";
import {
  POSITION_INTERVAL_MS,
  type LocationAdapter,
  type PermissionStatus,
} from "../device/interfaces";

const TASK_NAME = "rampside.locationSharing";

// The defaults send nothing from a stopped vehicle, which the operator would see as "location paused".
const TRACKING_OPTIONS: Location.LocationTaskOptions = {
  accuracy: Location.Accuracy.High,
  distanceInterval: 0,

  // iOS
  activityType: Location.ActivityType.AutomotiveNavigation,
  pausesUpdatesAutomatically: false,
  showsBackgroundLocationIndicator: true,

  // Android. With a foreground service, the when-in-use permission is enough.
  timeInterval: POSITION_INTERVAL_MS,
  foregroundService: {
    notificationTitle: "Sharing your location",
    notificationBody:
      "The operator sees how far out you are. Stops when you start work.",
    notificationColor: colors.accentFill,
  },
};

function getPermissionStatus({
  status,
  ios,
  android,
}: Location.LocationPermissionResponse): PermissionStatus {
  const isApproximate =
    ios?.accuracy === "reduced" || android?.accuracy === "coarse";
  return status === "granted" && isApproximate ? "approximate" : status;
}

export const locationAdapter: LocationAdapter = {
  getPermission: () =>
    Location.getForegroundPermissionsAsync().then(getPermissionStatus),
  // While it is approximate, Android prompts for precise location. iOS changes it only in Settings.
  requestPermission: () =>
    Location.requestForegroundPermissionsAsync().then(getPermissionStatus),

  defineTask(handlePosition) {
    TaskManager.defineTask<{ locations: Location.LocationObject[] }>(
      TASK_NAME,
      async ({ data, error }) => {
        // iOS reports each loss of GPS signal as an error, and continues by itself.
        const latestLocation = error ? undefined : data.locations.at(-1);

        if (latestLocation) {
          const { coords, timestamp } = latestLocation;
          await handlePosition({
            lat: coords.latitude,
            lng: coords.longitude,
            recordedAtMs: timestamp,
          });
        }
      },
    );
  },

  async startTracking() {
    // Android would start the service and deliver no position.
    if (!(await Location.hasServicesEnabledAsync())) {
      throw new Error("location services are disabled on the device");
    }

    await Location.startLocationUpdatesAsync(TASK_NAME, TRACKING_OPTIONS);
  },

  async stopTracking() {
    if (await Location.hasStartedLocationUpdatesAsync(TASK_NAME)) {
      await Location.stopLocationUpdatesAsync(TASK_NAME);
    }
  },
};
