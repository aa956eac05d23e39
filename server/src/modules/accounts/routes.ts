import { defineRoute } from "../../http/define-route.ts";
import { userIdParamsSchema } from "../../http/field-schemas.ts";
import { getAccountView } from "../../views/accounts/get-account-view.ts";
import { accountSchema } from "../../views/accounts/schemas.ts";
import { changeTeamRole } from "./change-team-role.ts";
import { invitationRoutes } from "./invitation-routes.ts";
import { removeMember } from "./remove-member.ts";
import { changeTeamRoleSchema, updateCompanySchema } from "./schemas.ts";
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

  defineRoute({
    operationId: "changeTeamRole",
    summary: "Change a member's team role",
    method: "patch",
    path: "/account/members/{userId}",
    roles: ["operator"],
    permission: "manage_account",
    request: { params: userIdParamsSchema, body: changeTeamRoleSchema },
    response: accountSchema,
    handle: ({ context, user, params, body }) =>
      changeTeamRole(context, user, params.userId, body.teamRole),
  }),

  defineRoute({
    operationId: "removeMember",
    summary:
      "Remove a member, who then has an empty account of their own. Only a manager can remove someone else",
    method: "delete",
    path: "/account/members/{userId}",
    roles: ["operator"],
    request: { params: userIdParamsSchema },
    handle: ({ context, user, params }) =>
      removeMember(context, user, params.userId),
  }),

  ...invitationRoutes,
];
