import { describe, expect, it, vi } from "vitest";
import { DAY_MS } from "../../src/utils/time.ts";
import { createPostedBudgetJob } from "../factories/jobs.ts";
import { notifyUser, registerPushToken } from "../factories/notifications.ts";
import {
  createApprovedMechanic,
  createOperator,
  createSession,
  listNotifications,
} from "../factories/users.ts";
import {
  clock,
  context,
  inbox,
  pushSender,
  useDelivery,
} from "../support/test-server.ts";

useDelivery();

describe("push delivery", () => {
  it("sends a job alert with the data that opens the job", async () => {
    const mechanic = await createApprovedMechanic();
    const token = await registerPushToken(mechanic);

    const { job } = await createPostedBudgetJob();

    const [{ id, title, body }] = await listNotifications(
      mechanic,
      "job_alert",
    );
    expect(pushSender.listPushes(token)).toEqual([
      {
        title,
        body,
        data: { notificationId: id, type: "job_alert", jobId: job.id },
      },
    ]);
  });

  it("reaches each of the user's devices", async () => {
    const operator = await createOperator();
    const tokens = [
      await registerPushToken(operator),
      await registerPushToken(await createSession(operator)),
    ];

    await notifyUser(operator);

    expect(tokens.map((token) => pushSender.listPushes(token).length)).toEqual([
      1, 1,
    ]);
  });

  it.each([
    ["notifyJobUpdates", 0, "job_status"],
    ["notifyMessages", 0, "message"],
    ["notifyMoney", 0, "refund"],
    ["notifyMoney", 1, "message"],
    ["notifyJobUpdates", 1, "job_alert"],
  ])(
    "with %s off sends %i pushes of type %s",
    async (setting, expectedCount, type) => {
      const operator = await createOperator({ [setting]: false });
      const token = await registerPushToken(operator);

      await notifyUser(operator, { type });

      expect(pushSender.listPushes(token)).toHaveLength(expectedCount);
    },
  );

  it.each([
    ["the session expires", () => clock.advanceTime(90 * DAY_MS)],
    ["sign-out", (user) => user.client.post("/auth/sign-out")],
    ["the token is removed", (user) => registerPushToken(user, null)],
    [
      "another user registers the token",
      async (_user, token) => registerPushToken(await createOperator(), token),
    ],
  ])("stops after %s", async (_name, invalidateToken) => {
    const operator = await createOperator();
    const token = await registerPushToken(operator);
    await invalidateToken(operator, token);

    await notifyUser(operator);

    expect(pushSender.listPushes(token)).toEqual([]);
  });
});

describe("PUT /me/push-token", () => {
  it("accepts simultaneous registrations of one token", async () => {
    const operators = await Promise.all(
      Array.from({ length: 5 }, () => createOperator()),
    );

    const responses = await Promise.all(
      operators.map(({ client }) =>
        client.put("/me/push-token").send({ token: "shared" }),
      ),
    );

    expect(responses.map((response) => response.status)).toEqual(
      Array(5).fill(204),
    );
  });

  it.each([0, 1_025])("refuses a token of %i characters", async (length) => {
    const operator = await createOperator();

    const response = await operator.client
      .put("/me/push-token")
      .send({ token: "a".repeat(length) });

    expect(response.body.errors).toMatchObject([{ field: "token" }]);
  });
});

describe("email delivery", () => {
  it("sends an urgent notification to a user with no push token", async () => {
    const operator = await createOperator();

    await notifyUser(operator, {
      title: "Quote from Nguyễn",
      body: "<b>=1+1</b>",
    });

    expect(inbox.listEmails(operator.email)).toMatchObject([
      {
        subject: "Quote from Nguyễn",
        text: expect.stringContaining("<b>=1+1</b>"),
      },
    ]);
  });

  it("sends an urgent notification when the server has no PushSender", async () => {
    vi.spyOn(context, "pushSender", "get").mockReturnValue(undefined);
    const operator = await createOperator();
    await registerPushToken(operator);

    await notifyUser(operator);

    expect(inbox.listEmails(operator.email)).toHaveLength(1);
  });

  it("sends nothing to a user whom the push reached", async () => {
    const operator = await createOperator();
    await registerPushToken(operator);

    await notifyUser(operator);

    expect(inbox.listEmails(operator.email)).toEqual([]);
  });

  it.each([
    ["the type is not urgent", {}, "job_status"],
    ["email is off", { notifyByEmail: false }, "job_matched"],
    ["job updates are off", { notifyJobUpdates: false }, "job_matched"],
  ])("sends nothing when %s", async (_name, settings, type) => {
    const operator = await createOperator(settings);

    await notifyUser(operator, { type });

    expect(inbox.listEmails(operator.email)).toEqual([]);
  });
});
