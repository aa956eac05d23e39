import { describe, expect, it } from "vitest";
import { sendPaymentReminders } from "../../src/modules/payments/send-payment-reminders.ts";
import { sendDuePayouts } from "../../src/modules/payouts/send-due-payouts.ts";
import { DAY_MS } from "../../src/utils/time.ts";
import {
  applyDecision,
  createPendingApplicant,
} from "../factories/applications.ts";
import { addBlock } from "../factories/blocks.ts";
import {
  approveChange,
  createJobWithPendingChange,
} from "../factories/change-requests.ts";
import {
  createReportedJob,
  postReply,
  postResolution,
} from "../factories/incident-reports.ts";
import {
  advanceJob,
  createDoneJob,
  createMatchedBudgetJob,
} from "../factories/jobs.ts";
import {
  collectEmails,
  flushEmails,
  notifyUser,
} from "../factories/notifications.ts";
import { payJob } from "../factories/payments.ts";
import { createDuePayout } from "../factories/payouts.ts";
import { createCompetingQuote, createQuotedJob } from "../factories/quotes.ts";
import {
  createApprovedMechanic,
  createDispatcher,
} from "../factories/users.ts";
import { CLOSED_ACCOUNT_NUMBER } from "../fakes/fake-payout-accounts.ts";
import {
  clock,
  context,
  useDelivery,
  waitForIdleQueue,
} from "../support/test-server.ts";

useDelivery();

function expectEmail(subject, appPath) {
  const link = `https://rampside.example/open?to=${appPath}\n`;
  return expect.objectContaining({
    subject,
    text: expect.stringContaining(link),
  });
}

describe("a user whom no push reaches is emailed", () => {
  it("a change's decision", async () => {
    const { job, operator, mechanic, changeRequest } =
      await createJobWithPendingChange();

    const emails = await collectEmails(mechanic, () =>
      approveChange(operator, changeRequest),
    );

    expect(emails).toEqual([
      expectEmail(
        "Change approved: N123AB at KDEN",
        `jobs/${job.id}/change-requests`,
      ),
    ]);
  });

  it("that the work is done", async () => {
    const matchedJob = await createMatchedBudgetJob();

    const emails = await collectEmails(matchedJob.operator, () =>
      advanceJob(matchedJob, "done"),
    );

    expect(emails).toEqual([
      expectEmail("Work done: N123AB at KDEN", `jobs/${matchedJob.job.id}`),
    ]);
  });

  it("a payment reminder", async () => {
    const { job, operator } = await createDoneJob();
    clock.advanceTime(DAY_MS);

    const emails = await collectEmails(operator, () =>
      sendPaymentReminders(context),
    );

    expect(emails).toEqual([
      expectEmail("Payment due: N123AB at KDEN", `jobs/${job.id}/payment`),
    ]);
  });

  it("a failed payout", async () => {
    const { mechanic } = await createDuePayout({
      accountNumber: CLOSED_ACCOUNT_NUMBER,
    });

    const emails = await collectEmails(mechanic, () => sendDuePayouts(context));

    expect(emails).toEqual([expectEmail("Payout failed: $680.00", "earnings")]);
  });

  it("dispatch's reply to their report", async () => {
    const { job, operator, report } = await createReportedJob();
    const dispatcher = await createDispatcher();

    const emails = await collectEmails(operator, () =>
      postReply(dispatcher, report),
    );

    expect(emails).toEqual([
      expectEmail("Dispatch replied: N123AB at KDEN", `jobs/${job.id}`),
    ]);
  });

  it("a new application", async () => {
    const dispatcher = await createDispatcher();
    const applicant = await createPendingApplicant();

    const emails = await flushEmails(dispatcher);

    expect(emails).toEqual([
      expectEmail("New application", `applications/${applicant.id}`),
    ]);
  });

  it("a request for a document", async () => {
    const mechanic = await createApprovedMechanic();
    const title = "Inspection Authorization has expired";

    await notifyUser(mechanic, { type: "qualification_document", title });

    expect(await flushEmails(mechanic)).toEqual([
      expectEmail(title, "profile/qualifications"),
    ]);
  });
});

describe("no email is sent about", () => {
  it("progress before Done", async () => {
    const matchedJob = await createMatchedBudgetJob();

    const emails = await collectEmails(matchedJob.operator, () =>
      advanceJob(matchedJob, "working"),
    );

    expect(emails).toEqual([]);
  });

  it("a payout that was sent", async () => {
    const { mechanic } = await createDuePayout();

    const emails = await collectEmails(mechanic, () => sendDuePayouts(context));

    expect(emails).toEqual([]);
  });

  it("a Done that was read in the app", async () => {
    const matchedJob = await createMatchedBudgetJob();

    const emails = await collectEmails(matchedJob.operator, async () => {
      await advanceJob(matchedJob, "done");
      await waitForIdleQueue();
      await matchedJob.operator.client.post("/notifications/read");
    });

    expect(emails).toEqual([]);
  });

  it("the Done of a job that is already paid", async () => {
    const matchedJob = await createMatchedBudgetJob();

    const emails = await collectEmails(matchedJob.operator, async () =>
      payJob(await advanceJob(matchedJob, "done")),
    );

    expect(emails).toMatchObject([
      { subject: "Your Rampside receipt: N123AB at KDEN" },
    ]);
  });

  it("an application that another dispatcher has decided", async () => {
    const dispatcher = await createDispatcher();

    await applyDecision(await createPendingApplicant(), "approve");

    expect(await flushEmails(dispatcher)).toEqual([]);
  });

  it("a reply to a report that is now resolved", async () => {
    const { operator, report } = await createReportedJob();
    const dispatcher = await createDispatcher();

    const emails = await collectEmails(dispatcher, async () => {
      await postReply(operator, report);
      await postResolution(dispatcher, report).expect(200);
    });

    expect(emails).toEqual([]);
  });

  it("the quote of a mechanic who is now blocked", async () => {
    const { job, operator } = await createQuotedJob();

    const emails = await collectEmails(operator, async () => {
      const { mechanic } = await createCompetingQuote(job);
      await addBlock(operator, mechanic);
    });

    expect(emails).toEqual([]);
  });
});
