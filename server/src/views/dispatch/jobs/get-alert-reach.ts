import type { ServerContext } from "../../../context.ts";
import {
  getUnreachedReason,
  type UnreachedReason,
} from "../../../domain/jobs/candidates.ts";
import { findCurrentRound } from "../../../services/alerts/find-current-round.ts";
import { getJobState } from "../../../services/jobs/get-job-state.ts";
import { listCandidates } from "./list-candidates.ts";

interface AlertReach {
  mechanicCount: number;
  unreachedReason: UnreachedReason | null;
}

/** How many mechanics the job's current alert round reaches, or why it reaches none. */
export async function getAlertReach(
  { db, clock }: ServerContext,
  jobId: string,
): Promise<AlertReach> {
  const { alertRound } = await getJobState(db, jobId);
  const round = await findCurrentRound(db, {
    jobId,
    alertRound,
    now: clock.now(),
  });
  if (round && round.mechanicIds.length > 0) {
    return { mechanicCount: round.mechanicIds.length, unreachedReason: null };
  }

  const { items } = await listCandidates(db, jobId);
  return { mechanicCount: 0, unreachedReason: getUnreachedReason(items) };
}
