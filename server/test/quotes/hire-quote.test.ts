import { describe, expect, it } from "vitest";
import { DAY_MS } from "../../src/utils/time.ts";
import { fetchJob } from "../factories/jobs.ts";
import {
  createCompetingQuote,
  createHiredJob,
  createQuotedJob,
  hireQuote,
  listQuotes,
  offerQuote,
} from "../factories/quotes.ts";
import {
  createApprovedMechanic,
  createOperator,
  listNotifications,
  updateMechanicProfile,
} from "../factories/users.ts";
import { clock } from "../support/test-server.ts";

describe("POST /quotes/{id}/hire", () => {
  it("promises a future arrival when the quoted one has passed", async () => {
    const { job, operator, quote } = await createQuotedJob();
    clock.setTime(new Date(quote.etaAt));

    await hireQuote(operator, quote);

    const { etaAt } = await fetchJob(operator, job);
    expect(Date.parse(etaAt)).toBeGreaterThan(clock.now().getTime());
  });

  it("matches the job on the quote's terms", async () => {
    const { operator, mechanic, quote } = await createQuotedJob();

    const job = await hireQuote(operator, quote);

    expect(job).toMatchObject({
      status: "matched",
      mechanicId: mechanic.id,
      acceptedQuoteId: quote.id,
      etaAt: quote.etaAt,
      price: { totalCents: 65_000 },
    });
  });

  it("marks the quote hired and the other lost", async () => {
    const { job, operator, quote } = await createQuotedJob();
    await createCompetingQuote(job);

    await hireQuote(operator, quote);

    expect(await listQuotes(operator, job)).toMatchObject([
      { id: quote.id, status: "hired" },
      { status: "lost" },
    ]);
  });

  it("notifies the hired mechanic", async () => {
    const { operator, mechanic, quote } = await createQuotedJob();

    await hireQuote(operator, quote);

    expect(await listNotifications(mechanic, "job_matched")).toHaveLength(1);
  });

  it("notifies a mechanic whose quote is lost", async () => {
    const { job, operator, quote } = await createQuotedJob();
    const competitor = await createCompetingQuote(job);

    await hireQuote(operator, quote);

    expect(
      await listNotifications(competitor.mechanic, "quote_lost"),
    ).toHaveLength(1);
  });

  it("takes the fee rate from the mechanic's level at the hire", async () => {
    const { job, operator, mechanic, quote } = await createQuotedJob();
    await updateMechanicProfile(mechanic, { level: "top_rated" });

    await hireQuote(operator, quote);

    expect((await fetchJob(mechanic, job)).price.feePercent).toBe(12);
  });

  it("changes nothing when repeated", async () => {
    const { job, operator, quote } = await createHiredJob();

    expect(await hireQuote(operator, quote)).toEqual(job);
  });

  it("rejects a quote that has been revised", async () => {
    const { job, operator, mechanic, quote } = await createQuotedJob();
    await offerQuote(mechanic, job, { hours: 9 });

    const response = await operator.client.post(`/quotes/${quote.id}/hire`);

    expect(response.body).toMatchObject({
      status: 409,
      code: "quote_withdrawn",
    });
  });

  it("rejects a mechanic who has lost a required qualification", async () => {
    const qualifications = ["drug_testing_program"];
    const mechanic = await createApprovedMechanic({
      approvedQualifications: qualifications,
    });
    const { operator, quote } = await createQuotedJob({
      mechanic,
      requiredQualifications: qualifications,
    });
    await updateMechanicProfile(mechanic, { approvedQualifications: [] });

    const response = await operator.client.post(`/quotes/${quote.id}/hire`);

    expect(response.body).toMatchObject({
      status: 409,
      code: "mechanic_unavailable",
    });
  });

  it("rejects a job 24 hours after posting", async () => {
    const { operator, quote } = await createQuotedJob();
    clock.advanceTime(DAY_MS);

    const response = await operator.client.post(`/quotes/${quote.id}/hire`);

    expect(response.body).toMatchObject({ status: 409, code: "job_expired" });
  });

  it("responds to another operator with 404", async () => {
    const { quote } = await createQuotedJob();
    const otherOperator = await createOperator();

    const response = await otherOperator.client.post(
      `/quotes/${quote.id}/hire`,
    );

    expect(response.status).toBe(404);
  });

  it("hires only one of two quotes hired simultaneously", async () => {
    const { job, operator, quote } = await createQuotedJob();
    const competitor = await createCompetingQuote(job);

    const responses = await Promise.all(
      [quote, competitor.quote].map(({ id }) =>
        operator.client.post(`/quotes/${id}/hire`),
      ),
    );

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
  });

  it("has one winner when it races a withdrawal", { repeats: 4 }, async () => {
    const { job, operator, mechanic, quote } = await createQuotedJob();

    const [hire, withdrawal] = await Promise.all([
      operator.client.post(`/quotes/${quote.id}/hire`),
      mechanic.client.post(`/quotes/${quote.id}/withdraw`),
    ]);

    const { status: jobStatus } = await fetchJob(operator, job);
    expect([hire.status, withdrawal.status, jobStatus]).toBeOneOf([
      [200, 409, "matched"],
      [409, 200, "posted"],
    ]);
  });
});
