import { z } from "zod";
import {
  aircraftTypeSchema,
  tailNumberSchema,
} from "../../domain/jobs/schemas.ts";
import { qualificationListSchema } from "../../domain/mechanics/qualification-schemas.ts";

export const addAircraftSchema = z
  .object({
    tailNumber: tailNumberSchema,
    aircraftType: aircraftTypeSchema.default(null),
    requiredQualifications: qualificationListSchema.default([]),
  })
  .meta({ id: "AddAircraftRequest" });

export const updateAircraftSchema = z
  .object({
    tailNumber: tailNumberSchema.optional(),
    aircraftType: aircraftTypeSchema.optional(),
    requiredQualifications: qualificationListSchema.optional(),
  })
  .meta({ id: "UpdateAircraftRequest" });

export type AddAircraftInput = z.output<typeof addAircraftSchema>;
export type UpdateAircraftInput = z.output<typeof updateAircraftSchema>;
