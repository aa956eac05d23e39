import { createQuoteRequest } from "../factories/quotes.ts";
import { createApprovedMechanic, createOperator } from "../factories/users.ts";
import {
  fetchCurrentJob,
  postAndAwaitAlerts,
  sendPost,
  sendPut,
} from "./job-requests.ts";

const reason = "Dispatch has reviewed the complaints.";

/** The block withdraws the mechanic's quote on the open `job`. */
async function quoteAndBlock(scenario, job) {
  const { operator, mechanic, recordWrite } = scenario;
  const { id } = await sendPost(
    scenario,
    mechanic,
    `/jobs/${job.id}/quotes`,
    createQuoteRequest(),
  );

  await sendPut(scenario, operator, `/blocks/${mechanic.id}`);

  recordWrite("blocks", {
    operator_id: operator.accountId,
    mechanic_id: mechanic.id,
  });
  recordWrite("quotes", { id, status: "withdrawn" });
}

/** The suspension replaces the mechanic's matched `job`. Returns the replacement. */
async function suspendAndReinstateMechanic(scenario, job) {
  const { dispatcher, mechanic, recordWrite } = scenario;
  const path = `/dispatch/mechanics/${mechanic.id}`;

  await sendPost(scenario, dispatcher, `${path}/suspend`, { reason });
  recordWrite("audit_events", {
    action: "suspend_mechanic",
    mechanic_id: mechanic.id,
  });
  const { nextJobId } = await fetchCurrentJob(scenario, job);
  recordWrite("jobs", { id: nextJobId, previous_job_id: job.id });

  await sendPost(scenario, dispatcher, `${path}/reinstate`);
  recordWrite("audit_events", {
    action: "reinstate_mechanic",
    mechanic_id: mechanic.id,
  });
  recordWrite("mechanic_profiles", {
    user_id: mechanic.id,
    status: "approved",
  });
  return { id: nextJobId };
}

/** The suspension cancels `postedJobs`. */
async function suspendAndReinstateOperator(scenario, postedJobs) {
  const { dispatcher, operator, recordWrite } = scenario;
  const { accountId } = operator;

  for (const action of ["suspend", "reinstate"]) {
    await sendPost(
      scenario,
      dispatcher,
      `/dispatch/operators/${accountId}/${action}`,
      { reason },
    );
    recordWrite("audit_events", {
      action: `${action}_operator`,
      operator_id: accountId,
    });
  }

  recordWrite("operator_accounts", { id: accountId, suspend_reason: null });
  for (const { id } of postedJobs) {
    recordWrite("jobs", { id, status: "cancelled" });
  }
}

/** Blocks and suspends an operator and a mechanic of its own, so that the other jobs are unaffected. */
export async function restrictAccounts({ client, dispatcher, recordWrite }) {
  const operator = await createOperator();
  const mechanic = await createApprovedMechanic();
  const scenario = { client, dispatcher, recordWrite, operator, mechanic };

  const budgetJob = await postAndAwaitAlerts(scenario, "budget");
  await sendPost(scenario, mechanic, `/jobs/${budgetJob.id}/accept`);
  const openJob = await postAndAwaitAlerts(scenario, "open");

  await quoteAndBlock(scenario, openJob);
  const replacement = await suspendAndReinstateMechanic(scenario, budgetJob);
  await suspendAndReinstateOperator(scenario, [openJob, replacement]);
}
