import { expect, vi } from "vitest";
import { createJobRequest } from "../factories/jobs.ts";
import { POLL_OPTIONS } from "./retrying-client.ts";

export function getBody(response) {
  expect(response.ok, JSON.stringify(response.body)).toBe(true);
  return response.body;
}

export async function sendPost({ client }, user, path, body) {
  return getBody(await client.sendRequest(user, "POST", path, body));
}

export async function sendPut({ client }, user, path, body) {
  return getBody(await client.sendRequest(user, "PUT", path, body));
}

export async function fetchCurrentJob({ client, operator }, job) {
  return getBody(await client.sendRequest(operator, "GET", `/jobs/${job.id}`));
}

export function waitForJob(scenario, job, predicate) {
  return vi.waitUntil(async () => {
    const currentJob = await fetchCurrentJob(scenario, job);
    return predicate(currentJob) && currentJob;
  }, POLL_OPTIONS);
}

export function waitForAlerts(scenario, job) {
  return waitForJob(scenario, job, ({ isAlertPending }) => !isAlertPending);
}

export async function postAndAwaitAlerts(scenario, mode) {
  const { operator, recordWrite } = scenario;
  // Each mechanic has more concurrent jobs than the limit on AOG jobs.
  const request = createJobRequest({
    urgency: "today",
    ...(mode === "open" && { mode, budgetCents: null }),
  });

  const job = await sendPost(scenario, operator, "/jobs", request);
  recordWrite("jobs", { id: job.id, client_id: request.clientId });
  return waitForAlerts(scenario, job);
}
