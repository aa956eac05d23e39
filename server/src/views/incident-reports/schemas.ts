import { z } from "zod";
import { createPageSchema } from "../../db/pagination.ts";
import { clientIdSchema, createTextSchema } from "../../http/field-schemas.ts";
import { LIMITS } from "../../limits.ts";

export const incidentReportSchema = z
  .object({
    id: z.string(),
    jobId: z.string(),
    reporterId: z.string(),
    reporterName: z.string(),
    description: z
      .string()
      .nullable()
      .describe(
        "Null, as is resolutionNote, after the reporter has deleted their account",
      ),
    resolutionNote: z.string().nullable(),
    createdAt: z.date(),
    resolvedAt: z.date().nullable(),
  })
  .meta({ id: "IncidentReport" });

export const incidentReportPageSchema = createPageSchema(
  "IncidentReportPage",
  incidentReportSchema,
);

export const reportIncidentSchema = z
  .object({
    clientId: clientIdSchema,
    description: createTextSchema(LIMITS.noteLength, "Tell us what went wrong"),
  })
  .meta({ id: "ReportIncidentRequest" });

export const resolveIncidentReportSchema = z
  .object({
    note: createTextSchema(
      LIMITS.noteLength,
      "Write a note for the person who reported this",
    ),
  })
  .meta({ id: "ResolveIncidentReportRequest" });

export type IncidentReport = z.output<typeof incidentReportSchema>;
export type ReportIncidentInput = z.output<typeof reportIncidentSchema>;
