import { z } from "zod";
import { createAppUrl } from "../../domain/links/app-links.ts";
import { definePublicRoute } from "../../http/define-route.ts";
import { OPEN_APP_PATH } from "../../mail/render-email.ts";
import { sendPage } from "./send-page.ts";

const openAppQuerySchema = z.object({
  to: z
    .string()
    .default("")
    .describe(
      "A path in the app, such as jobs/{id}. An unknown one opens Home",
    ),
});

export const pageRoutes = [
  definePublicRoute({
    operationId: "getOpenAppPage",
    summary: "A web page that opens the app, for links in emails",
    method: "get",
    path: OPEN_APP_PATH,
    request: { query: openAppQuerySchema },
    downloadType: "text/html",
    // It reads no data, so it cannot show whether a job exists.
    async handle({ response, query }) {
      response.set("X-Robots-Tag", "noindex, nofollow");
      sendPage(response, "openApp", {
        title: "Open Rampside",
        appUrl: createAppUrl(query.to),
      });
    },
  }),

  definePublicRoute({
    operationId: "getDeleteAccountPage",
    summary: "A web page on how to delete an account",
    method: "get",
    path: "/delete-account",
    request: {},
    downloadType: "text/html",
    async handle({ context, response }) {
      sendPage(response, "deleteAccount", {
        title: "Delete your Rampside account",
        supportEmail: context.config.supportEmail,
      });
    },
  }),
];
