import { describe, expect, it, vi } from "vitest";
import {
  createMatchedBudgetJob,
  createPostedBudgetJob,
  postCancellation,
} from "../factories/jobs.ts";
import { notifyUser } from "../factories/notifications.ts";
import { createApprovedMechanic } from "../factories/users.ts";
import {
  config,
  inbox,
  useDelivery,
  waitForIdleQueue,
} from "../support/test-server.ts";

useDelivery();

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

describe("an email's HTML part", () => {
  it("shows a user's markup as text", async () => {
    const { html } = await getAlertEmail({
      problem: 'Flat tire <img src="x"> {{subject}}',
    });

    expect(html).toContain(
      "Flat tire &lt;img src&#x3D;&quot;x&quot;&gt; {{subject}}",
    );
  });

  it("refers to no address but the server's link page", async () => {
    const { html } = await getAlertEmail();

    expect(html.match(/(src|href)="[^?"]*|url\(/g)).toEqual([
      'href="https://rampside.example/open',
    ]);
  });
});

describe("an email from a server with no PUBLIC_URL", () => {
  it.each(["text", "html"])(
    "says what to do in its %s part, with no link",
    async (part) => {
      vi.spyOn(config, "publicUrl", "get").mockReturnValue(undefined);

      const email = await getAlertEmail();

      expect(email[part]).toContain("Open the Rampside app to see the job.");
      expect(email[part]).not.toMatch(/https?:|href/);
    },
  );
});
