import { pageQuerySchema } from "../../db/pagination.ts";
import { defineRoute } from "../../http/define-route.ts";
import {
  idParamsSchema,
  reasonBodySchema,
  userIdParamsSchema,
} from "../../http/field-schemas.ts";
import {
  getPublicProfile,
  listMechanicReviews,
} from "../../views/reviews/public-profile.ts";
import { reportReview } from "./report-review.ts";
import { reviewJob } from "./review-job.ts";
import {
  publicProfileSchema,
  reviewPageSchema,
  reviewSchema,
} from "../../views/reviews/schemas.ts";
import { reviewJobSchema } from "./schemas.ts";

export const reviewRoutes = [
  defineRoute({
    operationId: "reviewJob",
    summary: "Review the mechanic of a paid job, once",
    method: "post",
    path: "/jobs/{id}/review",
    roles: ["operator"],
    permission: "approve_work",
    request: { params: idParamsSchema, body: reviewJobSchema },
    status: 201,
    response: reviewSchema,
    handle: ({ context, user, params, body }) =>
      reviewJob(context, user, params.id, body),
  }),

  defineRoute({
    operationId: "reportReview",
    summary: "Report a job's review to dispatch",
    method: "post",
    path: "/jobs/{id}/review/reports",
    roles: ["operator", "mechanic"],
    permission: "request_work",
    request: { params: idParamsSchema, body: reasonBodySchema },
    handle: ({ context, user, params, body }) =>
      reportReview(context, user, params.id, body.reason),
  }),

  defineRoute({
    operationId: "getMechanicPublicProfile",
    summary: "Get a mechanic's profile as operators see it",
    method: "get",
    path: "/mechanics/{userId}",
    roles: ["operator", "mechanic", "dispatcher"],
    request: { params: userIdParamsSchema },
    response: publicProfileSchema,
    handle: ({ context, user, params }) =>
      getPublicProfile(context, user, params.userId),
  }),

  defineRoute({
    operationId: "listMechanicReviews",
    summary: "List a mechanic's reviews, newest first",
    method: "get",
    path: "/mechanics/{userId}/reviews",
    roles: ["operator", "mechanic", "dispatcher"],
    request: { params: userIdParamsSchema, query: pageQuerySchema },
    response: reviewPageSchema,
    handle: ({ context, user, params, query }) =>
      listMechanicReviews(context, user, params.userId, query),
  }),
];
