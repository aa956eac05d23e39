import type { z } from "zod";
import type { Emitter, ServerEventName } from "../emitter.ts";
import {
  listSessionSockets,
  RELAY_INTERVAL_MS,
  type IoServer,
} from "./socket-server.ts";

const DISCONNECT_SESSION_EVENT = "session:disconnect";
const RELAY_BATCH_EVENT = "batch:relay";

type UserEvent = [userIds: string[], eventName: string, payload: unknown];

export function createEmitter(
  io: IoServer,
  eventSchemas: Record<ServerEventName, z.ZodType>,
): Emitter {
  const unrelayedEvents: UserEvent[] = [];
  let isRelayScheduled = false;

  function emitToLocalSockets([userIds, eventName, payload]: UserEvent): void {
    io.local.to(userIds).emit(eventName, payload);
  }

  function relayBatch(): void {
    isRelayScheduled = unrelayedEvents.length > 0;
    if (isRelayScheduled) {
      io.serverSideEmit(RELAY_BATCH_EVENT, unrelayedEvents.splice(0));
      setTimeout(relayBatch, RELAY_INTERVAL_MS);
    }
  }

  /** An idle process relays at once. A busy one sends one NOTIFY for each `RELAY_INTERVAL_MS`. */
  function relayEvent(event: UserEvent): void {
    unrelayedEvents.push(event);
    if (!isRelayScheduled) {
      isRelayScheduled = true;
      setImmediate(relayBatch);
    }
  }

  function disconnectLocalSockets(userId: string, sessionId: string): void {
    for (const socket of listSessionSockets(io, userId, sessionId)) {
      socket.disconnect(true);
    }
  }

  io.on(RELAY_BATCH_EVENT, (events: UserEvent[]) =>
    events.forEach(emitToLocalSockets),
  );
  io.on(DISCONNECT_SESSION_EVENT, disconnectLocalSockets);

  return {
    emitToUsers(userIds, eventName, payload) {
      // Socket.IO treats an empty room list as a broadcast to every socket.
      if (userIds.length > 0) {
        const event: UserEvent = [
          userIds,
          eventName,
          eventSchemas[eventName].parse(payload),
        ];
        emitToLocalSockets(event);
        relayEvent(event);
      }
    },

    disconnectUser(userId) {
      // The adapter disconnects only after its NOTIFY, by which time a local event could have been sent.
      io.local.in(userId).disconnectSockets(true);
      io.in(userId).disconnectSockets(true);
    },

    disconnectSession(userId, sessionId) {
      disconnectLocalSockets(userId, sessionId);
      io.serverSideEmit(DISCONNECT_SESSION_EVENT, userId, sessionId);
    },
  };
}
