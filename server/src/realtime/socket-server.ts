import { createAdapter } from "@socket.io/postgres-adapter";
import type pg from "pg";
import type { Logger } from "pino";
import { Server, type DefaultEventsMap } from "socket.io";
import { createPool } from "../db/database.ts";
import { LIMITS } from "../limits.ts";

const MAX_ADAPTER_CONNECTIONS = 3;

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

export interface SocketServer {
  io: IoServer;
  /** Also closes the attached HTTP server, after its requests in progress complete. */
  close(): Promise<void>;
}

function trackAcquiredClients(pool: pg.Pool): Set<pg.PoolClient> {
  const acquiredClients = new Set<pg.PoolClient>();
  pool.on("acquire", (client) => acquiredClients.add(client));
  pool.on("release", (_error, client) => acquiredClients.delete(client));
  return acquiredClients;
}

export function createSocketServer(
  databaseUrl: string,
  logger: Logger,
): SocketServer {
  const pool = createPool(databaseUrl, MAX_ADAPTER_CONNECTIONS, logger);

  // After a lost connection the adapter acquires a new LISTEN client and never releases the old one.
  const acquiredClients = trackAcquiredClients(pool);
  pool.on("connect", (client) => {
    client.once("end", () => {
      if (
        acquiredClients.has(client) &&
        client.listenerCount("notification") > 0
      ) {
        client.release(true);
      }
    });
  });

  const io: IoServer = new Server({
    serveClient: false,
    maxHttpBufferSize: LIMITS.maxRequestBytes,
    adapter: createAdapter(pool, {
      errorHandler: (error) =>
        logger.warn({ error }, "socket adapter query failed"),
    }),
  });

  return {
    io,
    async close() {
      await io.close();
      await pool.end();
    },
  };
}
