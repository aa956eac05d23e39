import { beforeEach, expect, it } from "vitest";
import {
  createReportedReview,
  fetchMechanicStatistics,
  postReview,
  postReviewReport,
} from "../factories/reviews.ts";
import { createDispatcher, listNotifications } from "../factories/users.ts";
import { getSuccessBody } from "../support/clients.ts";

const reason = "The job's record shows that the work was done.";

let dispatcher;
beforeEach(async () => {
  dispatcher = await createDispatcher();
});

function postDecision(job, decision) {
  return dispatcher.client
    .post(`/dispatch/jobs/${job.id}/review-decision`)
    .send({ decision, reason });
}

async function listBoardJobs() {
  const { items } = await getSuccessBody(
    dispatcher.client.get("/dispatch/jobs"),
  );
  return items;
}

it("puts the job on the Board", async () => {
  const { job } = await createReportedReview();

  expect(await listBoardJobs()).toMatchObject([
    { id: job.id, attentionItems: [{ reason: "review_reported" }] },
  ]);
});

it("shows a dispatcher the review with one report from a repeated request", async () => {
  const { job, mechanic } = await createReportedReview();
  await postReviewReport(mechanic, job);

  const { reportedReview } = await getSuccessBody(
    dispatcher.client.get(`/dispatch/jobs/${job.id}`),
  );

  expect(reportedReview).toMatchObject({
    text: "Never came.",
    reports: [{ reporterName: "Dana Ortiz" }],
  });
});

it.each(["remove", "keep"])(
  "takes the job off the Board on %s",
  async (decision) => {
    const { job } = await createReportedReview();

    await postDecision(job, decision);

    expect(await listBoardJobs()).toEqual([]);
  },
);

it.each(["remove", "keep"])(
  "tells the reporter the reason once on a repeated %s",
  async (decision) => {
    const { job, mechanic } = await createReportedReview();

    await postDecision(job, decision);
    await getSuccessBody(postDecision(job, decision));

    expect(await listNotifications(mechanic, "review_decision")).toMatchObject([
      { body: reason },
    ]);
  },
);

it.each([
  ["remove", 0],
  ["keep", 1],
])(
  "after %s, the mechanic's list and rating have %i reviews",
  async (decision, expectedCount) => {
    const { job, mechanic } = await createReportedReview();

    await postDecision(job, decision);

    const { items } = await getSuccessBody(
      mechanic.client.get(`/mechanics/${mechanic.id}/reviews`),
    );
    expect(items).toHaveLength(expectedCount);
    expect(await fetchMechanicStatistics(mechanic)).toMatchObject({
      ratingCount: expectedCount,
    });
  },
);

it("refuses a new review in place of a removed one", async () => {
  const reviewedJob = await createReportedReview();
  await postDecision(reviewedJob.job, "remove");

  expect((await postReview(reviewedJob)).body.code).toBe("already_reviewed");
});

it("refuses the opposite of an earlier decision", async () => {
  const { job } = await createReportedReview();
  await postDecision(job, "keep");

  expect((await postDecision(job, "remove")).body.code).toBe("review_decided");
});

it("refuses the same user's report of a review that was kept", async () => {
  const { job, mechanic } = await createReportedReview();
  await postDecision(job, "keep");

  expect((await postReviewReport(mechanic, job)).body.code).toBe("review_kept");
});
