import { describe, expect, it } from "vitest";
import { DAY_MS } from "../../src/utils/time.ts";
import {
  createArrivalTime,
  createCompetingQuote,
  createQuotedJob,
  hireQuote,
  listQuotes,
} from "../factories/quotes.ts";
import {
  createApprovedMechanic,
  createOperator,
  setMechanicStatus,
  updateMechanicProfile,
} from "../factories/users.ts";
import { clock } from "../support/test-server.ts";

/** The first quote is the cheaper one, and the competitor's arrives sooner. */
async function createJobWithTwoQuotes(values) {
  const quotedJob = await createQuotedJob(values);
  const competitor = await createCompetingQuote(quotedJob.job, {
    etaAt: createArrivalTime(20),
    hours: 5,
  });

  return { ...quotedJob, competitor };
}

describe("GET /jobs/{id}/quotes as the operator", () => {
  it("sorts quotes by arrival", async () => {
    const { job, operator, quote, competitor } = await createJobWithTwoQuotes();

    const quotes = await listQuotes(operator, job);

    expect(quotes).toMatchObject([
      { id: competitor.quote.id },
      { id: quote.id },
    ]);
  });

  it("shows the mechanic's level, rating and verification", async () => {
    const profile = { level: "elite", ratingAvg: 4.93, completedJobs: 58 };
    const { job, operator } = await createQuotedJob({
      mechanic: await createApprovedMechanic(profile),
    });

    const [quote] = await listQuotes(operator, job);

    expect(quote.mechanic.profile).toMatchObject({
      ...profile,
      isVerified: true,
    });
  });

  it("shows the discounted price without the fee or the net", async () => {
    const operator = await createOperator({ firstJobPaid: true });
    const { job } = await createQuotedJob({ operator });

    const [quote] = await listQuotes(operator, job);

    expect(quote.price).toEqual({
      hours: 3,
      rateCents: 10_000,
      labourCents: 30_000,
      calloutCents: 15_000,
      partsCents: 20_000,
      discountPercent: 5,
      discountCents: 2_250,
      totalCents: 62_750,
      rows: ["labour", "callout", "parts", "discount"].map((type) =>
        expect.objectContaining({ type }),
      ),
    });
  });

  it("tags the soonest and the lowest quote across pages", async () => {
    const { job, operator } = await createJobWithTwoQuotes();
    const path = `/jobs/${job.id}/quotes?limit=1`;

    const firstPage = await operator.client.get(path);
    const secondPage = await operator.client.get(
      `${path}&cursor=${firstPage.body.nextCursor}`,
    );

    expect(firstPage.body.items).toMatchObject([
      { isSoonest: true, isLowest: false },
    ]);
    expect(secondPage.body.items).toMatchObject([
      { isSoonest: false, isLowest: true },
    ]);
  });

  it("moves the soonest tag off a quote whose arrival time has passed", async () => {
    const { job, operator } = await createJobWithTwoQuotes();
    const [firstQuote] = await listQuotes(operator, job);

    clock.setTime(new Date(firstQuote.etaAt));

    expect(await listQuotes(operator, job)).toMatchObject([
      { isSoonest: false },
      { isSoonest: true },
    ]);
  });

  it("does not tag a job's only quote", async () => {
    const { job, operator } = await createQuotedJob();

    const quotes = await listQuotes(operator, job);

    expect(quotes).toMatchObject([{ isSoonest: false, isLowest: false }]);
  });

  it("marks a quote as not hireable once its mechanic is out of range", async () => {
    const { job, operator, mechanic } = await createJobWithTwoQuotes();

    await updateMechanicProfile(mechanic, { radiusNm: 10 });

    expect(await listQuotes(operator, job)).toMatchObject([
      { isHireable: true },
      { isHireable: false },
    ]);
  });

  it("shows a quote as lost before the expiry task has run", async () => {
    const { job, operator } = await createQuotedJob();

    clock.advanceTime(DAY_MS);

    expect(await listQuotes(operator, job)).toMatchObject([{ status: "lost" }]);
  });

  it("responds to another operator with 404", async () => {
    const { job } = await createQuotedJob();
    const otherOperator = await createOperator();

    const response = await otherOperator.client.get(`/jobs/${job.id}/quotes`);

    expect(response.status).toBe(404);
  });
});

describe("GET /jobs/{id}/quotes as a mechanic", () => {
  it("reveals nothing about competing quotes", async () => {
    const { job, mechanic, quote } = await createJobWithTwoQuotes();

    const quotes = await listQuotes(mechanic, job);

    expect(quotes).toEqual([{ ...quote, isSoonest: false, isLowest: false }]);
  });

  it("prices a lost quote at the mechanic's own fee rate", async () => {
    const mechanic = await createApprovedMechanic({ level: "elite" });
    const { job, operator, competitor } = await createJobWithTwoQuotes({
      mechanic,
    });

    await hireQuote(operator, competitor.quote);

    expect(await listQuotes(mechanic, job)).toMatchObject([
      { status: "lost", price: { feePercent: 10 } },
    ]);
  });

  it("responds with 404 after suspension", async () => {
    const { job, mechanic } = await createQuotedJob();
    await setMechanicStatus(mechanic, "suspended");

    const response = await mechanic.client.get(`/jobs/${job.id}/quotes`);

    expect(response.status).toBe(404);
  });
});
