import { readdir } from "node:fs/promises";
import { describe, expect, it } from "vitest";
import { postIncidentReport } from "../factories/incident-reports.ts";
import {
  createMatchedBudgetJob,
  createPostedBudgetJob,
  postCancellation,
  postJob,
} from "../factories/jobs.ts";
import { createMessagePacket } from "../factories/messages.ts";
import { createPaidJob, refundJob } from "../factories/payments.ts";
import { createImage, postPhoto } from "../factories/photos.ts";
import { postReview } from "../factories/reviews.ts";
import { createOperator } from "../factories/users.ts";
import { sendMessage } from "../../src/modules/messages/send-message.ts";
import { getSuccessBody } from "../support/clients.ts";
import { findStoredValues } from "../support/database-dump.ts";
import { requestSignInCode, submitSignInCode } from "../support/sign-in.ts";
import {
  config,
  context,
  useDelivery,
  waitForIdleQueue,
} from "../support/test-server.ts";
import { waitUntil } from "../support/wait-until.ts";

useDelivery();

const PERSONAL_TEXT = "Ask for Pat at hangar 9";

function waitForBlockedQueries(expectedCount) {
  return waitUntil(async () => {
    const { rowCount } = await context.pool.query(`
      select from pg_stat_activity
      where datname = current_database() and wait_event_type = 'Lock'`);
    return rowCount === expectedCount;
  });
}

/**
 * Blocks the deletion of `user` at its first write to `tableName`, and lets it commit once the
 * request is waiting for it. Deletion writes to `jobs` first and to `sessions` near its end.
 */
async function sendDuringDeletion(user, tableName, sendRequest) {
  await waitForIdleQueue();
  const client = await context.pool.connect();

  try {
    await client.query(`begin; select from ${tableName} for no key update`);
    const deletion = getSuccessBody(user.client.delete("/me"));
    await waitForBlockedQueries(1);
    const response = Promise.resolve(sendRequest());
    await waitForBlockedQueries(2);
    await client.query("commit");

    await deletion;
    return await response;
  } finally {
    client.release(true);
  }
}

describe("a write during the account's deletion", () => {
  it.each([
    ["job", ({ operator }) => postJob(operator, { accessNote: PERSONAL_TEXT })],
    [
      "aircraft",
      ({ operator }) =>
        operator.client
          .post("/aircraft")
          .send({ tailNumber: "N412KA", aircraftType: PERSONAL_TEXT }),
    ],
    ["review", (paidJob) => postReview(paidJob, { text: PERSONAL_TEXT })],
    [
      "incident report",
      ({ operator, job }) =>
        postIncidentReport(operator, job, { description: PERSONAL_TEXT }),
    ],
  ])("stores no %s", async (_name, sendRequest) => {
    const paidJob = await createPaidJob();

    const response = await sendDuringDeletion(
      paidJob.operator,
      "sessions",
      () => sendRequest(paidJob),
    );

    expect(response.status).toBe(401);
    expect(await findStoredValues([PERSONAL_TEXT])).toEqual({});
  });

  // The command is called directly, because deletion closes the socket before the acknowledgement.
  it.each(["operator", "mechanic"])(
    "stores no message from the %s",
    async (role) => {
      const { job, [role]: sender } = await createPaidJob();
      await refundJob(job); // Unsent earnings would block the deletion.
      const packet = createMessagePacket(job, {
        text: PERSONAL_TEXT,
        photoKey: null,
      });

      const result = await sendDuringDeletion(sender, "sessions", () =>
        sendMessage(context, sender, packet).catch((error) => error),
      );

      expect(result.status).toBe(401);
      expect(await findStoredValues([PERSONAL_TEXT])).toEqual({});
    },
  );

  it("stores no photo", async () => {
    const operator = await createOperator();
    const file = await createImage().jpeg().toBuffer();

    const response = await sendDuringDeletion(operator, "sessions", () =>
      postPhoto(operator, file),
    );

    expect(response.status).toBe(401);
    const { [operator.id]: tableNames } = await findStoredValues([operator.id]);
    expect(tableNames.sort()).toEqual([
      "public.account_members",
      "public.operator_accounts",
      "public.users",
    ]);
    await waitForIdleQueue();
    expect(await readdir(config.photoDirectory)).toEqual([]);
  });

  it("posts no job after deletion has listed the jobs to cancel", async () => {
    const { operator } = await createPostedBudgetJob();

    const response = await sendDuringDeletion(operator, "jobs", () =>
      postJob(operator),
    );

    expect(response.status).toBe(401);
  });
});

it("refuses an earlier sign-in code during the deletion, without a deadlock", async () => {
  const { operator } = await createPostedBudgetJob();
  const code = await requestSignInCode(operator.email);

  const response = await sendDuringDeletion(operator, "jobs", () =>
    submitSignInCode(operator.email, code),
  );

  expect(response.body.code).toBe("invalid_code");
});

it("cancels a replacement that is posted while the operator's deletion waits", async () => {
  const { job, operator, mechanic } = await createMatchedBudgetJob();
  await waitForIdleQueue();
  const client = await context.pool.connect();

  try {
    await client.query("begin; select from jobs for no key update");
    const cancellation = getSuccessBody(
      postCancellation(mechanic, job, "No part."),
    );
    await waitForBlockedQueries(1);
    const deletion = getSuccessBody(operator.client.delete("/me"));
    await waitForBlockedQueries(2);
    await client.query("commit");
    await Promise.all([cancellation, deletion]);
  } finally {
    client.release(true);
  }

  const { rows } = await context.pool.query("select status from jobs");
  expect(rows).toEqual([{ status: "cancelled" }, { status: "cancelled" }]);
});
