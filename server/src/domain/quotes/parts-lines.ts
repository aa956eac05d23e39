import { z } from "zod";
import {
  createCentsSchema,
  createLineSchema,
} from "../../http/field-schemas.ts";
import { LIMITS } from "../../limits.ts";
import { formatCentsCompact } from "../../utils/format.ts";
import { sumPartsCents } from "./quote-terms.ts";

export const partsAmountSchema = z.object({
  amountCents: createCentsSchema(LIMITS.partsCents),
});

export const partsLineSchema = z
  .object({
    description: createLineSchema(
      LIMITS.partDescriptionLength,
      "Name the part",
    ),
    ...partsAmountSchema.shape,
  })
  .meta({ id: "PartsLine" });

export function createPartsLinesSchema<
  Line extends z.ZodType<{ amountCents: number }>,
>(lineSchema: Line): z.ZodDefault<z.ZodArray<Line>> {
  return z
    .array(lineSchema)
    .max(
      LIMITS.maxPartsLineCount,
      `Add at most ${LIMITS.maxPartsLineCount} parts`,
    )
    .refine(
      (lines) => sumPartsCents(lines) <= LIMITS.partsCents.max,
      `Parts can total at most ${formatCentsCompact(LIMITS.partsCents.max)}`,
    )
    .default([]);
}
