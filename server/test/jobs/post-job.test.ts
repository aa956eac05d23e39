import { randomUUID } from "node:crypto";
import { describe, expect, it } from "vitest";
import {
  createCancelledJob,
  fetchJob,
  listActiveJobs,
  postJob,
} from "../factories/jobs.ts";
import { uploadPhoto } from "../factories/photos.ts";
import { createApprovedMechanic, createOperator } from "../factories/users.ts";
import defectReports from "../fixtures/defect-reports.json";
import registrations from "../fixtures/registrations.json";
import { getSuccessBody } from "../support/clients.ts";
import { exhaustQuota } from "../support/rate-limits.ts";
import { useProductionRateLimits } from "../support/test-server.ts";

describe("POST /jobs", () => {
  it("creates a posted job", async () => {
    const operator = await createOperator();

    const response = await postJob(operator);

    expect(response.status).toBe(201);
    expect(response.body).toMatchObject({
      status: "posted",
      operatorId: operator.id,
      tailNumber: "N123AB",
      airport: { icao: "KDEN", timeZone: "America/Denver" },
      price: { totalCents: 80_000 },
    });
  });

  it("returns a null price for a job that is open for quotes", async () => {
    const response = await postJob(await createOperator(), {
      mode: "open",
      budgetCents: null,
    });

    expect(response.body).toMatchObject({ mode: "open", price: null });
  });

  it("responds to a mechanic with 403", async () => {
    const response = await postJob(await createApprovedMechanic());

    expect(response.status).toBe(403);
  });

  it("returns real defect reports and registrations unchanged", async () => {
    const operator = await createOperator();
    const airportCodes = [
      "KDEN",
      "KTEB",
      "PANC",
      "PHNL",
      "CYUL",
      "K1V6",
      "EGLL",
    ];
    const requests = registrations.map(({ registration, model }, index) => ({
      tailNumber: registration,
      aircraftType: model,
      problem: defectReports[index % defectReports.length],
      airportIcao: airportCodes[index % airportCodes.length],
    }));

    const storedJobs = [];
    for (const request of requests) {
      const job = await getSuccessBody(postJob(operator, request));
      storedJobs.push(await fetchJob(operator, job));
    }

    expect(storedJobs).toMatchObject(requests);
  });
});

describe("photos", () => {
  it("keeps the order of the operator's photos", async () => {
    const operator = await createOperator();
    const photoKeys = [
      await uploadPhoto(operator),
      await uploadPhoto(operator),
    ].reverse();

    const response = await postJob(operator, { photoKeys });

    expect(response.body.photoKeys).toEqual(photoKeys);
  });

  it("stores a repeated key once", async () => {
    const operator = await createOperator();
    const photoKey = await uploadPhoto(operator);

    const response = await postJob(operator, {
      photoKeys: [photoKey, photoKey],
    });

    expect(response.body.photoKeys).toEqual([photoKey]);
  });

  it("reuses the photos of a cancelled job", async () => {
    const operator = await createOperator();
    const photoKeys = [await uploadPhoto(operator)];
    await createCancelledJob({ operator, photoKeys });

    const response = await postJob(operator, { photoKeys });

    expect(response.body.photoKeys).toEqual(photoKeys);
  });

  it("rejects another user's photo and creates no job", async () => {
    const operator = await createOperator();
    const photoKey = await uploadPhoto(await createOperator());

    const response = await postJob(operator, { photoKeys: [photoKey] });

    expect(response.body).toMatchObject({
      status: 400,
      errors: [{ field: "photoKeys" }],
    });
    expect(await listActiveJobs(operator)).toEqual([]);
  });

  it("rejects a seventh photo", async () => {
    const photoKeys = Array.from({ length: 7 }, () => randomUUID());

    const response = await postJob(await createOperator(), { photoKeys });

    expect(response.body.errors).toEqual([
      { field: "photoKeys", message: "Add at most 6 photos" },
    ]);
  });
});

describe("rate limit", () => {
  async function createOperatorAtPostLimit() {
    useProductionRateLimits();
    const operator = await createOperator();
    for (let index = 0; index < 30; index += 1) {
      await getSuccessBody(postJob(operator, { clientId: `draft-${index}` }));
    }

    return operator;
  }

  it("rejects the 31st job in an hour", async () => {
    const operator = await createOperatorAtPostLimit();

    const response = await postJob(operator);

    expect(response.status).toBe(429);
    expect(Number(response.headers["retry-after"])).toBeGreaterThan(0);
  });

  it("does not count repeated requests", async () => {
    useProductionRateLimits();
    const operator = await createOperator();
    for (let index = 0; index < 30; index += 1) {
      await getSuccessBody(postJob(operator, { clientId: "draft-1" }));
    }

    const response = await postJob(operator);

    expect(response.status).toBe(201);
  });

  it("stores no job for a rejected request", async () => {
    const operator = await createOperator();
    await exhaustQuota("jobPostsPerUser", operator.id);

    await postJob(operator).expect(429);

    expect(await listActiveJobs(operator)).toEqual([]);
  });

  it("does not apply to a repeated request", async () => {
    const operator = await createOperatorAtPostLimit();

    const response = await postJob(operator, { clientId: "draft-29" });

    expect(response.status).toBe(201);
  });
});
