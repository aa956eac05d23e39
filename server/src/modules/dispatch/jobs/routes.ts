import { defineRoute } from "../../../http/define-route.ts";
import { idParamsSchema } from "../../../http/field-schemas.ts";
import { getBoard } from "../../../views/dispatch/jobs/get-board.ts";
import { getDispatchJob } from "../../../views/dispatch/jobs/get-dispatch-job.ts";
import {
  candidateListSchema,
  listCandidates,
} from "../../../views/dispatch/jobs/list-candidates.ts";
import {
  boardQuerySchema,
  boardSchema,
  dispatchJobSchema,
  repeatedAlertSchema,
} from "../../../views/dispatch/jobs/schemas.ts";
import { closeJob } from "./close-job.ts";
import { completeJob } from "./complete-job.ts";
import { decideReview } from "./decide-review.ts";
import { inviteMechanic } from "./invite-mechanic.ts";
import { repeatJobAlert } from "./repeat-job-alert.ts";
import {
  closeJobSchema,
  completeJobSchema,
  decideReviewSchema,
  inviteMechanicSchema,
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
    response: repeatedAlertSchema,
    handle: ({ context, user, params, body }) =>
      repeatJobAlert(context, user, params.id, body),
  }),

  defineRoute({
    operationId: "listCandidates",
    summary:
      "List the approved, qualified mechanics within 300 nm of a job, whatever their duty and radius",
    method: "get",
    path: "/dispatch/jobs/{id}/candidates",
    roles: ["dispatcher"],
    request: { params: idParamsSchema },
    response: candidateListSchema,
    handle: ({ context, params }) => listCandidates(context.db, params.id),
  }),

  defineRoute({
    operationId: "inviteMechanic",
    summary:
      "Make a candidate eligible for a posted job, also after their decline, and alert them",
    method: "post",
    path: "/dispatch/jobs/{id}/invitations",
    roles: ["dispatcher"],
    request: { params: idParamsSchema, body: inviteMechanicSchema },
    response: candidateListSchema,
    handle: ({ context, user, params, body }) =>
      inviteMechanic(context, user, params.id, body),
  }),

  defineRoute({
    operationId: "decideReview",
    summary:
      "Remove or keep a job's reported review. Its reporters can read the reason",
    method: "post",
    path: "/dispatch/jobs/{id}/review-decision",
    roles: ["dispatcher"],
    request: { params: idParamsSchema, body: decideReviewSchema },
    response: dispatchJobSchema,
    handle: ({ context, user, params, body }) =>
      decideReview(context, user, params.id, body),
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
