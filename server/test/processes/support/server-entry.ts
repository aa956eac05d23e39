/** The production entry point, with the test's configuration and the test process's fake services. */
import { runCommand } from "../../../src/cli/run-command.ts";
import { runServer } from "../../../src/run-server.ts";
import { createRemoteService } from "./remote-services.ts";

process.once("disconnect", () => process.exit(1));

const services = Object.fromEntries(
  process.env.SERVICE_NAMES.split(",").map((name) => [
    name,
    createRemoteService(name),
  ]),
);

await runCommand(() =>
  runServer(JSON.parse(process.env.SERVER_CONFIG), services),
);
