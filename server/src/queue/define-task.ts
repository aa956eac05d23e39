import type { ServerContext } from "../context.ts";
import {
  TASK_PAYLOAD_SCHEMAS,
  type TaskName,
  type TaskPayloads,
} from "./task-payloads.ts";

export interface TaskAttempt {
  /** Counts from 1. An attempt that was interrupted by a crash also counts. */
  attemptNumber: number;
}

/** Each lane has its own workers, so a slow push or SMTP service delays only the tasks that call it. */
export type TaskLane = "default" | "push" | "email";

/** A task can run more than once, so it must be idempotent, and it must finish within 50 seconds. */
export interface Task {
  name: string;
  lane: TaskLane;
  cronSchedule?: string;
  run(
    context: ServerContext,
    payload: unknown,
    attempt: TaskAttempt,
  ): Promise<void>;
}

export const EVERY_MINUTE = "* * * * *";
export const EVERY_HOUR = "0 * * * *";

export function defineTask<Name extends TaskName>(
  name: Name,
  runTask: (
    context: ServerContext,
    payload: TaskPayloads[Name],
    attempt: TaskAttempt,
  ) => Promise<void>,
  { lane = "default" }: { lane?: TaskLane } = {},
): Task {
  return {
    name,
    lane,
    run: (context, payload, attempt) =>
      runTask(context, TASK_PAYLOAD_SCHEMAS[name].parse(payload), attempt),
  };
}

/** One process runs the task at each time that matches `cronSchedule`, in UTC. */
export function definePeriodicTask(
  name: string,
  cronSchedule: string,
  runTask: (context: ServerContext) => Promise<void>,
): Task {
  return {
    name,
    lane: "default",
    cronSchedule,
    run: (context) => runTask(context),
  };
}
