import { z } from "zod";
import {
  createCentsSchema,
  createLineSchema,
} from "../../http/field-schemas.ts";
import { LIMITS } from "../../limits.ts";
import { formatCentsCompact } from "../../utils/format.ts";
import { sumAmountCents } from "../pricing/price-rows.ts";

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
>(lineSchema: Line): z.ZodArray<Line> {
  return z
    .array(lineSchema)
    .max(
      LIMITS.maxPartsLineCount,
      `Add at most ${LIMITS.maxPartsLineCount} parts`,
    )
    .refine(
      (lines) => Math.abs(sumAmountCents(lines)) <= LIMITS.partsCents.max,
      `Parts can total at most ${formatCentsCompact(LIMITS.partsCents.max)}`,
    );
}
