import type { UseFormReturn } from "react-hook-form";
import { z } from "zod";
import type { BillLine, Price } from "../../../api/generated";
import { LIMITS } from "../../../api/generated/limits";
import {
  createHoursSchema,
  createMoneySchema,
  createTextSchema,
} from "../../../components/form/field-schemas";
import { formatCents, formatCentsCompact } from "../../../utils/money";
import { parseBlankAsZero } from "../common/parse-blank-as-zero";

/** Amounts are typed without a sign, which `direction` gives them. */
export interface AmountValues {
  direction: "add" | "reduce";
  hours: string;
  calloutCents: string;
  lines: BillLine[];
}

export interface ChangeAmounts {
  addHours: number;
  addCalloutCents: number;
  partsLines: BillLine[];
}

export interface ChangeRequestValues {
  amounts: AmountValues;
  reason: string;
  photoFileNames: string[];
}

type ParsedValues = Omit<ChangeRequestValues, "amounts"> & {
  amounts: ChangeAmounts;
};

export type ChangeRequestFormState = UseFormReturn<
  ChangeRequestValues,
  unknown,
  ParsedValues
>;

const typedAmountsSchema = z.object({
  direction: z.enum(["add", "reduce"]),
  hours: parseBlankAsZero(createHoursSchema(LIMITS.addedHours)),
  calloutCents: parseBlankAsZero(
    createMoneySchema({ min: 0, max: LIMITS.budgetCents.max }),
  ),
  lines: z.array(
    z.object({
      description: z.string(),
      partNumber: z.string().nullable(),
      amountCents: z.int(),
    }),
  ),
});

type TypedAmounts = z.output<typeof typedAmountsSchema>;
type Issue = [field: keyof AmountValues, message: string];

function sumLineCents(lines: BillLine[]): number {
  return lines.reduce((sum, line) => sum + line.amountCents, 0);
}

function findAdditionIssue({
  calloutCents,
  lines,
}: TypedAmounts): Issue | null {
  if (calloutCents > LIMITS.calloutCents.max) {
    return [
      "calloutCents",
      `Enter at most ${formatCentsCompact(LIMITS.calloutCents.max)}`,
    ];
  }

  return sumLineCents(lines) > LIMITS.partsCents.max
    ? [
        "lines",
        `Parts can total at most ${formatCentsCompact(LIMITS.partsCents.max)}`,
      ]
    : null;
}

/** The request can be queued offline, so the form cannot wait for the server's check. */
function findReductionIssue(
  { hours, calloutCents, lines }: TypedAmounts,
  price: Price,
): Issue | null {
  const isBudget = price.hours === null;
  const maxHours = price.hours === null ? 0 : price.hours;
  const maxCalloutCents =
    price.calloutCents + (isBudget ? price.labourCents : 0);
  const partsCents = sumLineCents(lines);

  if (hours > maxHours) {
    return ["hours", `The bill has only ${maxHours} h`];
  }
  if (calloutCents > maxCalloutCents) {
    return [
      "calloutCents",
      `The bill has only ${formatCents(maxCalloutCents)}`,
    ];
  }
  if (partsCents > price.partsCents) {
    return [
      "lines",
      `The bill has only ${formatCents(price.partsCents)} of parts`,
    ];
  }

  const isWholeBill =
    hours === maxHours &&
    calloutCents === maxCalloutCents &&
    partsCents === price.partsCents;
  return isWholeBill ? ["calloutCents", "The total must stay above $0"] : null;
}

function findIssue(amounts: TypedAmounts, price: Price): Issue | null {
  if (
    amounts.hours === 0 &&
    amounts.calloutCents === 0 &&
    amounts.lines.length === 0
  ) {
    return [
      price.hours === null ? "calloutCents" : "hours",
      "Enter an amount or add a line",
    ];
  }

  return amounts.direction === "add"
    ? findAdditionIssue(amounts)
    : findReductionIssue(amounts, price);
}

function applyDirection({
  direction,
  hours,
  calloutCents,
  lines,
}: TypedAmounts): ChangeAmounts {
  const applySign = (amount: number) =>
    direction === "add" ? amount : 0 - amount;

  return {
    addHours: applySign(hours),
    addCalloutCents: applySign(calloutCents),
    partsLines: lines.map((line) => ({
      ...line,
      amountCents: applySign(line.amountCents),
    })),
  };
}

export function createAmountsSchema(
  price: Price,
): z.ZodType<ChangeAmounts, AmountValues> {
  return typedAmountsSchema.transform((amounts, context) => {
    const issue = findIssue(amounts, price);
    if (issue) {
      const [field, message] = issue;
      context.addIssue({ code: "custom", path: [field], message });
      return z.NEVER;
    }

    return applyDirection(amounts);
  });
}

export function createChangeRequestSchema(
  price: Price,
): z.ZodType<ParsedValues, ChangeRequestValues> {
  return z.object({
    amounts: createAmountsSchema(price),
    reason: createTextSchema(
      LIMITS.noteLength,
      "Tell the operator what changed",
    ),
    photoFileNames: z.array(z.string()),
  });
}
