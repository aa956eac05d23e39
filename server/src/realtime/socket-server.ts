import { EventEmitter, once } from "node:events";
import { setTimeout } from "node:timers/promises";
import { createAdapter } from "@socket.io/postgres-adapter";
import type { Logger } from "pino";
import { Server, type DefaultEventsMap, type Socket } from "socket.io";
import {
  CONNECTION_TIMEOUT_MS,
  createPool,
  type DatabaseConfig,
} from "../db/database.ts";
import { LIMITS } from "../limits.ts";
import { awaitWithTimeout } from "../utils/timeout.ts";
import { manageListenClients } from "./listen-clients.ts";

const MAX_ADAPTER_CONNECTIONS = 3;

/** The minimum time between two batches of events for the other processes. */
export const RELAY_INTERVAL_MS = 10;

interface SocketData {
  token: string;
  userId: string;
  sessionId: string;
}

export type IoServer = Server<
  DefaultEventsMap,
  DefaultEventsMap,
  DefaultEventsMap,
  SocketData
>;

export type IoSocket = Socket<
  DefaultEventsMap,
  DefaultEventsMap,
  DefaultEventsMap,
  SocketData
>;

export interface SocketServer {
  io: IoServer;
  /** Waits until no emitted event is queued for a database connection. `close` discards queued events. */
  flushEvents(): Promise<void>;
  /** Also closes the attached HTTP server, and waits for its connections to end. */
  close(): Promise<void>;
}

/** The session's sockets in this process, oldest first. */
export function listSessionSockets(
  io: IoServer,
  userId: string,
  sessionId: string,
): IoSocket[] {
  return [...(io.sockets.adapter.rooms.get(userId) ?? [])]
    .flatMap((socketId) => io.sockets.sockets.get(socketId) ?? [])
    .filter((socket) => socket.data.sessionId === sessionId);
}

/** A client whose transport closes connects again, which authenticates it and makes the app refetch. */
function forceReconnection(io: IoServer): void {
  for (const socket of io.sockets.sockets.values()) {
    socket.conn.close();
  }
}

/** Resolves when this process receives the events of the other processes. */
export async function createSocketServer(
  config: DatabaseConfig,
  logger: Logger,
): Promise<SocketServer> {
  const logQueryError = (error: unknown): void =>
    logger.warn({ error }, "socket adapter query failed");

  const pool = createPool(config, MAX_ADAPTER_CONNECTIONS, logger);
  const adapterEvents = new EventEmitter();
  const listenClients = manageListenClients(
    pool,
    config.databaseTimeoutMs,
    () => adapterEvents.emit("listening"),
  );

  const io: IoServer = new Server({
    serveClient: false,
    maxHttpBufferSize: LIMITS.maxRequestBytes,
    adapter: createAdapter(pool, { errorHandler: logQueryError }),
  });
  await awaitWithTimeout(
    once(adapterEvents, "listening"),
    CONNECTION_TIMEOUT_MS,
    "socket adapter connection",
  );

  // While the adapter was reconnecting, the sockets missed other processes' events, sign-outs included.
  adapterEvents.on("listening", () => forceReconnection(io));

  return {
    io,

    async flushEvents() {
      // The emitter's timer is due before this one, and the pool serves queries in order of arrival.
      await setTimeout(2 * RELAY_INTERVAL_MS);
      await pool.query("select").catch(logQueryError);
    },

    async close() {
      await io.close();
      listenClients.releaseAll();
      await pool.end();
    },
  };
}
