import { describe, expect, it } from "vitest";
import {
  applyOperatorDecision,
  createSuspendedOperator,
  OPERATOR_DECISION_REASON,
  postOperatorDecision,
} from "../factories/dispatch.ts";
import {
  createDoneJob,
  createMatchedBudgetJob,
  createPostedBudgetJob,
  fetchJob,
  postCancellation,
  postJob,
} from "../factories/jobs.ts";
import { payJob } from "../factories/payments.ts";
import { createQuotedJob } from "../factories/quotes.ts";
import { createJobWithUnavailableMechanic } from "../factories/replacements.ts";
import {
  createDispatcher,
  createOperator,
  listNotifications,
  updateOperatorAccount,
} from "../factories/users.ts";
import { getSuccessBody } from "../support/clients.ts";

async function listOperatorIds(query) {
  const { client } = await createDispatcher();
  const { items } = await getSuccessBody(
    client.get("/dispatch/operators").query(query),
  );
  return items.map((operator) => operator.id);
}

async function listPostedJobs(operator) {
  const { items } = await getSuccessBody(operator.client.get("/jobs"));
  return items.filter((job) => job.status === "posted");
}

describe("GET /dispatch/operators", () => {
  it.each(["peak av", "jose", "ops@peak.example", "n-412ka"])(
    'finds an account by "%s"',
    async (search) => {
      await createOperator();
      const operator = await createOperator({
        displayName: "José Ruiz",
        email: "ops@peak.example",
      });
      await updateOperatorAccount(operator, { companyName: "Peak Aviation" });
      await createPostedBudgetJob({ operator, tailNumber: "N412KA" });

      expect(await listOperatorIds({ search })).toEqual([operator.accountId]);
    },
  );

  it("filters by status", async () => {
    await createOperator();
    const { operator } = await createSuspendedOperator();

    expect(await listOperatorIds({ status: "suspended" })).toEqual([
      operator.accountId,
    ]);
  });
});

describe("a suspended account", () => {
  it("cannot post", async () => {
    const { operator } = await createSuspendedOperator();

    const response = await postJob(operator);

    expect(response.body).toMatchObject({
      status: 409,
      code: "account_suspended",
    });
  });

  it("has its posted jobs cancelled, with no offer to repost", async () => {
    const { job, operator } = await createPostedBudgetJob();

    await applyOperatorDecision(operator, "suspend");

    expect(await fetchJob(operator, job)).toMatchObject({
      status: "cancelled",
      allowedActions: [],
    });
  });

  it("cannot hire", async () => {
    const { operator, quote } = await createQuotedJob();
    await applyOperatorDecision(operator, "suspend");

    const response = await operator.client.post(`/quotes/${quote.id}/hire`);

    expect(response.status).toBe(409);
  });

  it("cannot replace an unavailable mechanic", async () => {
    const { job, operator } = await createJobWithUnavailableMechanic();
    await applyOperatorDecision(operator, "suspend");

    expect((await fetchJob(operator, job)).allowedActions).not.toContain(
      "replace_mechanic",
    );
  });

  it("gets no replacement when its mechanic cancels", async () => {
    const { job, operator, mechanic } = await createMatchedBudgetJob();
    await applyOperatorDecision(operator, "suspend");

    await postCancellation(mechanic, job, "No parts.");

    expect(await fetchJob(operator, job)).toMatchObject({
      status: "cancelled",
      nextJobId: null,
    });
  });

  it("is marked on a dispatcher's view of its job", async () => {
    const { job, operator } = await createMatchedBudgetJob();
    const dispatcher = await createDispatcher();
    await applyOperatorDecision(operator, "suspend");

    const response = await dispatcher.client.get(`/dispatch/jobs/${job.id}`);

    expect(response.body.isOperatorSuspended).toBe(true);
  });

  it("has no posted job after a post and a cancellation race the suspension", async () => {
    const { job, operator, mechanic } = await createMatchedBudgetJob();
    const dispatcher = await createDispatcher();

    await Promise.all([
      postJob(operator),
      postCancellation(mechanic, job, "No parts."),
      getSuccessBody(postOperatorDecision(dispatcher, operator, "suspend")),
    ]);

    expect(await listPostedJobs(operator)).toEqual([]);
  });

  it("can still pay", async () => {
    const doneJob = await createDoneJob();
    await applyOperatorDecision(doneJob.operator, "suspend");

    await payJob(doneJob);

    expect(await fetchJob(doneJob.operator, doneJob.job)).toMatchObject({
      status: "paid",
    });
  });

  it("is told the reason once when the request is repeated", async () => {
    const { operator } = await createSuspendedOperator();

    await applyOperatorDecision(operator, "suspend");

    expect(await listNotifications(operator, "account_status")).toMatchObject([
      { body: expect.stringContaining(OPERATOR_DECISION_REASON) },
    ]);
  });

  it("refuses a second suspension with another reason", async () => {
    const { operator } = await createSuspendedOperator();

    const response = await postOperatorDecision(
      await createDispatcher(),
      operator,
      "suspend",
      "Abusive messages.",
    );

    expect(response.body).toMatchObject({
      status: 409,
      title: expect.stringContaining(OPERATOR_DECISION_REASON),
    });
  });

  it("can post once it is reinstated", async () => {
    const { operator } = await createSuspendedOperator();

    await applyOperatorDecision(operator, "reinstate");

    expect((await postJob(operator)).status).toBe(201);
  });

  it("has both decisions in the audit log, under its name", async () => {
    const { operator } = await createSuspendedOperator();

    const { decisions } = await applyOperatorDecision(operator, "reinstate");

    expect(decisions).toMatchObject([
      { action: "reinstate_operator", operatorName: "Front Range Charter" },
      { action: "suspend_operator", reason: OPERATOR_DECISION_REASON },
    ]);
  });
});
