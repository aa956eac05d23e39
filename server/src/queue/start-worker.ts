import {
  Logger,
  parseCronItems,
  run,
  type Task as GraphileTask,
} from "graphile-worker";
import type { ServerContext } from "../context.ts";
import { definePeriodicTask, EVERY_HOUR, type Task } from "./define-task.ts";
import { purgeExhaustedTasks, releaseStaleLocks } from "./maintenance.ts";

const WORKER_CONCURRENCY = 10;
const STALE_LOCK_CHECK_INTERVAL_MS = 10_000;

export interface Worker {
  /** Waits for the tasks in progress. */
  stop(): Promise<void>;
}

const purgeTask = definePeriodicTask(
  "purge_exhausted_tasks",
  EVERY_HOUR,
  ({ db }) => purgeExhaustedTasks(db),
);

function bindTask(context: ServerContext, task: Task): GraphileTask {
  return async (payload, { job }) => {
    try {
      await task.run(context, payload, {
        isLastAttempt: job.attempts >= job.max_attempts,
      });
    } catch (error) {
      context.logger.warn(
        { error, task: task.name, taskId: job.id, attempt: job.attempts },
        "task failed",
      );

      // graphile-worker stores the thrown message, and a query error's message quotes its parameters.
      throw new Error(`task ${task.name} failed on attempt ${job.attempts}`);
    }
  };
}

export async function startWorker(
  context: ServerContext,
  moduleTasks: Task[],
): Promise<Worker> {
  const { logger } = context;
  const tasks = [...moduleTasks, purgeTask];

  // A periodic task is not retried, because its next run repeats the same scan.
  const cronItems = tasks.flatMap(({ name, cronSchedule }) =>
    cronSchedule
      ? [
          {
            task: name,
            match: cronSchedule,
            options: { maxAttempts: 1, backfillPeriod: 0 },
          },
        ]
      : [],
  );

  const runner = await run({
    pgPool: context.pool,
    concurrency: WORKER_CONCURRENCY,
    noHandleSignals: true,
    taskList: Object.fromEntries(
      tasks.map((task) => [task.name, bindTask(context, task)]),
    ),
    parsedCronItems: parseCronItems(
      context.config.workerMode === "all_tasks" ? cronItems : [],
    ),
    logger: new Logger(
      () => (level, message) =>
        level === "error" ? logger.warn(message) : logger.trace(message),
    ),
  });

  // This runs on a timer because a periodic task could itself be locked by a killed process.
  const staleLockTimer = setInterval(() => {
    releaseStaleLocks(context.db).catch((error: unknown) =>
      logger.warn({ error }, "releasing stale task locks failed"),
    );
  }, STALE_LOCK_CHECK_INTERVAL_MS);

  return {
    async stop() {
      clearInterval(staleLockTimer);
      await runner.stop();
    },
  };
}
