import { describe, expect, it } from "vitest";
import { DAY_MS } from "../../src/utils/time.ts";
import {
  createMatchedBudgetJob,
  createPostedBudgetJob,
  fetchJob,
  postCancellation,
} from "../factories/jobs.ts";
import { emitMessage, sendMessage } from "../factories/messages.ts";
import { fetchUnreadCounts, notifyUser } from "../factories/notifications.ts";
import { createPaidJob } from "../factories/payments.ts";
import {
  createApprovedMechanic,
  createDispatcher,
  createOperator,
  setMechanicStatus,
} from "../factories/users.ts";
import { connectSocket } from "../support/clients.ts";
import { clock } from "../support/test-server.ts";

describe.each([
  ["another operator", 404, () => createOperator()],
  ["an unassigned mechanic", 404, () => createApprovedMechanic()],
  [
    "the suspended mechanic",
    404,
    (mechanic) => setMechanicStatus(mechanic, "suspended"),
  ],
  ["a dispatcher", 403, () => createDispatcher()],
])("%s", (_name, expectedStatus, getUser) => {
  it("cannot send a message", async () => {
    const { job, mechanic } = await createMatchedBudgetJob();

    const { error } = await emitMessage(await getUser(mechanic), job);

    expect(error.status).toBe(expectedStatus);
  });

  it.each([
    ["get", "messages"],
    ["post", "messages/read"],
  ])("cannot %s /jobs/{id}/%s", async (method, path) => {
    const { job, mechanic } = await createMatchedBudgetJob();
    const user = await getUser(mechanic);

    const response = await user.client[method](`/jobs/${job.id}/${path}`);

    expect(response.status).toBe(expectedStatus);
  });
});

describe("a suspension", () => {
  it("stops message:new for the mechanic", async () => {
    const { job, operator, mechanic } = await createMatchedBudgetJob();
    const { listEvents, waitForEvent } = await connectSocket(mechanic);
    await setMechanicStatus(mechanic, "suspended");

    await sendMessage(operator, job);

    await notifyUser(mechanic, { type: "payout" });
    await waitForEvent("notification:new", ({ type }) => type === "payout");
    expect(listEvents("message:new")).toEqual([]);
  });

  it("hides the mechanic's conversations", async () => {
    const { job, operator, mechanic } = await createMatchedBudgetJob();
    await sendMessage(operator, job);
    await setMechanicStatus(mechanic, "suspended");

    const response = await mechanic.client.get("/conversations");

    expect(response.body.items).toEqual([]);
  });

  it("removes the chat from the mechanic's unread counts", async () => {
    const { job, operator, mechanic } = await createMatchedBudgetJob();
    await sendMessage(operator, job);

    await setMechanicStatus(mechanic, "suspended");

    expect(await fetchUnreadCounts(mechanic)).toEqual({
      notificationCount: 0,
      messageCount: 0,
      unreadChats: [],
    });
  });
});

describe("the chat", () => {
  it("refuses a message before the match", async () => {
    const { job, operator } = await createPostedBudgetJob();

    const { error } = await emitMessage(operator, job);

    expect(error).toMatchObject({ status: 409, code: "job_posted" });
  });

  it("is read-only after cancellation", async () => {
    const { job, operator, mechanic } = await createMatchedBudgetJob();
    await postCancellation(operator, job);

    const { error } = await emitMessage(mechanic, job);

    expect(error).toMatchObject({ status: 409, code: "chat_read_only" });
  });

  it("is read-only after the other party's account is deleted", async () => {
    const { job, operator, mechanic } = await createPaidJob();
    await operator.client.delete("/me").expect(204);

    const { error } = await emitMessage(mechanic, job);

    expect(error).toMatchObject({ status: 409, code: "chat_read_only" });
  });

  it("offers no send_message action after the other party's account is deleted", async () => {
    const { job, operator, mechanic } = await createPaidJob();
    await operator.client.delete("/me").expect(204);

    const { allowedActions } = await fetchJob(mechanic, job);

    expect(allowedActions).not.toContain("send_message");
  });

  it.each([
    ["writable", 6, { ok: true }],
    ["read-only", 7, { error: { code: "chat_read_only" } }],
  ])(
    "is %s %i days after payment",
    async (_state, dayCount, expectedAcknowledgement) => {
      const { job, operator } = await createPaidJob();
      clock.advanceTime(dayCount * DAY_MS);

      expect(await emitMessage(operator, job)).toMatchObject(
        expectedAcknowledgement,
      );
    },
  );
});
