export interface PushData {
  notificationId: string;
  /** A `NotificationType` of the OpenAPI document. */
  type: string;
  jobId: string | null;
  /** Set on a message. With `jobId`, it identifies the conversation. */
  mechanicId?: string;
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
