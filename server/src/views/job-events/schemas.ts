import { z } from "zod";

const activityItemSchema = z
  .object({
    id: z.int(),
    type: z.string().describe("Such as matched or paid. Types can be added"),
    occurredAt: z.date(),
    text: z.string().describe("What happened, worded for the caller"),
    note: z.string().nullable().describe("A reason that the actor gave"),
  })
  .meta({ id: "ActivityItem" });

export const activitySchema = z
  .object({ items: z.array(activityItemSchema).describe("Newest first") })
  .meta({ id: "Activity" });

export type Activity = z.output<typeof activitySchema>;
export type ActivityItem = z.output<typeof activityItemSchema>;
