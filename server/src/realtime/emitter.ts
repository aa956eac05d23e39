import type { IoServer } from "./socket-server.ts";

const DISCONNECT_SESSION_EVENT = "session:disconnect";

export type ServerEventName =
  "job:status" | "message:new" | "location:update" | "notification:new";

/** Each socket joins only the room named after its user id, so the caller authorizes the recipients. */
export interface Emitter {
  emitToUsers(
    userIds: string[],
    eventName: ServerEventName,
    payload: object,
  ): void;
  disconnectUser(userId: string): void;
  disconnectSession(userId: string, sessionId: string): void;
}

export function createEmitter(io: IoServer): Emitter {
  function disconnectLocalSockets(userId: string, sessionId: string): void {
    for (const socketId of io.sockets.adapter.rooms.get(userId) ?? []) {
      const socket = io.sockets.sockets.get(socketId);
      if (socket?.data.sessionId === sessionId) {
        socket.disconnect(true);
      }
    }
  }

  io.on(DISCONNECT_SESSION_EVENT, disconnectLocalSockets);

  return {
    emitToUsers(userIds, eventName, payload) {
      // Socket.IO treats an empty room list as a broadcast to every socket.
      if (userIds.length > 0) {
        io.to(userIds).emit(eventName, payload);
      }
    },

    disconnectUser(userId) {
      io.in(userId).disconnectSockets(true);
    },

    disconnectSession(userId, sessionId) {
      disconnectLocalSockets(userId, sessionId);
      io.serverSideEmit(DISCONNECT_SESSION_EVENT, userId, sessionId);
    },
  };
}
