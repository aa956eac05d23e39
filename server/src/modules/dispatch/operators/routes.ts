import { defineRoute } from "../../../http/define-route.ts";
import {
  idParamsSchema,
  reasonBodySchema,
} from "../../../http/field-schemas.ts";
import { getDispatchOperator } from "../../../views/dispatch/operators/get-dispatch-operator.ts";
import { listOperators } from "../../../views/dispatch/operators/list-operators.ts";
import {
  dispatchOperatorSchema,
  operatorListQuerySchema,
  operatorPageSchema,
} from "../../../views/dispatch/operators/schemas.ts";
import { reinstateOperator } from "./reinstate-operator.ts";
import { suspendOperator } from "./suspend-operator.ts";

export const dispatchOperatorRoutes = [
  defineRoute({
    operationId: "listOperators",
    summary: "List or search operator accounts, newest first",
    method: "get",
    path: "/dispatch/operators",
    roles: ["dispatcher"],
    request: { query: operatorListQuerySchema },
    response: operatorPageSchema,
    handle: ({ context, query }) => listOperators(context.db, query),
  }),

  defineRoute({
    operationId: "getDispatchOperator",
    summary:
      "Get an operator account with its contact, active jobs and decisions",
    method: "get",
    path: "/dispatch/operators/{id}",
    roles: ["dispatcher"],
    request: { params: idParamsSchema },
    response: dispatchOperatorSchema,
    handle: ({ context, params }) => getDispatchOperator(context, params.id),
  }),

  defineRoute({
    operationId: "suspendOperator",
    summary:
      "Suspend an operator account and cancel its posted jobs. It can still pay and read its records",
    method: "post",
    path: "/dispatch/operators/{id}/suspend",
    roles: ["dispatcher"],
    request: { params: idParamsSchema, body: reasonBodySchema },
    response: dispatchOperatorSchema,
    handle: ({ context, user, params, body }) =>
      suspendOperator(context, user, params.id, body.reason),
  }),

  defineRoute({
    operationId: "reinstateOperator",
    summary: "Reinstate a suspended operator account",
    method: "post",
    path: "/dispatch/operators/{id}/reinstate",
    roles: ["dispatcher"],
    request: { params: idParamsSchema, body: reasonBodySchema },
    response: dispatchOperatorSchema,
    handle: ({ context, user, params, body }) =>
      reinstateOperator(context, user, params.id, body.reason),
  }),
];
