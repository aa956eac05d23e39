import { once } from "node:events";
import { connect } from "node:net";
import { afterEach, expect, it, onTestFinished } from "vitest";
import { createDoneJob, fetchJob } from "../factories/jobs.ts";
import { createMessagePacket } from "../factories/messages.ts";
import { submitPayment } from "../factories/payments.ts";
import { connectSocket } from "../support/clients.ts";
import { suspendProcessorCall } from "../support/processor.ts";
import {
  routeUser,
  startTemporaryServerProcess,
} from "./support/server-process.ts";
import {
  enqueuePushTask,
  listTasks,
  lockTable,
  removeTasks,
  startSuspendedTask,
  waitForBlockedStatement,
} from "./support/suspend-work.ts";
import { useExternalWorker } from "../support/test-server.ts";

useExternalWorker();

const CLEAN_EXIT = { exitCode: 0, signal: null, stderr: "" };

afterEach(removeTasks);

/** A done job whose payment request is waiting for the processor on `server`. */
async function startSuspendedPayment(server) {
  const { job, operator } = await createDoneJob();
  const resumePayment = await suspendProcessorCall("chargeCard", () =>
    submitPayment({ job, operator: routeUser(operator, server) }).catch(
      (error) => error,
    ),
  );

  return { job, operator, resumePayment };
}

it("responds to a request in progress before it exits", async () => {
  const server = await startTemporaryServerProcess();
  const { resumePayment } = await startSuspendedPayment(server);

  await server.sendSigterm();
  const response = await resumePayment();

  expect(response.body).toMatchObject({ status: "captured" });
  expect(await server.exit).toEqual(CLEAN_EXIT);
});

it("finishes a request whose client has disconnected", async () => {
  const server = await startTemporaryServerProcess();
  const { job, operator } = await createDoneJob();
  const unlockRateLimits = await lockTable("rate_limits");
  const request = submitPayment({ job, operator: routeUser(operator, server) });
  const outcome = Promise.allSettled([request]);
  await waitForBlockedStatement();
  request.abort();
  await outcome;

  await server.sendSigterm();
  await unlockRateLimits();

  expect(await server.exit).toEqual(CLEAN_EXIT);
  expect((await fetchJob(operator, job)).status).toBe("paid");
});

it("acknowledges and relays a socket packet in progress", async () => {
  const server = await startTemporaryServerProcess();
  const { job, operator, mechanic } = await createDoneJob();
  const sender = await connectSocket(mechanic, server.url);
  const recipient = await connectSocket(operator);
  const unlockMessages = await lockTable("messages");
  const acknowledgement = sender.socket.emitWithAck(
    "message:send",
    createMessagePacket(job),
  );
  await waitForBlockedStatement();

  await server.sendSigterm();
  await unlockMessages();

  const { data: message } = await acknowledgement;
  expect(await recipient.waitForEvent("message:new")).toEqual(message);
  expect(await server.exit).toEqual(CLEAN_EXIT);
});

it("refuses new packets while it drains", async () => {
  const server = await startTemporaryServerProcess();
  const { job, operator } = await startSuspendedPayment(server);
  const { socket } = await connectSocket(operator, server.url);

  await server.sendSigterm();

  expect(
    await socket.emitWithAck("message:send", createMessagePacket(job)),
  ).toMatchObject({ error: { status: 503, code: "server_stopping" } });
});

it("refuses new connections while it drains", async () => {
  const server = await startTemporaryServerProcess();
  await startSuspendedPayment(server);

  await server.sendSigterm();

  // The process logs the signal before it closes its listener.
  await expect
    .poll(() => fetch(`${server.url}/health`).catch(({ cause }) => cause.code))
    .toBe("ECONNREFUSED");
});

it("completes a task in progress and starts no other", async () => {
  const server = await startTemporaryServerProcess();
  const resumeTask = await startSuspendedTask();

  await server.sendSigterm();
  await enqueuePushTask();
  resumeTask();

  expect(await server.exit).toEqual(CLEAN_EXIT);
  expect(await listTasks()).toEqual([{ attemptCount: 0 }]);
});

it("does not wait for a connection that is idle", async () => {
  const server = await startTemporaryServerProcess();
  const { hostname, port } = new URL(server.url);
  const connection = connect({ host: hostname, port, allowHalfOpen: true });
  onTestFinished(() => void connection.destroy());
  await once(connection, "connect");
  // Connections are accepted in order, so a later response shows that the server holds this one.
  await fetch(`${server.url}/health`);

  await server.sendSigterm();

  expect(await server.exit).toEqual(CLEAN_EXIT);
});
