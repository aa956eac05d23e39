import { vi } from "vitest";
import { startServerProcess } from "../processes/support/server-process.ts";
import { inbox, paymentProcessor, pushSender } from "../support/test-server.ts";
import { createFaultSchedule } from "./fault-schedule.ts";
import { createFaultyService } from "./faulty-service.ts";
import { startSmtpProxy } from "./smtp-proxy.ts";
import { DATABASE_POOL_SIZE } from "../../src/config.ts";

const START_TIMEOUT_MS = 120_000;

/** Two server processes, with the roles of their load balancer and process manager. */
export async function startCluster({ hasProcessor }) {
  const faultSchedules = {
    smtp: createFaultSchedule({
      periodLength: 40,
      burstLength: 8,
      faultNames: ["refuses", "hangs"],
    }),
    push: createFaultSchedule({
      periodLength: 400,
      burstLength: 20,
      faultNames: ["request_lost", "reply_hangs"],
    }),
    processor: createFaultSchedule({
      periodLength: 12,
      burstLength: 2,
      faultNames: [
        "reply_lost",
        "request_lost",
        "reply_hangs",
        "request_delayed",
      ],
    }),
  };
  const smtpProxy = await startSmtpProxy(
    inbox.url,
    faultSchedules.smtp.getFaultName,
  );
  const services = {
    pushSender: createFaultyService(
      pushSender,
      faultSchedules.push.getFaultName,
    ),
    ...(hasProcessor && {
      paymentProcessor: createFaultyService(
        paymentProcessor,
        faultSchedules.processor.getFaultName,
      ),
    }),
  };

  const runningServers = new Set();
  const unexpectedExits = [];
  let requestCount = 0;

  async function addServer() {
    // A process exits at start-up if the connection of its migration check is dropped.
    const server = await vi.waitFor(
      () =>
        startServerProcess(
          {
            smtpUrl: smtpProxy.url,
            workerMode: "all_tasks",
            databasePoolSize: DATABASE_POOL_SIZE,
          },
          services,
        ),
      START_TIMEOUT_MS,
    );
    runningServers.add(server);

    server.exit.then((exit) => {
      if (runningServers.delete(server)) {
        unexpectedExits.push(exit);
        return addServer();
      }
    });
  }

  function killServer(server) {
    runningServers.delete(server);
    return server.kill();
  }

  await Promise.all([addServer(), addServer()]);

  return {
    hasProcessor,
    faultSchedules,
    unexpectedExits,

    /** Round-robin. Throws while both processes are down. */
    getServerUrl() {
      if (runningServers.size === 0) {
        throw new Error("no server process is running");
      }
      return [...runningServers][requestCount++ % runningServers.size].url;
    },

    /** Sends SIGKILL to the `processCount` oldest processes, and waits for their replacements. */
    async replaceServers(processCount) {
      const servers = [...runningServers].slice(0, processCount);
      await Promise.all(
        servers.map((server) => killServer(server).then(addServer)),
      );
    },

    async stop() {
      await Promise.all([...runningServers].map(killServer));
      await smtpProxy.close();
    },
  };
}
