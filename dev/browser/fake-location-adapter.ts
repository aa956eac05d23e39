import type { LocationAdapter } from "../../src/device/interfaces";
import { SECOND_MS } from "../../src/utils/time";
import {
  fakeDevice,
  getFakePermission,
  requestFakePermission,
} from "./fake-device";

/** Reports the simulated phone's position once a second while tracking, as iOS does. */
export function createFakeLocationAdapter(): LocationAdapter {
  return {
    getPermission: () => getFakePermission("location"),
    requestPermission: () => requestFakePermission("location"),

    defineTask(handlePosition) {
      setInterval(() => {
        const { isTracking, position } = fakeDevice.getState();
        if (isTracking && position) {
          void handlePosition({ ...position, recordedAtMs: Date.now() });
        }
      }, SECOND_MS);
    },

    async startTracking() {
      fakeDevice.setState({ isTracking: true });
    },

    async stopTracking() {
      fakeDevice.setState({ isTracking: false });
    },
  };
}
