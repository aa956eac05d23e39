import { getAccountId } from "../../actor.ts";
import { defineRoute } from "../../http/define-route.ts";
import { idParamsSchema } from "../../http/field-schemas.ts";
import { jobSchema } from "../../views/jobs/job-schema.ts";
import {
  cardOnFileSchema,
  getCardOnFile,
} from "../../views/payments/card-on-file.ts";
import {
  cancelChargeConfirmation,
  checkChargeConfirmation,
} from "./charge-confirmation.ts";
import { confirmDirectPayment } from "./confirm-direct-payment.ts";
import { payJob } from "./pay-job.ts";
import { refundPayment } from "./refund-payment.ts";
import { removeCard } from "./remove-card.ts";
import { saveCard } from "./save-card.ts";
import {
  directPaymentSchema,
  payJobSchema,
  refundRequestSchema,
  saveCardSchema,
} from "./schemas.ts";
import { paymentSchema, refundSchema } from "../../views/payments/schemas.ts";

export const paymentRoutes = [
  defineRoute({
    operationId: "payJob",
    summary:
      "Charge a card for a done job. The payment is pending while the processor, or the cardholder at the job's confirmationUrl, has yet to answer",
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
    operationId: "checkChargeConfirmation",
    summary:
      "Ask the processor whether the cardholder has confirmed the pending charge",
    method: "post",
    path: "/jobs/{id}/charge-confirmation/check",
    roles: ["operator"],
    permission: "pay",
    request: { params: idParamsSchema },
    response: jobSchema,
    handle: ({ context, user, params }) =>
      checkChargeConfirmation(context, user, params.id),
  }),

  defineRoute({
    operationId: "cancelChargeConfirmation",
    summary: "Give up a charge that awaits the cardholder's confirmation",
    method: "post",
    path: "/jobs/{id}/charge-confirmation/cancel",
    roles: ["operator"],
    permission: "pay",
    request: { params: idParamsSchema },
    response: jobSchema,
    handle: ({ context, user, params }) =>
      cancelChargeConfirmation(context, user, params.id),
  }),

  defineRoute({
    operationId: "confirmDirectPayment",
    summary: "Record that the operator has paid the mechanic directly",
    method: "post",
    path: "/jobs/{id}/direct-payment",
    roles: ["mechanic", "dispatcher"],
    request: { params: idParamsSchema, body: directPaymentSchema },
    status: 201,
    response: paymentSchema,
    handle: ({ context, user, params, body }) =>
      confirmDirectPayment(context, user, params.id, body),
  }),

  defineRoute({
    operationId: "getCardOnFile",
    summary: "Get the account's card on file",
    method: "get",
    path: "/account/card",
    roles: ["operator"],
    permission: "pay",
    request: {},
    response: cardOnFileSchema,
    handle: ({ context, user }) => getCardOnFile(context, getAccountId(user)),
  }),

  defineRoute({
    operationId: "saveCard",
    summary:
      "Save or replace the card on file. A job posted from then on is charged 48 hours after Done or its last approved change",
    method: "put",
    path: "/account/card",
    roles: ["operator"],
    permission: "pay",
    request: { body: saveCardSchema },
    response: cardOnFileSchema,
    handle: ({ context, user, body }) => saveCard(context, user, body.card),
  }),

  defineRoute({
    operationId: "removeCard",
    summary: "Remove the card on file, unless it backs a job",
    method: "delete",
    path: "/account/card",
    roles: ["operator"],
    permission: "pay",
    request: {},
    status: 204,
    handle: ({ context, user }) => removeCard(context, user),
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
