import { z } from "zod";
import { qualification } from "../../db/schema/mechanics.ts";

export const qualificationSchema = z
  .enum(qualification.enumValues)
  .meta({ id: "Qualification" });

/** Sorted and free of duplicates, so equal selections compare equal. */
export const qualificationListSchema = z
  .array(qualificationSchema)
  .overwrite((values) => [...new Set(values)].sort());
