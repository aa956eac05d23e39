import { eq } from "drizzle-orm";
import { describe, expect, it } from "vitest";
import { jobs } from "../../src/db/schema/jobs.ts";
import { proposeArrival } from "../../src/domain/jobs/arrival.ts";
import { promptOverdueArrivals } from "../../src/modules/jobs/prompt-overdue-arrivals.ts";
import { MINUTE_MS } from "../../src/utils/time.ts";
import {
  createMatchedBudgetJob,
  createPostedBudgetJob,
  createWorkingJob,
  fetchJob,
  postAcceptance,
} from "../factories/jobs.ts";
import { createArrivalTime } from "../factories/quotes.ts";
import { putArrival } from "../factories/replacements.ts";
import {
  createApprovedMechanic,
  createDispatcher,
  listNotifications,
} from "../factories/users.ts";
import { getSuccessBody } from "../support/clients.ts";
import { clock, context } from "../support/test-server.ts";

function setMinutesPastArrival(job, minutes) {
  clock.setTime(new Date(Date.parse(job.etaAt) + minutes * MINUTE_MS));
}

async function getFirstArrival(job) {
  const [row] = await context.db.select().from(jobs).where(eq(jobs.id, job.id));
  return row.firstEtaAt.toISOString();
}

it.each([
  ["the drive time", null, "2027-01-11T10:55:00Z"],
  ["a later due time", "2027-01-12T08:00:00Z", "2027-01-12T08:00:00Z"],
  [
    "the drive time if the due time is earlier",
    "2027-01-11T10:00:00Z",
    "2027-01-11T10:55:00Z",
  ],
])("proposes an arrival from %s", (_source, dueAt, expectedEtaAt) => {
  const job = { dueAt: dueAt && new Date(dueAt) };

  const etaAt = proposeArrival(job, 33, new Date("2027-01-11T09:41:00Z"));

  expect(etaAt).toEqual(new Date(expectedEtaAt));
});

describe("accepting", () => {
  it("promises the proposed arrival", async () => {
    clock.setTime(new Date("2027-01-11T09:41:00Z"));
    const { job } = await createPostedBudgetJob();
    const mechanic = await createApprovedMechanic();
    const { proposedEtaAt } = await fetchJob(mechanic, job);

    const { etaAt } = await getSuccessBody(postAcceptance(mechanic, job));

    expect(etaAt).toEqual(expect.any(String));
    expect(etaAt).toBe(proposedEtaAt);
  });

  it("promises the mechanic's own time", async () => {
    const { job } = await createPostedBudgetJob();
    const mechanic = await createApprovedMechanic();
    const etaAt = createArrivalTime(200);

    const response = await postAcceptance(mechanic, job).send({ etaAt });

    expect(response.body.etaAt).toBe(etaAt);
  });

  it("with a past time is a 400 that leaves the job posted", async () => {
    const { job, operator } = await createPostedBudgetJob();
    const mechanic = await createApprovedMechanic();

    const response = await postAcceptance(mechanic, job).send({
      etaAt: createArrivalTime(-5),
    });

    expect(response.status).toBe(400);
    expect((await fetchJob(operator, job)).status).toBe("posted");
  });
});

describe("changing the arrival", () => {
  it("tells the operator once, however often it is sent", async () => {
    const { job, operator, mechanic } = await createMatchedBudgetJob();
    const etaAt = createArrivalTime(200);

    await getSuccessBody(putArrival(mechanic, job, etaAt));
    await getSuccessBody(putArrival(mechanic, job, etaAt));

    expect((await fetchJob(operator, job)).etaAt).toBe(etaAt);
    expect(await listNotifications(operator, "arrival_changed")).toHaveLength(
      1,
    );
  });

  it("keeps the first promise", async () => {
    const { job, mechanic } = await createMatchedBudgetJob();

    await getSuccessBody(putArrival(mechanic, job, createArrivalTime(200)));

    expect(await getFirstArrival(job)).toBe(job.etaAt);
  });

  it("makes the first promise of a job that has none", async () => {
    const { job, mechanic } = await createMatchedBudgetJob();
    await context.db
      .update(jobs)
      .set({ etaAt: null, firstEtaAt: null })
      .where(eq(jobs.id, job.id));
    const etaAt = createArrivalTime(200);

    await getSuccessBody(putArrival(mechanic, job, etaAt));

    expect(await getFirstArrival(job)).toBe(etaAt);
  });

  it("is refused once work has started", async () => {
    const { job, mechanic } = await createWorkingJob();

    const response = await putArrival(mechanic, job, createArrivalTime(200));

    expect(response.body.code).toBe("job_working");
  });
});

describe("an overdue arrival", () => {
  it.each([
    [14, 0],
    [15, 1],
  ])(
    "by %i minutes puts %i jobs on the Board",
    async (minutes, expectedCount) => {
      const { job } = await createMatchedBudgetJob();
      const dispatcher = await createDispatcher();

      setMinutesPastArrival(job, minutes);

      const board = await getSuccessBody(
        dispatcher.client.get("/dispatch/jobs"),
      );
      expect(board.items).toHaveLength(expectedCount);
    },
  );

  it("prompts the mechanic once", async () => {
    const { job, mechanic } = await createMatchedBudgetJob();
    setMinutesPastArrival(job, 15);

    await Promise.all([
      promptOverdueArrivals(context),
      promptOverdueArrivals(context),
    ]);

    expect(await listNotifications(mechanic, "arrival_overdue")).toHaveLength(
      1,
    );
  });

  it("prompts the mechanic again when the new time is overdue too", async () => {
    const { job, mechanic } = await createMatchedBudgetJob();
    setMinutesPastArrival(job, 15);
    await promptOverdueArrivals(context);
    const updatedJob = await getSuccessBody(
      putArrival(mechanic, job, createArrivalTime(30)),
    );
    setMinutesPastArrival(updatedJob, 15);

    await promptOverdueArrivals(context);

    expect(await listNotifications(mechanic, "arrival_overdue")).toHaveLength(
      2,
    );
  });
});
