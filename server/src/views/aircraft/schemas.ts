import { z } from "zod";
import { createPageSchema } from "../../db/pagination.ts";
import { qualificationSchema } from "../../domain/mechanics/qualification-schemas.ts";

export const aircraftSchema = z
  .object({
    id: z.string(),
    tailNumber: z.string(),
    aircraftType: z.string().nullable(),
    requiredQualifications: z
      .array(qualificationSchema)
      .describe("What a new job for this aircraft starts with"),
    lastUsedAt: z
      .date()
      .describe("When it was added, or when its latest job was posted"),
    jobCount: z
      .int()
      .describe("The operator's jobs with this tail number, in any status"),
    spentCents: z
      .int()
      .describe("Total of the captured, unrefunded payments for those jobs"),
  })
  .meta({ id: "Aircraft" });

export const aircraftPageSchema = createPageSchema(
  "AircraftPage",
  aircraftSchema,
);

export type Aircraft = z.output<typeof aircraftSchema>;
