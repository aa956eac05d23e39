import { describe, expect, it, vi } from "vitest";
import { postJob } from "../factories/jobs.ts";
import {
  commitNotification,
  registerPushToken,
} from "../factories/notifications.ts";
import { createApprovedMechanic, createOperator } from "../factories/users.ts";
import { connectSocket, getSuccessBody } from "../support/clients.ts";
import {
  context,
  inbox,
  pushSender,
  useDelivery,
} from "../support/test-server.ts";
import { waitUntil } from "../support/wait-until.ts";

useDelivery();

/** More than the workers of any lane. */
const BACKLOG_SIZE = 25;

/** Leaves every call of the method pending until `resume` is called. */
function suspendMethod(target, methodName) {
  let resume;
  const resumption = new Promise((resolve) => (resume = resolve));
  const spy = vi.spyOn(target, methodName).mockReturnValue(resumption);

  return {
    resume,
    waitForCalls: (callCount) =>
      waitUntil(() => spy.mock.calls.length >= callCount),
  };
}

async function commitBacklog(user) {
  for (let index = 0; index < BACKLOG_SIZE; index++) {
    await commitNotification([user]);
  }
}

async function waitForNewJobAlert() {
  const { waitForEvent } = await connectSocket(await createApprovedMechanic());
  await getSuccessBody(postJob(await createOperator()));
  return waitForEvent("notification:new");
}

function runDelayedTasksNow() {
  return context.pool.query(`
    select from graphile_worker.reschedule_jobs(
      array(select id from graphile_worker.jobs where run_at > now()), run_at => now()
    )`);
}

describe("while SMTP does not respond", () => {
  it("a job alert is emitted", async () => {
    const { resume, waitForCalls } = suspendMethod(context.mailer, "sendEmail");
    await commitBacklog(await createOperator());
    await waitForCalls(20);

    const alert = await waitForNewJobAlert().finally(resume);

    expect(alert.type).toBe("job_alert");
  });
});

describe("while push does not respond", () => {
  it("a job alert is emitted", async () => {
    const operator = await createOperator();
    await registerPushToken(operator);
    const { resume, waitForCalls } = suspendMethod(pushSender, "send");
    await commitBacklog(operator);
    await waitForCalls(10);

    const alert = await waitForNewJobAlert().finally(resume);

    expect(alert.type).toBe("job_alert");
  });

  it("an urgent notification is emailed without waiting for its push", async () => {
    const operator = await createOperator();
    await registerPushToken(operator);
    const { resume, waitForCalls } = suspendMethod(pushSender, "send");
    await commitNotification([operator]);
    await waitForCalls(1);

    await runDelayedTasksNow();

    const email = await waitUntil(
      () => inbox.listEmails(operator.email)[0],
    ).finally(resume);
    expect(email.subject).toBe("Matched: N123AB at KDEN");
  });
});
