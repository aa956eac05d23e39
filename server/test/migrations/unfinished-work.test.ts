/** The fixture holds jobs in every status, queued tasks, and charges, a refund and a payout that are unconfirmed. */
import { randomUUID } from "node:crypto";
import { readdir, readFile } from "node:fs/promises";
import { join } from "node:path";
import { afterAll, beforeAll, describe, expect, it } from "vitest";
import { dropDatabase } from "../../dev/database-admin.ts";
import { reconcilePayments } from "../../src/modules/payments/reconcile-payments.ts";
import { reconcileRefunds } from "../../src/modules/payments/reconcile-refunds.ts";
import { reconcilePayouts } from "../../src/modules/payouts/reconcile-payouts.ts";
import { RECONCILE_AFTER_MS } from "../../src/services/payments/reconciliation.ts";
import { createCard } from "../factories/payment-methods.ts";
import manifest from "../fixtures/unfinished-work/manifest.json" with { type: "json" };
import { waitUntilQueueIdle } from "../support/database-state.ts";
import { countRows } from "./load-fixture.ts";
import {
  createUpgradedDatabase,
  startUpgradedServer,
} from "./upgraded-server.ts";

const { jobs, userIds } = manifest;
const databaseUrl = await createUpgradedDatabase();
afterAll(() => dropDatabase(databaseUrl));

let server;

/** Gives the enclosing `describe` its own copy of the upgraded database. */
function useUpgradedServer() {
  beforeAll(async () => {
    server = await startUpgradedServer(databaseUrl);
    await waitUntilQueueIdle(server.context.pool);

    return server.stop;
  });
}

async function fetchBody(userId, path) {
  const { body } = await server.createClient(userId).get(path).expect(200);
  return body;
}

function fetchDispatchJob(job) {
  return fetchBody(userIds.dispatcher, `/dispatch/jobs/${job.id}`);
}

async function postStep(userId, path, body) {
  const response = await server.createClient(userId).post(path).send(body);
  expect(response.ok, `${path}: ${response.text}`).toBe(true);
}

async function advanceJob(job, statuses) {
  for (const status of statuses) {
    const summary = status === "done" && {
      workSummary: "Replaced the starter-generator brushes.",
    };
    await postStep(
      job.mechanicId ?? userIds.mechanic,
      `/jobs/${job.id}/status`,
      { status, ...summary },
    );
  }
}

async function payJob(job) {
  const { price } = await fetchBody(job.operatorId, `/jobs/${job.id}`);
  await postStep(job.operatorId, `/jobs/${job.id}/payments`, {
    clientId: randomUUID(),
    expectedTotalCents: price.totalCents,
    card: createCard(),
  });
}

it.each(Object.entries(manifest.rowCounts))(
  "keeps every row of %s",
  async (tableName, expectedRowCount) => {
    expect(await countRows(databaseUrl, tableName)).toBe(expectedRowCount);
  },
);

/** The release recorded a request that its job's cancellation ended as declined. */
function isLapse(event, job) {
  return event.type === "change_declined" && job.status === "cancelled";
}

describe("the saved data", () => {
  useUpgradedServer();

  it.each(Object.entries(jobs))(
    "returns the job %s with its recorded history",
    async (_name, job) => {
      const history = job.history.map(({ actorName, note, ...event }) => ({
        ...event,
        ...(isLapse(event, job) && { type: "change_lapsed" }),
        ...(actorName && { actorName }),
        ...(note && { note }),
      }));

      expect(await fetchDispatchJob(job)).toMatchObject({ ...job, history });
    },
  );

  it("returns a job's photo to a mechanic who can take the job", async () => {
    const [key] = jobs.postedBudget.photoKeys;

    const photo = await fetchBody(userIds.mechanic, `/photos/${key}?size=full`);

    expect(photo).toEqual(
      await readFile(join(server.photoDirectory, `${key}.full.jpg`)),
    );
  });

  it.each([
    [jobs.paid.operatorId, true],
    [jobs.chargePending.operatorId, false],
  ])("gives account %s firstJobPaid %s", async (userId, firstJobPaid) => {
    expect(await fetchBody(userId, "/me")).toMatchObject({ firstJobPaid });
  });

  it("keeps each party's read position in the job's chat", async () => {
    const { items } = await fetchBody(userIds.operator, "/conversations");

    const page = await fetchBody(
      userIds.operator,
      `/jobs/${items[0].jobId}/messages`,
    );

    expect(page).toMatchObject({ readSequence: 0, otherPartyReadSequence: 1 });
  });

  it("accepts a sign-in code that was sent before the upgrade", async () => {
    const response = await server
      .createClient("nobody")
      .post("/auth/verify")
      .send(manifest.signInCode);

    expect(response.body.user.id).toBe(userIds.operator);
  });
});

describe("the queued tasks", () => {
  useUpgradedServer();

  async function listAlertedJobIds(mechanicId) {
    const { items } = await fetchBody(mechanicId, "/notifications");
    return items
      .filter((item) => item.type === "job_alert")
      .map((item) => item.jobId);
  }

  function listSubjects(email) {
    return server.inbox.listEmails(email).map(({ subject }) => subject);
  }

  it("all finish", async () => {
    const { rows } = await server.context.pool.query(
      "select task_identifier, last_error from graphile_worker.jobs where attempts > 0",
    );

    expect(rows).toEqual([]);
  });

  it("alert mechanics to the job that had just been posted", async () => {
    expect(await listAlertedJobIds(userIds.mechanic)).toContain(
      jobs.postedWithQueuedAlerts.id,
    );
  });

  it("alert the mechanic who had just gone on duty", async () => {
    expect(await listAlertedJobIds(userIds.mechanicWithMissedAlerts)).toContain(
      jobs.postedBudget.id,
    );
  });

  it("retry the failed push", () => {
    expect(server.pushSender.listPushes(manifest.pushToken)).toContainEqual(
      expect.objectContaining({
        data: expect.objectContaining({ type: "change_decision" }),
      }),
    );
  });

  it.each([
    ["receipt", jobs.paidWithQueuedReceipt],
    ["notice of a match", jobs.matchedWithQueuedNotice],
  ])("email the %s", (_description, job) => {
    expect(listSubjects("charter@example.com")).toContainEqual(
      expect.stringContaining(job.tailNumber),
    );
  });

  it("delete the deleted user's photo", async () => {
    expect(await readdir(server.photoDirectory)).not.toContainEqual(
      expect.stringContaining(manifest.deletedPhotoKey),
    );
  });
});

describe("reconciliation", () => {
  useUpgradedServer();

  beforeAll(async () => {
    server.clock.advanceTime(RECONCILE_AFTER_MS);
    await reconcilePayments(server.context);
    await reconcileRefunds(server.context);
    await reconcilePayouts(server.context);
  });

  it("captures the charge that reached the processor", async () => {
    expect(await fetchDispatchJob(jobs.chargePending)).toMatchObject({
      status: "paid",
      paymentStatus: "captured",
    });
  });

  it("lets the operator pay again after the charge that was lost", async () => {
    await payJob(jobs.chargeLost);

    expect(await fetchDispatchJob(jobs.chargeLost)).toMatchObject({
      status: "paid",
    });
  });

  it("completes the pending refund", async () => {
    expect(await fetchDispatchJob(jobs.refundPending)).toMatchObject({
      paymentStatus: "refunded",
    });
  });

  it("completes the payout that was being sent", async () => {
    const { items } = await fetchBody(userIds.mechanic, "/mechanic/payouts");

    expect(items.filter((payout) => payout.status === "sent")).toMatchObject([
      { amountCents: 68_000 },
    ]);
  });
});

describe("an unfinished job", () => {
  useUpgradedServer();

  const ALL_STATUSES = ["en_route", "working", "done"];

  it.each([
    {
      name: "postedBudget",
      firstStep: [userIds.mechanic, `/jobs/${jobs.postedBudget.id}/accept`],
      statuses: ALL_STATUSES,
      totalCents: 76_000,
    },
    {
      name: "postedOpen",
      firstStep: [userIds.operator, `/quotes/${manifest.offeredQuoteId}/hire`],
      statuses: ALL_STATUSES,
      totalCents: 62_750,
    },
    { name: "matched", statuses: ALL_STATUSES, totalCents: 62_750 },
    { name: "enRoute", statuses: ["working", "done"], totalCents: 76_000 },
    {
      name: "working",
      firstStep: [
        userIds.operator,
        `/change-requests/${manifest.pendingChangeRequestId}/approve`,
      ],
      statuses: ["done"],
      totalCents: 117_750,
    },
    { name: "done", statuses: [], totalCents: 76_000 },
    { name: "doneByDispatch", statuses: [], totalCents: 76_000 },
  ])(
    "$name can be finished and paid",
    async ({ name, firstStep, statuses, totalCents }) => {
      if (firstStep) {
        await postStep(...firstStep);
      }
      await advanceJob(jobs[name], statuses);
      await payJob(jobs[name]);

      const { history } = await fetchDispatchJob(jobs[name]);
      expect(history.at(-1)).toMatchObject({
        type: "paid",
        amountCents: totalCents,
      });
    },
  );
});
