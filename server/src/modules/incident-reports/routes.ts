import { pageQuerySchema } from "../../db/pagination.ts";
import { defineRoute } from "../../http/define-route.ts";
import { idParamsSchema } from "../../http/field-schemas.ts";
import { listOwnIncidentReports } from "../../views/incident-reports/list-incident-reports.ts";
import { replyToReport } from "./reply-to-report.ts";
import { reportIncident } from "./report-incident.ts";
import { resolveIncidentReport } from "./resolve-incident-report.ts";
import {
  incidentReportPageSchema,
  incidentReportSchema,
} from "../../views/incident-reports/schemas.ts";
import {
  incidentReplySchema,
  reportIncidentSchema,
  resolveIncidentReportSchema,
} from "./schemas.ts";

export const incidentReportRoutes = [
  defineRoute({
    operationId: "reportIncident",
    summary:
      "Report a problem with a job. Each party can have one unresolved report",
    method: "post",
    path: "/jobs/{id}/incident-reports",
    roles: ["operator", "mechanic"],
    permission: "request_work",
    request: { params: idParamsSchema, body: reportIncidentSchema },
    status: 201,
    response: incidentReportSchema,
    handle: ({ context, user, params, body }) =>
      reportIncident(context, user, params.id, body),
  }),

  defineRoute({
    operationId: "listIncidentReports",
    summary: "List the caller's own reports on a job, newest first",
    method: "get",
    path: "/jobs/{id}/incident-reports",
    roles: ["operator", "mechanic"],
    request: { params: idParamsSchema, query: pageQuerySchema },
    response: incidentReportPageSchema,
    handle: ({ context, user, params, query }) =>
      listOwnIncidentReports(context.db, user.id, params.id, query),
  }),

  defineRoute({
    operationId: "replyToIncidentReport",
    summary: "Add to an unresolved report, as its reporter or a dispatcher",
    method: "post",
    path: "/incident-reports/{id}/replies",
    roles: ["operator", "mechanic", "dispatcher"],
    permission: "request_work",
    request: { params: idParamsSchema, body: incidentReplySchema },
    status: 201,
    response: incidentReportSchema,
    handle: ({ context, user, params, body }) =>
      replyToReport(context, user, params.id, body),
  }),

  defineRoute({
    operationId: "resolveIncidentReport",
    summary: "Resolve a report with a note that the reporter receives",
    method: "post",
    path: "/dispatch/incident-reports/{id}/resolve",
    roles: ["dispatcher"],
    request: { params: idParamsSchema, body: resolveIncidentReportSchema },
    response: incidentReportSchema,
    handle: ({ context, user, params, body }) =>
      resolveIncidentReport(context, user, params.id, body.note),
  }),
];
