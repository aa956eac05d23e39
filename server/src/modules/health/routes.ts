import { z } from "zod";
import type { ServerContext } from "../../context.ts";
import { ApiError } from "../../errors.ts";
import { definePublicRoute } from "../../http/define-route.ts";
import { getOldestDueTaskAgeSeconds } from "../../queue/maintenance.ts";

const healthSchema = z
  .object({ status: z.literal("ok"), oldestDueTaskAgeSeconds: z.int() })
  .meta({ id: "Health" });

async function checkHealth({
  db,
  logger,
}: ServerContext): Promise<z.output<typeof healthSchema>> {
  try {
    return {
      status: "ok",
      oldestDueTaskAgeSeconds: await getOldestDueTaskAgeSeconds(db),
    };
  } catch (error) {
    logger.error({ error }, "health check query failed");
    throw new ApiError({
      status: 503,
      code: "database_unavailable",
      title: "The database is not responding",
    });
  }
}

export const healthRoutes = [
  definePublicRoute({
    operationId: "getHealth",
    summary: "Check the database and the task queue",
    method: "get",
    path: "/health",
    request: {},
    response: healthSchema,
    handle: ({ context }) => checkHealth(context),
  }),
];
