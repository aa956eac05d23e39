import { getSuccessBody } from "../support/clients.ts";
import { createDoneJob, createWorkingJob } from "./jobs.ts";
import { uploadPhoto } from "./photos.ts";
import { createArrivalTime } from "./quotes.ts";

/** The mechanic returns in 12 hours, unless `values` say otherwise. */
export function putPause(mechanic, job, values) {
  return mechanic.client
    .put(`/jobs/${job.id}/pause`)
    .send({ returnAt: createArrivalTime(12 * 60), ...values });
}

export function deletePause(mechanic, job) {
  return mechanic.client.delete(`/jobs/${job.id}/pause`);
}

export function putLogbookPhoto(mechanic, job, photoKey) {
  return mechanic.client
    .put(`/jobs/${job.id}/logbook-photo`)
    .send({ photoKey });
}

export async function createPausedJob({ pauseValues, ...values } = {}) {
  const { job, operator, mechanic } = await createWorkingJob(values);
  const pausedJob = await getSuccessBody(putPause(mechanic, job, pauseValues));

  return { job: pausedJob, operator, mechanic };
}

/** A done job, and the `photoKey` of a photo that its mechanic has uploaded. */
export async function createLogbookUpload(values) {
  const doneJob = await createDoneJob(values);
  return { ...doneJob, photoKey: await uploadPhoto(doneJob.mechanic) };
}
