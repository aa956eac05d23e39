import { pageQuerySchema } from "../../db/pagination.ts";
import { defineRoute } from "../../http/define-route.ts";
import { idParamsSchema } from "../../http/field-schemas.ts";
import {
  getUnreadCounts,
  listNotifications,
} from "../../views/notifications/inbox-queries.ts";
import {
  markAllNotificationsRead,
  markNotificationRead,
} from "./mark-notifications-read.ts";
import {
  notificationPageSchema,
  pushTokenSchema,
  unreadCountsSchema,
} from "../../domain/notifications/schemas.ts";
import { setPushToken } from "./set-push-token.ts";

export const notificationRoutes = [
  defineRoute({
    operationId: "listNotifications",
    summary: "List the caller's notifications, newest first",
    method: "get",
    path: "/notifications",
    roles: "any",
    request: { query: pageQuerySchema },
    response: notificationPageSchema,
    handle: ({ context, user, query }) =>
      listNotifications(context.db, user.id, query),
  }),

  defineRoute({
    operationId: "markNotificationRead",
    summary: "Mark one notification read",
    method: "post",
    path: "/notifications/{id}/read",
    roles: "any",
    request: { params: idParamsSchema },
    handle: ({ context, user, params }) =>
      markNotificationRead(context, user, params.id),
  }),

  defineRoute({
    operationId: "markAllNotificationsRead",
    summary: "Mark all of the caller's notifications read",
    method: "post",
    path: "/notifications/read",
    roles: "any",
    request: {},
    handle: ({ context, user }) => markAllNotificationsRead(context, user),
  }),

  defineRoute({
    operationId: "getUnreadCounts",
    summary: "Count the caller's unread notifications and messages",
    method: "get",
    path: "/me/unread-counts",
    roles: "any",
    request: {},
    response: unreadCountsSchema,
    handle: ({ context, user }) => getUnreadCounts(context.db, user.id),
  }),

  defineRoute({
    operationId: "setPushToken",
    summary: "Register or remove this session's push token",
    method: "put",
    path: "/me/push-token",
    roles: "any",
    request: { body: pushTokenSchema },
    handle: ({ context, user, body }) =>
      setPushToken(context, user, body.token),
  }),
];
