import { describe, expect, it } from "vitest";
import { checkDocuments } from "../../src/modules/mechanics/check-documents.ts";
import {
  applyDecision,
  createApprovedApplicant,
  fetchProfile,
} from "../factories/applications.ts";
import {
  advanceJob,
  createMatchedBudgetJob,
  createPostedBudgetJob,
  createPostedOpenJob,
  postAcceptance,
} from "../factories/jobs.ts";
import {
  advanceToLastMinuteOfDay,
  advanceToMidnight,
  createInsuredMechanic,
  expireTodaysDocuments,
  getBaseTime,
  INSURANCE,
  submitDocument,
} from "../factories/qualifications.ts";
import { createQuotedJob, postQuote } from "../factories/quotes.ts";
import {
  createDispatcher,
  createOperator,
  listNotifications,
} from "../factories/users.ts";
import { clock, context, waitForIdleQueue } from "../support/test-server.ts";

const requiredQualifications = [INSURANCE];

function listDocumentNotices(mechanic) {
  return listNotifications(mechanic, "qualification_document");
}

async function checkDocumentsAtNoon() {
  clock.setTime(getBaseTime().set({ hour: 12 }).toJSDate());
  await checkDocuments(context);
}

describe("the reminder", () => {
  it.each([
    [31, 0],
    [30, 1],
  ])("with %i days left is sent %i times", async (validDays, expectedCount) => {
    const mechanic = await createInsuredMechanic(validDays);

    await checkDocumentsAtNoon();
    await checkDocumentsAtNoon();

    expect(await listDocumentNotices(mechanic)).toHaveLength(expectedCount);
  });

  it("is not sent while a renewal awaits review", async () => {
    const mechanic = await createInsuredMechanic(10);
    await submitDocument(mechanic);

    await checkDocuments(context);

    expect(await listDocumentNotices(mechanic)).toEqual([]);
  });
});

it("matches a job until the end of the last day at the base", async () => {
  const mechanic = await createInsuredMechanic(0);
  advanceToLastMinuteOfDay();
  await checkDocuments(context);
  const { job } = await createPostedBudgetJob({ requiredQualifications });

  const response = await postAcceptance(mechanic, job);

  expect(response.status).toBe(200);
});

describe("an expired qualification", () => {
  it("cannot accept, even before the periodic task has run", async () => {
    const mechanic = await createInsuredMechanic(0);
    advanceToMidnight();
    const { job } = await createPostedBudgetJob({ requiredQualifications });

    expect((await postAcceptance(mechanic, job)).status).toBe(404);
  });

  it("cannot quote, even before the periodic task has run", async () => {
    const mechanic = await createInsuredMechanic(0);
    advanceToMidnight();
    const { job } = await createPostedOpenJob({ requiredQualifications });

    expect((await postQuote(mechanic, job)).status).toBe(404);
  });

  it("cannot be hired on an earlier quote", async () => {
    const mechanic = await createInsuredMechanic(0);
    advanceToLastMinuteOfDay();
    const { operator, quote } = await createQuotedJob({
      mechanic,
      requiredQualifications,
    });
    advanceToMidnight();

    const response = await operator.client.post(`/quotes/${quote.id}/hire`);

    expect(response.status).toBe(409);
  });

  it("gets no alert", async () => {
    const mechanic = await createInsuredMechanic(0);
    await expireTodaysDocuments();

    await createPostedBudgetJob({ requiredQualifications });
    await waitForIdleQueue();

    expect(await listNotifications(mechanic, "job_alert")).toEqual([]);
  });

  it("does not count as coverage", async () => {
    await createInsuredMechanic(0);
    await expireTodaysDocuments();
    const operator = await createOperator();

    const response = await operator.client
      .get("/airports/KDEN/coverage")
      .query({ requiredQualifications });

    expect(response.body.mechanicCount).toBe(0);
  });

  it("is no candidate for a dispatcher's invitation", async () => {
    await createInsuredMechanic(0);
    const validMechanic = await createInsuredMechanic(1);
    await expireTodaysDocuments();
    const { job } = await createPostedBudgetJob({ requiredQualifications });
    const dispatcher = await createDispatcher();

    const response = await dispatcher.client.get(
      `/dispatch/jobs/${job.id}/candidates`,
    );

    expect(response.body.items).toMatchObject([
      { mechanicId: validMechanic.id },
    ]);
  });

  it("does not interrupt a job under way", async () => {
    const mechanic = await createInsuredMechanic(0);
    const matchedJob = await createMatchedBudgetJob({
      mechanic,
      requiredQualifications,
    });
    await expireTodaysDocuments();

    const { job } = await advanceJob(matchedJob, "done");

    expect(job.status).toBe("done");
  });

  it("is announced once", async () => {
    const mechanic = await createInsuredMechanic(0);

    await expireTodaysDocuments();
    await checkDocuments(context);

    expect(await listDocumentNotices(mechanic)).toMatchObject([
      { title: "Liability insurance has expired" },
    ]);
  });

  it("is restored by a renewal that was under review", async () => {
    const mechanic = await createInsuredMechanic(0);
    await submitDocument(mechanic);
    await expireTodaysDocuments();

    const result = await applyDecision(mechanic, "approve");

    expect(result.approvedQualifications).toEqual([INSURANCE]);
  });
});

it("keeps an approval that has no document, and asks once for the document", async () => {
  const qualifications = ["inspection_authorization"];
  const mechanic = await createApprovedApplicant({ qualifications });

  await checkDocuments(context);
  await checkDocuments(context);

  expect((await fetchProfile(mechanic)).approvedQualifications).toEqual(
    qualifications,
  );
  expect(await listDocumentNotices(mechanic)).toMatchObject([
    { title: "Add your document: Inspection Authorization" },
  ]);
});
