import { describe, expect, it } from "vitest";
import { payments } from "../../src/db/schema/payments.ts";
import { addAircraft, listAircraft } from "../factories/aircraft.ts";
import {
  createCancelledJob,
  createDoneJob,
  createPostedBudgetJob,
} from "../factories/jobs.ts";
import { createPaidJob } from "../factories/payments.ts";
import { createOperator } from "../factories/users.ts";
import { getSuccessBody } from "../support/clients.ts";
import { context } from "../support/test-server.ts";

describe("job count and spend", () => {
  it("counts every job and sums the paid ones", async () => {
    const operator = await createOperator();
    await createPaidJob({ operator, budgetCents: 800_00 });
    await createPaidJob({ operator, budgetCents: 200_00 });
    await createDoneJob({ operator });

    // The second payment has the 5% repeat discount.
    expect(await listAircraft(operator)).toMatchObject([
      { jobCount: 3, spentCents: 990_00 },
    ]);
  });

  it("excludes a refunded payment", async () => {
    const { operator } = await createPaidJob();

    await context.db.update(payments).set({ status: "refunded" });

    expect(await listAircraft(operator)).toMatchObject([
      { jobCount: 1, spentCents: 0 },
    ]);
  });

  it("excludes another operator's jobs with the same tail number", async () => {
    const { job } = await createPaidJob();

    const aircraft = await addAircraft(await createOperator(), {
      tailNumber: job.tailNumber,
    });

    expect(aircraft).toMatchObject({ jobCount: 0, spentCents: 0 });
  });
});

describe("GET /aircraft/{id}/jobs", () => {
  it("pages through the operator's jobs with that tail number, newest first", async () => {
    const { job: olderJob, operator } = await createCancelledJob({
      tailNumber: "N1",
    });
    await createPostedBudgetJob({ tailNumber: "N1" });
    await createPostedBudgetJob({ operator, tailNumber: "N2" });
    const { job: newerJob } = await createPostedBudgetJob({
      operator,
      tailNumber: "N1",
    });
    const [aircraft] = await listAircraft(operator);
    const path = `/aircraft/${aircraft.id}/jobs?limit=1`;

    const firstPage = await getSuccessBody(operator.client.get(path));
    const secondPage = await getSuccessBody(
      operator.client.get(`${path}&cursor=${firstPage.nextCursor}`),
    );

    expect(firstPage.items).toMatchObject([{ id: newerJob.id }]);
    expect(secondPage).toMatchObject({
      items: [{ id: olderJob.id }],
      nextCursor: null,
    });
  });

  it("responds to another operator with 404", async () => {
    const aircraft = await addAircraft(await createOperator());
    const otherOperator = await createOperator();

    const response = await otherOperator.client.get(
      `/aircraft/${aircraft.id}/jobs`,
    );

    expect(response.status).toBe(404);
  });
});
