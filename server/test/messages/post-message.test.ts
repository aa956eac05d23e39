import { describe, expect, it } from "vitest";
import { addMilliseconds, DAY_MS, HOUR_MS } from "../../src/utils/time.ts";
import { createMatchedBudgetJob, fetchJob } from "../factories/jobs.ts";
import { postMessage, sendMessage } from "../factories/messages.ts";
import { connectSocket } from "../support/clients.ts";
import { clock } from "../support/test-server.ts";

function getTimeFromNow(offsetMs) {
  return addMilliseconds(clock.now(), offsetMs).toISOString();
}

describe("POST /jobs/{id}/messages", () => {
  it("emits the stored message to the other party", async () => {
    const { job, operator, mechanic } = await createMatchedBudgetJob();
    const { waitForEvent } = await connectSocket(operator);

    const response = await postMessage(mechanic, job).expect(201);

    expect(await waitForEvent("message:new")).toEqual(response.body);
  });

  it("returns the message that message:send stored with the same clientId", async () => {
    const { job, mechanic } = await createMatchedBudgetJob();
    const message = await sendMessage(mechanic, job);

    const response = await postMessage(mechanic, job, {
      clientId: message.clientId,
    });

    expect(response.body).toEqual(message);
  });

  it("refuses a message with no text and no photo", async () => {
    const { job, mechanic } = await createMatchedBudgetJob();

    const response = await postMessage(mechanic, job, { text: " " });

    expect(response.body.errors).toMatchObject([{ field: "text" }]);
  });
});

describe("writtenAt", () => {
  it("is the time that the sender gave", async () => {
    const { job, mechanic } = await createMatchedBudgetJob();
    clock.advanceTime(2 * HOUR_MS);
    const writtenAt = getTimeFromNow(-HOUR_MS);

    expect(await sendMessage(mechanic, job, { writtenAt })).toMatchObject({
      writtenAt,
    });
  });

  it("is never after sentAt", async () => {
    const { job, mechanic } = await createMatchedBudgetJob();

    const message = await sendMessage(mechanic, job, {
      writtenAt: getTimeFromNow(HOUR_MS),
    });

    expect(message.writtenAt).toBe(message.sentAt);
  });

  it("is never before the job was posted", async () => {
    const { job, mechanic } = await createMatchedBudgetJob();
    const { createdAt } = await fetchJob(mechanic, job);

    const message = await sendMessage(mechanic, job, {
      writtenAt: getTimeFromNow(-DAY_MS),
    });

    expect(message.writtenAt).toBe(createdAt);
  });

  it("can differ in a repeat", async () => {
    const { job, mechanic } = await createMatchedBudgetJob();
    const message = await sendMessage(mechanic, job);

    const response = await postMessage(mechanic, job, {
      clientId: message.clientId,
      writtenAt: getTimeFromNow(-HOUR_MS),
    });

    expect(response.body).toEqual(message);
  });
});
