import { describe, expect, it } from "vitest";
import { createApprovedMechanic, createOperator } from "../factories/users.ts";

async function requestCoverage(icao, query = {}) {
  const operator = await createOperator();
  return operator.client.get(`/airports/${icao}/coverage`).query(query);
}

describe("GET /airports/{icao}/coverage", () => {
  it("counts only the on-duty mechanics in range", async () => {
    await createApprovedMechanic({ baseAirport: "KCOS", radiusNm: 64 });
    await createApprovedMechanic({ baseAirport: "KCOS", radiusNm: 63 });
    await createApprovedMechanic({ onDuty: false });

    const response = await requestCoverage("KDEN");

    expect(response.body).toEqual({ mechanicCount: 1 });
  });

  // The radius is an integer, and zero is the only distance between airports that is one too.
  it("counts a mechanic whose distance equals their radius", async () => {
    await createApprovedMechanic({ baseAirport: "KDEN", radiusNm: 0 });

    const response = await requestCoverage("KDEN");

    expect(response.body).toEqual({ mechanicCount: 1 });
  });

  it("is zero where there is no mechanic", async () => {
    const response = await requestCoverage("PANC");

    expect(response.body).toEqual({ mechanicCount: 0 });
  });

  it.each([
    [[], 3],
    [["drug_testing_program"], 2],
    [["drug_testing_program", "inspection_authorization"], 1],
  ])(
    "with %j required counts %i mechanics",
    async (requiredQualifications, mechanicCount) => {
      await createApprovedMechanic();
      await createApprovedMechanic({
        approvedQualifications: ["drug_testing_program"],
      });
      await createApprovedMechanic({
        approvedQualifications: [
          "drug_testing_program",
          "inspection_authorization",
        ],
      });

      const response = await requestCoverage("KDEN", {
        requiredQualifications,
      });

      expect(response.body).toEqual({ mechanicCount });
    },
  );

  it("rejects an unknown qualification", async () => {
    const response = await requestCoverage("KDEN", {
      requiredQualifications: "welding",
    });

    expect(response.body).toMatchObject({
      status: 400,
      errors: [{ field: "requiredQualifications" }],
    });
  });

  it("responds with 404 for an unknown airport", async () => {
    const response = await requestCoverage("ZZZZ");

    expect(response.body).toMatchObject({
      status: 404,
      title: "Airport not found",
    });
  });
});
