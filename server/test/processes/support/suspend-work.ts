import pg from "pg";
import { vi } from "vitest";
import {
  commitNotification,
  registerPushToken,
} from "../../factories/notifications.ts";
import { createOperator } from "../../factories/users.ts";
import { config, context, pushSender } from "../../support/test-server.ts";
import { waitUntil } from "../../support/wait-until.ts";

/** Keeps the locks that `statement` takes, until the returned function rolls it back. */
async function holdLocks(statement) {
  // A connection of the server's pool would time out while it holds them.
  const client = new pg.Client(config.databaseUrl);
  await client.connect();
  await client.query(`begin; ${statement}`);

  return () => client.end();
}

/** Blocks writes to a table, or to a view's tables, until the returned function is called. */
export function lockTable(tableName) {
  return holdLocks(`lock table ${tableName} in exclusive mode`);
}

/** Blocks storing the results of the running tasks, until the returned function is called. */
export function lockRunningTasks() {
  return holdLocks(
    "select graphile_worker.force_unlock_workers(array_agg(locked_by)) from graphile_worker.jobs",
  );
}

/** Returns the process ids of the connections that are waiting for a lock, once there is one. */
export function waitForBlockedStatement() {
  return waitUntil(async () => {
    const { rows } = await context.pool.query(
      `select pid from pg_stat_activity
       where datname = current_database() and wait_event_type = 'Lock'`,
    );
    return rows.length > 0 && rows.map((row) => row.pid);
  });
}

export async function interruptBlockedStatements() {
  await context.pool.query(
    "select pg_terminate_backend(pid) from unnest($1::integer[]) as pid",
    [await waitForBlockedStatement()],
  );
}

/** Enqueues a task that pushes to a new user. Returns the push token. */
export async function enqueuePushTask() {
  const operator = await createOperator();
  const pushToken = await registerPushToken(operator);
  // An urgent type would also enqueue its fallback email.
  await commitNotification([operator], { type: "refund" });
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
