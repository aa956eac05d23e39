import { createMessagePacket } from "../factories/messages.ts";
import { getBody, sendPost } from "./job-requests.ts";

const EDITED_PROBLEM = "The left starter clicks but does not turn.";

async function askAndAnswer(scenario, job) {
  const { operator, decliningMechanic, recordWrite } = scenario;

  for (const sender of [decliningMechanic, operator]) {
    const { jobId, ...body } = createMessagePacket(job, {
      mechanicId: decliningMechanic.id,
    });
    const { id, sequence } = await sendPost(
      scenario,
      sender,
      `/jobs/${jobId}/messages`,
      body,
    );
    recordWrite("messages", {
      id,
      sequence,
      mechanic_id: decliningMechanic.id,
    });
  }
}

async function editProblem({ client, operator, recordWrite }, job) {
  getBody(
    await client.sendRequest(operator, "PATCH", `/jobs/${job.id}`, {
      problem: EDITED_PROBLEM,
    }),
  );
  recordWrite("jobs", { id: job.id, problem: EDITED_PROBLEM });
}

async function declineJob(scenario, job) {
  const { decliningMechanic, recordWrite } = scenario;

  await sendPost(scenario, decliningMechanic, `/jobs/${job.id}/decline`, {
    reason: "busy",
  });
  recordWrite("job_declines", {
    job_id: job.id,
    mechanic_id: decliningMechanic.id,
  });
}

async function inviteMechanic(scenario, job) {
  const { dispatcher, mechanics, recordWrite } = scenario;
  const mechanicId = mechanics[0].id;

  await sendPost(scenario, dispatcher, `/dispatch/jobs/${job.id}/invitations`, {
    mechanicId,
  });
  recordWrite("job_invitations", { job_id: job.id, mechanic_id: mechanicId });
}

/** `scenario.decliningMechanic` asks about the posted job and declines it, and dispatch invites another. */
export async function prepareHire(scenario, job) {
  await askAndAnswer(scenario, job);
  await editProblem(scenario, job);
  await declineJob(scenario, job);
  await inviteMechanic(scenario, job);
}
