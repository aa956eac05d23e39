import {
  Logger,
  parseCronItems,
  type Job as GraphileJob,
  type RunnerOptions,
  type Task as GraphileTask,
} from "graphile-worker";
import type { ServerContext } from "../context.ts";
import {
  createOperationTracker,
  type OperationTracker,
} from "../utils/operation-tracker.ts";
import { MINUTE_MS } from "../utils/time.ts";
import { purgeExhaustedTasks, releaseStaleLocks } from "./maintenance.ts";
import { superviseRunner } from "./supervise-runner.ts";
import type { Task, TaskLane } from "./task.ts";

const CONCURRENCY_BY_LANE: Record<TaskLane, number> = {
  default: 10,
  push: 10,
  email: 20,
};

const STALE_LOCK_CHECK_INTERVAL_MS = 10_000;

const PERIODIC_TASK_OPTIONS = {
  // The next run repeats the same scan, so a failed run is not retried.
  maxAttempts: 1,
  // A run that was due during a restart is backfilled at start-up.
  backfillPeriod: MINUTE_MS,
  // Reconciliation must not wait behind a backlog of notifications.
  priority: -1,
};

export interface Worker {
  /** Stops taking tasks and waits for those in progress. */
  stop(): Promise<void>;
}

const purgeTask: Task = {
  name: "purge_exhausted_tasks",
  lane: "default",
  cronSchedule: "0 * * * *",
  run: ({ db }) => purgeExhaustedTasks(db),
};

async function runTask(
  context: ServerContext,
  task: Task,
  { id, payload, attempts }: GraphileJob,
): Promise<void> {
  try {
    await task.run(context, payload, { attemptNumber: attempts });
  } catch (error) {
    context.logger.warn(
      { error, task: task.name, taskId: id, attempt: attempts },
      "task failed",
    );

    // graphile-worker stores the thrown message, and a query error's message quotes its parameters.
    throw new Error(`task ${task.name} failed on attempt ${attempts}`);
  }
}

function createRunnerOptions(
  context: ServerContext,
  laneTasks: Task[],
  { trackOperation }: OperationTracker,
): RunnerOptions {
  const { config, logger, pool } = context;

  const bindTask =
    (task: Task): GraphileTask =>
    (_payload, { job }) =>
      trackOperation(runTask(context, task, job));

  const cronItems = laneTasks.flatMap(({ name, cronSchedule }) =>
    cronSchedule && config.workerMode === "all_tasks"
      ? [{ task: name, match: cronSchedule, options: PERIODIC_TASK_OPTIONS }]
      : [],
  );

  return {
    pgPool: pool,
    noHandleSignals: true,
    taskList: Object.fromEntries(
      laneTasks.map((task) => [task.name, bindTask(task)]),
    ),
    parsedCronItems: parseCronItems(cronItems),
    logger: new Logger(
      () => (level, message) =>
        level === "error" ? logger.warn(message) : logger.trace(message),
    ),
  };
}

export function startWorker(
  context: ServerContext,
  moduleTasks: Task[],
): Worker {
  const { logger } = context;
  const tasks = [...moduleTasks, purgeTask];
  const stopController = new AbortController();

  // A replaced runner can still have tasks in progress, so they are tracked here.
  const taskTracker = createOperationTracker();

  const supervisions = [...new Set(tasks.map((task) => task.lane))].map(
    (lane) => {
      const laneTasks = tasks.filter((task) => task.lane === lane);
      const options = {
        ...createRunnerOptions(context, laneTasks, taskTracker),
        concurrency: CONCURRENCY_BY_LANE[lane],
      };
      return superviseRunner(context, options, stopController.signal);
    },
  );

  // This runs on a timer because a periodic task could itself be locked by a killed process.
  const staleLockTimer = setInterval(() => {
    releaseStaleLocks(context.db).catch((error: unknown) =>
      logger.warn({ error }, "releasing stale task locks failed"),
    );
  }, STALE_LOCK_CHECK_INTERVAL_MS);

  return {
    async stop() {
      clearInterval(staleLockTimer);
      stopController.abort();
      await Promise.all(supervisions);
      await taskTracker.waitUntilIdle();
    },
  };
}
