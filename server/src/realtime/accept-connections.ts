import type { ServerContext } from "../context.ts";
import { reportError } from "../http/problem.ts";
import type { SocketEvent } from "./define-socket-event.ts";
import {
  closeExcessSockets,
  createPacketQueue,
  limitPacketRate,
} from "./socket-limits.ts";
import type { IoServer, IoSocket } from "./socket-server.ts";

function handleEvents(
  context: ServerContext,
  socket: IoSocket,
  events: SocketEvent[],
): void {
  const enqueuePacket = createPacketQueue(context, socket);

  for (const event of events) {
    socket.on(event.name, (...eventArguments: unknown[]) =>
      enqueuePacket(async () => {
        const acknowledgement = await event.handlePacket(
          context,
          socket.data.token,
          eventArguments[0],
        );

        const sendAcknowledgement = eventArguments.at(-1);
        if (typeof sendAcknowledgement === "function") {
          sendAcknowledgement(acknowledgement);
        }
      }),
    );
  }
}

/** `io` must already be attached to the HTTP server. */
export function acceptConnections(
  context: ServerContext,
  io: IoServer,
  events: SocketEvent[],
): void {
  io.engine.on("connection", (connection) =>
    limitPacketRate(context, connection),
  );

  io.use(async (socket, next) => {
    const { token } = socket.handshake.auth;

    try {
      const user = await context.authenticator.authenticateUser(token, "any");
      socket.data = { token, userId: user.id, sessionId: user.sessionId };
      next();
    } catch (error) {
      // The client receives the problem as `data` on its "connect_error" event.
      const problem = reportError(error, context.logger);
      next(Object.assign(new Error(problem.title), { data: problem }));
    }
  });

  io.on("connection", async (socket) => {
    handleEvents(context, socket, events);
    await socket.join(socket.data.userId);
    closeExcessSockets(io, socket);

    // A sign-out during the handshake found no socket to close, so the session is checked again.
    try {
      await context.authenticator.authenticateUser(socket.data.token, "any");
    } catch (error) {
      reportError(error, context.logger);
      // Unlike `disconnect`, this lets the client reconnect if the cause was a database failure.
      socket.conn.close();
    }
  });
}
