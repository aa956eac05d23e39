import { defineRoute } from "../../http/define-route.ts";
import { idParamsSchema } from "../../http/field-schemas.ts";
import { listReceivedInvitations } from "../../views/accounts/list-received-invitations.ts";
import {
  invitationSchema,
  receivedInvitationListSchema,
} from "../../views/accounts/schemas.ts";
import { userSchema } from "../../views/users/schemas.ts";
import { acceptInvitation } from "./accept-invitation.ts";
import { declineInvitation, revokeInvitation } from "./delete-invitation.ts";
import { inviteMember } from "./invite-member.ts";
import { acceptInvitationSchema, inviteMemberSchema } from "./schemas.ts";

export const invitationRoutes = [
  defineRoute({
    operationId: "inviteMember",
    summary:
      "Invite an email address to the team. A repeat returns the open invitation",
    method: "post",
    path: "/account/invitations",
    roles: ["operator"],
    permission: "manage_account",
    request: { body: inviteMemberSchema },
    status: 201,
    response: invitationSchema,
    handle: ({ context, user, body }) => inviteMember(context, user, body),
  }),

  defineRoute({
    operationId: "revokeInvitation",
    summary: "Revoke an invitation to the team",
    method: "delete",
    path: "/account/invitations/{id}",
    roles: ["operator"],
    permission: "manage_account",
    request: { params: idParamsSchema },
    handle: ({ context, user, params }) =>
      revokeInvitation(context, user, params.id),
  }),

  defineRoute({
    operationId: "listReceivedInvitations",
    summary: "List the open invitations to the caller's email address",
    method: "get",
    path: "/me/invitations",
    roles: "any",
    request: {},
    response: receivedInvitationListSchema,
    handle: ({ context, user }) => listReceivedInvitations(context, user.id),
  }),

  defineRoute({
    operationId: "acceptInvitation",
    summary:
      "Join a team as an operator. It erases the caller's own account, which must have no jobs",
    method: "post",
    path: "/invitations/{id}/accept",
    roles: "any",
    request: { params: idParamsSchema, body: acceptInvitationSchema },
    response: userSchema,
    handle: ({ context, user, params, body }) =>
      acceptInvitation(context, user, params.id, body),
  }),

  defineRoute({
    operationId: "declineInvitation",
    summary: "Decline an invitation to a team",
    method: "post",
    path: "/invitations/{id}/decline",
    roles: "any",
    request: { params: idParamsSchema },
    handle: ({ context, user, params }) =>
      declineInvitation(context, user, params.id),
  }),
];
