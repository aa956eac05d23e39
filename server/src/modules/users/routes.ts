import { defineRoute } from "../../http/define-route.ts";
import { pickRole } from "./pick-role.ts";
import { getUser } from "./queries.ts";
import { pickRoleSchema, userSchema } from "./schemas.ts";

export const userRoutes = [
  defineRoute({
    operationId: "getCurrentUser",
    summary: "Get the signed-in user",
    method: "get",
    path: "/me",
    roles: "any",
    request: {},
    response: userSchema,
    handle: ({ context, user }) => getUser(context.db, user.id),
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
