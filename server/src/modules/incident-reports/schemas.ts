import { z } from "zod";
import { clientIdSchema, createTextSchema } from "../../http/field-schemas.ts";
import { LIMITS } from "../../limits.ts";

export const reportIncidentSchema = z
  .object({
    clientId: clientIdSchema,
    description: createTextSchema(LIMITS.noteLength, "Tell us what went wrong"),
  })
  .meta({ id: "ReportIncidentRequest" });

export const incidentReplySchema = z
  .object({
    clientId: clientIdSchema,
    text: createTextSchema(LIMITS.noteLength, "Write a reply"),
  })
  .meta({ id: "IncidentReplyRequest" });

export const resolveIncidentReportSchema = z
  .object({
    note: createTextSchema(
      LIMITS.noteLength,
      "Write a note for the person who reported this",
    ),
  })
  .meta({ id: "ResolveIncidentReportRequest" });

export type IncidentReplyInput = z.output<typeof incidentReplySchema>;
export type ReportIncidentInput = z.output<typeof reportIncidentSchema>;
