import {
  createHiredJobInStatus,
  createRepeatCustomer,
} from "../factories/hiring";
import { TEST_CARD } from "../factories/jobs";
import { API_ORIGIN, expect, test } from "../support/fixtures";
import {
  disconnectNetwork,
  fillField,
  findButton,
  findSheet,
  findText,
  findValueRow,
  reconnectNetwork,
  tapButton,
} from "../support/page-actions";
import {
  DECLINED_CARD_NUMBER,
  enterCard,
  payByCard,
  submitCard,
} from "../support/payment-actions";

async function openPayment({ server, openApp }, status = "done") {
  const scenario = await createHiredJobInStatus(server, status);
  const page = await openApp(
    scenario.operator,
    `/jobs/${scenario.job.id}/payment`,
  );
  return { ...scenario, page };
}

/** The server receives the next payment request, and the app never receives its response. */
async function dropNextPaymentResponse(page, operator, job) {
  const path = `/jobs/${job.id}/payments`;

  await page.route(
    API_ORIGIN + path,
    async (route) => {
      await operator.api.post(path, route.request().postDataJSON());
      await route.abort("connectionreset");
    },
    { times: 1 },
  );
}

test("a second job is charged with the repeat discount", async ({
  server,
  openApp,
}) => {
  const { job, operator } = await createHiredJobInStatus(
    server,
    "done",
    await createRepeatCustomer(server),
  );
  const page = await openApp(operator, `/jobs/${job.id}`);

  await tapButton(page, "Continue to payment");
  await payByCard(page);

  await expect(findText(page, "Payment complete")).toBeVisible();
  await expect(findValueRow(page, "Repeat discount · 5%")).toContainText(
    "−$22.50",
  );
  await expect(findValueRow(page, "Total")).toContainText("$627.50");
  expect(
    (await operator.api.get(`/jobs/${job.id}/summary`)).payment,
  ).toMatchObject({ discountCents: 2_250, totalCents: 62_750 });
});

test("the card cannot be charged before the work is done", async ({
  server,
  openApp,
}) => {
  const { page } = await openPayment({ server, openApp }, "working");

  await expect(findButton(page, "Pay by card")).toBeDisabled();
});

test("another card pays after one is declined", async ({ server, openApp }) => {
  const { page } = await openPayment({ server, openApp });
  await payByCard(page, DECLINED_CARD_NUMBER);
  await findText(page, "Your card was declined. Try another card.").waitFor();

  await fillField(page, "Card number", TEST_CARD.number);
  await submitCard(page);

  await expect(findText(page, "Payment complete")).toBeVisible();
});

test("a total that has changed is shown instead of charged", async ({
  server,
  openApp,
}) => {
  const { page, operator, mechanic } = await openPayment({ server, openApp });
  await enterCard(page);
  await createHiredJobInStatus(server, "paid", { operator, mechanic });

  await tapButton(findSheet(page), "Pay $650.00");

  await expect(
    findText(page, "The total is now $627.50. Your card was not charged."),
  ).toBeVisible();
  await expect(findButton(findSheet(page), "Pay $627.50")).toBeEnabled();
});

test("an unconfirmed payment completes when the server reconciles it", async ({
  server,
  openApp,
}) => {
  const { page } = await openPayment({ server, openApp });
  await server.setPaymentProcessorMode("loses_charge_response");
  await payByCard(page);
  await findSheet(page).waitFor({ state: "hidden" });
  await findText(page, "Confirming payment").waitFor();

  await server.advanceTime(60_000);
  await server.runPeriodicTask("reconcile_payments");

  await expect(findText(page, "Payment complete")).toBeVisible();
});

test("a server with no processor says that payments are unavailable", async ({
  server,
  openApp,
}) => {
  const { page } = await openPayment({ server, openApp });
  await server.setPaymentProcessorMode("not_connected");

  await payByCard(page);

  await expect(findText(page, "Card payments are not available")).toBeVisible();
});

test("paying offline is blocked until Retry is tapped", async ({
  server,
  openApp,
}) => {
  const { page } = await openPayment({ server, openApp });
  await enterCard(page);
  await disconnectNetwork(page);
  await submitCard(page);
  await findButton(findSheet(page), "Retry").waitFor();

  await reconnectNetwork(page);
  await findText(page, "Offline").waitFor({ state: "hidden" });
  await tapButton(findSheet(page), "Retry");

  await expect(findText(page, "Payment complete")).toBeVisible();
});

test("a payment whose response is lost is shown as complete", async ({
  server,
  openApp,
}) => {
  const { page, operator, job } = await openPayment({ server, openApp });
  await dropNextPaymentResponse(page, operator, job);

  await payByCard(page);

  await expect(findText(page, "Payment complete")).toBeVisible();
});

test("the card number is not saved on the phone", async ({
  server,
  openApp,
}) => {
  const { page } = await openPayment({ server, openApp });
  const readStorage = () => page.evaluate(() => JSON.stringify(localStorage));

  await payByCard(page);
  await expect.poll(readStorage).toContain("captured");

  expect(await readStorage()).not.toMatch(/4242 ?4242 ?4242/);
});
