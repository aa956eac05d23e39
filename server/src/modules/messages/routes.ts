import { defineRoute } from "../../http/define-route.ts";
import { idParamsSchema } from "../../http/field-schemas.ts";
import { listMessages } from "../../views/messages/list-messages.ts";
import { markChatRead } from "./mark-chat-read.ts";
import { listConversations } from "../../views/messages/list-conversations.ts";
import {
  conversationPageSchema,
  messagePageSchema,
  messageSchema,
} from "../../views/messages/schemas.ts";
import {
  conversationListQuerySchema,
  markChatReadSchema,
  messageBodySchema,
  messageListQuerySchema,
} from "./schemas.ts";
import { sendMessage } from "./send-message.ts";

export const messageRoutes = [
  defineRoute({
    operationId: "listMessages",
    summary:
      "List a conversation's messages, newest first unless afterSequence is set",
    method: "get",
    path: "/jobs/{id}/messages",
    roles: ["operator", "mechanic"],
    permission: "chat",
    request: { params: idParamsSchema, query: messageListQuerySchema },
    response: messagePageSchema,
    handle: ({ context, user, params, query }) =>
      listMessages(context, user, params.id, query),
  }),

  defineRoute({
    operationId: "sendMessage",
    summary: "Send a message, as message:send does and with the same clientId",
    method: "post",
    path: "/jobs/{id}/messages",
    roles: ["operator", "mechanic"],
    permission: "chat",
    request: { params: idParamsSchema, body: messageBodySchema },
    status: 201,
    response: messageSchema,
    handle: ({ context, user, params, body }) =>
      sendMessage(context, user, { jobId: params.id, ...body }),
  }),

  defineRoute({
    operationId: "markChatRead",
    summary: "Mark a conversation's messages and their notification read",
    method: "post",
    path: "/jobs/{id}/messages/read",
    roles: ["operator", "mechanic"],
    permission: "chat",
    request: { params: idParamsSchema, body: markChatReadSchema },
    handle: ({ context, user, params, body }) =>
      markChatRead(context, user, params.id, body),
  }),

  defineRoute({
    operationId: "listConversations",
    summary: "List the caller's chats that have a message, latest first",
    method: "get",
    path: "/conversations",
    roles: ["operator", "mechanic"],
    permission: "chat",
    request: { query: conversationListQuerySchema },
    response: conversationPageSchema,
    handle: ({ context, user, query }) =>
      listConversations(context.db, user, query),
  }),
];
