import { z } from "zod";
import type { ServerContext } from "../../context.ts";
import { ApiError } from "../../errors.ts";
import { getOldestDueTaskAgeSeconds } from "../../queue/maintenance.ts";
import { assertPhotoDirectoryWritable } from "../../services/photos/photo-files.ts";

export const healthSchema = z
  .object({ status: z.literal("ok"), oldestDueTaskAgeSeconds: z.int() })
  .meta({ id: "Health" });

async function queryQueueAgeSeconds({
  db,
  logger,
}: ServerContext): Promise<number> {
  try {
    return await getOldestDueTaskAgeSeconds(db);
  } catch (error) {
    logger.error({ error }, "health check query failed");
    throw new ApiError({
      status: 503,
      code: "database_unavailable",
      title: "The database is not responding",
    });
  }
}

/** Throws a 503 whose code names the resource that failed. */
export async function checkHealth(
  context: ServerContext,
): Promise<z.output<typeof healthSchema>> {
  const oldestDueTaskAgeSeconds = await queryQueueAgeSeconds(context);
  await assertPhotoDirectoryWritable(context);

  return { status: "ok", oldestDueTaskAgeSeconds };
}
