import { createAdapter } from "@socket.io/postgres-adapter";
import { sql } from "drizzle-orm";
import { createServer } from "node:http";
import { Server } from "socket.io";
import { afterEach, describe, expect, it, onTestFinished, vi } from "vitest";
import { createPool } from "../../src/db/database.ts";
import { runInTransaction } from "../../src/db/transaction.ts";
import { manageListenClients } from "../../src/realtime/listen-clients.ts";
import { createOperator } from "../factories/users.ts";
import { connectSocket, getSuccessBody } from "../support/clients.ts";
import {
  config,
  context,
  pushSender,
  useExternalWorker,
} from "../support/test-server.ts";
import { waitUntil } from "../support/wait-until.ts";
import { waitForRelayedEvent } from "./support/relayed-events.ts";
import {
  dropConnections,
  startTemporaryServerProcess,
} from "./support/server-process.ts";
import {
  enqueuePushTask,
  interruptBlockedStatements,
  lockRunningTasks,
  lockTable,
  removeTasks,
  startSuspendedTask,
} from "./support/suspend-work.ts";

useExternalWorker();

const ADMIN_SHUTDOWN_SQLSTATE = "57P01";
const TERMINATE_OWN_CONNECTION =
  "select pg_terminate_backend(pg_backend_pid())";

afterEach(removeTasks);

it("reports the first error of a transaction whose rollback also fails", async () => {
  const result = runInTransaction(context, ({ db }) =>
    db.execute(sql.raw(TERMINATE_OWN_CONNECTION)),
  );

  await expect(result).rejects.toMatchObject({
    cause: { code: ADMIN_SHUTDOWN_SQLSTATE },
  });
});

describe("worker", () => {
  it("runs tasks after it could not store a task's result", async () => {
    await startTemporaryServerProcess();
    const resumeTask = await startSuspendedTask();
    const unlockQueue = await lockRunningTasks();
    resumeTask();
    await interruptBlockedStatements();
    await unlockQueue();

    const pushToken = await enqueuePushTask();

    await expect.poll(() => pushSender.listPushes(pushToken)).toHaveLength(1);
  });

  it("runs tasks after its first poll failed", async () => {
    const unlockQueue = await lockTable("graphile_worker.jobs");
    await startTemporaryServerProcess();
    await interruptBlockedStatements();
    await unlockQueue();

    const pushToken = await enqueuePushTask();

    await expect.poll(() => pushSender.listPushes(pushToken)).toHaveLength(1);
  });
});

describe("socket adapter", () => {
  it("closes a socket whose sign-out it missed", async () => {
    const server = await startTemporaryServerProcess();
    const operator = await createOperator();
    const { socket } = await connectSocket(operator, server.url);
    await dropConnections();

    await getSuccessBody(operator.client.post("/auth/sign-out"));

    await expect.poll(() => socket.connected).toBe(false);
  });

  it("relays events after losing as many connections as its pool holds", async () => {
    const server = await startTemporaryServerProcess();
    const operator = await createOperator();
    const connection = await connectSocket(operator, server.url);

    for (let dropCount = 0; dropCount < 3; dropCount++) {
      await waitForRelayedEvent(operator, connection);
      await dropConnections();
      await waitUntil(() => connection.socket.disconnected);
    }

    expect(await waitForRelayedEvent(operator, connection)).toMatchObject({
      type: "job_matched",
    });
  });

  it("keeps one client after its LISTEN statement was interrupted", async () => {
    const pool = createPool(config, 3, context.logger);
    const onListening = vi.fn();
    manageListenClients(pool, config.databaseTimeoutMs, onListening);
    const firstClient = await pool.connect();
    vi.spyOn(firstClient, "query").mockImplementationOnce(() =>
      firstClient.query(TERMINATE_OWN_CONNECTION),
    );
    firstClient.release();

    const io = new Server(createServer(), { adapter: createAdapter(pool) });
    onTestFinished(() => io.close().then(() => pool.end()));

    await expect.poll(() => onListening.mock.calls).toHaveLength(2);
    await expect.poll(() => pool.totalCount - pool.idleCount).toBe(1);
  });
});
