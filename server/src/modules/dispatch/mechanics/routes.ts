import { pageQuerySchema } from "../../../db/pagination.ts";
import { defineRoute } from "../../../http/define-route.ts";
import {
  reasonBodySchema,
  userIdParamsSchema,
} from "../../../http/field-schemas.ts";
import { approveMechanic } from "./approve-mechanic.ts";
import { getDispatchMechanic } from "../../../views/dispatch/mechanics/get-dispatch-mechanic.ts";
import {
  listMechanics,
  listReviewQueue,
} from "../../../views/dispatch/mechanics/list-mechanics.ts";
import { reinstateMechanic } from "./reinstate-mechanic.ts";
import { rejectMechanic } from "./reject-mechanic.ts";
import {
  dispatchMechanicSchema,
  mechanicListQuerySchema,
  mechanicPageSchema,
} from "../../../views/dispatch/mechanics/schemas.ts";
import { approveMechanicSchema, rejectMechanicSchema } from "./schemas.ts";
import { suspendMechanic } from "./suspend-mechanic.ts";

export const dispatchMechanicRoutes = [
  defineRoute({
    operationId: "listMechanics",
    summary: "List or search mechanics, latest application first",
    method: "get",
    path: "/dispatch/mechanics",
    roles: ["dispatcher"],
    request: { query: mechanicListQuerySchema },
    response: mechanicPageSchema,
    handle: ({ context, query }) => listMechanics(context.db, query),
  }),

  defineRoute({
    operationId: "listReviewQueue",
    summary:
      "List the mechanics with a pending application or qualification, longest wait first",
    method: "get",
    path: "/dispatch/review-queue",
    roles: ["dispatcher"],
    request: { query: pageQuerySchema },
    response: mechanicPageSchema,
    handle: ({ context, query }) => listReviewQueue(context.db, query),
  }),

  defineRoute({
    operationId: "getDispatchMechanic",
    summary:
      "Get a mechanic with their documents, decisions and jobs in progress",
    method: "get",
    path: "/dispatch/mechanics/{userId}",
    roles: ["dispatcher"],
    request: { params: userIdParamsSchema },
    response: dispatchMechanicSchema,
    handle: ({ context, params }) =>
      getDispatchMechanic(context.db, params.userId),
  }),

  defineRoute({
    operationId: "approveMechanic",
    summary:
      "Approve a pending application, or an approved mechanic's pending qualifications",
    method: "post",
    path: "/dispatch/mechanics/{userId}/approve",
    roles: ["dispatcher"],
    request: { params: userIdParamsSchema, body: approveMechanicSchema },
    response: dispatchMechanicSchema,
    handle: ({ context, user, params, body }) =>
      approveMechanic(context, user, params.userId, body),
  }),

  defineRoute({
    operationId: "rejectMechanic",
    summary:
      "Reject a pending application, or an approved mechanic's pending qualifications",
    method: "post",
    path: "/dispatch/mechanics/{userId}/reject",
    roles: ["dispatcher"],
    request: { params: userIdParamsSchema, body: rejectMechanicSchema },
    response: dispatchMechanicSchema,
    handle: ({ context, user, params, body }) =>
      rejectMechanic(context, user, params.userId, body),
  }),

  defineRoute({
    operationId: "suspendMechanic",
    summary:
      "Suspend a mechanic, withdraw their quotes and cancel their matched jobs",
    method: "post",
    path: "/dispatch/mechanics/{userId}/suspend",
    roles: ["dispatcher"],
    request: { params: userIdParamsSchema, body: reasonBodySchema },
    response: dispatchMechanicSchema,
    handle: ({ context, user, params, body }) =>
      suspendMechanic(context, user, params.userId, body.reason),
  }),

  defineRoute({
    operationId: "reinstateMechanic",
    summary: "Reinstate a suspended mechanic, off duty",
    method: "post",
    path: "/dispatch/mechanics/{userId}/reinstate",
    roles: ["dispatcher"],
    request: { params: userIdParamsSchema },
    response: dispatchMechanicSchema,
    handle: ({ context, user, params }) =>
      reinstateMechanic(context, user, params.userId),
  }),
];
