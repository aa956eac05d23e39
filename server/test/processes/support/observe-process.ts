import { once } from "node:events";
import { createInterface } from "node:readline";
import { text } from "node:stream/consumers";

/** `exit` resolves with `{ exitCode, signal, stderr }` when the process has ended and its output is closed. */
export function observeProcess(childProcess) {
  const logReader = createInterface({ input: childProcess.stdout });
  const exit = Promise.all([
    once(childProcess, "close"),
    text(childProcess.stderr),
  ]).then(([[exitCode, signal], stderr]) => ({ exitCode, signal, stderr }));

  /** Resolves with the next log entry that has `message`. */
  function waitForLogEntry(message) {
    return new Promise((resolve, reject) => {
      logReader.on("line", (line) => {
        if (line.includes(`"msg":"${message}"`)) {
          resolve(JSON.parse(line));
        }
      });
      exit.then(({ stderr }) =>
        reject(new Error(`process exited before "${message}": ${stderr}`)),
      );
    });
  }

  async function waitForUrl() {
    const { host, port } = await waitForLogEntry("server listening");
    return `http://${host}:${port}`;
  }

  return { exit, waitForLogEntry, waitForUrl };
}
