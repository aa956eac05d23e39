import { z } from "zod";
import { LIMITS } from "../../../api/generated/limits";
import {
  createHoursSchema,
  createMoneySchema,
  createTextSchema,
} from "../../../components/form/field-schemas";
import { parseBlankAsZero } from "../common/parse-blank-as-zero";

export const changeAmountsSchema = z
  .object({
    addHours: parseBlankAsZero(createHoursSchema(LIMITS.addedHours)),
    addPartsCents: parseBlankAsZero(createMoneySchema(LIMITS.partsCents)),
  })
  .refine(({ addHours, addPartsCents }) => addHours > 0 || addPartsCents > 0, {
    path: ["addHours"],
    error: "Add hours or parts",
  });

export const changeRequestSchema = z.object({
  amounts: changeAmountsSchema,
  reason: createTextSchema(LIMITS.noteLength, "Tell the operator what changed"),
});
