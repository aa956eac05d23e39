import { pageQuerySchema } from "../../db/pagination.ts";
import { defineRoute } from "../../http/define-route.ts";
import { idParamsSchema } from "../../http/field-schemas.ts";
import { getJob } from "../../views/jobs/get-job.ts";
import { jobPageSchema, jobSchema } from "../../views/jobs/job-schema.ts";
import { jobListQuerySchema, listOwnJobs } from "../../views/jobs/list-jobs.ts";
import { listNearbyJobs } from "../../views/jobs/list-nearby-jobs.ts";
import { acceptJob } from "./accept-job.ts";
import { cancelJob } from "./cancel-job.ts";
import { changeArrival } from "./change-arrival.ts";
import { changeOnSiteMember } from "./change-on-site-member.ts";
import { changeJobStatus } from "./change-job-status.ts";
import { declineJob } from "./decline-job.ts";
import { editJob } from "./edit-job.ts";
import { postJob } from "./post-job.ts";
import { replaceMechanic } from "./replace-mechanic.ts";
import {
  acceptJobSchema,
  cancelJobSchema,
  changeArrivalSchema,
  changeJobStatusSchema,
  changeOnSiteMemberSchema,
  declineJobSchema,
  editJobSchema,
  postJobSchema,
} from "./schemas.ts";

export const jobRoutes = [
  defineRoute({
    operationId: "postJob",
    summary: "Post a job and alert eligible mechanics",
    method: "post",
    path: "/jobs",
    roles: ["operator"],
    permission: "request_work",
    request: { body: postJobSchema },
    status: 201,
    response: jobSchema,
    handle: ({ context, user, body }) => postJob(context, user, body),
  }),

  defineRoute({
    operationId: "listJobs",
    summary: "List the caller's jobs, newest first",
    method: "get",
    path: "/jobs",
    roles: ["operator", "mechanic"],
    request: { query: jobListQuerySchema },
    response: jobPageSchema,
    handle: ({ context, user, query }) => listOwnJobs(context, user, query),
  }),

  defineRoute({
    operationId: "listNearbyJobs",
    summary:
      "List the posted jobs for which the mechanic is eligible, newest first",
    method: "get",
    path: "/mechanic/nearby-jobs",
    roles: ["mechanic"],
    request: { query: pageQuerySchema },
    response: jobPageSchema,
    handle: ({ context, user, query }) => listNearbyJobs(context, user, query),
  }),

  defineRoute({
    operationId: "getJob",
    summary:
      "Get a job. An eligible mechanic gets 409 once it is taken, cancelled or expired",
    method: "get",
    path: "/jobs/{id}",
    roles: ["operator", "mechanic", "dispatcher"],
    request: { params: idParamsSchema },
    response: jobSchema,
    handle: ({ context, user, params }) => getJob(context, user, params.id),
  }),

  defineRoute({
    operationId: "raiseBudget",
    summary:
      "Edit the given fields of a posted job. A switch to quotes, or a budget 10% above the last alert round's, alerts mechanics again",
    method: "patch",
    path: "/jobs/{id}",
    roles: ["operator"],
    permission: "request_work",
    request: { params: idParamsSchema, body: editJobSchema },
    response: jobSchema,
    handle: ({ context, user, params, body }) =>
      editJob(context, user, params.id, body),
  }),

  defineRoute({
    operationId: "declineJob",
    summary:
      "Decline a posted job, which hides it from the mechanic until its budget or mode changes",
    method: "post",
    path: "/jobs/{id}/decline",
    roles: ["mechanic"],
    request: { params: idParamsSchema, body: declineJobSchema },
    handle: ({ context, user, params, body }) =>
      declineJob(context, user, params.id, body),
  }),

  defineRoute({
    operationId: "changeOnSiteMember",
    summary: "Name the member at the aircraft, whose number the mechanic gets",
    method: "put",
    path: "/jobs/{id}/on-site-member",
    roles: ["operator"],
    permission: "request_work",
    request: { params: idParamsSchema, body: changeOnSiteMemberSchema },
    response: jobSchema,
    handle: ({ context, user, params, body }) =>
      changeOnSiteMember(context, user, params.id, body.onSiteUserId),
  }),

  defineRoute({
    operationId: "acceptJob",
    summary: "Accept a budget job. The first mechanic wins",
    method: "post",
    path: "/jobs/{id}/accept",
    roles: ["mechanic"],
    request: { params: idParamsSchema, body: acceptJobSchema },
    response: jobSchema,
    handle: ({ context, user, params, body }) =>
      acceptJob(context, user, params.id, body),
  }),

  defineRoute({
    operationId: "changeJobStatus",
    summary: "Advance the job to en_route, working or done",
    method: "post",
    path: "/jobs/{id}/status",
    roles: ["mechanic"],
    request: { params: idParamsSchema, body: changeJobStatusSchema },
    response: jobSchema,
    handle: ({ context, user, params, body }) =>
      changeJobStatus(context, user, params.id, body),
  }),

  defineRoute({
    operationId: "cancelJob",
    summary:
      "Cancel a posted or matched job. A mechanic's cancellation always posts a replacement",
    method: "post",
    path: "/jobs/{id}/cancel",
    roles: ["operator", "mechanic"],
    permission: "request_work",
    request: { params: idParamsSchema, body: cancelJobSchema },
    response: jobSchema,
    handle: ({ context, user, params, body }) =>
      cancelJob(context, user, params.id, body),
  }),

  defineRoute({
    operationId: "changeArrival",
    summary: "Change the promised arrival, and tell the operator",
    method: "put",
    path: "/jobs/{id}/arrival",
    roles: ["mechanic"],
    request: { params: idParamsSchema, body: changeArrivalSchema },
    response: jobSchema,
    handle: ({ context, user, params, body }) =>
      changeArrival(context, user, params.id, body.etaAt),
  }),

  defineRoute({
    operationId: "replaceMechanic",
    summary:
      "Post and return a replacement for a job whose mechanic was suspended while working. The job stays open for dispatch to settle",
    method: "post",
    path: "/jobs/{id}/replacement",
    roles: ["operator"],
    permission: "request_work",
    request: { params: idParamsSchema },
    status: 201,
    response: jobSchema,
    handle: ({ context, user, params }) =>
      replaceMechanic(context, user, params.id),
  }),
];
