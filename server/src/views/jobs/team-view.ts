import { z } from "zod";
import type { Actor } from "../../actor.ts";
import { getRestrictedActions } from "../../domain/jobs/allowed-actions.ts";
import { jobActionSchema } from "../../domain/jobs/job-action.ts";
import type { JobState } from "../../domain/jobs/job-state.ts";

export const jobTeamSchema = z
  .object({
    postedById: z.string(),
    onSiteUserId: z.string().describe("The member at the aircraft"),
    restrictedActions: z
      .array(jobActionSchema)
      .describe(
        "Possible now, but not for the caller's team role. allowedActions omits them",
      ),
  })
  .meta({ id: "JobTeam" });

export function createJobTeamView(
  job: JobState,
  viewer: Actor,
  now: Date,
): z.output<typeof jobTeamSchema> | null {
  if (viewer.role !== "operator" || !job.hasTeam) {
    return null;
  }

  return {
    postedById: job.postedById,
    onSiteUserId: job.onSiteUserId,
    restrictedActions: getRestrictedActions(job, viewer, now),
  };
}
