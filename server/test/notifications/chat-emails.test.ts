import { describe, expect, it, vi } from "vitest";
import { SECOND_MS } from "../../src/utils/time.ts";
import { addBlock } from "../factories/blocks.ts";
import { createMatchedBudgetJob, postAcceptance } from "../factories/jobs.ts";
import {
  createJobWithQuestion,
  markChatRead,
  postMessage,
} from "../factories/messages.ts";
import { registerPushToken } from "../factories/notifications.ts";
import { createMember, deleteMember, patchMember } from "../factories/teams.ts";
import { createApprovedMechanic } from "../factories/users.ts";
import { runRetries } from "../support/run-retries.ts";
import {
  clock,
  context,
  inbox,
  useDelivery,
  waitForIdleQueue,
} from "../support/test-server.ts";

useDelivery();

async function postMessages({ job, mechanic }, texts) {
  for (const text of texts) {
    await postMessage(mechanic, job, { text }).expect(201);
  }
}

function listChatEmails(user) {
  return inbox
    .listEmails(user.email)
    .filter(({ subject }) => /new message/i.test(subject));
}

/** Skips the delay of each queued email. */
async function flushChatEmails(user) {
  await runRetries();
  return listChatEmails(user);
}

describe("a chat's email", () => {
  it("holds a whole burst of messages", async () => {
    const matchedJob = await createMatchedBudgetJob();

    await postMessages(matchedJob, [
      "At the gate",
      "Which hangar?",
      "Found it",
    ]);

    expect(await flushChatEmails(matchedJob.operator)).toMatchObject([
      {
        subject: "3 new messages: N123AB at KDEN",
        text: expect.stringContaining(
          "> Dana Ortiz: At the gate\n> Which hangar?\n> Found it",
        ),
      },
    ]);
  });

  it("waits for its reader to see the message in the app", async () => {
    const matchedJob = await createMatchedBudgetJob();

    await postMessages(matchedJob, ["At the gate"]);
    await waitForIdleQueue();

    expect(listChatEmails(matchedJob.operator)).toEqual([]);
  });

  it("waits no longer once a burst has lasted five minutes", async () => {
    const matchedJob = await createMatchedBudgetJob();

    for (let index = 0; index < 7; index++) {
      clock.advanceTime(51 * SECOND_MS);
      await postMessages(matchedJob, [`Message ${index}`]);
    }
    await waitForIdleQueue();

    expect(listChatEmails(matchedJob.operator)).toMatchObject([
      { subject: "7 new messages: N123AB at KDEN" },
    ]);
  });

  it("omits the messages that were read in the app", async () => {
    const { job, operator, mechanic } = await createMatchedBudgetJob();
    await postMessages({ job, mechanic }, ["At the gate", "Which hangar?"]);

    await markChatRead(operator, job, 1);

    const [{ text }] = await flushChatEmails(operator);
    expect(text).toContain("Which hangar?");
    expect(text).not.toContain("At the gate");
  });

  it("omits the messages of an earlier email", async () => {
    const matchedJob = await createMatchedBudgetJob();
    await postMessages(matchedJob, ["At the gate"]);
    await runRetries();

    await postMessages(matchedJob, ["Which hangar?"]);

    const [{ text }] = await flushChatEmails(matchedJob.operator);
    expect(text).toContain("Which hangar?");
    expect(text).not.toContain("At the gate");
  });

  it("keeps its messages after a failed send", async () => {
    const matchedJob = await createMatchedBudgetJob();
    await runRetries();
    vi.spyOn(context.mailer, "sendEmail").mockRejectedValueOnce(
      new Error("421 Service not available"),
    );

    await postMessages(matchedJob, ["At the gate"]);

    expect(await flushChatEmails(matchedJob.operator)).toMatchObject([
      { text: expect.stringContaining("At the gate") },
    ]);
  });

  it("is not sent to a reader whom the push reached", async () => {
    const matchedJob = await createMatchedBudgetJob();
    await registerPushToken(matchedJob.operator);

    await postMessages(matchedJob, ["At the gate"]);

    expect(await flushChatEmails(matchedJob.operator)).toEqual([]);
  });

  it.each([
    [1, "keeps their role", () => {}],
    [0, "reads the chat", ({ member, job }) => markChatRead(member, job)],
    [
      0,
      "moves to billing",
      ({ operator, member }) => patchMember(operator, member, "billing"),
    ],
    [0, "is removed", ({ operator, member }) => deleteMember(operator, member)],
    [0, "deletes their account", ({ member }) => member.client.delete("/me")],
  ])(
    "goes %i times to a manager who then %s",
    async (expectedCount, _description, act) => {
      const matchedJob = await createMatchedBudgetJob();
      const member = await createMember(matchedJob.operator, "manager");
      await postMessages(matchedJob, ["At the gate"]);

      await act({ ...matchedJob, member });

      expect(await flushChatEmails(member)).toHaveLength(expectedCount);
    },
  );
});

it("links the operator to the assigned mechanic's chat by mechanicId", async () => {
  const matchedJob = await createMatchedBudgetJob();
  const { job, operator, mechanic } = matchedJob;
  await postMessages(matchedJob, ["At the gate"]);

  const [{ text }] = await flushChatEmails(operator);

  expect(decodeURIComponent(text)).toContain(
    `/open?to=jobs/${job.id}/chat?mechanicId=${mechanic.id}`,
  );
});

describe("a question's email", () => {
  it("links the operator to that mechanic's thread", async () => {
    const { job, operator, mechanic } = await createJobWithQuestion();

    const [{ text }] = await flushChatEmails(operator);

    expect(decodeURIComponent(text)).toContain(
      `/open?to=jobs/${job.id}/chat?mechanicId=${mechanic.id}`,
    );
  });

  it.each([
    [
      "the mechanic is blocked",
      ({ operator, mechanic }) => addBlock(operator, mechanic),
    ],
    [
      "the mechanic deletes their account",
      ({ mechanic }) => mechanic.client.delete("/me").expect(204),
    ],
    [
      "another mechanic takes the job",
      async ({ job }) =>
        postAcceptance(await createApprovedMechanic(), job).expect(200),
    ],
  ])("is dropped once %s", async (_description, closeThread) => {
    const scenario = await createJobWithQuestion();

    await closeThread(scenario);

    expect(await flushChatEmails(scenario.operator)).toEqual([]);
  });
});
