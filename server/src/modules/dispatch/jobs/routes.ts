import { defineRoute } from "../../../http/define-route.ts";
import { idParamsSchema } from "../../../http/field-schemas.ts";
import { getBoard } from "../../../views/dispatch/jobs/get-board.ts";
import { getDispatchJob } from "../../../views/dispatch/jobs/get-dispatch-job.ts";
import {
  boardQuerySchema,
  boardSchema,
  dispatchJobSchema,
} from "../../../views/dispatch/jobs/schemas.ts";
import { closeJob } from "./close-job.ts";
import { completeJob } from "./complete-job.ts";
import { repeatJobAlert } from "./repeat-job-alert.ts";
import {
  closeJobSchema,
  completeJobSchema,
  repeatJobAlertSchema,
} from "./schemas.ts";

export const dispatchJobRoutes = [
  defineRoute({
    operationId: "getBoard",
    summary:
      "List the jobs that need attention, worst first. Other groups and searches are newest first",
    method: "get",
    path: "/dispatch/jobs",
    roles: ["dispatcher"],
    request: { query: boardQuerySchema },
    response: boardSchema,
    handle: ({ context, user, query }) => getBoard(context, user, query),
  }),

  defineRoute({
    operationId: "getDispatchJob",
    summary: "Get a job with its history, contacts and incident reports",
    method: "get",
    path: "/dispatch/jobs/{id}",
    roles: ["dispatcher"],
    request: { params: idParamsSchema },
    response: dispatchJobSchema,
    handle: ({ context, user, params }) =>
      getDispatchJob(context, user, params.id),
  }),

  defineRoute({
    operationId: "repeatJobAlert",
    summary:
      "Start a new alert round for a posted job. A repeat within a minute starts none",
    method: "post",
    path: "/dispatch/jobs/{id}/alert-again",
    roles: ["dispatcher"],
    request: { params: idParamsSchema, body: repeatJobAlertSchema },
    response: dispatchJobSchema,
    handle: ({ context, user, params, body }) =>
      repeatJobAlert(context, user, params.id, body),
  }),

  defineRoute({
    operationId: "completeJob",
    summary: "Mark a working job done on the mechanic's behalf",
    method: "post",
    path: "/dispatch/jobs/{id}/complete",
    roles: ["dispatcher"],
    request: { params: idParamsSchema, body: completeJobSchema },
    response: dispatchJobSchema,
    handle: ({ context, user, params, body }) =>
      completeJob(context, user, params.id, body),
  }),

  defineRoute({
    operationId: "closeJob",
    summary: "Cancel an unpaid job. Both parties can read the reason",
    method: "post",
    path: "/dispatch/jobs/{id}/close",
    roles: ["dispatcher"],
    request: { params: idParamsSchema, body: closeJobSchema },
    response: dispatchJobSchema,
    handle: ({ context, user, params, body }) =>
      closeJob(context, user, params.id, body),
  }),
];
