import type { ServerContext } from "../context.ts";
import type { IoServer } from "./socket-server.ts";

const SESSION_CHECK_INTERVAL_MS = 10_000;

async function disconnectEndedSessions(
  { authenticator }: ServerContext,
  io: IoServer,
): Promise<void> {
  const sockets = [...io.sockets.sockets.values()];
  if (sockets.length === 0) {
    return;
  }

  const activeIds = new Set(
    await authenticator.listActiveSessionIds(
      sockets.map((socket) => socket.data.sessionId),
    ),
  );

  for (const socket of sockets) {
    if (!activeIds.has(socket.data.sessionId)) {
      socket.disconnect(true);
    }
  }
}

/**
 * Closes this process's sockets whose session ended with no event: it expired, a command-line process
 * ended it, or another process failed to relay its sign-out. Returns a function that stops the checks.
 */
export function startSessionChecks(
  context: ServerContext,
  io: IoServer,
): () => void {
  const timer = setInterval(() => {
    disconnectEndedSessions(context, io).catch((error: unknown) =>
      context.logger.warn({ error }, "checking the sockets' sessions failed"),
    );
  }, SESSION_CHECK_INTERVAL_MS);

  return () => clearInterval(timer);
}
