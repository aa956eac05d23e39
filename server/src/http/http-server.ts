import { once } from "node:events";
import { createServer, type Server } from "node:http";
import type { Socket } from "node:net";
import type { Express } from "express";
import { ConfigError, type ServerConfig } from "../config.ts";

/** Above a load balancer's usual 60 s, so that it never reuses a connection that this server is closing. */
const KEEP_ALIVE_TIMEOUT_MS = 75_000;

export function createHttpServer(app: Express): Server {
  return createServer({ keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS }, app);
}

export async function startListening(
  httpServer: Server,
  { host, port }: ServerConfig,
): Promise<void> {
  httpServer.listen(port, host);
  await once(httpServer, "listening").catch((error: Error) => {
    throw new ConfigError(`Cannot listen on HOST and PORT: ${error.message}`);
  });
}

/** Includes WebSocket connections, which `closeAllConnections` skips. */
export function trackConnections(httpServer: Server): Set<Socket> {
  const connections = new Set<Socket>();
  httpServer.on("connection", (connection) => {
    connections.add(connection);
    connection.once("close", () => connections.delete(connection));
  });

  return connections;
}
