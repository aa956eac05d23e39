import { describe, expect, it } from "vitest";
import { createMatchedBudgetJob } from "../factories/jobs.ts";
import {
  fetchMessagePage,
  markChatRead,
  sendMessages,
} from "../factories/messages.ts";
import { connectSocket } from "../support/clients.ts";

async function createChatWithUnreadMessages() {
  const parties = await createMatchedBudgetJob();
  await sendMessages(parties.mechanic, parties.job, 3);
  return parties;
}

describe("a read position", () => {
  it.each([
    ["operator", "readSequence"],
    ["mechanic", "otherPartyReadSequence"],
  ])("is listed to the %s as %s", async (role, fieldName) => {
    const parties = await createChatWithUnreadMessages();

    await markChatRead(parties.operator, parties.job, 2);

    const page = await fetchMessagePage(parties[role], parties.job);
    expect(page[fieldName]).toBe(2);
  });

  it.each(["operator", "mechanic"])(
    "is emitted to the %s when it advances",
    async (role) => {
      const parties = await createChatWithUnreadMessages();
      const { waitForEvent } = await connectSocket(parties[role]);

      await markChatRead(parties.operator, parties.job);

      expect(await waitForEvent("message:read")).toEqual({
        jobId: parties.job.id,
        mechanicId: parties.mechanic.id,
        readerId: parties.operator.id,
        sequence: 3,
      });
    },
  );

  it("is not emitted when it is unchanged", async () => {
    const { job, operator, mechanic } = await createChatWithUnreadMessages();
    const { listEvents, waitForEvent } = await connectSocket(mechanic);

    for (const sequence of [2, 2, 3]) {
      await markChatRead(operator, job, sequence);
    }

    await waitForEvent("message:read", ({ sequence }) => sequence === 3);
    expect(listEvents("message:read")).toHaveLength(2);
  });
});
