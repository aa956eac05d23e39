import { z } from "zod";
import { createPageSchema } from "../../db/pagination.ts";

const incidentReplySchema = z
  .object({
    id: z.string(),
    isFromDispatch: z.boolean().describe("False for the reporter's own"),
    text: z.string(),
    createdAt: z.date(),
  })
  .meta({ id: "IncidentReply" });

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
    replies: z.array(incidentReplySchema).describe("Oldest first"),
    resolutionNote: z.string().nullable(),
    createdAt: z.date(),
    resolvedAt: z.date().nullable(),
  })
  .meta({ id: "IncidentReport" });

export const incidentReportPageSchema = createPageSchema(
  "IncidentReportPage",
  incidentReportSchema,
);

export type IncidentReport = z.output<typeof incidentReportSchema>;
