import { describe, expect, it } from "vitest";
import { addMilliseconds, DAY_MS } from "../../src/utils/time.ts";
import { postJob } from "../factories/jobs.ts";
import { createOperator } from "../factories/users.ts";
import { clock } from "../support/test-server.ts";

describe("accepted input", () => {
  it.each([
    ["tailNumber", " n123ab ", "N123AB"],
    ["tailNumber", "N 123AB", "N123AB"],
    ["tailNumber", "c–gabc", "C-GABC"],
    ["tailNumber", "2-ABCD", "2-ABCD"],
    ["tailNumber", "Ｎ１２３ＡＢ", "N123AB"],
    ["airportIcao", "kden ", "KDEN"],
    ["airportIcao", "KPBI", "KDJT"],
    ["aircraftType", " King  Air\nB200 ", "King Air B200"],
    ["aircraftType", "", null],
    ["accessNote", "", null],
    ["contactPhone", "+1 (303) 555-0142", "+13035550142"],
    ["contactPhone", "", null],
    ["budgetCents", 100_00, 100_00],
    ["budgetCents", 50_000_00, 50_000_00],
  ])("stores %s %j as %j", async (field, value, expectedValue) => {
    const response = await postJob(await createOperator(), { [field]: value });

    expect(response.body).toMatchObject({ [field]: expectedValue });
  });

  it.each([
    ["markup", "<b>Flat tire</b> on the left main"],
    ["SQL", "Flat tire'; -- drop table jobs"],
    ["a formula", "=1+1 quarts of oil lost"],
    ["diacritics", "Nguyễn reported a flat tire"],
    ["line breaks", "Flat tire.\n\nNo spare on board."],
    ["1,000 emoji", "🔧".repeat(1_000)],
  ])("keeps a problem with %s as typed", async (_description, problem) => {
    const response = await postJob(await createOperator(), { problem });

    expect(response.body.problem).toBe(problem);
  });

  it("stores the due date of a scheduled job", async () => {
    const dueAt = addMilliseconds(clock.now(), DAY_MS).toISOString();

    const response = await postJob(await createOperator(), {
      urgency: "scheduled",
      dueAt,
    });

    expect(response.body.dueAt).toBe(dueAt);
  });

  it("ignores fields that only the server sets", async () => {
    const response = await postJob(await createOperator(), {
      status: "paid",
      discountPercent: 100,
    });

    expect(response.body).toMatchObject({
      status: "posted",
      price: { totalCents: 80_000 },
    });
  });
});

describe("rejected input", () => {
  it.each([
    ["tailNumber", undefined, "Enter the tail number"],
    ["tailNumber", "N", "Use 2 to 10 characters"],
    ["tailNumber", "N1234567890", "Use 2 to 10 characters"],
    ["tailNumber", "N123/AB", "Use only letters, digits and hyphens"],
    ["tailNumber", "--", "Enter the tail number, such as N123AB"],
    ["airportIcao", "ZZZZ", "Pick an airport from the list"],
    ["airportIcao", "HND", "Pick an airport from the list"],
    ["problem", "          ", "Describe the problem"],
    ["problem", "Flat tire", "Use at least 10 characters"],
    ["problem", "Flat tire\0 on the left", "Remove the unreadable character"],
    ["urgency", "tomorrow", "Pick how urgent it is"],
    ["mode", "auction", "Pick how to hire"],
    ["budgetCents", undefined, "Enter a budget"],
    ["budgetCents", 99_99, "Enter an amount from $100 to $50,000"],
    ["budgetCents", 50_000_01, "Enter an amount from $100 to $50,000"],
    ["budgetCents", 80_000.5, "Enter an amount in whole cents"],
    [
      "contactPhone",
      "555-0142",
      "Enter a phone number with its area code and no extension",
    ],
    ["dueAt", "2199-01-01T00:00:00Z", "Only a scheduled job has a due date"],
  ])("rejects %s %j with %j", async (field, value, message) => {
    const response = await postJob(await createOperator(), { [field]: value });

    expect(response.body).toMatchObject({
      status: 400,
      errors: [{ field, message }],
    });
  });

  it.each([
    ["problem", 1_001, "Use at most 1,000 characters"],
    ["accessNote", 1_001, "Use at most 1,000 characters"],
    ["aircraftType", 61, "Use at most 60 characters"],
  ])("rejects %s of %i characters", async (field, length, message) => {
    const response = await postJob(await createOperator(), {
      [field]: "x".repeat(length),
    });

    expect(response.body.errors).toEqual([{ field, message }]);
  });

  it("rejects a budget on a job that is open for quotes", async () => {
    const response = await postJob(await createOperator(), {
      mode: "open",
      budgetCents: 80_000,
    });

    expect(response.body).toMatchObject({
      status: 400,
      errors: [{ field: "budgetCents" }],
    });
  });

  it("rejects a due date in the past", async () => {
    const response = await postJob(await createOperator(), {
      urgency: "scheduled",
      dueAt: "2020-01-01T00:00:00Z",
    });

    expect(response.body.errors).toEqual([
      { field: "dueAt", message: "Pick a time in the future" },
    ]);
  });
});
