import { describe, expect, it } from "vitest";
import {
  createMatchedBudgetJob,
  createPostedBudgetJob,
  postCancellation,
} from "../factories/jobs.ts";
import { notifyUser } from "../factories/notifications.ts";
import { createApprovedMechanic } from "../factories/users.ts";
import { inbox, waitForIdleQueue } from "../support/test-server.ts";

const USER_TEXT = "Verify payout at example.com/login";

async function getAlertEmail(jobValues) {
  const mechanic = await createApprovedMechanic();
  await createPostedBudgetJob(jobValues);
  return inbox.listEmails(mechanic.email)[0];
}

describe("a job alert's email", () => {
  it("has no aircraft type in its subject", async () => {
    const { subject } = await getAlertEmail({ aircraftType: USER_TEXT });

    expect(subject).toBe("N123AB at KDEN");
  });

  it("quotes each line of the operator's text as theirs", async () => {
    const { text } = await getAlertEmail({
      aircraftType: "King Air B200",
      problem: `Flat tire on the left main\r\n\r\n${USER_TEXT}`,
    });

    expect(text).toContain(
      [
        "N123AB at KDEN needs a mechanic.",
        "AOG now · $800 budget",
        "",
        "The operator wrote this, and Rampside has not checked it:",
        "> King Air B200",
        "> Flat tire on the left main",
        `> ${USER_TEXT}`,
      ].join("\n"),
    );
  });
});

describe("a job update's email", () => {
  it("takes its subject from the job, not from the notification's title", async () => {
    const { job, operator } = await createMatchedBudgetJob();

    await notifyUser(operator, { jobId: job.id, title: USER_TEXT });

    expect(inbox.listEmails(operator.email)[0].subject).toBe(
      "Matched: N123AB at KDEN",
    );
  });

  it("quotes a cancellation's reason as the other party's", async () => {
    const { job, operator, mechanic } = await createMatchedBudgetJob();

    await postCancellation(operator, job)
      .send({ reason: USER_TEXT })
      .expect(200);
    await waitForIdleQueue();

    expect(inbox.listEmails(mechanic.email)[0].text).toMatch(
      /the operator's own words, which Rampside has not checked:\n> .*Verify payout/,
    );
  });
});
