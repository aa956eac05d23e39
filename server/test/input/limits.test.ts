import { describe, expect, it } from "vitest";
import { createOperator } from "../factories/users.ts";
import {
  createScenario,
  getOperation,
  sendValidRequest,
} from "../operations/operations.ts";
import { exhaustQuota } from "../support/rate-limits.ts";
import { sendWithField } from "./send-with-field.ts";

describe("a value just past its limit", () => {
  it.each([
    ["pickRole", "displayName", 80, "operator"],
    ["updateAccount", "displayName", 80, "operator"],
    ["submitApplication", "legalName", 80, "mechanic"],
    ["changeJobStatus", "workSummary", 4_000, "mechanic"],
    ["completeJob", "workSummary", 4_000, "dispatcher"],
    ["cancelJob", "reason", 1_000, "operator"],
    ["requestChange", "reason", 1_000, "mechanic"],
    ["suspendMechanic", "reason", 1_000, "dispatcher"],
    ["offerQuote", "note", 1_000, "mechanic"],
    ["reviewJob", "text", 1_000, "operator"],
  ])(
    "is refused by %s for %s of %i characters",
    async (operationName, field, maxLength, role) => {
      const response = await sendWithField(
        operationName,
        role,
        field,
        "x".repeat(maxLength + 1),
      );

      expect(response.body.errors).toEqual([
        {
          field,
          message: `Use at most ${maxLength.toLocaleString("en-US")} characters`,
        },
      ]);
    },
  );

  it.each([
    ["offerQuote", "rateCents", 99, "$1 to $1,000"],
    ["offerQuote", "calloutCents", 10_000_01, "$0 to $10,000"],
    [
      "requestChange",
      "addPartsCents",
      250_000_01,
      "−$250,000 to $250,000",
      { partsLines: [] },
    ],
  ])(
    "is refused by %s for %s %i",
    async (operationName, field, value, expectedRange, otherFields = {}) => {
      const response = await sendWithField(
        operationName,
        "mechanic",
        field,
        value,
        otherFields,
      );

      expect(response.body.errors).toEqual([
        { field, message: `Enter an amount from ${expectedRange}` },
      ]);
    },
  );
});

it.each([
  [100, 200],
  [101, 400],
])("responds to a page size of %i with %i", async (limit, expectedStatus) => {
  const operator = await createOperator();

  const response = await operator.client.get("/jobs").query({ limit });

  expect(response.status).toBe(expectedStatus);
});

it.each([
  ["downloadJobSummary", "summaryPdfsPerUser"],
  ["downloadStatement", "statementCsvsPerUser"],
  ["raiseBudget", "budgetRaisesPerUser"],
])("refuses %s once %s is exhausted", async (operationName, limitName) => {
  const operation = getOperation(operationName);
  const scenario = await createScenario(operation);
  await exhaustQuota(limitName, scenario.operator.id);

  const response = await sendValidRequest(
    scenario.operator,
    operation,
    scenario,
  );

  expect(response.status).toBe(429);
});

it("reports at most 50 field errors for an array of invalid items", async () => {
  const response = await sendWithField(
    "postJob",
    "operator",
    "requiredQualifications",
    Array(30_000).fill({}),
  );

  expect(response.body.errors).toHaveLength(50);
});
