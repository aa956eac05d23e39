import { eq } from "drizzle-orm";
import type { Actor } from "../../actor.ts";
import type { ServerContext } from "../../context.ts";
import {
  definePreparedQuery,
  type PlaceholderFactory,
} from "../../db/prepared-query.ts";
import { photos, type PhotoRow } from "../../db/schema/photos.ts";
import { createNotFoundError } from "../../errors.ts";
import { canViewPhoto } from "./can-view-photo.ts";

const photoQuery = definePreparedQuery(
  (db, placeholder: PlaceholderFactory<{ key: string }>) =>
    db
      .select()
      .from(photos)
      .where(eq(photos.key, placeholder("key")))
      .prepare("get_photo"),
);

/** Throws 404 unless the photo exists and `viewer` may see it. */
export async function getVisiblePhoto(
  context: ServerContext,
  viewer: Actor,
  key: string,
): Promise<PhotoRow> {
  const [photo] = await photoQuery(context.db).execute({ key });
  if (!photo || !(await canViewPhoto(context, viewer, photo))) {
    throw createNotFoundError("Photo");
  }

  return photo;
}
