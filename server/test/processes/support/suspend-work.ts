import pg from "pg";
import { vi } from "vitest";
import {
  commitNotification,
  registerPushToken,
} from "../../factories/notifications.ts";
import { createOperator } from "../../factories/users.ts";
import { config, context, pushSender } from "../../support/test-server.ts";
import { waitUntil } from "../../support/wait-until.ts";

/** Blocks writes to a table, or to a view's tables, until the returned function is called. */
export async function lockTable(tableName) {
  // A connection of the server's pool would time out while it holds the lock.
  const client = new pg.Client(config.databaseUrl);
  await client.connect();
  await client.query(`begin; lock table ${tableName} in exclusive mode`);

  return async () => {
    await client.query("commit");
    await client.end();
  };
}

/** Waits until a statement that matches the ILIKE `statementPattern` is waiting for a lock. */
export function waitForBlockedStatement(statementPattern) {
  return waitUntil(async () => {
    const { rowCount } = await context.pool.query(
      `select from pg_stat_activity
       where datname = current_database() and wait_event_type = 'Lock' and query ilike $1`,
      [statementPattern],
    );
    return rowCount > 0;
  });
}

/** Enqueues a task that pushes to a new user. Returns the push token. */
export async function enqueuePushTask() {
  const operator = await createOperator();
  const pushToken = await registerPushToken(operator);
  await commitNotification([operator]);
  return pushToken;
}

/** Resolves when a task is waiting for its push. The returned function lets it continue. */
export async function startSuspendedTask() {
  let resumeTask;
  vi.spyOn(pushSender, "send").mockImplementationOnce(
    () => new Promise((resolve) => (resumeTask = resolve)),
  );

  await enqueuePushTask();
  return waitUntil(() => resumeTask);
}

export async function listTasks() {
  const { rows } = await context.pool.query(
    'select attempts as "attemptCount" from graphile_worker.jobs',
  );
  return rows;
}

/** Removes the tasks that a stopped process or runner left, for which the next test would wait. */
export async function removeTasks() {
  await context.pool.query(`
    select graphile_worker.force_unlock_workers(array_agg(locked_by)) from graphile_worker.jobs;
    select graphile_worker.complete_jobs(array_agg(id)) from graphile_worker.jobs`);
}
