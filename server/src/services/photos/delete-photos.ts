import type { SQL } from "drizzle-orm";
import type { Database } from "../../db/database.ts";
import { enqueueTasks } from "../../queue/enqueue-tasks.ts";
import { photos } from "../../db/schema/photos.ts";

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
    await enqueueTasks(db, "delete_photo_files", [
      { photoKeys: deletedPhotos.map((photo) => photo.key) },
    ]);
  }
}
