import { describe, expect, it } from "vitest";
import { DAY_MS } from "../../src/utils/time.ts";
import { createHiredJob, createQuotedJob } from "../factories/quotes.ts";
import { createApprovedMechanic } from "../factories/users.ts";
import { clock } from "../support/test-server.ts";

describe("GET /mechanic/quotes", () => {
  it("lists the mechanic's own quotes with their jobs, newest first", async () => {
    const { mechanic } = await createQuotedJob({ tailNumber: "N1AA" });
    await createQuotedJob({ mechanic, tailNumber: "N2BB" });
    await createQuotedJob({ tailNumber: "N3CC" });

    const response = await mechanic.client.get("/mechanic/quotes");

    expect(response.body.items).toMatchObject([
      { job: { tailNumber: "N2BB", airport: { displayCode: "KDEN" } } },
      { job: { tailNumber: "N1AA" } },
    ]);
  });

  it("omits the job's access note and phone number", async () => {
    const { mechanic } = await createQuotedJob({
      accessNote: "Hangar 3",
      contactPhone: "3035550142",
    });

    const response = await mechanic.client.get("/mechanic/quotes");

    expect(response.body.items).toHaveLength(1);
    expect(response.text).not.toMatch(/Hangar 3|3035550142/);
  });

  it("omits a hired quote", async () => {
    const { mechanic } = await createHiredJob();

    const response = await mechanic.client.get("/mechanic/quotes");

    expect(response.body.items).toEqual([]);
  });

  it("omits a quote whose job has expired", async () => {
    const { mechanic } = await createQuotedJob();
    clock.advanceTime(DAY_MS);

    const response = await mechanic.client.get("/mechanic/quotes");

    expect(response.body.items).toEqual([]);
  });
});

describe("GET /mechanic/quote-defaults", () => {
  it("returns the latest quote's rate and call-out", async () => {
    const quoteValues = { rateCents: 12_000, calloutCents: 0 };
    const { mechanic } = await createQuotedJob();
    await createQuotedJob({ mechanic, quoteValues });

    const response = await mechanic.client.get("/mechanic/quote-defaults");

    expect(response.body).toEqual(quoteValues);
  });

  it("returns nulls before the first quote", async () => {
    const mechanic = await createApprovedMechanic();

    const response = await mechanic.client.get("/mechanic/quote-defaults");

    expect(response.body).toEqual({ rateCents: null, calloutCents: null });
  });
});
