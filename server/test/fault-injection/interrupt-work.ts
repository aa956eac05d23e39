import { randomUUID } from "node:crypto";
import { createArrivalTime } from "../factories/quotes.ts";
import { fetchCurrentJob, getBody, sendPost, sendPut } from "./job-requests.ts";

export async function changeArrival(scenario, job, mechanic) {
  const { operator, recordWrite } = scenario;
  const etaAt = createArrivalTime(200);

  await sendPut(scenario, mechanic, `/jobs/${job.id}/arrival`, { etaAt });

  recordWrite("jobs", { id: job.id, eta_at: new Date(etaAt) });
  recordWrite("notifications", {
    job_id: job.id,
    user_id: operator.id,
    type: "arrival_changed",
  });
}

export async function pauseAndResume(scenario, job, mechanic) {
  const { client, recordWrite } = scenario;
  const path = `/jobs/${job.id}/pause`;
  const returnAt = createArrivalTime(12 * 60);

  await sendPut(scenario, mechanic, path, { returnAt });
  recordWrite("job_events", {
    job_id: job.id,
    payload: { type: "paused", returnAt },
  });

  getBody(await client.sendRequest(mechanic, "DELETE", path));
  recordWrite("jobs", { id: job.id, paused_at: null, visit_count: 2 });
}

/** For a job that was marked done with the outcome `could_not_reach`. */
export async function approveCalloutReduction(scenario, job, calloutCents) {
  const { operator, recordWrite } = scenario;
  const { pendingChangeRequestId: id } = await fetchCurrentJob(scenario, job);

  await sendPost(scenario, operator, `/change-requests/${id}/approve`);

  recordWrite("change_requests", { id, status: "approved" });
  recordWrite("payments", {
    job_id: job.id,
    status: "captured",
    // A budget job has no call-out, so the reduction lowers its budget, which is billed as labor.
    labour_cents: job.mode === "budget" ? calloutCents : 0,
    callout_cents: job.mode === "budget" ? 0 : calloutCents,
    parts_cents: 0,
  });
}

/** The operator reports a problem, both sides add to the report, and the dispatcher resolves it. */
export async function discussReport(scenario, job) {
  const { dispatcher, operator, recordWrite } = scenario;

  const { id } = await sendPost(
    scenario,
    operator,
    `/jobs/${job.id}/incident-reports`,
    {
      clientId: randomUUID(),
      description: "A cowling screw is missing.",
    },
  );

  for (const author of [dispatcher, operator]) {
    const reply = { clientId: randomUUID(), text: "Which cowling?" };
    await sendPost(scenario, author, `/incident-reports/${id}/replies`, reply);
    recordWrite("incident_replies", { report_id: id, author_id: author.id });
  }

  const note = "The mechanic has fitted a new screw.";
  await sendPost(
    scenario,
    dispatcher,
    `/dispatch/incident-reports/${id}/resolve`,
    { note },
  );
  recordWrite("incident_reports", { job_id: job.id, resolution_note: note });
}
