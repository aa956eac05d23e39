import type { Database } from "../../db/database.ts";
import type { Actor } from "../../actor.ts";
import { getChangeRequestRow } from "../../services/change-requests/lock-change-request.ts";
import { getJobWithRates } from "../../services/pricing/get-job-with-rates.ts";
import { createChangeRequestView } from "./change-request-view.ts";
import type { ChangeRequest } from "./schemas.ts";

/** Throws 404 unless `viewer` may see the request's job. */
export async function getChangeRequest(
  db: Database,
  viewer: Actor,
  changeRequestId: string,
): Promise<ChangeRequest> {
  const row = await getChangeRequestRow(db, changeRequestId);
  const jobWithRates = await getJobWithRates(db, row.jobId, viewer);

  return createChangeRequestView(row, jobWithRates, viewer.role);
}
