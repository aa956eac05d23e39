import { and, eq, inArray, isNull, or, sql, type SQL } from "drizzle-orm";
import type { Database } from "../../db/database.ts";
import { createFieldError } from "../../errors.ts";
import { jobs } from "../../db/schema/jobs.ts";
import { photos, type PhotoPurpose } from "../../db/schema/photos.ts";

interface PhotoAttachment {
  uploaderId: string;
  /**
   * Also allows the photos of this account's jobs, so that a member can repost a teammate's job.
   * Attach before storing the keys on a job, which would make every key pass.
   */
  accountId?: string;
  photoKeys: string[];
  purpose: PhotoPurpose;
  /** The request field that a 400 names. */
  field: string;
}

/** The first condition selects the partial index. */
function isOnAccountJob(accountId: string): SQL {
  return sql`exists (
    select from ${jobs}
    where ${jobs.photoKeys} <> '{}' and ${jobs.photoKeys} @> array[${photos.key}] and ${jobs.operatorId} = ${accountId}
  )`;
}

/** Refuses a key that is unknown, belongs to another user, or is attached for another purpose. */
export async function attachPhotos(
  db: Database,
  { uploaderId, accountId, photoKeys, purpose, field }: PhotoAttachment,
): Promise<void> {
  if (photoKeys.length === 0) {
    return;
  }

  const attachedPhotos = await db
    .update(photos)
    .set({ purpose })
    .where(
      and(
        inArray(photos.key, photoKeys),
        or(
          eq(photos.uploaderId, uploaderId),
          accountId ? isOnAccountJob(accountId) : undefined,
        ),
        or(isNull(photos.purpose), eq(photos.purpose, purpose)),
      ),
    )
    .returning({ key: photos.key });

  if (attachedPhotos.length !== new Set(photoKeys).size) {
    throw createFieldError(
      field,
      "A photo is no longer available. Add it again.",
    );
  }
}
