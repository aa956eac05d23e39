import { describe, expect, it } from "vitest";
import { DAY_MS } from "../../src/utils/time.ts";
import { postCancellation } from "../factories/jobs.ts";
import {
  createCompetingQuote,
  createJobWithWithdrawnQuote,
  createQuotedJob,
  hireQuote,
  offerQuote,
  withdrawQuote,
} from "../factories/quotes.ts";
import { createDispatcher, listNotifications } from "../factories/users.ts";
import { getSuccessBody } from "../support/clients.ts";
import { clock } from "../support/test-server.ts";

async function listOutcomes(mechanic) {
  const page = await getSuccessBody(
    mechanic.client.get("/mechanic/past-quotes"),
  );
  return page.items.map((quote) => quote.outcome);
}

describe("GET /mechanic/past-quotes", () => {
  it.each([
    ["withdrawn", ({ mechanic, quote }) => withdrawQuote(mechanic, quote)],
    [
      "other_mechanic_hired",
      async ({ job, operator }) =>
        hireQuote(operator, (await createCompetingQuote(job)).quote),
    ],
    ["job_cancelled", ({ job, operator }) => postCancellation(operator, job)],
    ["job_expired", () => clock.advanceTime(DAY_MS)],
  ])("lists a quote with the outcome %s", async (outcome, closeQuote) => {
    const quotedJob = await createQuotedJob();

    await closeQuote(quotedJob);

    expect(await listOutcomes(quotedJob.mechanic)).toEqual([outcome]);
  });

  it("omits an open quote and the one that it revised", async () => {
    const { job, mechanic } = await createQuotedJob();

    await offerQuote(mechanic, job, { hours: 4 });

    expect(await listOutcomes(mechanic)).toEqual([]);
  });
});

describe("the operator", () => {
  it("is told once who withdrew a quote", async () => {
    const { operator, mechanic, quote } = await createJobWithWithdrawnQuote();

    await withdrawQuote(mechanic, quote);

    expect(await listNotifications(operator, "quote_withdrawn")).toMatchObject([
      {
        body: expect.stringContaining(`${quote.mechanic.displayName} withdrew`),
      },
    ]);
  });

  it("is told when a suspension withdraws a quote", async () => {
    const { operator, mechanic } = await createQuotedJob();
    const dispatcher = await createDispatcher();

    await getSuccessBody(
      dispatcher.client
        .post(`/dispatch/mechanics/${mechanic.id}/suspend`)
        .send({ reason: "Certificate revoked." }),
    );

    expect(await listNotifications(operator, "quote_withdrawn")).toMatchObject([
      { body: expect.stringContaining("can no longer take jobs") },
    ]);
  });
});
