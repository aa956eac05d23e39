import { definePublicRoute } from "../../http/define-route.ts";
import { checkHealth, healthSchema } from "./check-health.ts";

export const healthRoutes = [
  definePublicRoute({
    operationId: "getHealth",
    summary: "Check the database, the task queue and the photo directory",
    method: "get",
    path: "/health",
    request: {},
    response: healthSchema,
    handle: ({ context }) => checkHealth(context),
  }),
];
