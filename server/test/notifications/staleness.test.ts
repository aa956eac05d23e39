import { describe, expect, it, vi } from "vitest";
import { isNotificationStale } from "../../src/domain/notifications/staleness.ts";
import { DAY_MS } from "../../src/utils/time.ts";
import { addBlock } from "../factories/blocks.ts";
import {
  createPostedBudgetJob,
  postAcceptance,
  postCancellation,
} from "../factories/jobs.ts";
import { registerPushToken } from "../factories/notifications.ts";
import {
  createApprovedMechanic,
  updateMechanicProfile,
} from "../factories/users.ts";
import { runRetries } from "../support/run-retries.ts";
import {
  clock,
  context,
  inbox,
  pushSender,
  useDelivery,
  waitForIdleQueue,
} from "../support/test-server.ts";

useDelivery();

/** The first attempt at the alert's email fails, so the email waits in the queue. */
async function createQueuedAlertEmail() {
  const mechanic = await createApprovedMechanic();
  vi.spyOn(context.mailer, "sendEmail").mockRejectedValueOnce(
    new Error("421 Service not available"),
  );

  return { ...(await createPostedBudgetJob()), mechanic };
}

async function acceptAsOtherMechanic({ job }) {
  await postAcceptance(await createApprovedMechanic(), job).expect(200);
}

describe("a queued alert email", () => {
  it("is sent while the job is still posted", async () => {
    const { mechanic } = await createQueuedAlertEmail();

    await runRetries();

    expect(inbox.listEmails(mechanic.email)).toHaveLength(1);
  });

  it.each([
    ["the job is taken", acceptAsOtherMechanic],
    [
      "the job is cancelled",
      ({ operator, job }) => postCancellation(operator, job).expect(200),
    ],
    [
      "the operator blocks the mechanic",
      ({ operator, mechanic }) => addBlock(operator, mechanic),
    ],
    ["the job expires", () => clock.advanceTime(DAY_MS)],
    [
      "the mechanic goes off duty",
      ({ mechanic }) => updateMechanicProfile(mechanic, { onDuty: false }),
    ],
    [
      "the mechanic reads the alert",
      ({ mechanic }) => mechanic.client.post("/notifications/read"),
    ],
  ])("is dropped once %s", async (_description, makeStale) => {
    const scenario = await createQueuedAlertEmail();
    await makeStale(scenario);

    await runRetries();

    expect(inbox.listEmails(scenario.mechanic.email)).toEqual([]);
  });

  it("is replaced by that of a later round", async () => {
    const { job, operator, mechanic } = await createQueuedAlertEmail();
    await operator.client
      .patch(`/jobs/${job.id}`)
      .send({ budgetCents: 95_000 })
      .expect(200);

    await runRetries();

    expect(inbox.listEmails(mechanic.email)).toHaveLength(1);
  });
});

describe("a failed alert push", () => {
  it("is not retried once the job is taken", async () => {
    await registerPushToken(await createApprovedMechanic());
    const sendSpy = vi
      .spyOn(pushSender, "send")
      .mockRejectedValue(new Error("push rejected"));
    await acceptAsOtherMechanic(await createPostedBudgetJob());
    await waitForIdleQueue();
    sendSpy.mockClear();

    await runRetries();

    expect(sendSpy).not.toHaveBeenCalled();
  });
});

describe("isNotificationStale", () => {
  it.each([
    ["first_quote", { status: "posted", hasOfferedQuote: true }, false],
    ["first_quote", { status: "posted", hasOfferedQuote: false }, true],
    ["job_matched", { status: "en_route" }, false],
    ["job_matched", { status: "cancelled" }, true],
    [
      "change_request",
      { status: "working", hasPendingChangeRequest: true },
      false,
    ],
    [
      "change_request",
      { status: "working", hasPendingChangeRequest: false },
      true,
    ],
    ["payment_reminder", { status: "done" }, false],
    ["payment_reminder", { status: "paid" }, true],
    ["payment_failed", { status: "paid" }, true],
    ["job_cancelled", { status: "cancelled" }, false],
  ])("for %s with job %j returns %s", (type, job, expected) => {
    expect(
      isNotificationStale({ type, job, isRead: false, isSuperseded: false }),
    ).toBe(expected);
  });

  it.each([
    ["verification_result", true],
    ["payout", false],
  ])("for a superseded %s returns %s", (type, expected) => {
    expect(
      isNotificationStale({
        type,
        job: null,
        isRead: false,
        isSuperseded: true,
      }),
    ).toBe(expected);
  });
});
