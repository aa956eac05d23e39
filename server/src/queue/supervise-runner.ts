import { EventEmitter, once } from "node:events";
import { setTimeout } from "node:timers/promises";
import { run, type RunnerOptions, type WorkerEvents } from "graphile-worker";
import type { Logger } from "pino";
import { awaitWithTimeout } from "../utils/timeout.ts";

const RESTART_DELAY_MS = 1_000;
const FIRST_FETCH_TIMEOUT_MS = 5_000;

/** Rejects when the runner cannot store a result, or has not completed a fetch in time. */
async function runUntilStopped(
  options: RunnerOptions,
  stopRequest: Promise<unknown>,
): Promise<void> {
  const events: WorkerEvents = new EventEmitter();
  const failure = new Promise<{ error: unknown }>((resolve) => {
    events.once("pool:fatalError", resolve);
  });
  const firstFetch = once(events, "localQueue:getJobs:complete");

  const runner = await run({ ...options, events });
  try {
    await awaitWithTimeout(
      Promise.race([firstFetch, stopRequest]),
      FIRST_FETCH_TIMEOUT_MS,
      "first fetch of the task runner",
    );
  } catch (error) {
    await runner.stop();
    throw error;
  }
  await Promise.race([failure, stopRequest]);

  // A failed runner stops taking tasks, but the promise of its stop() may never settle.
  const failureEvent = await Promise.race([failure, runner.stop()]);
  if (failureEvent) {
    throw failureEvent.error;
  }
}

/**
 * Keeps a runner going until `signal` aborts. A runner does not recover from two database errors, and
 * is replaced after them: it shuts down if it cannot store a result, and it caches the failure of its
 * first fetch. The replacement has a new id, so releasing the old runner's stale locks unlocks no
 * running task.
 */
export async function superviseRunner(
  options: RunnerOptions,
  signal: AbortSignal,
  logger: Logger,
): Promise<void> {
  const stopRequest = once(signal, "abort");

  while (!signal.aborted) {
    try {
      await runUntilStopped(options, stopRequest);
    } catch (error) {
      logger.warn({ error }, "task runner failed");
      await setTimeout(RESTART_DELAY_MS);
    }
  }
}
