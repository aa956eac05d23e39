import { randomUUID } from "node:crypto";
import { open, readFile, rm, writeFile } from "node:fs/promises";
import { join } from "node:path";
import type { ServerContext } from "../../context.ts";
import {
  photoSizeSchema,
  type EncodedPhoto,
  type PhotoSize,
} from "../../domain/photos/photo-size.ts";
import { ApiError } from "../../errors.ts";

const FILE_MODE = 0o640;

/** About the size of a stored photo. */
const PROBE_CONTENT = Buffer.alloc(512 * 1024);

function getPhotoPath(
  photoDirectory: string,
  key: string,
  size: PhotoSize,
): string {
  return join(photoDirectory, `${key}.${size}.jpg`);
}

/** A new or deleted file survives a power loss only after its directory is flushed too. */
async function flushDirectory(directory: string): Promise<void> {
  const handle = await open(directory);
  try {
    await handle.sync();
  } finally {
    await handle.close();
  }
}

/** Turns a failure, such as a full or read-only volume, into a 503. */
async function runWrite(
  { logger }: ServerContext,
  writeFiles: () => Promise<void>,
): Promise<void> {
  try {
    await writeFiles();
  } catch (error) {
    logger.error({ error }, "writing to PHOTO_DIRECTORY failed");
    throw new ApiError({
      status: 503,
      code: "photo_storage_unavailable",
      title: "Rampside cannot save photos right now. Try again later.",
    });
  }
}

/** Resolves when every size is on stable storage. */
export function writePhotoFiles(
  context: ServerContext,
  key: string,
  photo: EncodedPhoto,
): Promise<void> {
  const { photoDirectory } = context.config;

  return runWrite(context, async () => {
    for (const size of photoSizeSchema.options) {
      await writeFile(getPhotoPath(photoDirectory, key, size), photo[size], {
        mode: FILE_MODE,
        flush: true,
      });
    }
    await flushDirectory(photoDirectory);
  });
}

/** Writes and deletes a file, and throws as `writePhotoFiles` would. */
export function assertPhotoDirectoryWritable(
  context: ServerContext,
): Promise<void> {
  const path = join(context.config.photoDirectory, `${randomUUID()}.probe`);

  return runWrite(context, () =>
    writeFile(path, PROBE_CONTENT).finally(() => rm(path, { force: true })),
  );
}

export function readPhotoFile(
  photoDirectory: string,
  key: string,
  size: PhotoSize,
): Promise<Buffer> {
  return readFile(getPhotoPath(photoDirectory, key, size));
}

/** Skips a file that does not exist, but throws if the directory does not. */
export async function deletePhotoFiles(
  photoDirectory: string,
  photoKeys: string[],
): Promise<void> {
  const paths = photoKeys.flatMap((key) =>
    photoSizeSchema.options.map((size) =>
      getPhotoPath(photoDirectory, key, size),
    ),
  );
  for (const path of paths) {
    await rm(path, { force: true });
  }
  await flushDirectory(photoDirectory);
}
