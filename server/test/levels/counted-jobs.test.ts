import { expect, it } from "vitest";
import { advanceJob } from "../factories/jobs.ts";
import { payJob, refundJob, refundPart } from "../factories/payments.ts";
import { createHiredJob } from "../factories/quotes.ts";
import {
  createReviewedJob,
  fetchMechanicStatistics,
  postReview,
} from "../factories/reviews.ts";
import { getSuccessBody } from "../support/clients.ts";

const COUNTED = { completedJobs: 1, ratingCount: 1, ratingAvg: 5 };
const NOT_COUNTED = { completedJobs: 0, ratingCount: 0, ratingAvg: null };

/** One hour at $60, with $200 of parts. */
async function createReviewedQuotedJob(calloutCents) {
  const hiredJob = await createHiredJob({
    quoteValues: { hours: 1, rateCents: 6_000, calloutCents },
  });
  const paidJob = await payJob(await advanceJob(hiredJob, "done"));
  await getSuccessBody(postReview(paidJob));
  return paidJob;
}

it("counts a job and its review when labor and call-out reach $100", async () => {
  const { mechanic } = await createReviewedQuotedJob(4_000);

  expect(await fetchMechanicStatistics(mechanic)).toMatchObject(COUNTED);
});

it("counts neither at $99.99, whatever the parts cost", async () => {
  const { mechanic } = await createReviewedQuotedJob(3_999);

  expect(await fetchMechanicStatistics(mechanic)).toMatchObject(NOT_COUNTED);
});

it("keeps counting a job that is partly refunded", async () => {
  const { job, mechanic } = await createReviewedJob();

  await refundPart(job, 79_999);

  expect(await fetchMechanicStatistics(mechanic)).toMatchObject(COUNTED);
});

it("stops counting a job that is refunded in full", async () => {
  const { job, mechanic } = await createReviewedJob();

  await refundJob(job);

  expect(await fetchMechanicStatistics(mechanic)).toMatchObject(NOT_COUNTED);
});
