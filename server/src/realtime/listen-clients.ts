import type { EventEmitter } from "node:events";
import type pg from "pg";
import { startHeartbeat } from "../db/heartbeat.ts";

export interface ListenClients {
  releaseAll(): void;
}

/**
 * Keeps the Socket.IO adapter at one LISTEN client from `pool`. By itself the adapter never releases
 * a lost client, and it reconnects twice if the LISTEN statement is interrupted, after which it
 * delivers every event twice. `onListening` runs each time a LISTEN statement completes.
 */
export function manageListenClients(
  pool: pg.Pool,
  databaseTimeoutMs: number,
  onListening: () => void,
): ListenClients {
  const stopHeartbeatByClient = new Map<pg.PoolClient, () => void>();

  function releaseClient(client: pg.PoolClient): void {
    if (stopHeartbeatByClient.has(client)) {
      // The adapter's "end" listener would acquire another client.
      client.removeAllListeners("end");
      client.release(true);
    }
  }

  function trackClient(newClient: pg.PoolClient): void {
    stopHeartbeatByClient.set(
      newClient,
      startHeartbeat(newClient, databaseTimeoutMs),
    );
    newClient.once("end", () => releaseClient(newClient));

    newClient.once("drain", () => {
      for (const client of stopHeartbeatByClient.keys()) {
        if (client !== newClient || pool.ending) {
          releaseClient(client);
        }
      }
      onListening();
    });
  }

  pool.on("release", (_error, client) => {
    stopHeartbeatByClient.get(client)?.();
    stopHeartbeatByClient.delete(client);
  });
  pool.on("connect", (client) => {
    const clientEvents: EventEmitter = client;
    clientEvents.on("newListener", (eventName) => {
      if (eventName === "notification") {
        trackClient(client);
      }
    });
  });

  return {
    releaseAll: () => [...stopHeartbeatByClient.keys()].forEach(releaseClient),
  };
}
