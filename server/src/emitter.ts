/** The payload type of each event. `registry.ts` declares the members, from its map of schemas. */
// eslint-disable-next-line @typescript-eslint/no-empty-object-type
export interface ServerEventPayloads {}

export type ServerEventName = keyof ServerEventPayloads;

/** Each socket joins only the room named after its user id, so the caller authorizes the recipients. */
export interface Emitter {
  /** Removes every field of `payload` that the event's schema does not declare. */
  emitToUsers: <Name extends ServerEventName>(
    userIds: string[],
    eventName: Name,
    payload: ServerEventPayloads[Name],
  ) => void;
  disconnectUser(userId: string): void;
  disconnectSession(userId: string, sessionId: string): void;
}
