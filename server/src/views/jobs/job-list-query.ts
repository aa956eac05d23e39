import { z } from "zod";
import { pageQuerySchema } from "../../db/pagination.ts";

export const jobListQuerySchema = pageQuerySchema.extend({
  group: z.enum(["active", "past"]).default("active"),
});

export type JobListQuery = z.output<typeof jobListQuerySchema>;
