import type { Task } from "../../queue/define-task.ts";

export const payoutTasks: Task[] = [];
