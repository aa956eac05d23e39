import { io } from "socket.io-client";
import { vi } from "vitest";
import { MINUTE_MS } from "../../src/utils/time.ts";

const ATTEMPT_TIMEOUT_MS = 30_000;

/** A task can be interrupted several times in a row, and each time stays locked for over a minute. */
export const POLL_OPTIONS = { timeout: 8 * MINUTE_MS, interval: 2_000 };

/** Sends as the app does: it repeats a request, unchanged, until a server gives a definite answer. */
export function createRetryingClient(cluster) {
  const socketsByUser = new Map();
  const receivedMessageKeys = [];
  const counts = { requestCount: 0, attemptCount: 0 };

  function retryUntilAnswered(sendAttempt) {
    counts.requestCount++;

    return vi.waitFor(async () => {
      const serverUrl = cluster.getServerUrl();
      counts.attemptCount++;

      const response = await sendAttempt(serverUrl);
      if (response.status >= 500) {
        throw new Error(`server responded ${JSON.stringify(response.body)}`);
      }
      return response;
    }, POLL_OPTIONS);
  }

  async function getSocket(user, serverUrl) {
    if (socketsByUser.get(user)?.connected) {
      return socketsByUser.get(user);
    }

    const socket = io(serverUrl, {
      auth: { token: user.token },
      transports: ["websocket"],
      reconnection: false,
      forceNew: true,
    });
    socketsByUser.set(user, socket);
    await new Promise((resolve, reject) => {
      socket.once("connect", resolve).once("connect_error", reject);
      socket.io.once("close", reject);
    });

    const socketId = socket.id;
    return socket.on("message:new", ({ id }) =>
      receivedMessageKeys.push(`${socketId} ${id}`),
    );
  }

  return {
    counts,
    /** The socket id and message id of each `message:new` event. */
    receivedMessageKeys,

    sendRequest: (user, method, path, body) =>
      retryUntilAnswered(async (serverUrl) => {
        const response = await fetch(`${serverUrl}${path}`, {
          method,
          headers: {
            Authorization: `Bearer ${user.token}`,
            "Content-Type": "application/json",
          },
          body: JSON.stringify(body),
          signal: AbortSignal.timeout(ATTEMPT_TIMEOUT_MS),
        });
        return {
          ok: response.ok,
          status: response.status,
          body: response.status === 204 ? null : await response.json(),
        };
      }),

    sendPacket: (user, eventName, packet) =>
      retryUntilAnswered(async (serverUrl) => {
        const socket = await getSocket(user, serverUrl);
        const { ok, data, error } = await socket
          .timeout(ATTEMPT_TIMEOUT_MS)
          .emitWithAck(eventName, packet);
        return ok
          ? { ok, status: 200, body: data }
          : { ok, status: error.status, body: error };
      }),
  };
}
