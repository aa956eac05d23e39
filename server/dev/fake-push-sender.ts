import type { PushData, PushSender } from "../src/vendors/push-sender.ts";

export interface RecordedPush {
  title: string;
  body: string;
  data: PushData;
}

export interface FakePushSender extends PushSender {
  /** Newest first. */
  listPushes(token: string): RecordedPush[];
}

export function createFakePushSender(): FakePushSender {
  const pushesByToken = new Map<string, RecordedPush[]>();
  const listPushes = (token: string): RecordedPush[] =>
    pushesByToken.get(token) ?? [];

  return {
    listPushes,
    async send(token, title, body, data) {
      pushesByToken.set(token, [{ title, body, data }, ...listPushes(token)]);
    },
  };
}
