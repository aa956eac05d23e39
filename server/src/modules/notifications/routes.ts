import { defineRoute } from "../../http/define-route.ts";
import { idParamsSchema } from "../../http/field-schemas.ts";
import { getUnreadCounts } from "../../views/notifications/get-unread-counts.ts";
import { listNotifications } from "../../views/notifications/list-notifications.ts";
import {
  notificationPageSchema,
  unreadCountsSchema,
} from "../../views/notifications/schemas.ts";
import { markInboxRead, markNotificationRead } from "./mark-inbox-read.ts";
import {
  markInboxReadSchema,
  notificationListQuerySchema,
  pushTokenSchema,
} from "./schemas.ts";
import { setPushToken } from "./set-push-token.ts";

export const notificationRoutes = [
  defineRoute({
    operationId: "listNotifications",
    summary: "List the caller's notifications, newest first",
    method: "get",
    path: "/notifications",
    roles: "any",
    request: { query: notificationListQuerySchema },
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
    summary: "Mark all of the caller's notifications read, or the listed ones",
    method: "post",
    path: "/notifications/read",
    roles: "any",
    request: { body: markInboxReadSchema },
    handle: ({ context, user, body }) =>
      markInboxRead(context, user, body.notificationIds),
  }),

  defineRoute({
    operationId: "getUnreadCounts",
    summary: "Count the caller's unread notifications and messages",
    method: "get",
    path: "/me/unread-counts",
    roles: "any",
    request: {},
    response: unreadCountsSchema,
    handle: ({ context, user }) => getUnreadCounts(context.db, user),
  }),

  defineRoute({
    operationId: "setPushToken",
    summary: "Register or remove this session's push token",
    method: "put",
    path: "/me/push-token",
    roles: "any",
    request: { body: pushTokenSchema },
    handle: ({ context, user, body }) => setPushToken(context, user, body),
  }),
];
