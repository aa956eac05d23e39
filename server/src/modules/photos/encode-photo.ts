import pLimit from "p-limit";
import sharp from "sharp";
import type { EncodedPhoto } from "../../domain/photos/photo-size.ts";
import { LIMITS } from "../../limits.ts";
import { createTooLargeError, createUnsupportedError } from "./photo-errors.ts";

const THUMBNAIL_EDGE_PIXELS = 480;

/** The app uploads smaller photos than this. */
const LARGE_IMAGE_PIXELS = 4_000_000;

// Decoding a large image takes seconds and up to 8 bytes a pixel, so small images have their own queue.
// Together they leave two of libuv's four threads free for reading photo files.
const largeImageLimit = pLimit(1);
const smallImageLimit = pLimit(1);

// sharp's default also refuses a file for a warning, such as a header fault that browsers ignore.
const DECODER_OPTIONS = { failOn: "error", limitInputPixels: false } as const;

// libvips selects a loader from the content and would also parse SVG, TIFF and more. The block is process-wide.
sharp.block({ operation: ["VipsForeignLoad"] });
sharp.unblock({
  operation: [
    "VipsForeignLoadJpeg",
    "VipsForeignLoadPng",
    "VipsForeignLoadWebp",
  ],
});

// No input is decoded twice, so the operation cache would only retain memory.
sharp.cache(false);

/** sharp reports an unknown format and damaged data alike, with no error code. */
async function runDecoder<Result>(
  decodeImage: () => Promise<Result>,
): Promise<Result> {
  try {
    return await decodeImage();
  } catch (error) {
    throw createUnsupportedError(error);
  }
}

/** Re-encoding drops all metadata, GPS tags included. */
function encodeJpeg(image: Buffer, maxEdgePixels: number): Promise<Buffer> {
  return sharp(image, DECODER_OPTIONS)
    .autoOrient()
    .resize(maxEdgePixels, maxEdgePixels, {
      fit: "inside",
      withoutEnlargement: true,
    })
    .flatten({ background: "white" })
    .jpeg()
    .toBuffer();
}

function assertSizeAllowed(width: number, height: number): void {
  if (width * height > LIMITS.maxPhotoPixels) {
    throw createTooLargeError(
      `${LIMITS.maxPhotoPixels / 1_000_000} megapixels`,
    );
  }

  // The decoder buffers hundreds of whole rows, so its memory use grows with the width.
  if (Math.max(width, height) > LIMITS.maxUploadEdgePixels) {
    throw createTooLargeError(
      `${LIMITS.maxUploadEdgePixels.toLocaleString("en-US")} pixels a side`,
    );
  }
}

async function encodeSizes(upload: Buffer): Promise<EncodedPhoto> {
  const full = await runDecoder(() =>
    encodeJpeg(upload, LIMITS.maxPhotoEdgePixels),
  );
  return { full, thumbnail: await encodeJpeg(full, THUMBNAIL_EDGE_PIXELS) };
}

export async function encodePhoto(upload: Buffer): Promise<EncodedPhoto> {
  // This reads the header only, so an oversized image is refused before any pixel is decoded.
  const { width, height } = await runDecoder(() =>
    sharp(upload, DECODER_OPTIONS).metadata(),
  );
  assertSizeAllowed(width, height);

  const limit =
    width * height > LARGE_IMAGE_PIXELS ? largeImageLimit : smallImageLimit;
  return limit(() => encodeSizes(upload));
}
