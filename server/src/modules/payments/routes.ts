import { defineRoute } from "../../http/define-route.ts";
import { idParamsSchema } from "../../http/field-schemas.ts";
import { payJob } from "./pay-job.ts";
import { refundPayment } from "./refund-payment.ts";
import { payJobSchema, refundRequestSchema } from "./schemas.ts";
import { paymentSchema, refundSchema } from "../../views/payments/schemas.ts";

export const paymentRoutes = [
  defineRoute({
    operationId: "payJob",
    summary:
      "Charge a card for a done job. The payment is pending if the processor did not answer",
    method: "post",
    path: "/jobs/{id}/payments",
    roles: ["operator"],
    permission: "pay",
    request: { params: idParamsSchema, body: payJobSchema },
    status: 201,
    response: paymentSchema,
    handle: ({ context, user, params, body }) =>
      payJob(context, user, params.id, body),
  }),

  defineRoute({
    operationId: "refundPayment",
    summary:
      "Refund part or all of a job's payment. The refund is pending if the processor did not answer",
    method: "post",
    path: "/dispatch/jobs/{id}/refund",
    roles: ["dispatcher"],
    request: { params: idParamsSchema, body: refundRequestSchema },
    response: refundSchema,
    handle: ({ context, user, params, body }) =>
      refundPayment(context, user, params.id, body),
  }),
];
