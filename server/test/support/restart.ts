import { onTestFinished } from "vitest";
import { startServer } from "../../src/start-server.ts";
import { suspendProcessorCall } from "./processor.ts";
import { clock, config, context, paymentProcessor } from "./test-server.ts";

function startAdditionalServer() {
  return startServer(
    { ...config, workerMode: "paused" },
    { clock, logger: context.logger, paymentProcessor },
  );
}

/**
 * Runs `runCommand` on a server that stops during the processor call. The call takes effect, but its
 * result cannot be stored. Returns the context of a newly started server.
 */
export async function restartDuringProcessorCall(methodName, runCommand) {
  const firstServer = await startAdditionalServer();
  const deliverCall = await suspendProcessorCall(methodName, () =>
    runCommand(firstServer.context),
  );
  await firstServer.stop();
  await Promise.allSettled([deliverCall()]);

  const secondServer = await startAdditionalServer();
  onTestFinished(() => secondServer.stop());
  return secondServer.context;
}
