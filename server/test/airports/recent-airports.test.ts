import { describe, expect, it } from "vitest";
import { createPostedBudgetJob } from "../factories/jobs.ts";
import { createOperator } from "../factories/users.ts";
import { getSuccessBody } from "../support/clients.ts";

async function createOperatorWithJobsAt(airportCodes) {
  const operator = await createOperator();
  for (const airportIcao of airportCodes) {
    await createPostedBudgetJob({ operator, airportIcao });
  }

  return operator;
}

async function listRecentAirportCodes(operator) {
  const { items } = await getSuccessBody(
    operator.client.get("/airports/recent"),
  );
  return items.map((airport) => airport.icao);
}

describe("GET /airports/recent", () => {
  it("lists each airport once, most recently used first", async () => {
    const operator = await createOperatorWithJobsAt([
      "KDEN",
      "KAPA",
      "KCOS",
      "KDEN",
    ]);

    expect(await listRecentAirportCodes(operator)).toEqual([
      "KDEN",
      "KCOS",
      "KAPA",
    ]);
  });

  it("lists at most five airports", async () => {
    const operator = await createOperatorWithJobsAt([
      "KDEN",
      "KAPA",
      "KCOS",
      "KBJC",
      "KASE",
      "KEGE",
    ]);

    expect(await listRecentAirportCodes(operator)).toEqual([
      "KEGE",
      "KASE",
      "KBJC",
      "KCOS",
      "KAPA",
    ]);
  });

  it("omits another operator's airports", async () => {
    await createOperatorWithJobsAt(["KDEN"]);

    expect(await listRecentAirportCodes(await createOperator())).toEqual([]);
  });
});
