import cors from "cors";
import { Router } from "express";
import { crossOriginResourcePolicy } from "helmet";
import type { FakePushSender } from "./fake-push-sender.ts";
import type { SmtpInbox } from "./smtp-inbox.ts";

/** These routes serve sign-in codes, so no other website may read them. */
const LOOPBACK_ORIGIN_PATTERN = /^http:\/\/(localhost|127\.0\.0\.1)(:\d+)?$/;

export interface TestAccount {
  email: string;
  displayName: string;
  description: string;
}

export function createDevRouter(
  inbox: SmtpInbox,
  pushSender: FakePushSender,
  testAccounts: TestAccount[],
): Router {
  const router = Router();
  router.use(
    cors({
      origin: LOOPBACK_ORIGIN_PATTERN,
      exposedHeaders: ["Date"],
      maxAge: 3_600,
    }),
    crossOriginResourcePolicy({ policy: "cross-origin" }),
  );

  router.get("/dev/emails", (request, response) => {
    response.json({
      items: inbox.listEmails(String(request.query.to).trim().toLowerCase()),
    });
  });

  router.get("/dev/pushes", (request, response) => {
    response.json({
      items: pushSender.listPushes(String(request.query.token)),
    });
  });

  router.get("/dev/accounts", (_request, response) => {
    response.json({ items: testAccounts });
  });

  return router;
}
