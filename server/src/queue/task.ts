import type { ServerContext } from "../context.ts";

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
