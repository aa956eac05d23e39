import { randomUUID } from "node:crypto";
import { expect } from "vitest";
import { WORK_SUMMARY } from "../factories/jobs.ts";
import { KAPA_POSITION } from "../factories/locations.ts";
import { createMessagePacket } from "../factories/messages.ts";
import { createQuoteRequest } from "../factories/quotes.ts";
import {
  approveCalloutReduction,
  changeArrival,
  discussReport,
  pauseAndResume,
} from "./interrupt-work.ts";
import {
  getBody,
  postAndAwaitAlerts,
  sendPost,
  waitForAlerts,
} from "./job-requests.ts";
import {
  confirmDirectPayment,
  payUntilCaptured,
  refundInParts,
  refundUntilConfirmed,
} from "./move-money.ts";
import { prepareHire } from "./prepare-hire.ts";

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

async function changeStatus(scenario, job, mechanic, status, values) {
  const updatedJob = await sendPost(
    scenario,
    mechanic,
    `/jobs/${job.id}/status`,
    {
      status,
      workSummary: WORK_SUMMARY,
      ...values,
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
}

async function finishWork(scenario, job, mechanic) {
  if (scenario.isUnreachable) {
    await changeStatus(scenario, job, mechanic, "done", {
      repairOutcome: "could_not_reach",
      calloutCents: 15_000,
    });
    await approveCalloutReduction(scenario, job, 15_000);
  } else {
    await changeStatus(scenario, job, mechanic, "done");
    scenario.recordWrite("jobs", {
      id: job.id,
      parts_cents: job.mode === "budget" ? 8_500 : 28_500,
    });
  }
}

/**
 * Takes one job from posting to review, and passes each acknowledged write to
 * `scenario.recordWrite(tableName, columnValues)`.
 */
export async function runFullJob(scenario) {
  const { operator, mode, isRefunded, isPartlyRefunded, recordWrite } =
    scenario;

  const postedJob = await postAndAwaitAlerts(scenario, mode);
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
  if (scenario.isArrivalChanged) {
    await changeArrival(scenario, job, mechanic);
  }
  await changeStatus(scenario, job, mechanic, "en_route");
  await shareLocation(scenario, job, mechanic);
  await changeStatus(scenario, job, mechanic, "working");
  await addParts(scenario, job, mechanic);
  if (scenario.isPaused) {
    await pauseAndResume(scenario, job, mechanic);
  }
  await exchangeMessages(scenario, job, mechanic);
  await finishWork(scenario, job, mechanic);
  if (scenario.isReported) {
    await discussReport(scenario, job);
  }

  if (scenario.isPaidDirectly) {
    await confirmDirectPayment(scenario, job, mechanic);
  } else {
    await payUntilCaptured(scenario, job);
  }
  await sendPost(scenario, operator, `/jobs/${job.id}/review`, { stars: 5 });
  recordWrite("reviews", { job_id: job.id, stars: 5 });

  if (isPartlyRefunded) {
    await refundInParts(scenario, job);
  }
  if (isRefunded) {
    await refundUntilConfirmed(scenario, job);
  }
}
