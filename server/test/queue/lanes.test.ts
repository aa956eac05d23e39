import { expect, it, onTestFinished, vi } from "vitest";
import { enqueueTasks } from "../../src/services/tasks/enqueue-tasks.ts";
import { startWorker } from "../../src/queue/start-worker.ts";
import { context, waitForIdleQueue } from "../support/test-server.ts";
import { waitUntil } from "../support/wait-until.ts";

it("runs a task while another lane has a backlog", async () => {
  const stallController = new AbortController();
  const runStalledTask = vi.fn(() =>
    waitUntil(() => stallController.signal.aborted),
  );
  const runQuickTask = vi.fn();
  const worker = startWorker(context, [
    { name: "stalled", lane: "email", run: runStalledTask },
    { name: "quick", lane: "default", run: runQuickTask },
  ]);
  onTestFinished(worker.stop);
  await enqueueTasks(context.db, "stalled", Array(50).fill({}));
  await waitUntil(() => runStalledTask.mock.calls.length >= 10);

  await enqueueTasks(context.db, "quick", [{}]);

  await expect.poll(() => runQuickTask.mock.calls).toHaveLength(1);
  stallController.abort();
  await waitForIdleQueue();
});

it("schedules a task after delayMs", async () => {
  await enqueueTasks(context.db, "delayed", [{}], { delayMs: 90_000 });

  const { rows } = await context.pool.query(
    'select extract(epoch from run_at - created_at)::integer as "delaySeconds" from graphile_worker.jobs',
  );

  expect(rows).toEqual([{ delaySeconds: 90 }]);
});
