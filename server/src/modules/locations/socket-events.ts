import { defineSocketEvent } from "../../realtime/define-socket-event.ts";
import { locationPacketSchema } from "./schemas.ts";
import { updateLocation } from "./update-location.ts";

export const locationSocketEvents = [
  defineSocketEvent({
    name: "location:update",
    roles: ["mechanic"],
    payload: locationPacketSchema,
    handle: ({ context, user, payload }) =>
      updateLocation(context, user, payload),
  }),
];
