import { getSuccessBody } from "../support/clients.ts";
import { createPaidJob } from "./payments.ts";

export function postReview({ job, operator }, values) {
  return operator.client
    .post(`/jobs/${job.id}/review`)
    .send({ stars: 5, ...values });
}

/** `createPaidJob` with its `review`. */
export async function createReviewedJob({
  stars = 5,
  text,
  ...jobValues
} = {}) {
  const paidJob = await createPaidJob(jobValues);
  const review = await getSuccessBody(postReview(paidJob, { stars, text }));

  return { ...paidJob, review };
}

/** The mechanic's level, completed jobs and rating. */
export async function fetchMechanicStatistics(mechanic) {
  const { profile } = await getSuccessBody(
    mechanic.client.get(`/mechanics/${mechanic.id}`),
  );
  return profile;
}
