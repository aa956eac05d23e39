import { DAY_MS } from "../../src/utils/time";
import {
  createApprovedMechanic,
  createDispatcher,
  createOperator,
} from "../factories/accounts";
import { createHiredJobInStatus } from "../factories/hiring";
import {
  createPostedBudgetJob,
  createPostedOpenJob,
  offerQuote,
  TEST_CARD,
} from "../factories/jobs";
import {
  connectPayoutAccount,
  createPaidBudgetJob,
} from "../factories/mechanic-history";
import { captureScreen } from "../support/capture-screen";
import { expect, test } from "../support/fixtures";
import {
  findButton,
  findSheet,
  findText,
  tapButton,
} from "../support/page-actions";
import {
  DECLINED_CARD_NUMBER,
  fillCardFields,
  payByCard,
} from "../support/payment-actions";

const CONFIRMATION_CARD_NUMBER = "4000000000003220";
const RETURNING_ACCOUNT_NUMBER = "000222222227";
const UNVERIFIED_ACCOUNT_NUMBER = "000333333335";

test("a card on file, from saving it to its decline", async ({
  server,
  openApp,
}) => {
  const operator = await createOperator(server);
  const page = await openApp(operator, "/account/card");
  await expect(findText(page, "Pay in one tap")).toBeVisible();
  await captureScreen(page, "card-on-file/empty");

  await tapButton(page, "Add a card");
  await fillCardFields(page, DECLINED_CARD_NUMBER);
  await captureScreen(page, "card-on-file/form");
  await tapButton(findSheet(page), "Save card");
  await expect(findSheet(page)).toBeHidden();
  await captureScreen(page, "card-on-file/saved");

  await tapButton(page, "Remove card");
  await captureScreen(page, "card-on-file/remove");
  await tapButton(page, "Keep it");

  const { job } = await createHiredJobInStatus(server, "done", { operator });
  await server.waitForIdleQueue();
  await page.goto(`/jobs/${job.id}/payment`);
  await expect(findButton(page, "Pay $650.00")).toBeEnabled();
  await captureScreen(page, "payment/card-on-file");

  await server.advanceTime(2 * DAY_MS);
  await server.runPeriodicTask("charge_due_jobs");
  await expect(findText(page, "Your card on file was declined")).toBeVisible();
  await captureScreen(page, "payment/card-on-file-declined");

  await payByCard(page, CONFIRMATION_CARD_NUMBER);
  await expect(findButton(page, "Confirm with your bank")).toBeVisible();
  await expect(findSheet(page)).toBeHidden();
  await captureScreen(page, "payment/needs-confirmation");

  await tapButton(page, "Cancel and use another card");
  await expect(findButton(page, "Pay by card")).toBeEnabled();
});

test("a mechanic sees the card on file", async ({ server, openApp }) => {
  const operator = await createOperator(server);
  await operator.api.put("/account/card", { card: TEST_CARD });
  const mechanic = await createApprovedMechanic(server);
  const { job } = await createPostedBudgetJob(server, { operator });
  await server.waitForIdleQueue();

  const page = await openApp(mechanic, `/jobs/${job.id}`);
  await findText(page, "Card on file").last().scrollIntoViewIfNeeded();
  await captureScreen(page, "job-alert/card-on-file");
});

test("an overdue bill refuses a hire and opens", async ({
  server,
  openApp,
}) => {
  const { operator, mechanic } = await createHiredJobInStatus(server, "done");
  await server.advanceTime(2.5 * DAY_MS);
  const { job } = await createPostedOpenJob(server, { operator });
  await offerQuote(mechanic, job);
  await server.advanceTime(0.5 * DAY_MS);
  await server.waitForIdleQueue();

  const page = await openApp(operator, `/jobs/${job.id}`);
  await tapButton(page, /^Hire/);
  await tapButton(findSheet(page), /^Hire for/);
  await expect(findText(page, /is overdue/)).toBeVisible();
  await captureScreen(page, "job-detail/hire-overdue");

  await tapButton(findSheet(page), "Open bill");
  await expect(findButton(page, "Pay by card")).toBeEnabled();
});

test("a direct payment", async ({ server, openApp }) => {
  await server.setPaymentProcessorMode("not_connected");
  const { job, operator, mechanic } = await createHiredJobInStatus(
    server,
    "done",
  );
  await server.waitForIdleQueue();

  const operatorPage = await openApp(operator, `/jobs/${job.id}/payment`);
  await expect(findText(operatorPage, /how to pay/)).toBeVisible();
  await captureScreen(operatorPage, "payment/direct");

  const dispatcherPage = await openApp(
    await createDispatcher(server),
    `/jobs/${job.id}`,
  );
  await expect(findButton(dispatcherPage, "Mark paid")).toBeVisible();
  await captureScreen(dispatcherPage, "dispatch-job/direct-payment");

  const page = await openApp(mechanic, `/jobs/${job.id}`);
  await expect(findButton(page, "Payment received")).toBeVisible();
  await captureScreen(page, "active-job/direct-payment");
  await tapButton(page, "Payment received");
  await captureScreen(page, "active-job/confirm-direct-payment");
  await tapButton(findSheet(page), "Confirm $650.00");
  await expect(findText(operatorPage, "Payment complete")).toBeVisible();

  await page.goto("/earnings");
  await expect(findText(page, "Paid to you directly")).toBeVisible();
  await captureScreen(page, "earnings/direct");
});

test("a returned payout, and a new account's identity checks", async ({
  server,
  openApp,
}) => {
  await server.advanceTime(-7 * DAY_MS);
  const mechanic = await createApprovedMechanic(server);
  await connectPayoutAccount(mechanic, {
    accountNumber: RETURNING_ACCOUNT_NUMBER,
  });
  await createPaidBudgetJob(server, { mechanic });
  await server.advanceTime(7 * DAY_MS);
  await server.runPeriodicTask("send_due_payouts");
  await server.runPeriodicTask("record_returned_payouts");
  await server.waitForIdleQueue();

  const page = await openApp(mechanic, "/earnings");
  await expect(findText(page, /Your bank sent it back/)).toBeVisible();
  await captureScreen(page, "earnings/returned-payout");

  await connectPayoutAccount(mechanic, {
    accountNumber: UNVERIFIED_ACCOUNT_NUMBER,
  });
  await page.reload();
  await expect(findButton(page, "Verify identity")).toBeVisible();
  await captureScreen(page, "earnings/identity-checks");
});
