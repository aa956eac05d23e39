import { randomUUID } from "node:crypto";
import { expect } from "vitest";
import { createJobRequest, WORK_SUMMARY } from "../factories/jobs.ts";
import { KAPA_POSITION } from "../factories/locations.ts";
import { createMessagePacket } from "../factories/messages.ts";
import { createQuoteRequest } from "../factories/quotes.ts";
import { getBody, sendPost, waitForJob } from "./job-requests.ts";
import {
  payUntilCaptured,
  refundInParts,
  refundUntilConfirmed,
} from "./move-money.ts";
import { prepareHire } from "./prepare-hire.ts";

function waitForAlerts(scenario, job) {
  return waitForJob(scenario, job, ({ isAlertPending }) => !isAlertPending);
}

async function postAndAwaitAlerts(scenario) {
  const { operator, mode, recordWrite } = scenario;
  // Each mechanic has more concurrent jobs than the limit on AOG jobs.
  const request = createJobRequest({
    urgency: "today",
    ...(mode === "open" && { mode, budgetCents: null }),
  });

  const job = await sendPost(scenario, operator, "/jobs", request);
  recordWrite("jobs", { id: job.id, client_id: request.clientId });
  return waitForAlerts(scenario, job);
}

/** `leavingMechanic` accepts, then both parties cancel at once. Returns the replacement. */
async function acceptAndReplace(scenario, job) {
  const { operator, leavingMechanic, recordWrite } = scenario;
  const cancelPath = `/jobs/${job.id}/cancel`;

  await sendPost(scenario, leavingMechanic, `/jobs/${job.id}/accept`);
  const [{ nextJobId }] = await Promise.all([
    sendPost(scenario, operator, cancelPath, { repost: true }),
    sendPost(scenario, leavingMechanic, cancelPath, { reason: "No part." }),
  ]);

  recordWrite("jobs", { id: nextJobId, previous_job_id: job.id });
  return waitForAlerts(scenario, { id: nextJobId });
}

/** Returns the winner. */
async function raceToAccept({ client, mechanics }, job) {
  const responses = await Promise.all(
    mechanics.map((mechanic) =>
      client.sendRequest(mechanic, "POST", `/jobs/${job.id}/accept`),
    ),
  );

  expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
  return mechanics[responses.findIndex(({ ok }) => ok)];
}

/** Returns the hired mechanic. */
async function quoteAndHire(scenario, job) {
  const { operator, mechanics, recordWrite } = scenario;

  const quoteIds = [];
  for (const mechanic of mechanics) {
    const { id } = await sendPost(
      scenario,
      mechanic,
      `/jobs/${job.id}/quotes`,
      createQuoteRequest(),
    );
    recordWrite("quotes", { id, mechanic_id: mechanic.id });
    quoteIds.push(id);
  }

  await sendPost(scenario, operator, `/quotes/${quoteIds[0]}/hire`);
  return mechanics[0];
}

async function exchangeMessages(
  { client, operator, recordWrite },
  job,
  mechanic,
) {
  for (const sender of [mechanic, operator]) {
    const packet = createMessagePacket(job, { text: randomUUID() });
    const { id, sequence } = getBody(
      await client.sendPacket(sender, "message:send", packet),
    );
    recordWrite("messages", { id, sequence, text: packet.text });
  }
}

async function changeStatus(scenario, job, mechanic, status) {
  const updatedJob = await sendPost(
    scenario,
    mechanic,
    `/jobs/${job.id}/status`,
    {
      status,
      workSummary: WORK_SUMMARY,
    },
  );

  const occurredAt =
    updatedJob.doneAt ?? updatedJob.workingAt ?? updatedJob.enRouteAt;
  scenario.recordWrite("jobs", {
    id: job.id,
    [`${status}_at`]: new Date(occurredAt),
  });
}

async function shareLocation({ client }, job, mechanic) {
  getBody(
    await client.sendRequest(
      mechanic,
      "PUT",
      `/jobs/${job.id}/location-sharing`,
      { enabled: true },
    ),
  );
  getBody(
    await client.sendPacket(mechanic, "location:update", {
      jobId: job.id,
      ...KAPA_POSITION,
    }),
  );
}

async function addParts(scenario, job, mechanic) {
  const { id } = await sendPost(
    scenario,
    mechanic,
    `/jobs/${job.id}/change-requests`,
    {
      clientId: randomUUID(),
      partsLines: [{ description: "Drive coupling", amountCents: 8_500 }],
      reason: "The drive coupling is sheared too.",
    },
  );
  await sendPost(scenario, scenario.operator, `/change-requests/${id}/approve`);

  scenario.recordWrite("change_requests", { id, status: "approved" });
  scenario.recordWrite("jobs", {
    id: job.id,
    parts_cents: job.mode === "budget" ? 8_500 : 28_500,
  });
}

/**
 * Takes one job from posting to review, and passes each acknowledged write to
 * `scenario.recordWrite(tableName, columnValues)`.
 */
export async function runFullJob(scenario) {
  const { operator, mode, isRefunded, isPartlyRefunded, recordWrite } =
    scenario;

  const postedJob = await postAndAwaitAlerts(scenario);
  const job = scenario.leavingMechanic
    ? await acceptAndReplace(scenario, postedJob)
    : postedJob;
  if (scenario.decliningMechanic) {
    await prepareHire(scenario, job);
  }

  const matchJob = mode === "open" ? quoteAndHire : raceToAccept;
  const mechanic = await matchJob(scenario, job);
  recordWrite("jobs", { id: job.id, mechanic_id: mechanic.id });

  await exchangeMessages(scenario, job, mechanic);
  await changeStatus(scenario, job, mechanic, "en_route");
  await shareLocation(scenario, job, mechanic);
  await changeStatus(scenario, job, mechanic, "working");
  await addParts(scenario, job, mechanic);
  await exchangeMessages(scenario, job, mechanic);
  await changeStatus(scenario, job, mechanic, "done");

  await payUntilCaptured(scenario, job);
  await sendPost(scenario, operator, `/jobs/${job.id}/review`, { stars: 5 });
  recordWrite("reviews", { job_id: job.id, stars: 5 });

  if (isPartlyRefunded) {
    await refundInParts(scenario, job);
  }
  if (isRefunded) {
    await refundUntilConfirmed(scenario, job);
  }
}
