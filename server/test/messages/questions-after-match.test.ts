import { describe, expect, it } from "vitest";
import { postCancellation } from "../factories/jobs.ts";
import {
  createJobWithQuestion,
  fetchConversationPage,
  fetchMessagePage,
  postMessage,
  sendMessage,
} from "../factories/messages.ts";
import { createApprovedMechanic } from "../factories/users.ts";

/** Both mechanics asked, and `winner` accepted. */
async function createTakenJob() {
  const parties = await createJobWithQuestion();
  const winner = await createApprovedMechanic();
  const winnerQuestion = await sendMessage(winner, parties.job);
  await winner.client.post(`/jobs/${parties.job.id}/accept`).expect(200);

  return { ...parties, winner, winnerQuestion };
}

it("makes the winner's conversation the job's chat", async () => {
  const { job, operator, winnerQuestion } = await createTakenJob();

  const reply = await sendMessage(operator, job);

  const { items } = await fetchMessagePage(operator, job);
  expect(items).toEqual([reply, winnerQuestion]);
});

it("makes a conversation read-only when the posted job is cancelled", async () => {
  const { job, operator, mechanic } = await createJobWithQuestion();
  await postCancellation(operator, job);

  const response = await postMessage(mechanic, job);

  expect(response.body.code).toBe("chat_read_only");
});

describe("the conversation of a mechanic who did not get the job", () => {
  it.each(["operator", "mechanic"])(
    "refuses the %s's message",
    async (role) => {
      const parties = await createTakenJob();

      const response = await postMessage(parties[role], parties.job, {
        mechanicId: parties.mechanic.id,
      });

      expect(response.body).toMatchObject({
        status: 409,
        code: "chat_read_only",
      });
    },
  );

  it("stays readable", async () => {
    const { job, mechanic, question } = await createTakenJob();

    const { items } = await fetchMessagePage(mechanic, job);

    expect(items).toEqual([question]);
  });

  it("returns the stored message for a repeat", async () => {
    const { job, mechanic, question } = await createTakenJob();
    const { clientId, text } = question;

    const response = await postMessage(mechanic, job, { clientId, text });

    expect(response.body).toEqual(question);
  });

  it("does not show that mechanic the job's progress", async () => {
    const { job, mechanic, winner } = await createTakenJob();
    await winner.client
      .post(`/jobs/${job.id}/status`)
      .send({ status: "en_route" })
      .expect(200);

    const { items } = await fetchConversationPage(mechanic, { jobId: job.id });

    expect(items).toMatchObject([{ jobStatus: "matched", isJobTaken: true }]);
  });
});
