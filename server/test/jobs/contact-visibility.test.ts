import { describe, expect, it } from "vitest";
import { DAY_MS } from "../../src/utils/time.ts";
import {
  advanceJob,
  createMatchedBudgetJob,
  fetchJob,
  postCancellation,
} from "../factories/jobs.ts";
import { payJob } from "../factories/payments.ts";
import {
  createApprovedMechanic,
  createDispatcher,
} from "../factories/users.ts";
import { clock } from "../support/test-server.ts";

const OPERATOR_DETAILS = {
  accessNote: "Gate code 4821",
  contactPhone: "3035550142",
};
const MECHANIC_PHONE = "7205550199";
const OPERATOR_DETAILS_PATTERN = /Gate code|3035550142/;

async function createJobWithContacts() {
  const mechanic = await createApprovedMechanic({ phone: MECHANIC_PHONE });
  return createMatchedBudgetJob({ ...OPERATOR_DETAILS, mechanic });
}

async function createCancelledJobWithContacts() {
  const matchedJob = await createJobWithContacts();
  await postCancellation(matchedJob.operator, matchedJob.job);
  return matchedJob;
}

async function createPaidJobWithContacts() {
  const doneJob = await advanceJob(await createJobWithContacts(), "done");
  await payJob(doneJob);
  return doneJob;
}

describe("after a cancellation", () => {
  it.each(["/jobs/{id}", "/jobs?group=past"])(
    "omits the access note and the operator's number from the mechanic's GET %s",
    async (path) => {
      const { job, mechanic } = await createCancelledJobWithContacts();

      const response = await mechanic.client.get(path.replace("{id}", job.id));

      expect(response.text).toContain(job.id);
      expect(response.text).not.toMatch(OPERATOR_DETAILS_PATTERN);
    },
  );

  it("hides a number that the operator sets afterwards", async () => {
    const { job, operator, mechanic } = await createMatchedBudgetJob();
    await postCancellation(operator, job);

    await operator.client
      .patch("/me")
      .send({ phone: "3035550177" })
      .expect(200);

    expect(await fetchJob(mechanic, job)).toMatchObject({ contactPhone: null });
  });

  it("shows the operator their own details, but not the mechanic's number", async () => {
    const { job, operator } = await createCancelledJobWithContacts();

    expect(await fetchJob(operator, job)).toMatchObject({
      ...OPERATOR_DETAILS,
      mechanicPhone: null,
    });
  });

  it("shows a dispatcher both parties' details", async () => {
    const { job } = await createCancelledJobWithContacts();

    expect(await fetchJob(await createDispatcher(), job)).toMatchObject({
      ...OPERATOR_DETAILS,
      mechanicPhone: MECHANIC_PHONE,
    });
  });
});

describe("after the payment", () => {
  it.each([
    [6, MECHANIC_PHONE],
    [7, null],
  ])(
    "by %i days, gives the operator the mechanic's number as %j",
    async (dayCount, expectedPhone) => {
      const { job, operator } = await createPaidJobWithContacts();

      clock.advanceTime(dayCount * DAY_MS);

      expect(await fetchJob(operator, job)).toMatchObject({
        mechanicPhone: expectedPhone,
      });
    },
  );

  it.each(["/jobs/{id}", "/jobs/{id}/summary"])(
    "by a week, omits the operator's details from the mechanic's GET %s",
    async (path) => {
      const { job, mechanic } = await createPaidJobWithContacts();
      clock.advanceTime(7 * DAY_MS);

      const response = await mechanic.client.get(path.replace("{id}", job.id));

      expect(response.text).toContain(job.id);
      expect(response.text).not.toMatch(OPERATOR_DETAILS_PATTERN);
    },
  );
});
