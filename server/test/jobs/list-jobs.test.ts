import { describe, expect, it } from "vitest";
import { DAY_MS } from "../../src/utils/time.ts";
import {
  createDoneJob,
  createMatchedBudgetJob,
  createPostedBudgetJob,
} from "../factories/jobs.ts";
import { createPaidJob } from "../factories/payments.ts";
import {
  createApprovedMechanic,
  createMechanicWithStatus,
  createOperator,
  setMechanicStatus,
} from "../factories/users.ts";
import { getSuccessBody } from "../support/clients.ts";
import { clock } from "../support/test-server.ts";

async function listJobIds(user, path) {
  const page = await getSuccessBody(user.client.get(path));
  return page.items.map((job) => job.id);
}

describe("GET /jobs", () => {
  it("lists only the operator's own jobs", async () => {
    const { job, operator } = await createPostedBudgetJob();
    await createPostedBudgetJob();

    expect(await listJobIds(operator, "/jobs?group=active")).toEqual([job.id]);
  });

  it.each(["operator", "mechanic"])(
    "lists a done job as active for the %s",
    async (role) => {
      const { job, [role]: user } = await createDoneJob();

      expect(await listJobIds(user, "/jobs?group=active")).toEqual([job.id]);
    },
  );

  it.each(["operator", "mechanic"])(
    "lists a paid job as past for the %s",
    async (role) => {
      const { job, [role]: user } = await createPaidJob();

      expect(await listJobIds(user, "/jobs?group=past")).toEqual([job.id]);
    },
  );

  it("moves a job to past 24 hours after posting, before the expiry task has run", async () => {
    const { job, operator } = await createPostedBudgetJob();

    clock.advanceTime(DAY_MS);

    expect(await listJobIds(operator, "/jobs?group=active")).toEqual([]);
    expect(await listJobIds(operator, "/jobs?group=past")).toEqual([job.id]);
  });

  it("lists nothing for a suspended mechanic", async () => {
    const { mechanic } = await createDoneJob();

    await setMechanicStatus(mechanic, "suspended");

    expect(await listJobIds(mechanic, "/jobs?group=active")).toEqual([]);
  });

  it("pages through jobs newest first", async () => {
    const operator = await createOperator();
    for (const tailNumber of ["N1", "N2", "N3"]) {
      await createPostedBudgetJob({ operator, tailNumber });
    }

    const firstPage = await getSuccessBody(
      operator.client.get("/jobs?limit=2"),
    );
    const secondPage = await getSuccessBody(
      operator.client.get(`/jobs?limit=2&cursor=${firstPage.nextCursor}`),
    );

    expect(firstPage.items).toMatchObject([
      { tailNumber: "N3" },
      { tailNumber: "N2" },
    ]);
    expect(secondPage).toMatchObject({
      items: [{ tailNumber: "N1" }],
      nextCursor: null,
    });
  });

  it.each([
    ["cursor", "garbage"],
    ["limit", "101"],
    ["group", "all"],
  ])("rejects %s=%s", async (field, value) => {
    const operator = await createOperator();

    const response = await operator.client.get(`/jobs?${field}=${value}`);

    expect(response.body).toMatchObject({ status: 400, errors: [{ field }] });
  });
});

describe("GET /mechanic/nearby-jobs", () => {
  it("returns the distance and drive time from the mechanic's base", async () => {
    await createPostedBudgetJob({ airportIcao: "KDEN" });
    const mechanic = await createApprovedMechanic({ baseAirport: "KAPA" });

    const page = await getSuccessBody(
      mechanic.client.get("/mechanic/nearby-jobs"),
    );

    expect(page.items).toMatchObject([
      {
        travelFromBase: {
          distanceNm: expect.closeTo(19.3, 1),
          driveMinutes: 33,
        },
      },
    ]);
  });

  it("returns the net at the mechanic's own level", async () => {
    await createPostedBudgetJob({ budgetCents: 80_000 });
    const mechanic = await createApprovedMechanic({ level: "top_rated" });

    const page = await getSuccessBody(
      mechanic.client.get("/mechanic/nearby-jobs"),
    );

    expect(page.items).toMatchObject([
      { price: { feePercent: 12, mechanicNetCents: 70_400 } },
    ]);
  });

  it.each([
    [63, 0],
    [64, 1],
  ])(
    "with a %i nm radius at KCOS lists %i jobs at KDEN",
    async (radiusNm, expectedCount) => {
      await createPostedBudgetJob({ airportIcao: "KDEN" });
      const mechanic = await createApprovedMechanic({
        baseAirport: "KCOS",
        radiusNm,
      });

      expect(await listJobIds(mechanic, "/mechanic/nearby-jobs")).toHaveLength(
        expectedCount,
      );
    },
  );

  it("omits an expired job before the expiry task has run", async () => {
    await createPostedBudgetJob();
    const mechanic = await createApprovedMechanic();

    clock.advanceTime(DAY_MS);

    expect(await listJobIds(mechanic, "/mechanic/nearby-jobs")).toEqual([]);
  });

  it("omits a job that is taken", async () => {
    await createMatchedBudgetJob();

    expect(
      await listJobIds(await createApprovedMechanic(), "/mechanic/nearby-jobs"),
    ).toEqual([]);
  });

  it.each(["pending", "rejected", "suspended"])(
    "is empty for a %s mechanic",
    async (status) => {
      await createPostedBudgetJob();

      expect(
        await listJobIds(
          await createMechanicWithStatus(status),
          "/mechanic/nearby-jobs",
        ),
      ).toEqual([]);
    },
  );
});
