import { randomUUID } from "node:crypto";
import { eq } from "drizzle-orm";
import type { ServerContext } from "../../context.ts";
import { createUnauthenticatedError } from "../../services/auth/authenticate-user.ts";
import type { Actor } from "../../actor.ts";
import { getUser } from "../../services/users/get-user.ts";
import { encodePhoto } from "./encode-photo.ts";
import {
  deletePhotoFiles,
  writePhotoFiles,
} from "../../services/photos/photo-files.ts";
import type { UploadedPhoto } from "./schemas.ts";
import { photos } from "../../db/schema/photos.ts";

export async function uploadPhoto(
  { db, clock, config, rateLimiter }: ServerContext,
  uploader: Actor,
  upload: Buffer,
): Promise<UploadedPhoto> {
  await rateLimiter.consumeQuota("photosPerUser", uploader.id);

  const photo = await encodePhoto(upload);
  const key = randomUUID();

  // The row is inserted first, so that the purge of unattached photos finds the files of an interrupted write.
  await db.insert(photos).values({
    key,
    uploaderId: uploader.id,
    bytes: photo.full.length,
    createdAt: clock.now(),
  });
  await writePhotoFiles(config.photoDirectory, key, photo);

  // An account deletion that has already committed can have missed the row or the files.
  const { deletedAt } = await getUser(db, uploader.id);
  if (deletedAt !== null) {
    await deletePhotoFiles(config.photoDirectory, [key]);
    await db.delete(photos).where(eq(photos.key, key));
    throw createUnauthenticatedError();
  }

  return { key };
}
