import * as Location from "expo-location";
import * as TaskManager from "expo-task-manager";
import { colors } from "../theme";
import { SECOND_MS } from "../utils/time";
import type { LocationAdapter } from "../device/interfaces";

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
  timeInterval: 2 * SECOND_MS,
  foregroundService: {
    notificationTitle: "Sharing your location",
    notificationBody:
      "The operator sees how far out you are. Stops when you start work.",
    notificationColor: colors.accentFill,
  },
};

export const locationAdapter: LocationAdapter = {
  getPermission: async () =>
    (await Location.getForegroundPermissionsAsync()).status,
  requestPermission: async () =>
    (await Location.requestForegroundPermissionsAsync()).status,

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
