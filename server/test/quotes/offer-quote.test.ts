import { describe, expect, it } from "vitest";
import { DAY_MS } from "../../src/utils/time.ts";
import {
  createPostedBudgetJob,
  createPostedOpenJob,
} from "../factories/jobs.ts";
import {
  createArrivalTime,
  createCompetingQuote,
  createHiredJob,
  createQuotedJob,
  createQuoteRequest,
  listQuotes,
  offerQuote,
  postQuote,
} from "../factories/quotes.ts";
import {
  createApprovedMechanic,
  createMechanicWithStatus,
  listNotifications,
} from "../factories/users.ts";
import { connectSocket } from "../support/clients.ts";
import { clock } from "../support/test-server.ts";

function createPartsLines(lineCount, amountCents) {
  return Array(lineCount).fill({ description: "Brush", amountCents });
}

describe("POST /jobs/{id}/quotes", () => {
  it("offers the quote with its total and net", async () => {
    const { job } = await createPostedOpenJob();

    const response = await postQuote(await createApprovedMechanic(), job);

    expect(response.status).toBe(201);
    expect(response.body).toMatchObject({
      status: "offered",
      hours: 3,
      price: { totalCents: 65_000, mechanicNetCents: 58_250 },
    });
  });

  it("derives partsCents and partsNote from the lines", async () => {
    const partsLines = [
      { description: " Brush  set ", amountCents: 20_000 },
      { description: "Safety wire", amountCents: 450 },
    ];

    const { quote } = await createQuotedJob({ quoteValues: { partsLines } });

    expect(quote).toMatchObject({
      partsCents: 20_450,
      partsNote: "Brush set, Safety wire",
    });
  });

  it("prices 2.3 h at $125.25 without floating-point error", async () => {
    const { quote } = await createQuotedJob({
      quoteValues: { hours: 2.3, rateCents: 12_525 },
    });

    expect(quote.price.labourCents).toBe(28_808);
  });

  it("replaces the mechanic's earlier quote", async () => {
    const { job, operator, mechanic } = await createQuotedJob();

    const revision = await offerQuote(mechanic, job, { hours: 4 });

    expect(await listQuotes(operator, job)).toMatchObject([
      { id: revision.id, hours: 4 },
    ]);
  });

  it("stores one quote for two simultaneous copies of a request", async () => {
    const { job } = await createPostedOpenJob();
    const mechanic = await createApprovedMechanic();
    const request = createQuoteRequest();

    const [first, second] = await Promise.all([
      offerQuote(mechanic, job, request),
      offerQuote(mechanic, job, request),
    ]);

    expect(second).toEqual(first);
  });

  it("rejects a reused clientId with different content", async () => {
    const request = createQuoteRequest();
    const { job, mechanic } = await createQuotedJob({ quoteValues: request });

    const response = await postQuote(mechanic, job, { ...request, hours: 4 });

    expect(response.body).toMatchObject({
      status: 409,
      code: "client_id_reused",
    });
  });

  it("emits job:status to the operator", async () => {
    const { job, operator } = await createPostedOpenJob();
    const connection = await connectSocket(operator);

    await createCompetingQuote(job);

    expect(await connection.waitForEvent("job:status")).toMatchObject({
      jobId: job.id,
      status: "posted",
    });
  });

  it("notifies the operator of the first quote and of later ones with different types", async () => {
    const { job, operator } = await createQuotedJob();

    await createCompetingQuote(job, { hours: 2 });

    expect(await listNotifications(operator, "first_quote")).toMatchObject([
      { body: "Dana Ortiz quoted $650.00." },
    ]);
    expect(await listNotifications(operator, "new_quote")).toMatchObject([
      { body: "Sam Becker quoted $550.00." },
    ]);
  });

  it.each([
    ["hours", "Enter hours in tenths, such as 2.5", 2.25],
    ["hours", "Enter 0.1 to 200 hours", 0],
    ["hours", "Enter 0.1 to 200 hours", 200.1],
    ["rateCents", "Enter an amount from $1 to $1,000", 100_001],
    ["calloutCents", "Enter an amount from $0 to $10,000", -1],
    ["partsLines", "Add at most 20 parts", createPartsLines(21, 100)],
    [
      "partsLines",
      "Parts can total at most $250,000",
      createPartsLines(2, 12_500_001),
    ],
    ["etaAt", "Pick a time in the future", createArrivalTime(-1)],
    ["etaAt", "Pick a time within 30 days", createArrivalTime(31 * 24 * 60)],
    ["note", "Remove the unreadable character", "a\0b"],
  ])(
    "rejects invalid %s with the message %j",
    async (field, message, value) => {
      const { job } = await createPostedOpenJob();

      const response = await postQuote(await createApprovedMechanic(), job, {
        [field]: value,
      });

      expect(response.body).toMatchObject({
        status: 400,
        errors: [{ field, message }],
      });
    },
  );

  it.each(["pending", "rejected", "suspended"])(
    "responds to a %s mechanic with 404",
    async (status) => {
      const { job } = await createPostedOpenJob();

      const response = await postQuote(
        await createMechanicWithStatus(status),
        job,
      );

      expect(response.status).toBe(404);
    },
  );

  it.each([
    [404, "declaredQualifications"],
    [201, "approvedQualifications"],
  ])(
    "responds with %i when the required qualification is only in %s",
    async (expectedStatus, column) => {
      const requiredQualifications = ["inspection_authorization"];
      const { job } = await createPostedOpenJob({ requiredQualifications });
      const mechanic = await createApprovedMechanic({
        [column]: requiredQualifications,
      });

      const response = await postQuote(mechanic, job);

      expect(response.status).toBe(expectedStatus);
    },
  );

  it("rejects a budget job", async () => {
    const { job } = await createPostedBudgetJob();

    const response = await postQuote(await createApprovedMechanic(), job);

    expect(response.body).toMatchObject({
      status: 409,
      code: "wrong_hiring_mode",
    });
  });

  it("rejects a job that is taken", async () => {
    const { job } = await createHiredJob();

    const response = await postQuote(await createApprovedMechanic(), job);

    expect(response.body).toMatchObject({
      status: 409,
      code: "job_already_taken",
    });
  });

  it("rejects a job 24 hours after posting", async () => {
    const { job } = await createPostedOpenJob();
    clock.advanceTime(DAY_MS);

    const response = await postQuote(await createApprovedMechanic(), job);

    expect(response.body).toMatchObject({ status: 409, code: "job_expired" });
  });
});
