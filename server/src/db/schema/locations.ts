import { doublePrecision, pgTable, uuid } from "drizzle-orm/pg-core";
import { createTimestampColumn } from "../columns.ts";
import { jobs } from "./jobs.ts";

/** A row exists while the job's mechanic shares their location. It holds the latest position only. */
export const jobLocations = pgTable("job_locations", {
  jobId: uuid()
    .primaryKey()
    .references(() => jobs.id),
  lat: doublePrecision(),
  lng: doublePrecision(),
  recordedAt: createTimestampColumn(),
});

export type JobLocationRow = typeof jobLocations.$inferSelect;
