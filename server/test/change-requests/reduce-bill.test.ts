import { describe, expect, it } from "vitest";
import {
  applyChange,
  approveChange,
  createJobWithPendingChange,
  postChangeAmounts,
  postChangeDecision,
  requestChange,
} from "../factories/change-requests.ts";
import {
  advanceJob,
  createWorkingJob,
  fetchJob,
  postStatus,
  WORK_SUMMARY,
} from "../factories/jobs.ts";
import { createHiredJob } from "../factories/quotes.ts";
import { getSuccessBody } from "../support/clients.ts";

async function fetchTotalCents({ job, operator }) {
  const { price } = await fetchJob(operator, job);
  return price.totalCents;
}

describe("a reduction", () => {
  it("leaves the total until the operator approves", async () => {
    const hiredJob = await createHiredJob();

    await getSuccessBody(
      postChangeAmounts(hiredJob.mechanic, hiredJob.job, { addHours: -1 }),
    );

    expect(await fetchTotalCents(hiredJob)).toBe(650_00);
  });

  it("takes hours, call-out and a credit line off a quote", async () => {
    const hiredJob = await createHiredJob();

    await applyChange(hiredJob, {
      addHours: -1.5,
      addCalloutCents: -50_00,
      partsLines: [{ description: "Core returned", amountCents: -200_00 }],
    });

    expect(await fetchTotalCents(hiredJob)).toBe(250_00);
  });

  it("takes a negative call-out off a budget", async () => {
    const workingJob = await createWorkingJob();
    await applyChange(workingJob, { addCalloutCents: -300_00 });

    const { price } = await fetchJob(workingJob.operator, workingJob.job);

    expect(price).toMatchObject({
      labourCents: 500_00,
      calloutCents: 0,
      totalCents: 500_00,
    });
  });

  it.each([
    [{ addHours: -3.1 }, "The bill has only 3 h to take off"],
    [{ addCalloutCents: -150_01 }, "The call-out is only $150.00"],
    [
      { addPartsCents: -200_01 },
      "The bill has only $200.00 of parts to take off",
    ],
    [
      { addHours: -3, addCalloutCents: -150_00, addPartsCents: -200_00 },
      "The total must stay above $0",
    ],
  ])("is rejected for %o", async (amounts, message) => {
    const { job, mechanic } = await createHiredJob();

    const response = await postChangeAmounts(mechanic, job, amounts);

    expect(response.body.errors).toMatchObject([{ message }]);
  });

  it("cannot remove the whole budget", async () => {
    const { job, mechanic } = await createWorkingJob();

    const response = await postChangeAmounts(mechanic, job, {
      addCalloutCents: -800_00,
    });

    expect(response.body.errors).toMatchObject([
      { message: "The total must stay above $0" },
    ]);
  });
});

describe("a withdrawal", () => {
  it("lets the operator pay the unchanged total", async () => {
    const { job, operator, mechanic, changeRequest } =
      await createJobWithPendingChange();

    await getSuccessBody(
      postChangeDecision(mechanic, changeRequest, "withdraw"),
    );

    expect(await fetchJob(operator, job)).toMatchObject({
      allowedActions: expect.arrayContaining(["pay"]),
      price: { totalCents: 650_00 },
    });
  });

  it("makes a later approval a 409", async () => {
    const { operator, mechanic, changeRequest } =
      await createJobWithPendingChange();
    await getSuccessBody(
      postChangeDecision(mechanic, changeRequest, "withdraw"),
    );

    const response = await postChangeDecision(
      operator,
      changeRequest,
      "approve",
    );

    expect(response.body.code).toBe("change_request_withdrawn");
  });

  it("is a 409 after the approval", async () => {
    const { operator, mechanic, changeRequest } =
      await createJobWithPendingChange();
    await approveChange(operator, changeRequest);

    const response = await postChangeDecision(
      mechanic,
      changeRequest,
      "withdraw",
    );

    expect(response.body.code).toBe("change_request_approved");
  });
});

describe("Done with an aircraft that could not be reached", () => {
  /** Resolves to the job's change requests, newest first. */
  async function finishUnreached({ job, mechanic }, values) {
    await getSuccessBody(
      postStatus(mechanic, job, {
        status: "done",
        workSummary: WORK_SUMMARY,
        repairOutcome: "could_not_reach",
        ...values,
      }),
    );

    const page = await getSuccessBody(
      mechanic.client.get(`/jobs/${job.id}/change-requests`),
    );
    return page.items;
  }

  it("proposes the quote's call-out as the total", async () => {
    const requests = await finishUnreached(
      await advanceJob(await createHiredJob(), "working"),
    );

    expect(requests).toMatchObject([
      { status: "pending", priceChange: { newTotalCents: 150_00 } },
    ]);
  });

  it("proposes the mechanic's call-out in place of a budget", async () => {
    const requests = await finishUnreached(await createWorkingJob(), {
      calloutCents: 120_00,
    });

    expect(requests).toMatchObject([
      { priceChange: { newTotalCents: 120_00 } },
    ]);
  });

  it("proposes nothing that would raise the total", async () => {
    expect(
      await finishUnreached(await createWorkingJob(), { calloutCents: 900_00 }),
    ).toEqual([]);
  });

  it("withdraws the request that was pending", async () => {
    const workingJob = await createWorkingJob();
    const { id } = await requestChange(workingJob.mechanic, workingJob.job);

    const requests = await finishUnreached(workingJob);

    expect(requests.find((request) => request.id === id).status).toBe(
      "withdrawn",
    );
  });
});
