import type { SQL } from "drizzle-orm";
import type { Database } from "../../db/database.ts";
import { enqueueTasks } from "../tasks/enqueue-tasks.ts";
import { photos } from "../../db/schema/photos.ts";

/** The queue's maximum. The backoff stops growing at six hours, so the attempts last for years. */
const MAX_DELETION_ATTEMPTS = 32_767;

/** The task is retried for as long as the photo directory refuses the deletion. */
export function enqueuePhotoFileDeletion(
  db: Database,
  photoKeys: string[],
): Promise<void> {
  return enqueueTasks(db, "delete_photo_files", [{ photoKeys }], {
    maxAttempts: MAX_DELETION_ATTEMPTS,
  });
}

/** Deletes the rows that match `condition`. A task deletes their files after the transaction of `db` commits. */
export async function deletePhotos(
  db: Database,
  condition: SQL,
): Promise<void> {
  const deletedPhotos = await db
    .delete(photos)
    .where(condition)
    .returning({ key: photos.key });

  if (deletedPhotos.length > 0) {
    await enqueuePhotoFileDeletion(
      db,
      deletedPhotos.map((photo) => photo.key),
    );
  }
}
