import { eq, sql } from "drizzle-orm";
import type { ServerContext } from "../../context.ts";
import { definePreparedQuery } from "../../db/prepared-query.ts";
import { createNotFoundError } from "../../errors.ts";
import { recordAuditEvent } from "../../services/audit/record-audit-event.ts";
import type { Actor } from "../../actor.ts";
import { canViewPhoto } from "./photo-access.ts";
import { readPhotoFile } from "../../services/photos/photo-files.ts";
import type { PhotoSize } from "./schemas.ts";
import { photos } from "../../db/schema/photos.ts";

interface PhotoDownload {
  jpeg: Buffer;
  isCacheable: boolean;
}

const photoQuery = definePreparedQuery((db) =>
  db
    .select()
    .from(photos)
    .where(eq(photos.key, sql.placeholder("key")))
    .prepare("get_photo"),
);

export async function getPhoto(
  context: ServerContext,
  viewer: Actor,
  key: string,
  size: PhotoSize,
): Promise<PhotoDownload> {
  const { db, clock, config } = context;

  const [photo] = await photoQuery(db).execute({ key });
  if (!photo || !(await canViewPhoto(context, viewer, photo))) {
    throw createNotFoundError("Photo");
  }

  if (photo.purpose === "identity" && viewer.role === "dispatcher") {
    await recordAuditEvent(
      { db, now: clock.now() },
      {
        dispatcherId: viewer.id,
        action: "view_id_image",
        mechanicId: photo.uploaderId,
      },
    );
  }

  return {
    jpeg: await readPhotoFile(config.photoDirectory, photo.key, size),
    // An unattached photo can still become an ID image.
    isCacheable: photo.purpose !== null && photo.purpose !== "identity",
  };
}
