import { sql } from "drizzle-orm";
import { afterEach, describe, expect, it, onTestFinished } from "vitest";
import { runInTransaction } from "../../src/db/transaction.ts";
import { startServer } from "../../src/start-server.ts";
import { createOperator } from "../factories/users.ts";
import { connectSocket, createHttpClient } from "../support/clients.ts";
import {
  config,
  context,
  pushSender,
  useExternalWorker,
} from "../support/test-server.ts";
import { startDatabaseProxy } from "./support/database-proxy.ts";
import { waitForRelayedEvent } from "./support/relayed-events.ts";
import { enqueuePushTask, removeTasks } from "./support/suspend-work.ts";

useExternalWorker();

const DATABASE_TIMEOUT_MS = 2_000;

afterEach(removeTasks);

async function startProxiedServer() {
  const proxy = await startDatabaseProxy(config.databaseUrl);
  const server = await startServer(
    {
      ...config,
      databaseUrl: proxy.url,
      databaseTimeoutMs: DATABASE_TIMEOUT_MS,
      workerMode: "queued_tasks_only",
    },
    { logger: context.logger, pushSender },
  );
  onTestFinished(() => server.stop().then(proxy.close));

  return { proxy, server, url: `http://127.0.0.1:${server.port}` };
}

describe("after every database connection goes silent, a server", () => {
  it("answers requests", async () => {
    const { proxy, url } = await startProxiedServer();
    const client = createHttpClient((await createOperator()).token, url);

    proxy.suspendConnections();

    await expect.poll(async () => (await client.get("/me")).status).toBe(200);
  });

  it("runs tasks", async () => {
    const { proxy } = await startProxiedServer();

    proxy.suspendConnections();
    const pushToken = await enqueuePushTask();

    await expect.poll(() => pushSender.listPushes(pushToken)).toHaveLength(1);
  });

  it("relays the events of another server", async () => {
    const { proxy, url } = await startProxiedServer();
    const operator = await createOperator();
    const connection = await connectSocket(operator, url);

    proxy.suspendConnections();

    expect(await waitForRelayedEvent(operator, connection)).toMatchObject({
      type: "job_matched",
    });
  });

  it("leaves no lock of an interrupted transaction", async () => {
    const { proxy, server } = await startProxiedServer();
    const lockStatement = sql`select pg_try_advisory_xact_lock(1) as "isAcquired"`;

    const transaction = runInTransaction(server.context, async ({ db }) => {
      await db.execute(lockStatement);
      proxy.suspendConnections();
    });

    await expect(transaction).rejects.toThrow("timed out");
    await expect
      .poll(async () => (await context.db.execute(lockStatement)).rows)
      .toEqual([{ isAcquired: true }]);
  });
});
