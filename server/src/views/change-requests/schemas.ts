import { z } from "zod";
import { createPageSchema } from "../../db/pagination.ts";
import { changeRequestStatus } from "../../db/schema/change-requests.ts";
import { priceChangeSchema } from "../pricing/price-change-view.ts";

export const changeRequestSchema = z
  .object({
    id: z.string(),
    jobId: z.string(),
    clientId: z.string(),
    status: z.enum(changeRequestStatus.enumValues).meta({
      id: "ChangeRequestStatus",
      description: "A request lapses if its job is cancelled or closed first",
    }),
    addHours: z.number(),
    addCalloutCents: z.int(),
    addPartsCents: z.int().describe("Includes partsLines"),
    partsLines: z.array(
      z
        .object({
          description: z.string(),
          partNumber: z.string().nullable(),
          amountCents: z.int(),
        })
        .meta({ id: "BillLine" }),
    ),
    reason: z.string(),
    photoKeys: z.array(z.string()),
    priceChange: priceChangeSchema,
    createdAt: z.date(),
    decidedAt: z.date().nullable(),
  })
  .meta({ id: "ChangeRequest" });

export const changeRequestPageSchema = createPageSchema(
  "ChangeRequestPage",
  changeRequestSchema,
);

export type ChangeRequest = z.output<typeof changeRequestSchema>;
