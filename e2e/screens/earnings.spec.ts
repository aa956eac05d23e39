import { DAY_MS } from "../../src/utils/time";
import {
  createApprovedMechanic,
  createNewMechanic,
  createOperator,
} from "../factories/accounts";
import { advanceJob, createHiredJob } from "../factories/jobs";
import {
  CLOSED_ACCOUNT_NUMBER,
  connectPayoutAccount,
  createPaidBudgetJob,
} from "../factories/mechanic-history";
import { captureScreen } from "../support/capture-screen";
import { expect, test } from "../support/fixtures";
import { fillPayoutAccount } from "../support/mechanic-actions";
import { findText, tapButton } from "../support/page-actions";

const WEEK_MS = 7 * DAY_MS;

/** A mechanic with one paid job in each past week, oldest first, whose payouts have fallen due. */
async function createMechanicWithPayouts(
  server,
  weeklyBudgetsCents,
  bankAccount,
) {
  await server.advanceTime(-weeklyBudgetsCents.length * WEEK_MS);
  const operator = await createOperator(server);
  const mechanic = await createApprovedMechanic(server);
  await connectPayoutAccount(mechanic, bankAccount);

  for (const budgetCents of weeklyBudgetsCents) {
    await createPaidBudgetJob(server, { operator, mechanic, budgetCents });
    await server.advanceTime(WEEK_MS);
    await server.runPeriodicTask("send_due_payouts");
  }

  return mechanic;
}

test("scheduled and sent payouts", async ({ server, openApp }) => {
  const mechanic = await createMechanicWithPayouts(
    server,
    [50_000, 102_000, 60_000, 86_000, 127_000],
  );
  await createPaidBudgetJob(server, { mechanic, tailNumber: "N27TB" });
  await advanceJob(await createHiredJob(server, { mechanic }), "paid");

  const page = await openApp(mechanic, "/earnings");
  await expect(findText(page, "Scheduled")).toBeVisible();
  await captureScreen(page, "earnings/payouts");
});

test("a failed payout", async ({ server, openApp }) => {
  const mechanic = await createMechanicWithPayouts(server, [5_000_000], {
    accountNumber: CLOSED_ACCOUNT_NUMBER,
  });

  const page = await openApp(mechanic, "/earnings");
  await expect(findText(page, /payout failed$/)).toBeInViewport();
  await captureScreen(page, "earnings/failed-payout");

  await tapButton(page, "Check account");
  await expect(findText(page, "Account ending 1113")).toBeVisible();
  await captureScreen(page, "earnings/account-replacement");
});

test("from no earnings to a connected account", async ({ server, openApp }) => {
  const mechanic = await createApprovedMechanic(server);
  const page = await openApp(mechanic, "/earnings");
  await expect(findText(page, "No payouts yet")).toBeVisible();
  await captureScreen(page, "earnings/empty");

  await createPaidBudgetJob(server, { mechanic });
  await page.reload();
  await expect(findText(page, "1 job · awaiting payout setup")).toBeVisible();
  await captureScreen(page, "earnings/held");

  await tapButton(page, "Set up payouts");
  await fillPayoutAccount(page, { routingNumber: "110000001" });
  await tapButton(page, "Connect account");
  await expect(findText(page, /^Check the routing number/)).toBeVisible();
  await captureScreen(page, "earnings/account-invalid");

  await fillPayoutAccount(page);
  await tapButton(page, "Connect account");
  await expect(findText(page, "Account connected")).toBeVisible();
  await captureScreen(page, "earnings/account-connected");
});

test("before applying", async ({ server, openApp }) => {
  const page = await openApp(await createNewMechanic(server), "/earnings");
  await expect(findText(page, "Apply to start earning")).toBeVisible();
  await captureScreen(page, "earnings/not-applied");
});

test("which jobs count toward a level", async ({ server, openApp }) => {
  const page = await openApp(await createApprovedMechanic(server), "/levels");
  await findText(page, "Levels can fall").scrollIntoViewIfNeeded();
  await captureScreen(page, "earnings/level-rules");
});
