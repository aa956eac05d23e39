import { execFile, spawn } from "node:child_process";
import { cp, mkdtemp, rm, symlink } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { promisify } from "node:util";
import { onTestFinished } from "vitest";
import { observeProcess } from "./observe-process.ts";

export const SERVER_DIRECTORY = join(import.meta.dirname, "../../..");

const RUNTIME_PATHS = ["package.json", "migrations", "data"];
const SOURCE_PATHS = [
  "src",
  "dev",
  "test",
  "tsconfig.json",
  "tsconfig.build.json",
];

/** Runs `npm run build` in a copy of the package, then deletes the copy's sources. */
export async function buildRelease() {
  const directory = await mkdtemp(join(tmpdir(), "rampside-release-"));
  for (const path of [...RUNTIME_PATHS, ...SOURCE_PATHS]) {
    await cp(join(SERVER_DIRECTORY, path), join(directory, path), {
      recursive: true,
    });
  }
  await symlink(
    join(SERVER_DIRECTORY, "node_modules"),
    join(directory, "node_modules"),
  );

  const createProcessOptions = (settings) => ({
    cwd: directory,
    env: { ...process.env, ...settings },
  });

  function runScript(scriptArguments, settings) {
    return promisify(execFile)(
      "npm",
      ["run", "--silent", ...scriptArguments],
      createProcessOptions(settings),
    );
  }

  /** Runs `npm start` until the current test ends. */
  function startServer(settings) {
    // npm starts the server through a shell, so they get a process group that can be killed as one.
    const npmProcess = spawn("npm", ["start", "--silent"], {
      ...createProcessOptions(settings),
      detached: true,
    });
    const server = observeProcess(npmProcess);

    onTestFinished(async () => {
      if (npmProcess.exitCode === null) {
        process.kill(-npmProcess.pid, "SIGKILL");
      }
      await server.exit;
    });
    return server;
  }

  // `npm run typecheck` checks the types, and the output is the same without the check.
  await runScript(["build", "--", "--noCheck"]);
  for (const path of SOURCE_PATHS) {
    await rm(join(directory, path), { recursive: true });
  }

  return { directory, runScript, startServer };
}
