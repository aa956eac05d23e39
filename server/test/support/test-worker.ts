import { notificationTasks } from "../../src/modules/notifications/tasks.ts";
import { startWorker } from "../../src/queue/start-worker.ts";
import { tasks } from "../../src/registry.ts";

const deliveryTasks = tasks.filter(
  (task) => task.lane !== "default" || notificationTasks.includes(task),
);

/** `ownTasks` run in this process. `skippedTasks` stay queued until the test ends, and nothing waits for them. */
const WORKER_MODES = {
  without_delivery: {
    ownTasks: tasks.filter((task) => !deliveryTasks.includes(task)),
    skippedTasks: deliveryTasks,
  },
  with_delivery: { ownTasks: tasks, skippedTasks: [] },
  external: { ownTasks: [], skippedTasks: [] },
};

/** Almost every request notifies someone, and delivery would take a third of a typical test's CPU time. */
export const DEFAULT_WORKER_MODE = "without_delivery";

export function startTestWorker(context) {
  let mode = WORKER_MODES[DEFAULT_WORKER_MODE];
  let worker = startWorker(context, mode.ownTasks);

  return {
    listSkippedTaskNames: () => mode.skippedTasks.map((task) => task.name),

    async setMode(modeName) {
      await worker?.stop();
      mode = WORKER_MODES[modeName];
      worker =
        mode.ownTasks.length > 0
          ? startWorker(context, mode.ownTasks)
          : undefined;
    },
  };
}
