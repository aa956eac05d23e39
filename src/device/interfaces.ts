import { SECOND_MS } from "../utils/time";

export type Unsubscribe = () => void;

/** "approximate" is a location permission without precise location. Its positions are too coarse and too rare to share. */
export type PermissionStatus =
  "granted" | "approximate" | "denied" | "undetermined";

export interface Coordinates {
  lat: number;
  lng: number;
}

export interface TokenStorage {
  /** Resolves to null when no token is stored. Rejects when the store cannot be read. */
  readToken(): Promise<string | null>;
  writeToken(token: string): Promise<void>;
  deleteToken(): Promise<void>;
}

export interface ConnectivityAdapter {
  /** Never rejects. An unknown state counts as online, so that requests are still attempted. */
  checkIsOnline(): Promise<boolean>;
  subscribeToChanges(listener: (isOnline: boolean) => void): Unsubscribe;
}

/** Android 16 counts each background position against the app's job quota. */
export const POSITION_INTERVAL_MS = 10 * SECOND_MS;

export interface DevicePosition extends Coordinates {
  recordedAtMs: number;
}

export interface LocationAdapter {
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  /** Call it once, at module scope. `handlePosition` can run in the background with no React tree. */
  defineTask(handlePosition: (position: DevicePosition) => Promise<void>): void;
  /** Call it in the foreground. Calling it while tracking restarts the updates. */
  startTracking(): Promise<void>;
  /** Does nothing when tracking is off. */
  stopTracking(): Promise<void>;
}

export interface PushToken {
  token: string;
  platform: "ios" | "android";
}

export interface NotificationAdapter {
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  /** Resolves to null when the vendor cannot be reached, or the build has none. */
  getPushToken(): Promise<PushToken | null>;
  /** `listener` receives the push's data once per tap, including the tap that launched the app. */
  subscribeToTaps(listener: (data: unknown) => void): Unsubscribe;
}

export interface PhotoRequest {
  source: "camera" | "front_camera" | "library";
  maxCount: number;
  /** A temporary photo is never backed up, but the system can purge it, so no draft or outbox entry may hold one. */
  isTemporary: boolean;
}

/** `fileNames` is empty when the user cancels. */
export type PhotoPickResult =
  { status: "picked"; fileNames: string[] } | { status: "camera_denied" };

export type UploadPart = Blob | { uri: string; name: string; type: string };

/** Photos are addressed by file name, because an app update can move the app's directory on iOS. */
export interface PhotoAdapter {
  /** Each photo is compressed to JPEG and stored until it is deleted. */
  pickPhotos(request: PhotoRequest): Promise<PhotoPickResult>;
  /** Stores the photos of a pick during which Android destroyed the activity. Empty if there are none. */
  recoverPhotos(request: PhotoRequest): Promise<string[]>;
  getPhotoUri(fileName: string): string;
  createUploadPart(fileName: string): Promise<UploadPart>;
  /** Downloads `url` to the cache from which photos are shown. Rejects if the download fails. */
  prefetchPhoto(url: string, headers: Record<string, string>): Promise<void>;
  /** Does nothing when the file is missing. */
  deletePhoto(fileName: string): void;
  /** Deletes the stored photos and the cache of downloaded ones. */
  deleteAllPhotos(): Promise<void>;
}

export interface FileSharingAdapter {
  /** Opens the system share sheet with a file that holds `bytes`. */
  shareFile(file: {
    fileName: string;
    mimeType: "application/pdf" | "text/csv";
    bytes: Uint8Array<ArrayBuffer>;
  }): Promise<void>;
}

/** Each method rejects when no app on the phone can handle the request. */
export interface ExternalAppAdapter {
  openSettings(): Promise<void>;
  openWebPage(url: string): Promise<void>;
  openDirections(destination: Coordinates): Promise<void>;
  startCall(phone: string): Promise<void>;
  composeEmail(address: string): Promise<void>;
}

export interface CrashReporter {
  reportError(error: unknown): void;
}

/** The map fills its parent. */
export interface TrackingMapProps {
  mechanicPosition: Coordinates;
  isPositionStale: boolean;
  airportPosition: Coordinates;
  airportCode: string;
}

/** The picker is shown while it is mounted. */
export interface DateTimePickerProps {
  title: string;
  /** Defaults to "datetime". With "date", the result's time of day has no meaning. */
  mode?: "date" | "datetime";
  initialDate: Date;
  minimumDate: Date;
  maximumDate?: Date;
  /** The IANA zone in which the user reads and picks the time. */
  timeZone: string;
  onConfirm: (date: Date) => void;
  onCancel: () => void;
}
