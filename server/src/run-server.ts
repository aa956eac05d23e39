import type { ServerConfig } from "./config.ts";
import { assertDatabaseMigrated } from "./db/migrate.ts";
import { startServer, type ServerDependencies } from "./start-server.ts";
import { waitForTerminationSignal } from "./utils/signals.ts";
import { awaitWithTimeout } from "./utils/timeout.ts";

/** No task takes longer, but a stalled upload can. */
const SHUTDOWN_TIMEOUT_MS = 55_000;

/** Serves until SIGINT or SIGTERM, drains the server, and exits the process. */
export async function runServer(
  config: ServerConfig,
  dependencies: ServerDependencies = {},
): Promise<never> {
  await assertDatabaseMigrated(config.databaseUrl);

  const terminationSignal = waitForTerminationSignal();
  const server = await startServer(config, dependencies);
  const { logger } = server.context;

  if (!dependencies.pushSender) {
    logger.warn(
      "no PushSender is connected: notifications use the socket, the inbox and email",
    );
  }
  if (!dependencies.paymentProcessor) {
    logger.warn(
      "no PaymentProcessor is connected: operators pay mechanics directly, with no fee, discount, card or payout",
    );
  }
  logger.info({ host: config.host, port: server.port }, "server listening");

  logger.info({ signal: await terminationSignal }, "server stopping");
  await awaitWithTimeout(server.stop(), SHUTDOWN_TIMEOUT_MS, "server shutdown");
  logger.info("server stopped");

  // An external call that timed out can still hold a connection, which would keep the process alive.
  process.exit(0);
}
