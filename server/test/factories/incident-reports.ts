import { randomUUID } from "node:crypto";
import { getSuccessBody } from "../support/clients.ts";
import { createEnRouteJob } from "./jobs.ts";

export function postIncidentReport(reporter, job, values = {}) {
  return reporter.client.post(`/jobs/${job.id}/incident-reports`).send({
    clientId: randomUUID(),
    description: "The mechanic never arrived.",
    ...values,
  });
}

export function postResolution(
  dispatcher,
  report,
  note = "We have called the mechanic.",
) {
  return dispatcher.client
    .post(`/dispatch/incident-reports/${report.id}/resolve`)
    .send({ note });
}

/** An en_route job with the operator's unresolved `report`. */
export async function createReportedJob(values) {
  const enRouteJob = await createEnRouteJob(values);
  const report = await getSuccessBody(
    postIncidentReport(enRouteJob.operator, enRouteJob.job),
  );

  return { ...enRouteJob, report };
}

export function postReply(author, report, values = {}) {
  return author.client.post(`/incident-reports/${report.id}/replies`).send({
    clientId: randomUUID(),
    text: "Which FBO are you at?",
    ...values,
  });
}
