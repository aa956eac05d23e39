import { describe, expect, it, vi } from "vitest";
import {
  commitNotification,
  notifyUser,
  registerPushToken,
} from "../factories/notifications.ts";
import { createOperator, createSession } from "../factories/users.ts";
import { runRetries } from "../support/run-retries.ts";
import {
  context,
  inbox,
  logLines,
  pushSender,
  useDelivery,
  waitForIdleQueue,
} from "../support/test-server.ts";
import { waitUntil } from "../support/wait-until.ts";

useDelivery();

const { send: recordPush } = pushSender;

function rejectPushesTo(...failingTokens) {
  return vi
    .spyOn(pushSender, "send")
    .mockImplementation((token, ...content) =>
      failingTokens.includes(token)
        ? Promise.reject(new Error("push rejected"))
        : recordPush(token, ...content),
    );
}

describe("a failed push", () => {
  it("is retried three times and then dropped", async () => {
    const operator = await createOperator();
    const sendSpy = rejectPushesTo(await registerPushToken(operator));

    await notifyUser(operator);
    await runRetries();

    expect(sendSpy).toHaveBeenCalledTimes(4);
  });

  it("is delivered by a retry instead of by email", async () => {
    const operator = await createOperator();
    const token = await registerPushToken(operator);
    vi.spyOn(pushSender, "send").mockRejectedValueOnce(
      new Error("push rejected"),
    );

    await notifyUser(operator);

    expect(pushSender.listPushes(token)).toHaveLength(1);
    expect(inbox.listEmails(operator.email)).toEqual([]);
  });

  it("does not repeat another recipient's push", async () => {
    const operators = [await createOperator(), await createOperator()];
    rejectPushesTo(await registerPushToken(operators[0]));
    const workingToken = await registerPushToken(operators[1]);

    await commitNotification(operators);
    await runRetries();

    expect(pushSender.listPushes(workingToken)).toHaveLength(1);
  });

  it("becomes an email when a crash interrupts its last retry", async () => {
    const operator = await createOperator();
    rejectPushesTo(await registerPushToken(operator));
    await notifyUser(operator);
    await context.pool.query(
      "select graphile_worker.reschedule_jobs(array_agg(id), attempts => 3) from graphile_worker.jobs",
    );

    await runRetries();

    expect(inbox.listEmails(operator.email)).toHaveLength(1);
  });

  it("becomes one email when it is dropped on every device", async () => {
    const operator = await createOperator();
    rejectPushesTo(
      await registerPushToken(operator),
      await registerPushToken(await createSession(operator)),
    );

    await notifyUser(operator);
    await runRetries();

    expect(inbox.listEmails(operator.email)).toHaveLength(1);
  });

  it("does not become an email when another device was reached", async () => {
    const operator = await createOperator();
    rejectPushesTo(await registerPushToken(operator));
    await registerPushToken(await createSession(operator));

    await notifyUser(operator);
    await runRetries();

    expect(inbox.listEmails(operator.email)).toEqual([]);
  });

  it("becomes an email instead of a retry after sign-out", async () => {
    const operator = await createOperator();
    const sendSpy = rejectPushesTo(await registerPushToken(operator));
    await notifyUser(operator);
    await operator.client.post("/auth/sign-out");
    await waitForIdleQueue();
    sendSpy.mockClear();

    await runRetries();

    expect(sendSpy).not.toHaveBeenCalled();
    expect(inbox.listEmails(operator.email)).toHaveLength(1);
  });
});

describe("a push that gets no response", () => {
  it("is retried after its timeout", async () => {
    const operator = await createOperator();
    const token = await registerPushToken(operator);
    vi.spyOn(pushSender, "send").mockReturnValueOnce(new Promise(() => {}));

    await notifyUser(operator);

    expect(pushSender.listPushes(token)).toHaveLength(1);
  });

  it("does not delay another recipient's push", async () => {
    const operators = [await createOperator(), await createOperator()];
    await Promise.all(operators.map((operator) => registerPushToken(operator)));
    const sendSpy = vi.spyOn(pushSender, "send");
    sendSpy.mockImplementationOnce(() =>
      waitUntil(() => sendSpy.mock.calls.length === 2),
    );

    await commitNotification(operators);
    await waitForIdleQueue();

    expect(sendSpy).toHaveBeenCalledTimes(2);
    expect(logLines.join("")).not.toContain("timed out");
  });
});
