import type { Actor } from "../../actor.ts";
import type { ServerContext } from "../../context.ts";
import type { PhotoSize } from "../../domain/photos/photo-size.ts";
import { recordAuditEvent } from "../../services/audit/record-audit-event.ts";
import { readPhotoFile } from "../../services/photos/photo-files.ts";
import { getVisiblePhoto } from "../../views/photos/get-visible-photo.ts";

interface PhotoDownload {
  jpeg: Buffer;
  isCacheable: boolean;
}

export async function getPhoto(
  context: ServerContext,
  viewer: Actor,
  key: string,
  size: PhotoSize,
): Promise<PhotoDownload> {
  const { db, clock, config } = context;

  const photo = await getVisiblePhoto(context, viewer, key);

  if (photo.purpose === "identity" && viewer.role === "dispatcher") {
    await recordAuditEvent(
      { db, now: clock.now() },
      {
        dispatcherId: viewer.id,
        action: "view_id_image",
        mechanicId: photo.uploaderId,
      },
    );
  }

  return {
    jpeg: await readPhotoFile(config.photoDirectory, photo.key, size),
    // An unattached photo can still become an ID image.
    isCacheable: photo.purpose !== null && photo.purpose !== "identity",
  };
}
