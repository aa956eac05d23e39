import type { Actor } from "../../actor.ts";
import type { JobState } from "./job-state.ts";

export type ParticipationFields = Pick<
  JobState,
  "operatorId" | "mechanicId" | "hasMechanicAccess"
>;

export interface JobParticipants {
  /** Every member of this operator account participates. */
  accountId: string;
  /** Null before the match, and while the assigned mechanic is not approved. */
  mechanicId: string | null;
}

/** The one definition of who takes part in a job. Access, socket events and notifications follow from it. */
export function getJobParticipants(job: ParticipationFields): JobParticipants {
  return {
    accountId: job.operatorId,
    mechanicId: job.hasMechanicAccess ? job.mechanicId : null,
  };
}

export function isJobParticipant(
  job: ParticipationFields,
  actor: Actor,
): boolean {
  const { accountId, mechanicId } = getJobParticipants(job);
  return actor.accountId === accountId || actor.id === mechanicId;
}
