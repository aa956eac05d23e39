import { z } from "zod";
import { reasonSchema } from "../../../http/field-schemas.ts";
import { qualificationListSchema } from "../../../domain/mechanics/qualification-schemas.ts";

const applicationVersionSchema = z
  .int()
  .optional()
  .describe(
    "The version that the dispatcher reviewed. 409 application_changed if it is not the current one",
  );

export const approveMechanicSchema = z
  .object({
    applicationVersion: applicationVersionSchema,
    qualifications: qualificationListSchema
      .optional()
      .describe(
        "The pending qualifications to approve. The others are refused; a refused renewal keeps its current approval. Defaults to all",
      ),
  })
  .meta({ id: "ApproveMechanicRequest" });

export const rejectMechanicSchema = z
  .object({
    reason: reasonSchema,
    applicationVersion: applicationVersionSchema,
  })
  .meta({ id: "RejectMechanicRequest" });

export type ApproveMechanicInput = z.output<typeof approveMechanicSchema>;
export type RejectMechanicInput = z.output<typeof rejectMechanicSchema>;
