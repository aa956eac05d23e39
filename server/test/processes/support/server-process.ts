/** A file that starts server processes calls `useExternalWorker`, so that only they run tasks. */
import { fork } from "node:child_process";
import { onTestFinished } from "vitest";
import { createHttpClient } from "../../support/clients.ts";
import {
  config,
  context,
  paymentProcessor,
  pushSender,
} from "../../support/test-server.ts";
import { observeProcess } from "./observe-process.ts";
import { serveRemoteCalls } from "./remote-services.ts";

const APPLICATION_NAME = "rampside_server_process";

/** Starts a server process on the test file's database, and resolves when it is listening. */
export async function startServerProcess(
  configValues = {},
  services = { paymentProcessor, pushSender },
) {
  const childProcess = fork(new URL("server-entry.ts", import.meta.url), {
    execArgv: ["--import", "tsx"],
    silent: true,
    env: {
      ...process.env,
      PGAPPNAME: APPLICATION_NAME,
      SERVICE_NAMES: Object.keys(services).join(),
      SERVER_CONFIG: JSON.stringify({
        ...config,
        logLevel: "info",
        workerMode: "queued_tasks_only",
        ...configValues,
      }),
    },
  });
  serveRemoteCalls(childProcess, services);
  const { exit, waitForLogEntry, waitForUrl } = observeProcess(childProcess);

  return {
    url: await waitForUrl(),
    exit,

    /** Resolves when the process has received the signal. */
    async sendSigterm() {
      childProcess.kill("SIGTERM");
      await waitForLogEntry("server stopping");
    },

    async kill() {
      childProcess.kill("SIGKILL");
      await exit;
    },
  };
}

/** `startServerProcess` for the current test only. */
export async function startTemporaryServerProcess() {
  const server = await startServerProcess();
  onTestFinished(server.kill);
  return server;
}

/** The same session, with a client that sends its requests to `server`. */
export function routeUser(user, server) {
  return { ...user, client: createHttpClient(user.token, server.url) };
}

/** Terminates the server processes' connections to the test file's database. Returns their count. */
export async function dropConnections() {
  const { rowCount } = await context.pool.query(
    `select pg_terminate_backend(pid) from pg_stat_activity
     where datname = current_database() and application_name = $1`,
    [APPLICATION_NAME],
  );
  return rowCount;
}
