import { persist } from "zustand/middleware";
import { createStore } from "zustand/vanilla";
import type {
  Coordinates,
  PermissionStatus,
} from "../../src/device/interfaces";

export type PermissionName = "location" | "notifications" | "camera";

interface FakeDeviceState {
  isOnline: boolean;
  /** The system text size: 2 stands for 200%. */
  fontScale: number;
  /** Null stands for no GPS signal. */
  position: Coordinates | null;
  isTracking: boolean;
  isLocationPrecise: boolean;
  deniedPermissions: PermissionName[];
  /** Requesting one of these grants it. */
  undeterminedPermissions: PermissionName[];
  pushToken: string;
  /** The data of a tapped push that the app has not received yet. */
  tappedPush: unknown;
  /** What the app asked other apps to open, oldest first. */
  openedUrls: string[];
}

const CENTENNIAL_AIRPORT: Coordinates = { lat: 39.5701, lng: -104.8493 };

/** The simulated phone. Change it from the browser console: `fakeDevice.setState({ isOnline: false })`. */
export const fakeDevice = createStore<FakeDeviceState>()(
  persist(
    (): FakeDeviceState => ({
      isOnline: true,
      fontScale: 1,
      position: CENTENNIAL_AIRPORT,
      isTracking: false,
      isLocationPrecise: true,
      deniedPermissions: [],
      undeterminedPermissions: ["location"],
      pushToken: `browser-${crypto.randomUUID()}`,
      tappedPush: null,
      openedUrls: [],
    }),
    { name: "fakeDevice" },
  ),
);

Object.assign(window, { fakeDevice });

export async function getFakePermission(
  name: PermissionName,
): Promise<PermissionStatus> {
  const { deniedPermissions, undeterminedPermissions, isLocationPrecise } =
    fakeDevice.getState();
  if (deniedPermissions.includes(name)) {
    return "denied";
  }

  if (undeterminedPermissions.includes(name)) {
    return "undetermined";
  }

  return name === "location" && !isLocationPrecise ? "approximate" : "granted";
}

export function requestFakePermission(
  name: PermissionName,
): Promise<PermissionStatus> {
  fakeDevice.setState((state) => ({
    undeterminedPermissions: state.undeterminedPermissions.filter(
      (other) => other !== name,
    ),
  }));
  return getFakePermission(name);
}
