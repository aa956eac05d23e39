import type { Database } from "../../db/database.ts";
import type { MechanicProfileRow } from "../../db/schema/mechanics.ts";
import { ID_IMAGE_FIELDS } from "../../domain/mechanics/identity-fields.ts";
import { createFieldError } from "../../errors.ts";
import { attachPhotos } from "../../services/photos/attach-photos.ts";

type IdImageKeys = Pick<MechanicProfileRow, "idDocKey" | "selfieKey">;

export function assertDistinctIdImages({
  idDocKey,
  selfieKey,
}: IdImageKeys): void {
  if (idDocKey === selfieKey) {
    throw createFieldError(
      "selfieKey",
      "Use a different photo for your selfie",
    );
  }
}

export async function attachIdImages(
  db: Database,
  uploaderId: string,
  photoKeys: Partial<IdImageKeys>,
): Promise<void> {
  for (const field of ID_IMAGE_FIELDS) {
    const key = photoKeys[field];
    if (key !== undefined) {
      await attachPhotos(db, {
        uploaderId,
        photoKeys: [key],
        purpose: "identity",
        field,
      });
    }
  }
}
