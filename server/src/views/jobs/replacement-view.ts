import { alias } from "drizzle-orm/pg-core";
import { z } from "zod";
import { jobs } from "../../db/schema/jobs.ts";
import { users } from "../../db/schema/users.ts";
import { userRoleSchema } from "../../domain/users/schemas.ts";
import { packJoinedColumns } from "../packed-columns.ts";

export const previousJobs = alias(jobs, "previous_jobs");
export const formerMechanics = alias(users, "former_mechanics");

export const formerMechanicSelection = packJoinedColumns(previousJobs.id, {
  displayName: formerMechanics.displayName,
  cancelledBy: previousJobs.cancelledBy,
  cancelledAt: previousJobs.cancelledAt,
  cancelReason: previousJobs.cancelReason,
});

const formerMechanicSchema = z
  .object({
    displayName: z.string(),
    cancelledBy: userRoleSchema.or(z.null()),
    cancelledAt: z.date().nullable(),
    cancelReason: z.string().nullable(),
  })
  .meta({
    id: "FormerMechanic",
    description:
      "The mechanic of the previous job. The other fields are null unless that job was cancelled",
  });

/** The fields of `Job` that describe its replacement chain. */
export const replacementShape = {
  previousJobId: z
    .string()
    .nullable()
    .describe("The job that this one replaces"),
  nextJobId: z
    .string()
    .nullable()
    .describe("The job that replaces this one. Null for mechanics"),
  isSuperseded: z
    .boolean()
    .describe("The operator's lists show nextJobId in this job's place"),
  formerMechanic: formerMechanicSchema
    .or(z.null())
    .describe("Null for mechanics"),
  isMechanicUnavailable: z
    .boolean()
    .describe("The assigned mechanic is suspended and cannot see the job"),
};
