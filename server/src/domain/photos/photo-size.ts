import { z } from "zod";

export const photoSizeSchema = z.enum(["full", "thumbnail"]);

export type PhotoSize = z.output<typeof photoSizeSchema>;

/** The JPEG of each size. */
export type EncodedPhoto = Record<PhotoSize, Buffer>;
