import { defineRoute } from "../../http/define-route.ts";
import { idParamsSchema } from "../../http/field-schemas.ts";
import { getStatement } from "../../views/statements/get-statement.ts";
import { listStatementEntries } from "../../views/statements/list-statement-entries.ts";
import {
  statementEntryPageSchema,
  statementSchema,
} from "../../views/statements/schemas.ts";
import { downloadStatement } from "./download-statement.ts";
import {
  dateRangeSchema,
  purchaseOrderRequestSchema,
  statementEntryQuerySchema,
} from "./schemas.ts";
import { setPurchaseOrder } from "./set-purchase-order.ts";

export const statementRoutes = [
  defineRoute({
    operationId: "getStatement",
    summary:
      "Get the totals of the caller's payments and refunds for up to a year. A dispatcher's cover everyone's",
    method: "get",
    path: "/statements",
    roles: ["operator", "mechanic", "dispatcher"],
    permission: "pay",
    request: { query: dateRangeSchema },
    response: statementSchema,
    handle: ({ context, user, query }) => getStatement(context.db, user, query),
  }),

  defineRoute({
    operationId: "listStatementEntries",
    summary: "List a statement's payments and refunds, newest first",
    method: "get",
    path: "/statements/entries",
    roles: ["operator", "mechanic", "dispatcher"],
    permission: "pay",
    request: { query: statementEntryQuerySchema },
    response: statementEntryPageSchema,
    handle: ({ context, user, query }) =>
      listStatementEntries(context.db, user, query),
  }),

  defineRoute({
    operationId: "downloadStatement",
    summary: "Download a statement's payments and refunds as CSV, oldest first",
    method: "get",
    path: "/statements.csv",
    roles: ["operator", "mechanic", "dispatcher"],
    permission: "pay",
    request: { query: dateRangeSchema },
    downloadType: "text/csv",
    async handle({ context, user, query, response }) {
      const { fileName, csv } = await downloadStatement(context, user, query);

      response.attachment(fileName).send(csv);
    },
  }),

  defineRoute({
    operationId: "setPurchaseOrder",
    summary:
      "Set the purchase order of a job's invoice, before or after payment",
    method: "put",
    path: "/jobs/{id}/purchase-order",
    roles: ["operator"],
    permission: "pay",
    request: { params: idParamsSchema, body: purchaseOrderRequestSchema },
    handle: ({ context, user, params, body }) =>
      setPurchaseOrder(context.db, user, params.id, body.purchaseOrder),
  }),
];
