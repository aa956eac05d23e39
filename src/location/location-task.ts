import type { DeviceAdapters } from "../device/device-adapters";

export function defineLocationTask({ location }: DeviceAdapters): void {
  location.defineTask(location.stopTracking);
}
