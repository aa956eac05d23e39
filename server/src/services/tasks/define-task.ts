import type { ServerContext } from "../../context.ts";
import type { Task, TaskAttempt, TaskLane } from "../../queue/task.ts";
import {
  TASK_PAYLOAD_SCHEMAS,
  type TaskName,
  type TaskPayloads,
} from "./task-payloads.ts";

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
