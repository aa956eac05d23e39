import { defineRoute } from "../../http/define-route.ts";
import { idParamsSchema } from "../../http/field-schemas.ts";
import { recordJobView } from "./record-job-view.ts";

export const alertRoutes = [
  defineRoute({
    operationId: "recordJobView",
    summary: "Record that an eligible mechanic opened a posted job",
    method: "post",
    path: "/jobs/{id}/view",
    roles: ["mechanic"],
    request: { params: idParamsSchema },
    handle: ({ context, user, params }) =>
      recordJobView(context, user, params.id),
  }),
];
