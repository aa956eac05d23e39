import { expect, it } from "vitest";
import {
  createJobWithPendingChange,
  postChangeDecision,
} from "../factories/change-requests.ts";
import { createDoneJob, postCancellation } from "../factories/jobs.ts";
import { createPaidJob, submitPayment } from "../factories/payments.ts";
import {
  createCompetingQuote,
  createQuotedJob,
  hireQuote,
} from "../factories/quotes.ts";
import { postReview } from "../factories/reviews.ts";
import { createTeam } from "../factories/teams.ts";

function postHire(manager, quote) {
  return manager.client.post(`/quotes/${quote.id}/hire`);
}

/** Sends both requests at once, and returns the winner's name and the loser's problem. */
async function raceManagers({ founder, manager }, sendFirst, sendSecond) {
  const [first, second] = await Promise.all([
    sendFirst(founder),
    sendSecond(manager),
  ]);

  return first.ok
    ? { winnerName: founder.displayName, problem: second.body }
    : { winnerName: manager.displayName, problem: first.body };
}

it("names the manager who hired first", async () => {
  const team = await createTeam();
  const { job, quote } = await createQuotedJob({ operator: team.crew });
  const competitor = await createCompetingQuote(job);

  const { winnerName, problem } = await raceManagers(
    team,
    (manager) => postHire(manager, quote),
    (manager) => postHire(manager, competitor.quote),
  );

  expect(problem).toMatchObject({
    status: 409,
    title: `${winnerName} already hired a mechanic for this job`,
  });
});

it("names the manager who decided a change first", async () => {
  const team = await createTeam();
  const { changeRequest } = await createJobWithPendingChange({
    operator: team.manager,
  });

  const { winnerName, problem } = await raceManagers(
    team,
    (manager) => postChangeDecision(manager, changeRequest, "approve"),
    (manager) => postChangeDecision(manager, changeRequest, "decline"),
  );

  expect(problem.title).toMatch(
    new RegExp(`^${winnerName} already (approved|declined) this change$`),
  );
});

it("names the manager who paid first", async () => {
  const team = await createTeam();
  const { job } = await createDoneJob({ operator: team.manager });
  const sendPayment = (operator) => submitPayment({ job, operator });

  const { winnerName, problem } = await raceManagers(
    team,
    sendPayment,
    sendPayment,
  );

  expect(problem.title).toBe(
    `${winnerName} already submitted the payment for this job`,
  );
});

it("names the manager who reviewed first", async () => {
  const team = await createTeam();
  const { job } = await createPaidJob({ operator: team.manager });
  const sendReview = (operator) => postReview({ job, operator });

  const { winnerName, problem } = await raceManagers(
    team,
    sendReview,
    sendReview,
  );

  expect(problem.title).toBe(`${winnerName} already reviewed this job`);
});

it("names the manager who cancelled before a hire", async () => {
  const { founder, manager } = await createTeam();
  const { job, quote } = await createQuotedJob({ operator: founder });
  await postCancellation(manager, job).expect(200);

  const response = await postHire(founder, quote);

  expect(response.body.title).toBe("Alex Reed already cancelled this job");
});

it("names the manager who hired before a cancellation", async () => {
  const { founder, manager } = await createTeam();
  const { job, quote } = await createQuotedJob({ operator: founder });
  await hireQuote(manager, quote);

  const response = await founder.client
    .post(`/jobs/${job.id}/cancel`)
    .send({ expectedVersion: job.version });

  expect(response.body.title).toBe(
    "Alex Reed already hired a mechanic for this job",
  );
});
