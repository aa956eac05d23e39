import { and, gt, sql } from "drizzle-orm";
import type { ServerContext } from "../context.ts";
import { definePreparedQuery, isAnyOfIds } from "../db/prepared-query.ts";
import { sessions } from "../db/schema/auth.ts";
import type { IoServer } from "./socket-server.ts";

const SESSION_CHECK_INTERVAL_MS = 10_000;

const activeSessionsQuery = definePreparedQuery((db) =>
  db
    .select({ id: sessions.id })
    .from(sessions)
    .where(
      and(
        isAnyOfIds(sessions.id, "sessionIds"),
        gt(sessions.expiresAt, sql.placeholder("now")),
      ),
    )
    .prepare("list_active_sessions"),
);

async function disconnectEndedSessions(
  { db, clock }: ServerContext,
  io: IoServer,
): Promise<void> {
  const sockets = [...io.sockets.sockets.values()];
  if (sockets.length === 0) {
    return;
  }

  const activeSessions = await activeSessionsQuery(db).execute({
    sessionIds: sockets.map((socket) => socket.data.sessionId),
    now: clock.now(),
  });
  const activeIds = new Set(activeSessions.map((session) => session.id));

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
