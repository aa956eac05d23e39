import { describe, expect, it } from "vitest";
import { chargeDueJobs } from "../../src/modules/payments/charge-due-jobs.ts";
import {
  CONFIRMATION_TIMEOUT_MS,
  reconcilePayments,
} from "../../src/modules/payments/reconcile-payments.ts";
import { fetchJob } from "../factories/jobs.ts";
import {
  chargeAfterHours,
  createDueCharge,
  submitCard,
} from "../factories/saved-cards.ts";
import { createDispatcher, listNotifications } from "../factories/users.ts";
import {
  CONFIRMATION_CARD_NUMBER,
  DECLINED_CARD_NUMBER,
} from "../fakes/fake-payment-processor.ts";
import { getSuccessBody } from "../support/clients.ts";
import { listLedgerAmounts, runReconciliation } from "../support/processor.ts";
import { clock, context, paymentProcessor } from "../support/test-server.ts";

describe("a decline", () => {
  async function createDeclinedCharge() {
    const doneJob = await createDueCharge({ number: DECLINED_CARD_NUMBER });
    await chargeDueJobs(context);
    return doneJob;
  }

  it.each(["operator", "mechanic"])("notifies the %s", async (role) => {
    const doneJob = await createDeclinedCharge();

    expect(
      await listNotifications(doneJob[role], "charge_declined"),
    ).toHaveLength(1);
  });

  it("is flagged on the Board", async () => {
    await createDeclinedCharge();
    const dispatcher = await createDispatcher();

    const { items } = await getSuccessBody(
      dispatcher.client.get("/dispatch/jobs"),
    );

    expect(items[0].attentionItems[0].reason).toBe("charge_declined");
  });

  it("is not retried on the same card", async () => {
    await createDeclinedCharge();

    await chargeAfterHours(24);

    expect(paymentProcessor.ledger.size).toBe(1);
  });

  it("is retried once the card is replaced", async () => {
    const { operator } = await createDeclinedCharge();
    await getSuccessBody(submitCard(operator));

    await chargeDueJobs(context);

    expect(listLedgerAmounts("charge")).toEqual([80_000]);
  });
});

describe("a charge that needs the cardholder's confirmation", () => {
  it("asks the operator once", async () => {
    const { operator } = await createDueCharge({
      number: CONFIRMATION_CARD_NUMBER,
    });

    await chargeDueJobs(context);
    await runReconciliation(reconcilePayments);

    expect(await listNotifications(operator, "charge_notice")).toHaveLength(1);
  });

  it("is made again with a card that was saved before it timed out", async () => {
    const { job, operator } = await createDueCharge({
      number: CONFIRMATION_CARD_NUMBER,
    });
    await chargeDueJobs(context);
    await getSuccessBody(submitCard(operator));
    clock.advanceTime(CONFIRMATION_TIMEOUT_MS);
    await reconcilePayments(context);

    await chargeDueJobs(context);

    expect((await fetchJob(operator, job)).status).toBe("paid");
  });

  it("counts as declined when it times out", async () => {
    const { job, operator } = await createDueCharge({
      number: CONFIRMATION_CARD_NUMBER,
    });
    await chargeDueJobs(context);
    clock.advanceTime(CONFIRMATION_TIMEOUT_MS);

    await reconcilePayments(context);

    expect((await fetchJob(operator, job)).automaticCharge.status).toBe(
      "declined",
    );
  });
});
