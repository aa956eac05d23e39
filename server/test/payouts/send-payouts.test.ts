import { describe, expect, it } from "vitest";
import { sendDuePayouts } from "../../src/modules/payouts/send-due-payouts.ts";
import { DAY_MS } from "../../src/utils/time.ts";
import { createPaidJob } from "../factories/payments.ts";
import {
  createDuePayout,
  createScheduledPayout,
  fetchPayouts,
  submitPayoutAccount,
} from "../factories/payouts.ts";
import { listNotifications, setMechanicStatus } from "../factories/users.ts";
import { CLOSED_ACCOUNT_NUMBER } from "../fakes/fake-payout-accounts.ts";
import {
  listLedgerAmounts,
  removePaymentProcessor,
  suspendProcessorCall,
} from "../support/processor.ts";
import { clock, context } from "../support/test-server.ts";

describe("sendDuePayouts", () => {
  it("sends a payout on its date", async () => {
    const { mechanic } = await createDuePayout();

    await sendDuePayouts(context);

    expect(listLedgerAmounts("payout")).toEqual([68_000]);
    expect(await fetchPayouts(mechanic)).toMatchObject([
      { status: "sent", isSending: false },
    ]);
  });

  it("sends nothing before that date", async () => {
    await createScheduledPayout();
    clock.setTime(new Date("2027-01-07T23:58:00-07:00"));

    await sendDuePayouts(context);

    expect(listLedgerAmounts("payout")).toEqual([]);
  });

  it("sends and notifies once when two runs overlap", async () => {
    const { mechanic } = await createDuePayout();

    await Promise.all([sendDuePayouts(context), sendDuePayouts(context)]);

    expect(listLedgerAmounts("payout")).toEqual([68_000]);
    expect(await listNotifications(mechanic, "payout")).toMatchObject([
      { title: "Payout sent: $680.00" },
    ]);
  });

  it("pays a suspended mechanic", async () => {
    const { mechanic } = await createDuePayout();
    await setMechanicStatus(mechanic, "suspended");

    await sendDuePayouts(context);

    expect(listLedgerAmounts("payout")).toEqual([68_000]);
  });

  it("adds a job paid during sending to the next payout", async () => {
    const { mechanic } = await createDuePayout();
    const deliverPayout = await suspendProcessorCall("sendPayout", () =>
      sendDuePayouts(context),
    );

    await createPaidJob({ mechanic, budgetCents: 20_000 });
    await deliverPayout();

    expect(await fetchPayouts(mechanic)).toMatchObject([
      { status: "scheduled", amountCents: 17_000 },
      { status: "sent", amountCents: 68_000 },
    ]);
  });

  it("does not start sending without a processor", async () => {
    const { mechanic } = await createDuePayout();
    removePaymentProcessor();

    await sendDuePayouts(context);

    expect(await fetchPayouts(mechanic)).toMatchObject([
      { status: "scheduled", isSending: false },
    ]);
  });
});

describe("a declined payout", () => {
  const closedAccount = { accountNumber: CLOSED_ACCOUNT_NUMBER };

  it("has its funds scheduled as a new payout on the next date", async () => {
    const { job, mechanic } = await createDuePayout(closedAccount);

    await sendDuePayouts(context);

    expect(await fetchPayouts(mechanic)).toMatchObject([
      {
        status: "scheduled",
        scheduledFor: "2027-01-15",
        amountCents: 68_000,
        jobs: [{ jobId: job.id }],
      },
      {
        status: "failed",
        scheduledFor: "2027-01-08",
        amountCents: 68_000,
        jobs: [],
      },
    ]);
  });

  it("joins a payout that is already scheduled for that date", async () => {
    const { mechanic } = await createDuePayout(closedAccount);
    await createPaidJob({ mechanic, budgetCents: 20_000 });

    await sendDuePayouts(context);

    expect(await fetchPayouts(mechanic)).toMatchObject([
      { status: "scheduled", amountCents: 85_000 },
      { status: "failed" },
    ]);
  });

  it("is reported to the mechanic with the next date", async () => {
    const { mechanic } = await createDuePayout(closedAccount);

    await sendDuePayouts(context);

    expect(await listNotifications(mechanic, "payout")).toMatchObject([
      {
        title: "Payout failed: $680.00",
        body: expect.stringContaining("Fri, Jan 15"),
      },
    ]);
  });

  it("is sent to a replacement account on the next date", async () => {
    const { mechanic } = await createDuePayout(closedAccount);
    await sendDuePayouts(context);
    await submitPayoutAccount(mechanic);
    clock.advanceTime(7 * DAY_MS);

    await sendDuePayouts(context);

    expect(listLedgerAmounts("payout")).toEqual([68_000]);
  });
});
