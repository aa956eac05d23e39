import type { NotificationType } from "../db/schema/notifications.ts";

export interface PushData {
  notificationId: string;
  type: NotificationType;
  jobId: string | null;
}

export interface PushSender {
  /** Rejects when the vendor did not accept the message. */
  send(
    token: string,
    title: string,
    body: string,
    data: PushData,
  ): Promise<void>;
}
