import pLimit from "p-limit";
import type { ServerContext } from "../context.ts";
import { SECOND_MS } from "../utils/time.ts";
import {
  listSessionSockets,
  type IoServer,
  type IoSocket,
} from "./socket-server.ts";

export const MAX_SOCKETS_PER_SESSION = 5;

/** The app's outbox has at most one unacknowledged packet for each job. */
export const MAX_PENDING_PACKETS = 200;

/** A fraction of the database connections, so that one socket cannot hold them all. */
const MAX_CONCURRENT_PACKETS = 2;

type Connection = IoSocket["conn"];

function abortConnection(connection: Connection): void {
  connection.close(true);

  // During its closing handshake, a WebSocket would parse the rest of the flood.
  if (connection.request.headers.upgrade) {
    connection.request.socket.destroy();
  }
}

/**
 * Closes a connection that exceeds `packetsPerSocket`. It counts below Socket.IO, to include unknown
 * events and repeated handshakes, and synchronously, because one read can hold thousands of packets.
 */
export function limitPacketRate(
  { config, logger }: ServerContext,
  connection: Connection,
): void {
  let windowEndMs = 0;
  let packetCount = 0;

  connection.on("packet", () => {
    const { maxCount, windowSeconds } = config.rateLimits.packetsPerSocket;
    if (performance.now() >= windowEndMs) {
      windowEndMs = performance.now() + windowSeconds * SECOND_MS;
      packetCount = 0;
    }

    packetCount++;
    if (packetCount > maxCount) {
      logger.warn(
        { maxCount, windowSeconds },
        "socket exceeded its packet rate",
      );
      abortConnection(connection);
    }
  });
}

/**
 * Returns a function that queues a packet's handler. A full queue closes the connection and is
 * discarded. The app then reconnects, and repeats the packets that were not acknowledged.
 */
export function createPacketQueue(
  { logger }: ServerContext,
  socket: IoSocket,
): (handlePacket: () => Promise<void>) => Promise<void> {
  const limit = pLimit(MAX_CONCURRENT_PACKETS);

  return async (handlePacket) => {
    if (limit.activeCount + limit.pendingCount < MAX_PENDING_PACKETS) {
      return limit(handlePacket);
    }

    logger.warn(
      { userId: socket.data.userId, maxCount: MAX_PENDING_PACKETS },
      "socket exceeded its pending packet limit",
    );
    limit.clearQueue();
    abortConnection(socket.conn);
  };
}

/** Closes the oldest sockets, because a phone that changed networks leaves its previous one open. */
export function closeExcessSockets(io: IoServer, socket: IoSocket): void {
  const { userId, sessionId } = socket.data;

  listSessionSockets(io, userId, sessionId)
    .slice(0, -MAX_SOCKETS_PER_SESSION)
    .forEach((excessSocket) => excessSocket.disconnect(true));
}
