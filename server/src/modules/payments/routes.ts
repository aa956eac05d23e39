import { defineRoute } from "../../http/define-route.ts";
import { idParamsSchema } from "../../http/field-schemas.ts";
import { payJob } from "./pay-job.ts";
import { payJobSchema, paymentSchema } from "./schemas.ts";

export const paymentRoutes = [
  defineRoute({
    operationId: "payJob",
    summary:
      "Charge a card for a done job. The payment is pending if the processor did not answer",
    method: "post",
    path: "/jobs/{id}/payments",
    roles: ["operator"],
    request: { params: idParamsSchema, body: payJobSchema },
    status: 201,
    response: paymentSchema,
    handle: ({ context, user, params, body }) =>
      payJob(context, user, params.id, body),
  }),
];
