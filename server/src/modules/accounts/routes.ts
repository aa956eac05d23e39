import { defineRoute } from "../../http/define-route.ts";
import { getAccountView } from "../../views/accounts/get-account-view.ts";
import { accountSchema } from "../../views/accounts/schemas.ts";
import { updateCompanySchema } from "./schemas.ts";
import { updateCompany } from "./update-company.ts";

export const accountRoutes = [
  defineRoute({
    operationId: "getOperatorAccount",
    summary: "Get the caller's operator account and its team",
    method: "get",
    path: "/account",
    roles: ["operator"],
    request: {},
    response: accountSchema,
    handle: ({ context, user }) => getAccountView(context, user),
  }),

  defineRoute({
    operationId: "updateCompany",
    summary: "Change the company name or the billing address",
    method: "patch",
    path: "/account",
    roles: ["operator"],
    permission: "manage_account",
    request: { body: updateCompanySchema },
    response: accountSchema,
    handle: ({ context, user, body }) => updateCompany(context, user, body),
  }),
];
