import { randomUUID } from "node:crypto";
import { connectSocket } from "../support/realtime";

/** Sends each of `contents` as `account`: a text, or `{ text, photoKey }`. */
export async function sendMessages(server, account, job, contents) {
  const socket = await connectSocket(server, account);

  try {
    for (const content of contents) {
      const { ok, error } = await socket.emitWithAck("message:send", {
        jobId: job.id,
        clientId: randomUUID(),
        ...(typeof content === "string" ? { text: content } : content),
      });
      if (!ok) {
        throw new Error(`message:send was refused with ${error.code}`);
      }
    }
  } finally {
    socket.disconnect();
  }
}

/** Oldest first. */
export async function listStoredMessages(account, job) {
  return (
    await account.api.get(`/jobs/${job.id}/messages?afterSequence=0&limit=100`)
  ).items;
}

export async function markChatRead(account, job) {
  const { items } = await account.api.get(`/jobs/${job.id}/messages?limit=1`);
  await account.api.post(`/jobs/${job.id}/messages/read`, {
    sequence: items[0].sequence,
  });
}

export function createNumberedTexts(count) {
  return Array.from({ length: count }, (_, index) => `Update ${index + 1}`);
}
