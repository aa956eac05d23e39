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

export function postReviewReport(user, job) {
  return user.client
    .post(`/jobs/${job.id}/review/reports`)
    .send({ reason: "This is about another mechanic." });
}

/** A 1-star `createReviewedJob` whose mechanic has reported the review. */
export async function createReportedReview() {
  const reviewedJob = await createReviewedJob({
    stars: 1,
    text: "Never came.",
  });
  await getSuccessBody(postReviewReport(reviewedJob.mechanic, reviewedJob.job));

  return reviewedJob;
}
