import { getSuccessBody } from "../support/clients.ts";
import { createEnRouteJob } from "./jobs.ts";

export const KAPA_POSITION = { lat: 39.5701, lng: -104.849 };

export function setLocationSharing(mechanic, job, enabled) {
  return mechanic.client
    .put(`/jobs/${job.id}/location-sharing`)
    .send({ enabled });
}

export function putLocation(mechanic, job, values = {}) {
  return mechanic.client
    .put(`/jobs/${job.id}/location`)
    .send({ ...KAPA_POSITION, ...values });
}

/** An en_route job with sharing on and no position yet. */
export async function createJobWithLocationSharing() {
  const { job, operator, mechanic } = await createEnRouteJob();
  return {
    job: await getSuccessBody(setLocationSharing(mechanic, job, true)),
    operator,
    mechanic,
  };
}
