import { runCommand } from "./cli/run-command.ts";
import { readServerConfig } from "./config.ts";
import { assertDatabaseMigrated } from "./db/migrate.ts";
import { startServer } from "./start-server.ts";
import { waitForTerminationSignal } from "./utils/signals.ts";

await runCommand(async () => {
  const config = readServerConfig(process.env);
  await assertDatabaseMigrated(config.databaseUrl);

  const server = await startServer(config);
  const { logger } = server.context;
  logger.warn(
    "no PushSender is connected: notifications use the socket, the inbox and email",
  );
  logger.warn(
    "no PaymentProcessor is connected: payment and payout account routes respond with 503",
  );
  logger.info({ host: config.host, port: server.port }, "server listening");

  const signal = await waitForTerminationSignal();
  logger.info({ signal }, "server stopping");
  await server.stop();
});
