import { defineRoute } from "../../http/define-route.ts";
import { getUserView } from "../../views/users/get-user-view.ts";
import { userSchema } from "../../views/users/schemas.ts";
import { deleteAccount } from "./deletion/delete-account.ts";
import {
  deletionPreviewSchema,
  getDeletionPreview,
} from "../../views/users/deletion-preview.ts";
import { pickRole } from "./pick-role.ts";
import { pickRoleSchema, updateAccountSchema } from "./schemas.ts";
import { updateAccount } from "./update-account.ts";

export const userRoutes = [
  defineRoute({
    operationId: "getCurrentUser",
    summary: "Get the signed-in user",
    method: "get",
    path: "/me",
    roles: "any",
    request: {},
    response: userSchema,
    handle: ({ context, user }) => getUserView(context, user.id),
  }),

  defineRoute({
    operationId: "updateAccount",
    summary: "Change the name, phone number or notification settings",
    method: "patch",
    path: "/me",
    roles: "any",
    request: { body: updateAccountSchema },
    response: userSchema,
    handle: ({ context, user, body }) => updateAccount(context, user.id, body),
  }),

  defineRoute({
    operationId: "getDeletionPreview",
    summary:
      "Get what blocks the account's deletion, and what it would cancel or keep",
    method: "get",
    path: "/me/deletion-preview",
    roles: "any",
    request: {},
    response: deletionPreviewSchema,
    handle: ({ context, user }) => getDeletionPreview(context, user),
  }),

  defineRoute({
    operationId: "deleteAccount",
    summary: "Delete the account. Jobs, payments and stars stay, anonymized",
    method: "delete",
    path: "/me",
    roles: "any",
    request: {},
    handle: ({ context, user }) => deleteAccount(context, user),
  }),

  defineRoute({
    operationId: "pickRole",
    summary: "Pick the account's role, once",
    method: "put",
    path: "/me/role",
    roles: "any",
    request: { body: pickRoleSchema },
    response: userSchema,
    handle: ({ context, user, body }) => pickRole(context, user.id, body),
  }),
];
