import { fork } from "node:child_process";
import { once } from "node:events";
import { resolve } from "node:path";

/** Runs a script of server/test/e2e-host. Resolves once it has sent its IPC message. */
export async function startHostProcess(scriptName, args = []) {
  const hostProcess = fork(`test/e2e-host/${scriptName}`, args, {
    cwd: resolve("server"),
    execArgv: ["--import", "tsx", "--max-semi-space-size=64"],
    // A temporary database need not survive a crash of PostgreSQL, so commits do not wait for the disk.
    env: { ...process.env, PGOPTIONS: "-c synchronous_commit=off" },
  });
  const exit = once(hostProcess, "exit");

  const [message] = await Promise.race([once(hostProcess, "message"), exit]);
  if (!hostProcess.connected) {
    throw new Error(`${scriptName} exited with code ${hostProcess.exitCode}`);
  }

  return {
    message,
    async stop() {
      hostProcess.disconnect();
      await exit;
    },
  };
}
