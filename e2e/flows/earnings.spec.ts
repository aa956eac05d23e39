import { createApprovedMechanic, createOperator } from "../factories/accounts";
import { advanceJob, createHiredJob } from "../factories/jobs";
import {
  connectPayoutAccount,
  createPaidBudgetJob,
  createReviewedJobs,
  TEST_BANK_ACCOUNT,
} from "../factories/mechanic-history";
import { expect, test } from "../support/fixtures";
import { fillPayoutAccount } from "../support/mechanic-actions";
import {
  findButton,
  findField,
  findText,
  tapButton,
} from "../support/page-actions";

test("a Certified mechanic nets $582.50 after a $67.50 fee on a discounted job", async ({
  server,
  openApp,
}) => {
  const { operator } = await createPaidBudgetJob(server);
  const mechanic = await createApprovedMechanic(server);
  await connectPayoutAccount(mechanic);
  const { job } = await advanceJob(
    await createHiredJob(server, { operator, mechanic }),
    "paid",
  );

  const page = await openApp(mechanic, "/earnings");

  expect(job.price.totalCents).toBe(62_750);
  await expect(
    page.getByRole("group", {
      name: "N412KA · $650.00 less $67.50 fee: $582.50",
    }),
  ).toBeVisible();
});

test('earnings are "awaiting payout setup" until an account is connected', async ({
  server,
  openApp,
}) => {
  const { mechanic } = await createPaidBudgetJob(server);
  const page = await openApp(mechanic, "/earnings");
  await findText(page, "1 job · awaiting payout setup").waitFor();

  await tapButton(page, "Set up payouts");
  await fillPayoutAccount(page);
  await tapButton(page, "Connect account");
  await tapButton(page, "Done");

  await expect(findText(page, "1 job · to account ending 6789")).toBeVisible();
  await expect(findButton(page, /\$680\.00.*Scheduled/)).toBeVisible();
});

test("connecting an account removes the banner from Home", async ({
  server,
  openApp,
}) => {
  const page = await openApp(await createApprovedMechanic(server));

  await tapButton(page, "Set up payouts");
  await fillPayoutAccount(page);
  await tapButton(page, "Connect account");
  await tapButton(page, "Done");

  await expect(page.getByRole("switch", { name: "On duty" })).toBeVisible();
  await expect(findButton(page, "Set up payouts")).toHaveCount(0);
});

test("bank numbers are not saved on the phone", async ({ server, openApp }) => {
  const page = await openApp(
    await createApprovedMechanic(server),
    "/payout-account",
  );
  const readStorage = () =>
    page.evaluate(() => Object.values(localStorage).join());

  await fillPayoutAccount(page);
  await tapButton(page, "Connect account");
  await expect.poll(readStorage).toContain('"payoutAccountLast4":"6789"');

  expect(await readStorage()).not.toContain(TEST_BANK_ACCOUNT.accountNumber);
  expect(await readStorage()).not.toContain(TEST_BANK_ACCOUNT.routingNumber);
});

test("a routing number with a wrong digit gets a message and the focus", async ({
  server,
  openApp,
}) => {
  const page = await openApp(
    await createApprovedMechanic(server),
    "/payout-account",
  );

  await fillPayoutAccount(page, { routingNumber: "110000001" });
  await tapButton(page, "Connect account");

  await expect(
    findText(page, "Check the routing number. A digit is wrong."),
  ).toBeVisible();
  await expect(findField(page, "Routing number")).toBeFocused();
});

test("a tenth job with a 5-star review makes a 4.8-rated mechanic Top Rated with a 12% fee", async ({
  server,
  openApp,
}) => {
  const operator = await createOperator(server);
  const mechanic = await createApprovedMechanic(server);
  await createReviewedJobs(server, {
    operator,
    mechanic,
    reviewStars: [5, 5, 5, 5, 4, null, null, null, null],
  });
  const mechanicPage = await openApp(mechanic);
  await findButton(
    mechanicPage,
    /Certified 15% fee 9 of 10 jobs 4\.80 rating/,
  ).waitFor();

  const { job } = await createPaidBudgetJob(server, { operator, mechanic });
  await operator.api.post(`/jobs/${job.id}/review`, { stars: 5 });

  await expect(
    findButton(mechanicPage, /Top Rated 12% fee 10 of 40 jobs 4\.83 rating/),
  ).toBeVisible();
});
