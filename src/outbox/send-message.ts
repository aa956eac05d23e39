import { api } from "../api/client";
import type { Message, SendMessageRequest } from "../api/generated";
import { storeMessage } from "../api/message-cache";
import { socket, type Acknowledgement } from "../realtime/socket";
import { MINUTE_MS, SECOND_MS } from "../utils/time";
import type { MessageEntry } from "./outbox-entry";
import { classifyFailure, type SendResult } from "./send-result";

const ACKNOWLEDGEMENT_TIMEOUT_MS = 5 * SECOND_MS;

/** A message that waited at least this long is shown as delayed. */
export const MIN_MESSAGE_DELAY_MS = MINUTE_MS;

/** Resolves to undefined when the socket is down or does not answer. */
async function emitMessage(
  payload: SendMessageRequest,
): Promise<Acknowledgement<Message> | undefined> {
  // Socket.IO would buffer the packet and send it on reconnect, outside the queue's control.
  if (!socket.connected) {
    return undefined;
  }

  // emitWithAck rejects only on a timeout or a disconnection.
  return socket
    .timeout(ACKNOWLEDGEMENT_TIMEOUT_MS)
    .emitWithAck("message:send", payload)
    .catch(() => undefined);
}

/** Tries the socket, then HTTP. Both carry the same `clientId`, so the message is stored once. */
export async function sendMessage({
  jobId,
  mechanicId,
  clientId,
  text,
  photoKey,
  createdAt,
}: MessageEntry): Promise<SendResult> {
  // Otherwise the server's time is used, so that a slow phone clock does not make every message look delayed.
  const isDelayed = Date.now() - Date.parse(createdAt) >= MIN_MESSAGE_DELAY_MS;
  const body = {
    mechanicId,
    clientId,
    text,
    photoKey,
    writtenAt: isDelayed ? createdAt : undefined,
  };

  const acknowledgement = await emitMessage({ jobId, ...body });
  if (acknowledgement?.ok === false) {
    return classifyFailure(acknowledgement.error);
  }

  const { data: message } =
    acknowledgement ?? (await api.sendMessage({ path: { id: jobId }, body }));
  storeMessage(message);
  return { type: "delivered" };
}
