/** An "ios" token is for APNs, and an "android" token is for FCM. */
export const PUSH_PLATFORMS = ["ios", "android"] as const;

export type PushPlatform = (typeof PUSH_PLATFORMS)[number];

/** APNs reports it as 410 `Unregistered`, and FCM as 404 `UNREGISTERED`. */
export class UnregisteredTokenError extends Error {
  constructor() {
    super("the push token is no longer registered with the vendor");
  }
}

export interface PushData {
  notificationId: string;
  /** A `NotificationType` of the OpenAPI document. */
  type: string;
  jobId: string | null;
  /** Set on a message. With `jobId`, it identifies the conversation. */
  mechanicId?: string;
}

export interface PushSender {
  /** Rejects when the vendor did not accept the message. After an `UnregisteredTokenError`, the server removes `token`. */
  send(
    token: string,
    title: string,
    body: string,
    data: PushData,
    platform: PushPlatform,
  ): Promise<void>;
}
