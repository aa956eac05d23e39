import { runCommand } from "./cli/run-command.ts";
import { readServerConfig } from "./config.ts";
import { runServer } from "./run-server.ts";

await runCommand(() => runServer(readServerConfig(process.env)));
