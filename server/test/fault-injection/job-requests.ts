import { expect, vi } from "vitest";
import { POLL_OPTIONS } from "./retrying-client.ts";

export function getBody(response) {
  expect(response.ok, JSON.stringify(response.body)).toBe(true);
  return response.body;
}

export async function sendPost({ client }, user, path, body) {
  return getBody(await client.sendRequest(user, "POST", path, body));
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
