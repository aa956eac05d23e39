import { defineRoute } from "../../http/define-route.ts";
import { idParamsSchema } from "../../http/field-schemas.ts";
import { getActivity } from "../../views/job-events/get-activity.ts";
import { activitySchema } from "../../views/job-events/schemas.ts";

export const jobEventRoutes = [
  defineRoute({
    operationId: "listJobEvents",
    summary:
      "List the job's activity, as the caller may see it. The operator's includes the jobs that it replaces",
    method: "get",
    path: "/jobs/{id}/events",
    roles: ["operator", "mechanic", "dispatcher"],
    request: { params: idParamsSchema },
    response: activitySchema,
    handle: ({ context, user, params }) =>
      getActivity(context.db, user, params.id),
  }),
];
