import type { EventEmitter } from "node:events";
import type pg from "pg";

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
  onListening: () => void,
): ListenClients {
  const listenClients = new Set<pg.PoolClient>();

  function releaseClient(client: pg.PoolClient): void {
    if (listenClients.has(client)) {
      // The adapter's "end" listener would acquire another client.
      client.removeAllListeners("end");
      client.release(true);
    }
  }

  function trackClient(newClient: pg.PoolClient): void {
    listenClients.add(newClient);
    newClient.once("end", () => releaseClient(newClient));

    newClient.once("drain", () => {
      for (const client of listenClients) {
        if (client !== newClient || pool.ending) {
          releaseClient(client);
        }
      }
      onListening();
    });
  }

  pool.on("release", (_error, client) => listenClients.delete(client));
  pool.on("connect", (client) => {
    const clientEvents: EventEmitter = client;
    clientEvents.on("newListener", (eventName) => {
      if (eventName === "notification") {
        trackClient(client);
      }
    });
  });

  return { releaseAll: () => listenClients.forEach(releaseClient) };
}
