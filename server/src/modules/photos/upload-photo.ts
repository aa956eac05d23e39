import { randomUUID } from "node:crypto";
import type { ServerContext } from "../../context.ts";
import type { Actor } from "../auth/authenticate-user.ts";
import { encodePhoto } from "./encode-photo.ts";
import { writePhotoFiles } from "./photo-files.ts";
import type { UploadedPhoto } from "./schemas.ts";
import { photos } from "./tables.ts";

export async function uploadPhoto(
  { db, clock, config, rateLimiter }: ServerContext,
  uploader: Actor,
  upload: Buffer,
): Promise<UploadedPhoto> {
  await rateLimiter.consumeQuota("photosPerUser", uploader.id);

  const photo = await encodePhoto(upload);
  const key = randomUUID();

  // The row is inserted first, so that the purge of unattached photos finds the files of an interrupted write.
  await db
    .insert(photos)
    .values({
      key,
      uploaderId: uploader.id,
      bytes: photo.full.length,
      createdAt: clock.now(),
    });
  await writePhotoFiles(config.photoDirectory, key, photo);

  return { key };
}
