import { pageQuerySchema } from "../../db/pagination.ts";
import { defineRoute } from "../../http/define-route.ts";
import { bankAccountSchema } from "./bank-account.ts";
import { checkPayoutAccount } from "./check-pending-accounts.ts";
import { connectPayoutAccount } from "./connect-payout-account.ts";
import { getEarnings } from "../../views/payouts/get-earnings.ts";
import { listPayouts } from "../../views/payouts/list-payouts.ts";
import {
  earningsSchema,
  payoutPageSchema,
} from "../../views/payouts/schemas.ts";

export const payoutRoutes = [
  defineRoute({
    operationId: "connectPayoutAccount",
    summary:
      "Connect or replace the payout account, and schedule any held funds",
    method: "put",
    path: "/mechanic/payout-account",
    roles: ["mechanic"],
    request: { body: bankAccountSchema },
    response: earningsSchema,
    handle: ({ context, user, body }) =>
      connectPayoutAccount(context, user, body),
  }),

  defineRoute({
    operationId: "checkPayoutAccount",
    summary:
      "Ask the processor about the pending payout account, which also renews its verificationUrl",
    method: "post",
    path: "/mechanic/payout-account/check",
    roles: ["mechanic"],
    request: {},
    response: earningsSchema,
    handle: ({ context, user }) => checkPayoutAccount(context, user),
  }),

  defineRoute({
    operationId: "getEarnings",
    summary: "Get the next payout, the held funds and the net of recent weeks",
    method: "get",
    path: "/mechanic/earnings",
    roles: ["mechanic"],
    request: {},
    response: earningsSchema,
    handle: ({ context, user }) => getEarnings(context, user),
  }),

  defineRoute({
    operationId: "listPayouts",
    summary: "List the mechanic's payouts with their jobs, latest date first",
    method: "get",
    path: "/mechanic/payouts",
    roles: ["mechanic"],
    request: { query: pageQuerySchema },
    response: payoutPageSchema,
    handle: ({ context, user, query }) => listPayouts(context, user, query),
  }),
];
