import { and, eq, inArray, isNull, or } from "drizzle-orm";
import type { Database } from "../../db/database.ts";
import { createFieldError } from "../../errors.ts";
import { photos, type PhotoPurpose } from "../../db/schema/photos.ts";

interface PhotoAttachment {
  uploaderId: string;
  photoKeys: string[];
  purpose: PhotoPurpose;
  /** The request field that a 400 names. */
  field: string;
}

/** Refuses a key that is unknown, belongs to another user, or is attached for another purpose. */
export async function attachPhotos(
  db: Database,
  { uploaderId, photoKeys, purpose, field }: PhotoAttachment,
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
        eq(photos.uploaderId, uploaderId),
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
