import { randomUUID } from "node:crypto";
import { eq } from "drizzle-orm";
import type { ServerContext } from "../../context.ts";
import type { Database } from "../../db/database.ts";
import { photos } from "../../db/schema/photos.ts";
import { runInTransaction } from "../../db/transaction.ts";
import type { EncodedPhoto } from "../../domain/photos/photo-size.ts";
import { createUnauthenticatedError } from "../../services/auth/authenticate-user.ts";
import { enqueuePhotoFileDeletion } from "../../services/photos/delete-photos.ts";
import { writePhotoFiles } from "../../services/photos/photo-files.ts";
import { getUser } from "../../services/users/get-user.ts";

/** An account deletion that committed during the upload can have missed the row or the files. */
async function assertUploaderExists(
  db: Database,
  uploaderId: string,
): Promise<void> {
  const { deletedAt } = await getUser(db, uploaderId);
  if (deletedAt !== null) {
    throw createUnauthenticatedError();
  }
}

/** The files are deleted even if an account deletion has already removed the row. */
function discardPhoto(context: ServerContext, key: string): Promise<void> {
  return runInTransaction(context, async ({ db }) => {
    await db.delete(photos).where(eq(photos.key, key));
    await enqueuePhotoFileDeletion(db, [key]);
  });
}

/** Returns the key of the new, unattached photo. */
export async function storePhoto(
  context: ServerContext,
  uploaderId: string,
  photo: EncodedPhoto,
): Promise<string> {
  const { db, clock } = context;
  const key = randomUUID();

  // The row is inserted first, so that the purge of unattached photos finds the files of an interrupted write.
  await db.insert(photos).values({
    key,
    uploaderId,
    bytes: photo.full.length,
    createdAt: clock.now(),
  });

  try {
    await writePhotoFiles(context, key, photo);
    await assertUploaderExists(db, uploaderId);
  } catch (error) {
    await discardPhoto(context, key);
    throw error;
  }

  return key;
}
