import { EventEmitter, once } from "node:events";
import { setTimeout } from "node:timers/promises";
import { run, type RunnerOptions, type WorkerEvents } from "graphile-worker";
import type { ServerContext } from "../context.ts";
import { startHeartbeat } from "../db/heartbeat.ts";

const RESTART_DELAY_MS = 1_000;

// `localQueue` stays off: it ignores priorities within a batch, and stopping it during a backlog throws.
const WORKER_PRESET = {
  worker: {
    // Without these delays, graphile-worker does not await the query that stores a task's result:
    // shutdown does not wait for it, and its failure is an unhandled rejection, which ends the process.
    completeJobBatchDelay: 10,
    failJobBatchDelay: 0,
    // A plan that was cached while the queue was empty would scan all of it during a backlog.
    preparedStatements: false,
  },
};

/** Rejects when one of the runner's own queries fails. */
async function runUntilStopped(
  { config }: ServerContext,
  options: RunnerOptions,
  stopRequest: Promise<unknown>,
): Promise<void> {
  const events: WorkerEvents = new EventEmitter();
  let listenCompletion: Promise<void> | undefined;
  events.on("pool:listen:success", ({ client }) => {
    listenCompletion = new Promise((resolve) =>
      client.once("drain", resolve).once("end", resolve),
    );
    events.once(
      "pool:listen:release",
      startHeartbeat(client, config.databaseTimeoutMs),
    );
  });

  const failure = new Promise<{ error: unknown }>((resolve) => {
    events.once("pool:fatalError", resolve);
    events.once("worker:getJob:error", resolve);
  });

  const runner = await run({ ...options, events, preset: WORKER_PRESET });
  await Promise.race([failure, stopRequest]);

  // If its LISTEN statement fails during stop(), the runner releases that client twice, and the second
  // release is an unhandled rejection.
  await listenCompletion;

  // A failed runner stops taking tasks, but the promise of its stop() may never settle.
  const failureEvent = await Promise.race([failure, runner.stop()]);
  if (failureEvent) {
    throw failureEvent.error;
  }
}

/**
 * Keeps a runner going until `signal` aborts. A runner is replaced after any database error, because
 * it does not recover from all of them: it shuts down if it cannot store a result, and it caches the
 * failure of its first poll. The replacement has a new id, so releasing the old runner's stale locks
 * unlocks no running task.
 */
export async function superviseRunner(
  context: ServerContext,
  options: RunnerOptions,
  signal: AbortSignal,
): Promise<void> {
  const stopRequest = once(signal, "abort");

  while (!signal.aborted) {
    try {
      await runUntilStopped(context, options, stopRequest);
    } catch (error) {
      context.logger.warn({ error }, "task runner failed");
      await setTimeout(RESTART_DELAY_MS);
    }
  }
}
