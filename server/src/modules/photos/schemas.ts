import { z } from "zod";
import { photoSizeSchema } from "../../domain/photos/photo-size.ts";
import { idSchema } from "../../http/field-schemas.ts";

export const uploadedPhotoSchema = z
  .object({ key: z.string() })
  .meta({ id: "UploadedPhoto" });

export type UploadedPhoto = z.output<typeof uploadedPhotoSchema>;

export const photoParamsSchema = z.object({ key: idSchema });

export const photoQuerySchema = z.object({
  size: photoSizeSchema.default("full"),
});
