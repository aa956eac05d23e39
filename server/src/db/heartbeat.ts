import type pg from "pg";

const HEARTBEATS_PER_TIMEOUT = 4;

/**
 * Sends empty statements on a LISTEN connection, so that its socket times out only when the database
 * stops answering. Returns a function that stops them.
 */
export function startHeartbeat(
  client: pg.PoolClient,
  databaseTimeoutMs: number,
): () => void {
  // A failure means that the connection is lost, which `client` also reports as an "error" event.
  const timer = setTimeout(
    () => client.query("", () => timer.refresh()),
    databaseTimeoutMs / HEARTBEATS_PER_TIMEOUT,
  ).unref();

  return () => clearTimeout(timer);
}
