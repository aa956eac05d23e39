import type { ServerContext } from "../../context.ts";
import type { TaskPayloads } from "../../queue/task-payloads.ts";
import { getEffectiveStatus } from "../jobs/lifecycle.ts";
import { getJobRow } from "../jobs/queries.ts";
import { findOnDutyMechanicIds } from "../mechanics/eligibility.ts";
import { alertMechanics } from "./alert-mechanics.ts";

export async function sendJobAlerts(
  context: ServerContext,
  { jobId, alertRound }: TaskPayloads["send_job_alerts"],
): Promise<void> {
  const job = await getJobRow(context.db, jobId);
  if (
    getEffectiveStatus(job, context.clock.now()) !== "posted" ||
    job.alertRound !== alertRound
  ) {
    return;
  }

  const mechanicIds = await findOnDutyMechanicIds(context.db, {
    lat: job.airportLat,
    lng: job.airportLng,
    requiredQualifications: job.requiredQualifications,
  });
  await alertMechanics(context, job, mechanicIds);
}
