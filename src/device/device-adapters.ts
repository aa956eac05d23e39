import { createContext, useContext, type ComponentType } from "react";
import type {
  ConnectivityAdapter,
  CrashReporter,
  DateTimePickerProps,
  ExternalAppAdapter,
  FileSharingAdapter,
  LocationAdapter,
  NotificationAdapter,
  PhotoAdapter,
  TokenStorage,
  TrackingMapProps,
} from "./interfaces";

/** Everything that the app needs from the phone. The entry point passes it to `<App>`. */
export interface DeviceAdapters {
  tokenStorage: TokenStorage;
  connectivity: ConnectivityAdapter;
  location: LocationAdapter;
  notifications: NotificationAdapter;
  photos: PhotoAdapter;
  fileSharing: FileSharingAdapter;
  externalApps: ExternalAppAdapter;
  crashReporter: CrashReporter;
  /** Null where no map is available. */
  TrackingMap: ComponentType<TrackingMapProps> | null;
  DateTimePicker: ComponentType<DateTimePickerProps>;
}

export const DeviceAdaptersContext = createContext<DeviceAdapters | null>(null);

export function useDeviceAdapters(): DeviceAdapters {
  const deviceAdapters = useContext(DeviceAdaptersContext);
  if (!deviceAdapters) {
    throw new Error(
      "useDeviceAdapters was called outside DeviceAdaptersContext",
    );
  }

  return deviceAdapters;
}
