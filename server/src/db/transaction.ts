import type pg from "pg";
import type { Clock } from "../clock.ts";
import type { Emitter } from "../emitter.ts";
import { createDatabase, type Database } from "./database.ts";

export interface Transaction {
  db: Database;
  /** The connection of `db`, for the rate limiter. */
  client: pg.PoolClient;
  /** The clock's time when the transaction began. */
  now: Date;
  /** Queues a socket event. It is discarded if the transaction rolls back. */
  emitAfterCommit: Emitter["emitToUsers"];
}

// Reusing a connection's instance lets transactions reuse prepared queries.
const databasesByClient = new WeakMap<pg.PoolClient, Database>();

/**
 * Runs `callback` in one transaction. To avoid deadlocks, lock rows in this order: user, operator
 * account, mechanic profile, job, any other row. Do not use `context.db` inside `callback`, or the rate
 * limiter without `client`: both wait for a second connection.
 */
export async function runInTransaction<Result>(
  context: { pool: pg.Pool; clock: Clock; emitter: Emitter },
  callback: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  const client = await context.pool.connect();
  const db = databasesByClient.get(client) ?? createDatabase(client);
  databasesByClient.set(client, db);

  const events: Parameters<Emitter["emitToUsers"]>[] = [];
  let isClientBroken = false;
  try {
    await client.query("begin");
    const result = await callback({
      db,
      client,
      now: context.clock.now(),
      emitAfterCommit: (...event) => events.push(event),
    });
    await client.query("commit");

    for (const event of events) {
      context.emitter.emitToUsers(...event);
    }
    return result;
  } catch (error) {
    // A failed rollback must not replace `error`. Closing the connection also rolls back.
    await client.query("rollback").catch(() => {
      isClientBroken = true;
    });
    throw error;
  } finally {
    client.release(isClientBroken);
  }
}
