import { and, inArray, isNull, lte } from "drizzle-orm";
import type { ServerContext } from "../../context.ts";
import { runInTransaction } from "../../db/transaction.ts";
import { addMilliseconds, DAY_MS } from "../../utils/time.ts";
import { deletePhotos } from "../../services/photos/delete-photos.ts";
import { photos } from "../../db/schema/photos.ts";

const UNATTACHED_PHOTO_LIFETIME_MS = 7 * DAY_MS;
const MAX_PHOTOS_PER_RUN = 1_000;

export function purgeUnattachedPhotos(context: ServerContext): Promise<void> {
  return runInTransaction(context, ({ db, now }) => {
    // The lock skips a photo that a concurrent transaction is attaching.
    const expiredKeys = db
      .select({ key: photos.key })
      .from(photos)
      .where(
        and(
          isNull(photos.purpose),
          lte(
            photos.createdAt,
            addMilliseconds(now, -UNATTACHED_PHOTO_LIFETIME_MS),
          ),
        ),
      )
      .limit(MAX_PHOTOS_PER_RUN)
      .for("update", { skipLocked: true });

    return deletePhotos(db, inArray(photos.key, expiredKeys));
  });
}
