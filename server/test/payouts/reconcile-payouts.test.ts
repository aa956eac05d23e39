import { expect, it } from "vitest";
import { reconcilePayouts } from "../../src/modules/payouts/reconcile-payouts.ts";
import { sendDuePayouts } from "../../src/modules/payouts/send-due-payouts.ts";
import { DAY_MS } from "../../src/utils/time.ts";
import { createDuePayout, fetchPayouts } from "../factories/payouts.ts";
import { listNotifications } from "../factories/users.ts";
import {
  dropNextReply,
  dropNextRequest,
  listLedgerAmounts,
  runReconciliation,
  suspendProcessorCall,
} from "../support/processor.ts";
import { restartDuringProcessorCall } from "../support/restart.ts";
import { clock, context } from "../support/test-server.ts";

it("marks a payout sent when its reply was lost", async () => {
  const { mechanic } = await createDuePayout();
  dropNextReply("sendPayout");
  await sendDuePayouts(context);

  await runReconciliation(reconcilePayouts);

  expect(listLedgerAmounts("payout")).toEqual([68_000]);
  expect(await fetchPayouts(mechanic)).toMatchObject([{ status: "sent" }]);
});

it("reports a lost request as a platform failure", async () => {
  const { mechanic } = await createDuePayout();
  dropNextRequest("sendPayout");
  await sendDuePayouts(context);

  await runReconciliation(reconcilePayouts);

  expect(await listNotifications(mechanic, "payout")).toMatchObject([
    {
      body: "The problem was on our side, and your money is safe. We will try again on Fri, Jan 15.",
    },
  ]);
});

it("does not void a payout that is within the timeout", async () => {
  const { mechanic } = await createDuePayout();
  const deliverPayout = await suspendProcessorCall("sendPayout", () =>
    sendDuePayouts(context),
  );

  await reconcilePayouts(context);
  await deliverPayout();

  expect(await fetchPayouts(mechanic)).toMatchObject([{ status: "sent" }]);
});

it("pays once when a payout reaches the processor after it was rescheduled", async () => {
  const { mechanic } = await createDuePayout();
  const deliverLatePayout = await suspendProcessorCall("sendPayout", () =>
    sendDuePayouts(context),
  );
  await runReconciliation(reconcilePayouts);

  await deliverLatePayout();
  clock.advanceTime(7 * DAY_MS);
  await sendDuePayouts(context);

  expect(listLedgerAmounts("payout")).toEqual([68_000]);
  expect(await fetchPayouts(mechanic)).toMatchObject([
    { status: "sent" },
    { status: "failed" },
  ]);
});

it("settles a payout after a restart between sending and settlement", async () => {
  const { mechanic } = await createDuePayout();
  const restartedContext = await restartDuringProcessorCall(
    "sendPayout",
    sendDuePayouts,
  );
  expect(await fetchPayouts(mechanic)).toMatchObject([{ isSending: true }]);

  await sendDuePayouts(restartedContext);
  await runReconciliation(reconcilePayouts, restartedContext);

  expect(listLedgerAmounts("payout")).toEqual([68_000]);
  expect(await fetchPayouts(mechanic)).toMatchObject([{ status: "sent" }]);
});
