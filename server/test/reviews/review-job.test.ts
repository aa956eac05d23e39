import { describe, expect, it } from "vitest";
import { createDoneJob } from "../factories/jobs.ts";
import { createPaidJob } from "../factories/payments.ts";
import {
  createReviewedJob,
  fetchMechanicStatistics,
  postReview,
} from "../factories/reviews.ts";
import { createOperator, listNotifications } from "../factories/users.ts";

describe("POST /jobs/{id}/review", () => {
  it("stores the stars and the text as typed", async () => {
    const review = { stars: 4, text: "<b>Cảm ơn</b> Nguyễn '; --\n=1+1 👍" };

    const response = await postReview(await createPaidJob(), review);

    expect(response.status).toBe(201);
    expect(response.body).toMatchObject(review);
  });

  it("rounds the mechanic's average to two decimals", async () => {
    const { mechanic } = await createReviewedJob({ stars: 5 });
    await createReviewedJob({ mechanic, stars: 5 });

    await createReviewedJob({ mechanic, stars: 4 });

    expect(await fetchMechanicStatistics(mechanic)).toMatchObject({
      ratingAvg: 4.67,
      ratingCount: 3,
    });
  });

  it("counts both of two simultaneous reviews of one mechanic", async () => {
    const firstJob = await createPaidJob();
    const secondJob = await createPaidJob({ mechanic: firstJob.mechanic });

    await Promise.all([
      postReview(firstJob, { stars: 5 }),
      postReview(secondJob, { stars: 2 }),
    ]);

    expect(await fetchMechanicStatistics(firstJob.mechanic)).toMatchObject({
      ratingAvg: 3.5,
      ratingCount: 2,
    });
  });

  it("notifies the mechanic", async () => {
    const { mechanic } = await createReviewedJob({ text: "Fast and tidy." });

    expect(await listNotifications(mechanic, "review")).toMatchObject([
      {
        title: "5-star review: N123AB at KDEN",
        body: "Front Range Charter: Fast and tidy.",
      },
    ]);
  });

  it("returns the first review when it is repeated", async () => {
    const reviewedJob = await createReviewedJob({ stars: 5 });

    const response = await postReview(reviewedJob, { stars: 5 });

    expect(response.body).toEqual(reviewedJob.review);
  });

  it("rejects a different second review", async () => {
    const reviewedJob = await createReviewedJob({ stars: 5 });

    const response = await postReview(reviewedJob, { stars: 1 });

    expect(response.body).toMatchObject({
      status: 409,
      code: "already_reviewed",
    });
  });

  it("rejects an unpaid job", async () => {
    const response = await postReview(await createDoneJob());

    expect(response.body).toMatchObject({ status: 409, code: "job_not_paid" });
  });

  it.each([0, 6, 4.5])("rejects %d stars", async (stars) => {
    const response = await postReview(await createPaidJob(), { stars });

    expect(response.body.errors).toEqual([
      { field: "stars", message: "Pick 1 to 5 stars" },
    ]);
  });

  it("responds to another operator with 404", async () => {
    const { job } = await createPaidJob();

    const response = await postReview({
      job,
      operator: await createOperator(),
    });

    expect(response.status).toBe(404);
  });
});
