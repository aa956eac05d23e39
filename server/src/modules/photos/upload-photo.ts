import type { Actor } from "../../actor.ts";
import type { ServerContext } from "../../context.ts";
import { encodePhoto } from "./encode-photo.ts";
import { isFileRefusal } from "./photo-errors.ts";
import type { UploadedPhoto } from "./schemas.ts";
import { storePhoto } from "./store-photo.ts";
import { runInUploadSlot } from "./upload-slots.ts";

/** Calls `readFile` only when the uploader has quota left and a slot is free. */
export async function uploadPhoto(
  context: ServerContext,
  uploader: Actor,
  readFile: () => Promise<Buffer>,
): Promise<UploadedPhoto> {
  await context.rateLimiter.consumeQuota("photosPerUser", uploader.id);

  try {
    const photo = await runInUploadSlot(uploader.id, async () =>
      encodePhoto(await readFile()),
    );
    return { key: await storePhoto(context, uploader.id, photo) };
  } catch (error) {
    // The app repeats an upload that was interrupted or could not be stored, which must not spend the quota.
    if (!isFileRefusal(error)) {
      await context.rateLimiter.restoreQuota("photosPerUser", uploader.id);
    }
    throw error;
  }
}
