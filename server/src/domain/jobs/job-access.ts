import type { JobRow } from "../../db/schema/jobs.ts";
import type { MechanicStatus } from "../../db/schema/mechanics.ts";
import type { Actor } from "../../actor.ts";

/** `mechanicStatus` is that of the job's mechanic, who loses access while not approved. */
export function isJobParty(
  job: Pick<JobRow, "operatorId" | "mechanicId">,
  mechanicStatus: MechanicStatus | null,
  actor: Actor,
): boolean {
  return (
    job.operatorId === actor.id ||
    (job.mechanicId === actor.id && mechanicStatus === "approved")
  );
}
