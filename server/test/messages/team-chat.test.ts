import { eq } from "drizzle-orm";
import { describe, expect, it } from "vitest";
import { accountMembers } from "../../src/db/schema/accounts.ts";
import { createMatchedBudgetJob } from "../factories/jobs.ts";
import {
  fetchConversationPage,
  fetchMessagePage,
  markChatRead,
  sendMessage,
} from "../factories/messages.ts";
import { fetchUnreadCounts, notifyUser } from "../factories/notifications.ts";
import { uploadPhoto } from "../factories/photos.ts";
import { createMember } from "../factories/teams.ts";
import { listNotifications } from "../factories/users.ts";
import { connectSocket } from "../support/clients.ts";
import { context } from "../support/test-server.ts";

async function createTeamJob(teamRole = "crew") {
  const parties = await createMatchedBudgetJob();
  return { ...parties, member: await createMember(parties.operator, teamRole) };
}

async function fetchMessageCount(user) {
  return (await fetchUnreadCounts(user)).messageCount;
}

describe("a team's chat", () => {
  it("names each sender", async () => {
    const { job, mechanic, member } = await createTeamJob();
    await sendMessage(member, job);

    expect(await fetchMessagePage(mechanic, job)).toMatchObject({
      isTeamChat: true,
      items: [{ senderName: "Kim Osei" }],
    });
  });

  it("stays unread for a member when a teammate reads it", async () => {
    const { job, operator, mechanic, member } = await createTeamJob();
    await sendMessage(mechanic, job);

    await markChatRead(operator, job);

    expect(await fetchMessageCount(operator)).toBe(0);
    expect(await fetchMessageCount(member)).toBe(1);
  });

  it("does not count a teammate as the other party's reader", async () => {
    const { job, operator, member } = await createTeamJob();
    await sendMessage(operator, job);

    await markChatRead(member, job);

    const page = await fetchMessagePage(operator, job);
    expect(page.otherPartyReadSequence).toBe(0);
  });

  it("is listed with nothing unread to a member who joined later", async () => {
    const { job, operator, mechanic } = await createMatchedBudgetJob();
    await sendMessage(mechanic, job);

    const page = await fetchConversationPage(
      await createMember(operator, "crew"),
    );

    expect(page.items).toMatchObject([{ jobId: job.id, unreadCount: 0 }]);
  });

  it("does not notify crew who have no part in the job", async () => {
    const { job, mechanic, member } = await createTeamJob();

    await sendMessage(mechanic, job);

    expect(await listNotifications(member, "message")).toEqual([]);
  });

  it("notifies crew who have written in it", async () => {
    const { job, mechanic, member } = await createTeamJob();
    await sendMessage(member, job);

    await sendMessage(mechanic, job);

    expect(await listNotifications(member, "message")).toHaveLength(1);
  });
});

describe("a billing member", () => {
  it("cannot list the messages", async () => {
    const { job, member } = await createTeamJob("billing");

    const response = await member.client.get(`/jobs/${job.id}/messages`);

    expect(response.status).toBe(403);
  });

  it("cannot open a message's photo", async () => {
    const { job, mechanic, member } = await createTeamJob("billing");
    const photoKey = await uploadPhoto(mechanic);
    await sendMessage(mechanic, job, { photoKey });

    const response = await member.client.get(`/photos/${photoKey}`);

    expect(response.status).toBe(404);
  });

  it("receives no message:new", async () => {
    const { job, mechanic, member } = await createTeamJob("billing");
    const { listEvents, waitForEvent } = await connectSocket(member);

    await sendMessage(mechanic, job);

    await notifyUser(member, { type: "payout" });
    await waitForEvent("notification:new", ({ type }) => type === "payout");
    expect(listEvents("message:new")).toEqual([]);
  });

  it("loses the unread count that they had as crew", async () => {
    const { job, mechanic, member } = await createTeamJob("crew");
    await sendMessage(mechanic, job);

    await context.db
      .update(accountMembers)
      .set({ teamRole: "billing" })
      .where(eq(accountMembers.userId, member.id));

    expect(await fetchMessageCount(member)).toBe(0);
  });
});
