/** The development entry: the real server with a loopback SMTP inbox, fake vendors and sample data. */
import { fileURLToPath } from "node:url";
import { runCommand } from "../src/cli/run-command.ts";
import { migrateDatabase } from "../src/cli/migrate-database.ts";
import { startServer } from "../src/start-server.ts";
import { waitForTerminationSignal } from "../src/utils/signals.ts";
import { createFakePaymentProcessor } from "../test/fakes/fake-payment-processor.ts";
import { createDatabaseIfMissing, DEV_DATABASE_URL } from "./database-admin.ts";
import { createDevConfig } from "./dev-config.ts";
import { createDevRouter } from "./dev-routes.ts";
import { createFakePushSender } from "./fake-push-sender.ts";
import {
  createProcessorPages,
  PROCESSOR_PAGES_PATH,
} from "./processor-pages.ts";
import { startSampleDrive } from "./sample-drive.ts";
import { TEST_ACCOUNTS } from "./seed/accounts.ts";
import { seedDatabaseIfEmpty } from "./seed/seed-database.ts";
import { importSampleWeather } from "./seed/weather.ts";
import { startSmtpInbox } from "./smtp-inbox.ts";

await runCommand(async () => {
  // Listening from the start lets the seed complete before Ctrl-C takes effect.
  const termination = waitForTerminationSignal();

  await createDatabaseIfMissing(DEV_DATABASE_URL);
  await migrateDatabase(DEV_DATABASE_URL);

  const inbox = await startSmtpInbox(({ to, subject }) =>
    console.log(`Email to ${to}: ${subject}`),
  );
  const config = createDevConfig({
    PHOTO_DIRECTORY: fileURLToPath(new URL("../.dev-photos", import.meta.url)),
    PUBLIC_URL: `http://127.0.0.1:${process.env.PORT || 4000}`,
    ...process.env,
    DATABASE_URL: DEV_DATABASE_URL,
    SMTP_URL: inbox.url,
  });
  await seedDatabaseIfEmpty(config);

  const pushSender = createFakePushSender();
  const paymentProcessor = createFakePaymentProcessor(
    `http://${config.host}:${config.port}${PROCESSOR_PAGES_PATH}`,
  );
  const server = await startServer(config, {
    pushSender,
    paymentProcessor,
    middleware: [
      createProcessorPages(paymentProcessor),
      createDevRouter(inbox, pushSender, Object.values(TEST_ACCOUNTS)),
    ],
  });
  await importSampleWeather(server.context);
  const stopSampleDrive = await startSampleDrive(server.context);
  console.log(
    `The API is at http://${config.host}:${server.port}. Sign-in codes are printed here.`,
  );

  await termination;
  stopSampleDrive();
  await server.stop();
  await inbox.close();
});
