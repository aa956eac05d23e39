/**
 * Runs one server for one Playwright worker, on a copy of the database in argv[3]. A second HTTP server
 * serves the app's build from the directory in argv[2] and the control routes. Both ports are sent over IPC.
 */
import { once } from "node:events";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import express from "express";
import { createAdjustableClock } from "../../dev/adjustable-clock.ts";
import {
  createTemporaryDatabase,
  dropDatabase,
} from "../../dev/database-admin.ts";
import { createDevConfig } from "../../dev/dev-config.ts";
import { createDevRouter } from "../../dev/dev-routes.ts";
import { createFakePushSender } from "../../dev/fake-push-sender.ts";
import { startSmtpInbox } from "../../dev/smtp-inbox.ts";
import { startServer } from "../../src/start-server.ts";
import { createFakePaymentProcessor } from "../fakes/fake-payment-processor.ts";
import { createControls } from "./controls.ts";

const [appDirectory, templateDatabaseUrl] = process.argv.slice(2);
const parentExit = once(process, "disconnect");

const inbox = await startSmtpInbox();
const pushSender = createFakePushSender();
const config = {
  ...createDevConfig({
    DATABASE_URL: await createTemporaryDatabase(templateDatabaseUrl),
    PORT: "0",
    SMTP_URL: inbox.url,
    PHOTO_DIRECTORY: await mkdtemp(join(tmpdir(), "rampside-photos-")),
    LOG_LEVEL: "error",
  }),
  workerMode: "queued_tasks_only",
};
const dependencies = {
  clock: createAdjustableClock(),
  pushSender,
  paymentProcessor: createFakePaymentProcessor(),
  middleware: [createDevRouter(inbox, pushSender, [])],
};

const host = { server: await startServer(config, dependencies), dependencies };
const controls = createControls(host);

const appServer = express()
  .post("/controls/:name", express.json(), async (request, response) => {
    response.json((await controls[request.params.name](request.body)) ?? null);
  })
  .get("/blank", (_request, response) => response.send("<!doctype html>"))
  // The name of each bundle and asset holds a hash of its content.
  .use(
    express.static(appDirectory, {
      index: false,
      maxAge: "1d",
      immutable: true,
    }),
  )
  .use((_request, response) =>
    response.sendFile("index.html", { root: appDirectory }),
  )
  .listen(0, "127.0.0.1");
await once(appServer, "listening");

process.send({ apiPort: host.server.port, appPort: appServer.address().port });

await parentExit;
appServer.close().closeAllConnections();
await host.server.stop();
await inbox.close();
await dropDatabase(config.databaseUrl);
await rm(config.photoDirectory, { recursive: true });
