import { z } from "zod";
import type { SocketEvent } from "./define-socket-event.ts";

/** Describes the socket to the OpenAPI document, as objects whose keys are event names. */
export function createEventMapSchemas(
  serverEventSchemas: Record<string, z.ZodType>,
  clientEvents: SocketEvent[],
): z.ZodType[] {
  const clientEventSchemas = clientEvents.map(({ name, payload, response }) => [
    name,
    z.object(response ? { payload, response } : { payload }),
  ]);

  return [
    z.object(serverEventSchemas).meta({
      id: "ServerEventMap",
      description: "The payload of each event that the server emits",
    }),
    z.object(Object.fromEntries(clientEventSchemas)).meta({
      id: "ClientEventMap",
      description:
        "The payload of each event that a client emits, and the `data` of its acknowledgement",
    }),
  ];
}
