import { eq } from "drizzle-orm";
import { describe, expect, it } from "vitest";
import { messages } from "../../src/db/schema/messages.ts";
import { createMatchedBudgetJob } from "../factories/jobs.ts";
import {
  fetchConversationPage,
  markChatRead,
  sendMessage,
  sendMessages,
} from "../factories/messages.ts";
import { fetchUnreadCounts } from "../factories/notifications.ts";
import { listNotifications } from "../factories/users.ts";
import { context } from "../support/test-server.ts";

describe("GET /conversations", () => {
  it("describes the job, the other party and the last message", async () => {
    const { job, operator, mechanic } = await createMatchedBudgetJob();
    await sendMessage(mechanic, job);
    const lastMessage = await sendMessage(mechanic, job);

    const { items } = await fetchConversationPage(operator);

    expect(items).toEqual([
      {
        jobId: job.id,
        mechanicId: mechanic.id,
        tailNumber: "N123AB",
        airportCode: "KDEN",
        timeZone: "America/Denver",
        jobStatus: "matched",
        isAssigned: true,
        isJobTaken: false,
        otherParty: {
          id: mechanic.id,
          displayName: "Dana Ortiz",
          profilePhotoKey: null,
        },
        lastMessage,
        unreadCount: 2,
      },
    ]);
  });

  it("shows the operator as the mechanic's other party", async () => {
    const { job, operator, mechanic } = await createMatchedBudgetJob();
    await sendMessage(mechanic, job);

    const { items } = await fetchConversationPage(mechanic);

    expect(items).toMatchObject([{ otherParty: { id: operator.id } }]);
  });

  it("pages by the time of the last message", async () => {
    const { job: olderJob, operator } = await createMatchedBudgetJob();
    const { job: newerJob } = await createMatchedBudgetJob({ operator });
    for (const job of [olderJob, newerJob, olderJob]) {
      await sendMessage(operator, job);
    }

    const firstPage = await fetchConversationPage(operator, { limit: 1 });
    const lastPage = await fetchConversationPage(operator, {
      limit: 1,
      cursor: firstPage.nextCursor,
    });

    expect(firstPage.items).toMatchObject([{ jobId: olderJob.id }]);
    expect(lastPage).toMatchObject({
      items: [{ jobId: newerJob.id }],
      nextCursor: null,
    });
  });

  it("ignores deleted messages", async () => {
    const { job, operator, mechanic } = await createMatchedBudgetJob();
    const ownMessage = await sendMessage(operator, job);
    await sendMessage(mechanic, job);
    await context.db.delete(messages).where(eq(messages.senderId, mechanic.id));

    const { items } = await fetchConversationPage(operator);

    expect(items).toMatchObject([{ lastMessage: ownMessage, unreadCount: 0 }]);
  });
});

describe("the unread message count", () => {
  it("is summed over the user's chats", async () => {
    const { job, operator, mechanic } = await createMatchedBudgetJob();
    const { job: otherJob } = await createMatchedBudgetJob({
      operator,
      mechanic,
    });

    await sendMessages(mechanic, job, 2);
    await sendMessage(mechanic, otherJob);

    expect(await fetchUnreadCounts(operator)).toMatchObject({
      messageCount: 3,
    });
  });

  it("is listed for each chat that has unread messages", async () => {
    const { job, operator, mechanic } = await createMatchedBudgetJob();
    const { job: readJob } = await createMatchedBudgetJob({
      operator,
      mechanic,
    });
    await sendMessages(mechanic, job, 2);
    await sendMessage(mechanic, readJob);
    await markChatRead(operator, readJob);

    const { unreadChats } = await fetchUnreadCounts(operator);

    expect(unreadChats).toEqual([
      { jobId: job.id, mechanicId: mechanic.id, unreadCount: 2 },
    ]);
  });

  it("is unchanged by the user's own message", async () => {
    const { job, operator, mechanic } = await createMatchedBudgetJob();
    await sendMessage(mechanic, job);

    await sendMessage(operator, job);

    expect(await fetchUnreadCounts(operator)).toMatchObject({
      messageCount: 1,
    });
  });
});

describe("POST /jobs/{id}/messages/read", () => {
  it.each([
    [undefined, 0],
    [2, 1],
  ])(
    "with sequence %s leaves %i of 3 messages unread",
    async (sequence, messageCount) => {
      const { job, operator, mechanic } = await createMatchedBudgetJob();
      await sendMessages(mechanic, job, 3);

      await markChatRead(operator, job, sequence);

      expect(await fetchUnreadCounts(operator)).toMatchObject({ messageCount });
    },
  );

  it("ignores a sequence below the one already read", async () => {
    const { job, operator, mechanic } = await createMatchedBudgetJob();
    await sendMessages(mechanic, job, 2);
    await markChatRead(operator, job, 2);

    await markChatRead(operator, job, 1);

    expect(await fetchUnreadCounts(operator)).toMatchObject({
      messageCount: 0,
    });
  });

  it("does not cover messages that are sent later", async () => {
    const { job, operator, mechanic } = await createMatchedBudgetJob();
    await sendMessage(mechanic, job);
    await markChatRead(operator, job, 100);

    await sendMessage(mechanic, job);

    expect(await fetchUnreadCounts(operator)).toMatchObject({
      messageCount: 1,
    });
  });

  it("marks the chat's notification read", async () => {
    const { job, operator, mechanic } = await createMatchedBudgetJob();
    await sendMessage(mechanic, job);

    await markChatRead(operator, job);

    expect(await listNotifications(operator, "message")).toMatchObject([
      { readAt: expect.any(Date) },
    ]);
  });

  it("keeps the notification of a later message unread", async () => {
    const { job, operator, mechanic } = await createMatchedBudgetJob();
    await sendMessages(mechanic, job, 2);

    await markChatRead(operator, job, 1);

    expect(await listNotifications(operator, "message")).toMatchObject([
      { readAt: null },
    ]);
  });
});
