import { expect, it } from "vitest";
import { createPostedBudgetJob } from "../factories/jobs.ts";

it.each([
  ["KJRA", { displayCode: "KJRA", kind: "heliport" }],
  ["US-1413", { displayCode: "US-1413", kind: "heliport" }],
  ["KW55", { displayCode: "W55", kind: "seaplane_base" }],
  ["w55", { displayCode: "W55", kind: "seaplane_base" }],
])("posts a job at %s", async (airportIcao, expectedAirport) => {
  const { job } = await createPostedBudgetJob({ airportIcao });

  expect(job.airport).toMatchObject(expectedAirport);
});
