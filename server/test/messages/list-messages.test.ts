import { describe, expect, it } from "vitest";
import { createMatchedBudgetJob, postCancellation } from "../factories/jobs.ts";
import {
  fetchMessagePage,
  sendMessage,
  sendMessages,
} from "../factories/messages.ts";

function getSequences(page) {
  return page.items.map((message) => message.sequence);
}

describe("GET /jobs/{id}/messages", () => {
  it.each([
    [
      "newest first",
      { limit: 3 },
      [
        [5, 4, 3],
        [2, 1],
      ],
    ],
    [
      "oldest first after a sequence",
      { limit: 2, afterSequence: 1 },
      [
        [2, 3],
        [4, 5],
      ],
    ],
  ])("pages %s", async (_name, query, expectedSequences) => {
    const { job, operator, mechanic } = await createMatchedBudgetJob();
    await sendMessages(mechanic, job, 5);

    const firstPage = await fetchMessagePage(operator, job, query);
    const lastPage = await fetchMessagePage(operator, job, {
      ...query,
      cursor: firstPage.nextCursor,
    });

    expect([firstPage, lastPage].map(getSequences)).toEqual(expectedSequences);
    expect(lastPage.nextCursor).toBeNull();
  });

  it("omits the messages of another job", async () => {
    const { job, operator, mechanic } = await createMatchedBudgetJob();
    const { job: otherJob } = await createMatchedBudgetJob({
      operator,
      mechanic,
    });
    await sendMessage(mechanic, otherJob);

    expect(await fetchMessagePage(operator, job)).toEqual({
      items: [],
      nextCursor: null,
      readSequence: 0,
      otherPartyReadSequence: 0,
      isTeamChat: false,
    });
  });

  it("lists the messages of a cancelled job", async () => {
    const { job, operator, mechanic } = await createMatchedBudgetJob();
    const message = await sendMessage(operator, job);
    await postCancellation(operator, job).expect(200);

    const page = await fetchMessagePage(mechanic, job);

    expect(page.items).toEqual([message]);
  });

  it.each([
    "cursor=x",
    "cursor=9999999999",
    "afterSequence=-1",
    "afterSequence=9999999999",
  ])("refuses %s", async (query) => {
    const { job, operator } = await createMatchedBudgetJob();

    const response = await operator.client.get(
      `/jobs/${job.id}/messages?${query}`,
    );

    expect(response.status).toBe(400);
  });
});
