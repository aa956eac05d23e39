import { open, readFile, rm, writeFile } from "node:fs/promises";
import { join } from "node:path";
import type { EncodedPhoto } from "../../modules/photos/encode-photo.ts";
import {
  photoSizeSchema,
  type PhotoSize,
} from "../../modules/photos/schemas.ts";

const FILE_MODE = 0o640;

function getPhotoPath(
  photoDirectory: string,
  key: string,
  size: PhotoSize,
): string {
  return join(photoDirectory, `${key}.${size}.jpg`);
}

/** A new file survives a power loss only after its directory entry is flushed too. */
async function flushDirectory(directory: string): Promise<void> {
  const handle = await open(directory);
  try {
    await handle.sync();
  } finally {
    await handle.close();
  }
}

/** Resolves when every size is on stable storage. */
export async function writePhotoFiles(
  photoDirectory: string,
  key: string,
  photo: EncodedPhoto,
): Promise<void> {
  await Promise.all(
    photoSizeSchema.options.map((size) =>
      writeFile(getPhotoPath(photoDirectory, key, size), photo[size], {
        mode: FILE_MODE,
        flush: true,
      }),
    ),
  );
  await flushDirectory(photoDirectory);
}

export function readPhotoFile(
  photoDirectory: string,
  key: string,
  size: PhotoSize,
): Promise<Buffer> {
  return readFile(getPhotoPath(photoDirectory, key, size));
}

/** Skips a file that does not exist. */
export async function deletePhotoFiles(
  photoDirectory: string,
  photoKeys: string[],
): Promise<void> {
  const paths = photoKeys.flatMap((key) =>
    photoSizeSchema.options.map((size) =>
      getPhotoPath(photoDirectory, key, size),
    ),
  );
  await Promise.all(paths.map((path) => rm(path, { force: true })));
}
