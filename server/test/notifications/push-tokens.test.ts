import { describe, expect, it, vi } from "vitest";
import { UnregisteredTokenError } from "../../src/vendors/push-sender.ts";
import { notifyUser, registerPushToken } from "../factories/notifications.ts";
import { createOperator, createSession } from "../factories/users.ts";
import { runRetries } from "../support/run-retries.ts";
import { inbox, pushSender, useDelivery } from "../support/test-server.ts";

useDelivery();

const APNS_TOKEN = "0f".repeat(32);
const FCM_TOKEN = "dXp4k1:APA91bH-q_7w";

const { send: recordPush } = pushSender;

function reportUnregistered(unregisteredToken) {
  return vi
    .spyOn(pushSender, "send")
    .mockImplementation((token, ...content) =>
      token === unregisteredToken
        ? Promise.reject(new UnregisteredTokenError())
        : recordPush(token, ...content),
    );
}

describe("a push token's platform", () => {
  it.each([
    [{ token: "opaque-token", platform: "ios" }, "ios"],
    [{ token: "abc123", platform: "android" }, "android"],
    [{ token: APNS_TOKEN }, "ios"],
    [{ token: FCM_TOKEN }, "android"],
  ])("of %j reaches the sender as %s", async (body, expectedPlatform) => {
    const operator = await createOperator();
    await operator.client.put("/me/push-token").send(body);
    const sendSpy = vi.spyOn(pushSender, "send");

    await notifyUser(operator);

    expect(sendSpy.mock.lastCall.at(-1)).toBe(expectedPlatform);
  });
});

describe("an unregistered token", () => {
  it("receives no retry and no later push", async () => {
    const operator = await createOperator();
    const sendSpy = reportUnregistered(await registerPushToken(operator));

    await notifyUser(operator);
    await runRetries();
    await notifyUser(operator);

    expect(sendSpy).toHaveBeenCalledTimes(1);
  });

  it("is replaced by an email", async () => {
    const operator = await createOperator();
    reportUnregistered(await registerPushToken(operator));

    await notifyUser(operator);
    await runRetries();

    expect(inbox.listEmails(operator.email)).toHaveLength(1);
  });

  it("leaves the token of the user's other device registered", async () => {
    const operator = await createOperator();
    reportUnregistered(await registerPushToken(operator));
    const otherToken = await registerPushToken(await createSession(operator));

    await notifyUser(operator);
    await notifyUser(operator);

    expect(pushSender.listPushes(otherToken)).toHaveLength(2);
  });
});
