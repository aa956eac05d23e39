import { randomUUID } from "node:crypto";
import { addMilliseconds, MINUTE_MS } from "../../src/utils/time.ts";
import { getSuccessBody } from "../support/clients.ts";
import { clock } from "../support/test-server.ts";
import { createPostedOpenJob } from "./jobs.ts";
import { createApprovedMechanic } from "./users.ts";

export function createArrivalTime(minutesFromNow) {
  return addMilliseconds(clock.now(), minutesFromNow * MINUTE_MS).toISOString();
}

/** 3 h at $100, a $150 call-out and $200 of parts: $650 before any discount. */
export function createQuoteRequest(values = {}) {
  return {
    clientId: randomUUID(),
    etaAt: createArrivalTime(45),
    hours: 3,
    rateCents: 10_000,
    calloutCents: 15_000,
    partsLines: [{ description: "Brush set", amountCents: 20_000 }],
    ...values,
  };
}

export function postQuote(mechanic, job, values) {
  return mechanic.client
    .post(`/jobs/${job.id}/quotes`)
    .send(createQuoteRequest(values));
}

export function offerQuote(mechanic, job, values) {
  return getSuccessBody(postQuote(mechanic, job, values));
}

/** A quote on `job` from a new mechanic. */
export async function createCompetingQuote(job, values) {
  const mechanic = await createApprovedMechanic({ displayName: "Sam Becker" });
  return { mechanic, quote: await offerQuote(mechanic, job, values) };
}

export function hireQuote(operator, quote) {
  return getSuccessBody(operator.client.post(`/quotes/${quote.id}/hire`));
}

export function withdrawQuote(mechanic, quote) {
  return getSuccessBody(mechanic.client.post(`/quotes/${quote.id}/withdraw`));
}

export async function listQuotes(user, job) {
  const page = await getSuccessBody(user.client.get(`/jobs/${job.id}/quotes`));
  return page.items;
}

/** A posted open job with one offered quote. Returns `{ job, operator, mechanic, quote }`. */
export async function createQuotedJob({
  mechanic: existingMechanic,
  quoteValues,
  ...jobValues
} = {}) {
  const { job, operator } = await createPostedOpenJob(jobValues);
  const mechanic = existingMechanic ?? (await createApprovedMechanic());
  const quote = await offerQuote(mechanic, job, quoteValues);

  return { job, operator, mechanic, quote };
}

export async function createJobWithWithdrawnQuote(values) {
  const quotedJob = await createQuotedJob(values);
  await withdrawQuote(quotedJob.mechanic, quotedJob.quote);

  return quotedJob;
}

/** `createQuotedJob` after the hire. Pass the result to `advanceJob` for a later status. */
export async function createHiredJob(values) {
  const { operator, mechanic, quote } = await createQuotedJob(values);
  return { job: await hireQuote(operator, quote), operator, mechanic, quote };
}
