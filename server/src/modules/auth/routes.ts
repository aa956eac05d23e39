import { definePublicRoute, defineRoute } from "../../http/define-route.ts";
import { sessionSchema } from "../../views/users/schemas.ts";
import { requestCode } from "./request-code.ts";
import { requestCodeSchema, verifyCodeSchema } from "./schemas.ts";
import { getSignInClient } from "./sign-in-client.ts";
import { signOut, signOutEverywhere } from "./sign-out.ts";
import { verifyCode } from "./verify-code.ts";

export const authRoutes = [
  definePublicRoute({
    operationId: "requestCode",
    summary: "Email a one-time sign-in code",
    method: "post",
    path: "/auth/request-code",
    request: { body: requestCodeSchema },
    handle: ({ context, request, body }) =>
      requestCode(context, getSignInClient(request, body)),
  }),

  definePublicRoute({
    operationId: "verifyCode",
    summary: "Exchange a sign-in code for a session",
    method: "post",
    path: "/auth/verify",
    request: { body: verifyCodeSchema },
    response: sessionSchema,
    handle: ({ context, request, body }) =>
      verifyCode(context, getSignInClient(request, body), body),
  }),

  defineRoute({
    operationId: "signOut",
    summary: "End this session",
    method: "post",
    path: "/auth/sign-out",
    roles: "any",
    request: {},
    handle: ({ context, user }) => signOut(context, user),
  }),

  defineRoute({
    operationId: "signOutEverywhere",
    summary: "End every session of this account",
    method: "post",
    path: "/auth/sign-out-everywhere",
    roles: "any",
    request: {},
    handle: ({ context, user }) => signOutEverywhere(context, user.id),
  }),
];
