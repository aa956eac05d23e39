import { once } from "node:events";
import { connect, createServer } from "node:net";
import { getListeningPort } from "../../../src/utils/network.ts";

/** A TCP proxy on loopback in front of the PostgreSQL server of `databaseUrl`. */
export async function startDatabaseProxy(databaseUrl) {
  const url = new URL(databaseUrl);
  const upstreamAddress = { host: url.hostname, port: url.port || 5432 };
  const sockets = [];

  const proxy = createServer({ allowHalfOpen: true }, (client) => {
    const upstream = connect(upstreamAddress);
    for (const socket of [client, upstream]) {
      socket.on("error", () => socket.destroy());
      sockets.push(socket);
    }
    client.pipe(upstream).pipe(client);
  });
  await once(proxy.listen(0, "127.0.0.1"), "listening");
  url.host = `127.0.0.1:${getListeningPort(proxy)}`;

  return {
    url: url.href,

    /** The current connections stay open and carry nothing, as after a failover. New ones work. */
    suspendConnections() {
      sockets.forEach((socket) => socket.unpipe().pause());
    },

    async close() {
      sockets.forEach((socket) => socket.destroy());
      await once(proxy.close(), "close");
    },
  };
}
