import { Socket } from "node:net";
import { drizzle, type NodePgDatabase } from "drizzle-orm/node-postgres";
import pg from "pg";
import type { Logger } from "pino";
import { ConfigError, type ServerConfig } from "../config.ts";

export const CONNECTION_TIMEOUT_MS = 15_000;

/** A query builder bound to the pool or, inside a transaction, to one connection. */
export type Database = NodePgDatabase;

export type DatabaseConfig = Pick<
  ServerConfig,
  "databaseUrl" | "databaseTimeoutMs"
>;

/**
 * After a failover, a connection can stay open and never answer. pg's `query_timeout` would leave it in
 * the pool. Destroying its socket fails its queries and makes its holder reconnect.
 */
function createSocketWithTimeout(timeoutMs: number): Socket {
  const socket = new Socket();
  return socket.setTimeout(timeoutMs, () =>
    socket.destroy(
      new Error(`database connection timed out after ${timeoutMs} ms`),
    ),
  );
}

/** Makes PostgreSQL release the locks of a connection that this process has destroyed. */
async function setSessionTimeouts(
  client: pg.ClientBase,
  timeoutMs: number,
): Promise<void> {
  // These are not start-up parameters, because PgBouncer refuses those that it does not know.
  await client.query(
    `select set_config('statement_timeout', $1, false),
      set_config('idle_in_transaction_session_timeout', $1, false)`,
    [timeoutMs],
  );
}

/** A connection that carries no data for `databaseTimeoutMs` is closed. One that only listens needs `startHeartbeat`. */
export function createPool(
  { databaseUrl, databaseTimeoutMs }: DatabaseConfig,
  maxConnections: number,
  logger: Logger,
): pg.Pool {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: maxConnections,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    idleTimeoutMillis: databaseTimeoutMs / 2,
    stream: () => createSocketWithTimeout(databaseTimeoutMs),
    onConnect: (client) => setSessionTimeouts(client, databaseTimeoutMs),
  });

  // An unhandled "error" event ends the process. The pool emits it for idle clients only.
  const logConnectionError = (error: Error): void =>
    logger.warn({ error }, "database connection failed");
  pool.on("error", logConnectionError);
  pool.on("connect", (client) => client.on("error", logConnectionError));

  return pool;
}

export function createDatabase(
  client: pg.Pool | pg.PoolClient | pg.Client,
): Database {
  return drizzle({ client, casing: "snake_case" });
}

/** Opens one connection for the duration of `callback`. For commands that run without a server. */
export async function runWithDatabase<Result>(
  databaseUrl: string,
  callback: (db: Database) => Promise<Result>,
): Promise<Result> {
  const client = new pg.Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  await client.connect().catch((error: NodeJS.ErrnoException) => {
    // A host name with several addresses fails with an AggregateError, whose message is empty.
    throw new ConfigError(
      `Cannot connect to the database at DATABASE_URL: ${error.message || error.code}`,
    );
  });

  try {
    return await callback(createDatabase(client));
  } finally {
    await client.end();
  }
}

/** Returns the row of a statement that always yields one. */
export function getFirstRow<Row>(rows: Row[]): Row {
  const [row] = rows;
  if (row === undefined) {
    throw new Error("expected at least 1 row, received 0");
  }

  return row;
}
