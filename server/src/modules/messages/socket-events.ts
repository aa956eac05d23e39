import { defineSocketEvent } from "../../realtime/define-socket-event.ts";
import { messageSchema } from "../../views/messages/schemas.ts";
import { sendMessageSchema } from "./schemas.ts";
import { sendMessage } from "./send-message.ts";

export const messageSocketEvents = [
  defineSocketEvent({
    name: "message:send",
    roles: ["operator", "mechanic"],
    permission: "chat",
    payload: sendMessageSchema,
    response: messageSchema,
    handle: ({ context, user, payload }) => sendMessage(context, user, payload),
  }),
];
