import { z } from "zod";
import type { Additions } from "../../domain/change-requests/change-amounts.ts";
import {
  convertHoursToTenths,
  createHoursSchema,
} from "../../domain/pricing/hours.ts";
import { sumAmountCents } from "../../domain/pricing/price-rows.ts";
import {
  createPartsLinesSchema,
  partsLineSchema,
} from "../../domain/quotes/parts-lines.ts";
import {
  allowBlank,
  clientIdSchema,
  createCentsSchema,
  createLineSchema,
  idSchema,
  reasonSchema,
} from "../../http/field-schemas.ts";
import { LIMITS, type Range } from "../../limits.ts";

function allowNegative({ max }: Range): Range {
  return { min: -max, max };
}

const changeLineSchema = z
  .object({
    description: partsLineSchema.shape.description,
    partNumber: allowBlank(createLineSchema(LIMITS.partNumberLength)).default(
      null,
    ),
    amountCents: createCentsSchema(allowNegative(LIMITS.partsCents)),
  })
  .meta({ id: "NewBillLine" });

// The optional fields have no default, which would change the requestHash of a stored request that is retried.
const amountsSchema = z.object({
  addHours: createHoursSchema(allowNegative(LIMITS.addedHours)).default(0),
  addPartsCents: createCentsSchema(allowNegative(LIMITS.partsCents))
    .default(0)
    .describe("An amount of parts with no lines. Not allowed with partsLines"),
  addCalloutCents: createCentsSchema({
    min: -LIMITS.budgetCents.max,
    max: LIMITS.calloutCents.max,
  })
    .optional()
    .describe("On a budget job, a negative amount reduces the budget"),
  partsLines: createPartsLinesSchema(changeLineSchema).optional(),
});

export type PreviewChangeInput = z.output<typeof amountsSchema>;

const requireSinglePartsField = z.refine<PreviewChangeInput>(
  ({ addPartsCents, partsLines = [] }) =>
    addPartsCents === 0 || partsLines.length === 0,
  {
    path: ["addPartsCents"],
    error: "Send either lines or one amount for parts",
  },
);

function hasAmount({
  addHours,
  addPartsCents,
  addCalloutCents = 0,
  partsLines = [],
}: PreviewChangeInput): boolean {
  const lineAmounts = partsLines.map((line) => line.amountCents);
  return [addHours, addPartsCents, addCalloutCents, ...lineAmounts].some(
    (amount) => amount !== 0,
  );
}

export const previewChangeSchema = amountsSchema
  .check(requireSinglePartsField)
  .meta({ id: "PreviewChangeRequest" });

export const requestChangeSchema = z
  .object({
    clientId: clientIdSchema,
    ...amountsSchema.shape,
    reason: reasonSchema,
    photoKeys: z
      .array(idSchema)
      .overwrite((keys) => [...new Set(keys)])
      .max(
        LIMITS.maxPhotosPerChangeRequest,
        `Add at most ${LIMITS.maxPhotosPerChangeRequest} photos`,
      )
      .optional(),
  })
  .check(requireSinglePartsField)
  .refine(hasAmount, { path: ["addHours"], error: "Add hours or parts" })
  .meta({ id: "NewChangeRequest" });

export type RequestChangeInput = z.output<typeof requestChangeSchema>;

export function getAdditions({
  addHours,
  addPartsCents,
  addCalloutCents = 0,
  partsLines = [],
}: PreviewChangeInput): Additions {
  return {
    addHoursTenths: convertHoursToTenths(addHours),
    addCalloutCents,
    addPartsCents: addPartsCents + sumAmountCents(partsLines),
    partsLines,
  };
}
