import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import { LIMITS } from "../api/generated/limits";

const JPEG_QUALITY = 0.8;

/** Always re-encodes, because a picker can label HEIC bytes as JPEG. Resolves to a URI in the cache directory. */
export async function compressPhoto(uri: string): Promise<string> {
  const maxEdge = LIMITS.maxPhotoEdgePixels;
  const context = ImageManipulator.manipulate(uri);

  try {
    // The picker's own dimensions can be zero, or ignore the EXIF rotation.
    const original = await context.renderAsync();
    const { width, height } = original;
    if (Math.max(width, height) > maxEdge) {
      context.resize(width > height ? { width: maxEdge } : { height: maxEdge });
    }

    const resized = await context.renderAsync();
    const result = await resized.saveAsync({
      format: SaveFormat.JPEG,
      compress: JPEG_QUALITY,
    });

    original.release();
    resized.release();
    return result.uri;
  } finally {
    context.release();
  }
}
