import { describe, expect, it } from "vitest";
import { messages } from "../../src/db/schema/messages.ts";
import { createMatchedBudgetJob, postCancellation } from "../factories/jobs.ts";
import {
  createMessagePacket,
  emitMessage,
  fetchMessagePage,
  MESSAGE_TEXT,
  sendMessage,
  sendMessages,
} from "../factories/messages.ts";
import { uploadPhoto } from "../factories/photos.ts";
import { listNotifications } from "../factories/users.ts";
import { connectSocket } from "../support/clients.ts";
import { context, useProductionRateLimits } from "../support/test-server.ts";

describe("message:send", () => {
  it("acknowledges with the stored message", async () => {
    const { job, mechanic } = await createMatchedBudgetJob();

    const acknowledgement = await emitMessage(mechanic, job, {
      clientId: "outbox-1",
    });

    expect(acknowledgement.data).toEqual({
      id: expect.any(String),
      jobId: job.id,
      mechanicId: mechanic.id,
      senderId: mechanic.id,
      senderName: "Dana Ortiz",
      clientId: "outbox-1",
      sequence: 1,
      text: MESSAGE_TEXT,
      photoKey: null,
      writtenAt: acknowledgement.data.sentAt,
      sentAt: expect.any(String),
    });
  });

  it.each(["operator", "mechanic"])(
    "emits message:new to the %s",
    async (role) => {
      const parties = await createMatchedBudgetJob();
      const { waitForEvent } = await connectSocket(parties[role]);

      const message = await sendMessage(parties.mechanic, parties.job);

      expect(await waitForEvent("message:new")).toEqual(message);
    },
  );

  it("gives simultaneous messages of both parties consecutive sequences", async () => {
    const { job, operator, mechanic } = await createMatchedBudgetJob();
    const senders = [
      operator,
      mechanic,
      operator,
      mechanic,
      operator,
      mechanic,
    ];

    const sentMessages = await Promise.all(
      senders.map((sender) => sendMessage(sender, job)),
    );

    expect(sentMessages.map((message) => message.sequence).sort()).toEqual([
      1, 2, 3, 4, 5, 6,
    ]);
  });

  it("does not reuse the sequence of a deleted message", async () => {
    const { job, operator, mechanic } = await createMatchedBudgetJob();
    await sendMessage(mechanic, job);
    await context.db.delete(messages);

    const message = await sendMessage(operator, job);

    expect(message.sequence).toBe(2);
  });

  it.each([
    ["markup and line breaks", "<b>'; --\n=1+1 Nguyễn"],
    ["4,000 emoji", "🔧".repeat(4_000)],
  ])("keeps %s as typed", async (_name, text) => {
    const { job, operator } = await createMatchedBudgetJob();

    expect(await sendMessage(operator, job, { text })).toMatchObject({ text });
  });

  it.each([
    ["no text and no photo", undefined],
    ["only spaces", "   "],
    ["a NUL character", "a\0b"],
    ["4,001 characters", "a".repeat(4_001)],
  ])("refuses %s", async (_name, text) => {
    const { job, operator } = await createMatchedBudgetJob();

    const { error } = await emitMessage(operator, job, { text });

    expect(error).toMatchObject({ status: 400, errors: [{ field: "text" }] });
  });

  it("stores nothing when the photo belongs to another user", async () => {
    const { job, operator, mechanic } = await createMatchedBudgetJob();

    const { error } = await emitMessage(operator, job, {
      photoKey: await uploadPhoto(mechanic),
    });

    expect(error.errors).toMatchObject([{ field: "photoKey" }]);
    expect(await fetchMessagePage(operator, job)).toMatchObject({ items: [] });
  });

  it("refuses a user's 121st message of the minute", async () => {
    const { job, operator } = await createMatchedBudgetJob();
    const { socket } = await connectSocket(operator);
    useProductionRateLimits();

    const acknowledgements = await Promise.all(
      Array.from({ length: 121 }, () =>
        socket.emitWithAck("message:send", createMessagePacket(job)),
      ),
    );

    expect(acknowledgements.filter(({ ok }) => !ok)).toMatchObject([
      { error: { status: 429 } },
    ]);
  });
});

describe("a repeated clientId", () => {
  it("is stored once and acknowledged for every simultaneous copy", async () => {
    const { job, operator } = await createMatchedBudgetJob();
    const { socket } = await connectSocket(operator);
    const packet = createMessagePacket(job);

    const acknowledgements = await Promise.all(
      Array.from({ length: 4 }, () =>
        socket.emitWithAck("message:send", packet),
      ),
    );

    const { items } = await fetchMessagePage(operator, job);
    expect(items).toHaveLength(1);
    expect(acknowledgements).toEqual(
      Array(4).fill({ ok: true, data: items[0] }),
    );
  });

  it("is emitted once", async () => {
    const { job, operator, mechanic } = await createMatchedBudgetJob();
    const { listEvents, waitForEvent } = await connectSocket(mechanic);

    for (const clientId of ["first", "first", "second"]) {
      await sendMessage(operator, job, { clientId });
    }

    await waitForEvent("message:new", ({ clientId }) => clientId === "second");
    expect(listEvents("message:new")).toHaveLength(2);
  });

  it("is acknowledged after the chat has closed", async () => {
    const { job, operator } = await createMatchedBudgetJob();
    const message = await sendMessage(operator, job);
    await postCancellation(operator, job).expect(200);

    const acknowledgement = await emitMessage(operator, job, {
      clientId: message.clientId,
    });

    expect(acknowledgement).toEqual({ ok: true, data: message });
  });

  it("is refused with different content", async () => {
    const { job, operator } = await createMatchedBudgetJob();
    const { clientId } = await sendMessage(operator, job);

    const { error } = await emitMessage(operator, job, {
      clientId,
      text: "Hangar 3.",
    });

    expect(error.code).toBe("client_id_reused");
  });

  it("is a new message when the other party uses it", async () => {
    const { job, operator, mechanic } = await createMatchedBudgetJob();
    const { clientId } = await sendMessage(operator, job);

    const message = await sendMessage(mechanic, job, { clientId });

    expect(message).toMatchObject({ senderId: mechanic.id, sequence: 2 });
  });
});

describe("the message notification", () => {
  it("shows only the last message of a burst", async () => {
    const { job, operator, mechanic } = await createMatchedBudgetJob();

    await sendMessages(mechanic, job, 3);

    expect(await listNotifications(operator, "message")).toMatchObject([
      {
        title: "Dana Ortiz: N123AB at KDEN",
        body: "Message 3",
        sourceUserId: mechanic.id,
      },
    ]);
  });

  it("describes a photo that has no text", async () => {
    const { job, operator, mechanic } = await createMatchedBudgetJob();

    await sendMessage(mechanic, job, {
      text: undefined,
      photoKey: await uploadPhoto(mechanic),
    });

    expect(await listNotifications(operator, "message")).toMatchObject([
      { body: "Sent a photo" },
    ]);
  });
});
