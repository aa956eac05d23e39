import { pageQuerySchema } from "../../db/pagination.ts";
import { defineRoute } from "../../http/define-route.ts";
import { listAuditEvents } from "../../views/audit/list-audit-events.ts";
import { auditEventPageSchema } from "../../views/audit/schemas.ts";
import { dispatchJobRoutes } from "./jobs/routes.ts";
import { dispatchMechanicRoutes } from "./mechanics/routes.ts";
import { dispatchOperatorRoutes } from "./operators/routes.ts";

export const dispatchRoutes = [
  ...dispatchJobRoutes,
  ...dispatchMechanicRoutes,
  ...dispatchOperatorRoutes,

  defineRoute({
    operationId: "listAuditEvents",
    summary: "List every dispatcher action, newest first",
    method: "get",
    path: "/dispatch/audit-events",
    roles: ["dispatcher"],
    request: { query: pageQuerySchema },
    response: auditEventPageSchema,
    handle: ({ context, query }) => listAuditEvents(context.db, query),
  }),
];
