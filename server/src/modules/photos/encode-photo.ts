import sharp from "sharp";
import { ApiError } from "../../errors.ts";
import { LIMITS } from "../../limits.ts";
import type { PhotoSize } from "./schemas.ts";

const THUMBNAIL_EDGE_PIXELS = 480;

export type EncodedPhoto = Record<PhotoSize, Buffer>;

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
    throw new ApiError({
      status: 415,
      code: "unsupported_photo",
      title: "This photo could not be read. Use a JPEG, PNG or WebP image.",
      message: `image decoding failed: ${String(error)}`,
    });
  }
}

/** Re-encoding drops all metadata, GPS tags included. */
function encodeJpeg(image: Buffer, maxEdgePixels: number): Promise<Buffer> {
  return sharp(image)
    .autoOrient()
    .resize(maxEdgePixels, maxEdgePixels, {
      fit: "inside",
      withoutEnlargement: true,
    })
    .flatten({ background: "white" })
    .jpeg()
    .toBuffer();
}

export function createTooLargeError(limitText: string): ApiError {
  return new ApiError({
    status: 413,
    code: "photo_too_large",
    title: `Use a photo of at most ${limitText}`,
  });
}

export async function encodePhoto(upload: Buffer): Promise<EncodedPhoto> {
  // This reads the header only, so an oversized image is refused before any pixel is decoded.
  const { width, height } = await runDecoder(() =>
    sharp(upload, { limitInputPixels: false }).metadata(),
  );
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

  const full = await runDecoder(() =>
    encodeJpeg(upload, LIMITS.maxPhotoEdgePixels),
  );
  return { full, thumbnail: await encodeJpeg(full, THUMBNAIL_EDGE_PIXELS) };
}
