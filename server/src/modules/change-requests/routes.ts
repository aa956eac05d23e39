import { pageQuerySchema } from "../../db/pagination.ts";
import { defineRoute } from "../../http/define-route.ts";
import { idParamsSchema } from "../../http/field-schemas.ts";
import { priceChangeSchema } from "../../views/pricing/price-change-view.ts";
import { decideChange } from "./decide-change.ts";
import { listChangeRequests } from "../../views/change-requests/list-change-requests.ts";
import { previewChange } from "./preview-change.ts";
import { requestChange } from "./request-change.ts";
import {
  changeRequestPageSchema,
  changeRequestSchema,
} from "../../views/change-requests/schemas.ts";
import { previewChangeSchema, requestChangeSchema } from "./schemas.ts";
import { withdrawChange } from "./withdraw-change.ts";

export const changeRequestRoutes = [
  defineRoute({
    operationId: "requestChange",
    summary:
      "Ask the operator to approve an addition to the bill, or a reduction",
    method: "post",
    path: "/jobs/{id}/change-requests",
    roles: ["mechanic"],
    request: { params: idParamsSchema, body: requestChangeSchema },
    status: 201,
    response: changeRequestSchema,
    handle: ({ context, user, params, body }) =>
      requestChange(context, user, params.id, body),
  }),

  defineRoute({
    operationId: "previewChange",
    summary: "Calculate a change's new total and net without requesting it",
    method: "post",
    path: "/jobs/{id}/change-requests/preview",
    roles: ["mechanic"],
    request: { params: idParamsSchema, body: previewChangeSchema },
    response: priceChangeSchema,
    handle: ({ context, user, params, body }) =>
      previewChange(context, user, params.id, body),
  }),

  defineRoute({
    operationId: "listChangeRequests",
    summary: "List a job's change requests, newest first",
    method: "get",
    path: "/jobs/{id}/change-requests",
    roles: ["operator", "mechanic", "dispatcher"],
    request: { params: idParamsSchema, query: pageQuerySchema },
    response: changeRequestPageSchema,
    handle: ({ context, user, params, query }) =>
      listChangeRequests(context, user, params.id, query),
  }),

  defineRoute({
    operationId: "approveChange",
    summary: "Approve a pending change request, which applies it to the price",
    method: "post",
    path: "/change-requests/{id}/approve",
    roles: ["operator"],
    permission: "approve_work",
    request: { params: idParamsSchema },
    response: changeRequestSchema,
    handle: ({ context, user, params }) =>
      decideChange(context, user, params.id, "approved"),
  }),

  defineRoute({
    operationId: "declineChange",
    summary:
      "Decline a pending change request, which leaves the price unchanged",
    method: "post",
    path: "/change-requests/{id}/decline",
    roles: ["operator"],
    permission: "approve_work",
    request: { params: idParamsSchema },
    response: changeRequestSchema,
    handle: ({ context, user, params }) =>
      decideChange(context, user, params.id, "declined"),
  }),

  defineRoute({
    operationId: "withdrawChange",
    summary: "Withdraw a pending change request",
    method: "post",
    path: "/change-requests/{id}/withdraw",
    roles: ["mechanic"],
    request: { params: idParamsSchema },
    response: changeRequestSchema,
    handle: ({ context, user, params }) =>
      withdrawChange(context, user, params.id),
  }),
];
