import { describe, expect, it } from "vitest";
import { createDoneJob, createMatchedBudgetJob } from "../factories/jobs.ts";
import { createPaidJob } from "../factories/payments.ts";
import {
  createReviewedJob,
  fetchMechanicStatistics,
} from "../factories/reviews.ts";
import {
  createApprovedMechanic,
  listNotifications,
} from "../factories/users.ts";

/** Nine paid jobs, five of them reviewed, for a rating of 4.8. */
async function createMechanicWithNineJobs() {
  const mechanic = await createApprovedMechanic({ onDuty: false });
  await Promise.all([
    ...[5, 5, 5, 5, 4].map((stars) =>
      createReviewedJob({ mechanic, stars, urgency: "today" }),
    ),
    ...Array.from({ length: 4 }, () =>
      createPaidJob({ mechanic, urgency: "today" }),
    ),
  ]);

  return mechanic;
}

describe("level changes", () => {
  it("promotes a mechanic whose tenth job gets five stars", async () => {
    const mechanic = await createMechanicWithNineJobs();

    await createReviewedJob({ mechanic, stars: 5 });

    expect(await fetchMechanicStatistics(mechanic)).toMatchObject({
      level: "top_rated",
      completedJobs: 10,
      ratingAvg: 4.83,
    });
  });

  it("charges 12% on the first job after promotion", async () => {
    const mechanic = await createMechanicWithNineJobs();
    await createPaidJob({ mechanic });

    const { job } = await createMatchedBudgetJob({ mechanic });

    expect(job.price).toMatchObject({
      feePercent: 12,
      mechanicNetCents: 70_400,
    });
  });

  it("demotes a mechanic whose rating falls below 4.7", async () => {
    const mechanic = await createMechanicWithNineJobs();
    await createPaidJob({ mechanic });

    await createReviewedJob({ mechanic, stars: 4 });

    expect(await fetchMechanicStatistics(mechanic)).toMatchObject({
      level: "certified",
      ratingAvg: 4.67,
    });
  });

  it("does not count a done job that is unpaid", async () => {
    const { mechanic } = await createDoneJob();

    await createPaidJob({ mechanic });

    expect(await fetchMechanicStatistics(mechanic)).toMatchObject({
      completedJobs: 1,
    });
  });

  it("promotes a mechanic whose average of 4.696 rounds to 4.7", async () => {
    const mechanic = await createApprovedMechanic({ onDuty: false });
    const ratings = [...Array(16).fill(5), ...Array(7).fill(4)];

    await Promise.all(
      ratings.map((stars) =>
        createReviewedJob({ mechanic, stars, urgency: "today" }),
      ),
    );

    expect(await fetchMechanicStatistics(mechanic)).toMatchObject({
      level: "top_rated",
      ratingAvg: 4.7,
    });
  });

  it("notifies the mechanic once for each change", async () => {
    const mechanic = await createMechanicWithNineJobs();

    await createReviewedJob({ mechanic, stars: 1 });

    expect(await listNotifications(mechanic, "level_change")).toMatchObject([
      {
        title: "You reached Top Rated",
        body: "Your fee on new jobs is 12%, and you are paid twice a week.",
      },
      {
        title: "Your level is now Certified",
        body: "Your fee on new jobs is 15%, and you are paid weekly.",
      },
    ]);
  });
});

describe("GET /mechanic/levels", () => {
  it("lists each level's terms, lowest first", async () => {
    const mechanic = await createApprovedMechanic();

    const response = await mechanic.client.get("/mechanic/levels");

    expect(response.body.items).toMatchObject([
      { level: "certified", feePercent: 15, payoutSchedule: "weekly" },
      { level: "top_rated", feePercent: 12, payoutSchedule: "twice_weekly" },
      { level: "elite", feePercent: 10, payoutSchedule: "daily" },
    ]);
  });
});
