import { DateTime } from "luxon";
import { createApprovedMechanic } from "../factories/accounts";
import { createPostedOpenJob, offerQuote } from "../factories/jobs";
import { expect, test } from "../support/fixtures";
import { fillQuote } from "../support/mechanic-actions";
import {
  disconnectNetwork,
  fillField,
  findButton,
  findField,
  findSheet,
  findText,
  reconnectNetwork,
  tapButton,
} from "../support/page-actions";

async function createQuotableJob(server) {
  const mechanic = await createApprovedMechanic(server);
  return { mechanic, ...(await createPostedOpenJob(server)) };
}

async function listQuotes(operator, job) {
  return (await operator.api.get(`/jobs/${job.id}/quotes`)).items;
}

test("a mechanic quotes a nearby job", async ({ server, openApp }) => {
  const { mechanic, operator, job } = await createQuotableJob(server);
  const page = await openApp(mechanic);

  await tapButton(page, /King Air B200 · KDEN/);
  await tapButton(page, "Send a quote");
  await fillQuote(page);
  await tapButton(page, "Send quote");

  await expect(findButton(page, "Revise")).toBeVisible();
  expect(await listQuotes(operator, job)).toMatchObject([
    { hours: 3, rateCents: 10_000, calloutCents: 15_000, partsCents: 20_000 },
  ]);
});

test("the form previews the total and the net", async ({ server, openApp }) => {
  const { mechanic, job } = await createQuotableJob(server);
  const page = await openApp(mechanic, `/jobs/${job.id}/quote`);

  await fillQuote(page);

  await expect(findText(page, "Total $650.00")).toBeVisible();
  await expect(findText(page, "You earn $582.50")).toBeVisible();
});

test("a picked arrival time is read in the airport's time zone", async ({
  server,
  openApp,
}) => {
  const { mechanic, operator, job } = await createQuotableJob(server);
  const expectedArrival = DateTime.now()
    .setZone("America/Denver")
    .plus({ days: 2 })
    .startOf("day")
    .set({ hour: 9 });
  const page = await openApp(mechanic, `/jobs/${job.id}/quote`);
  await fillQuote(page);

  await tapButton(page, /Arrival time at KDEN/);
  await page
    .getByLabel("Date and time")
    .fill(`${expectedArrival.toISODate()}T09:00`);
  await tapButton(page, "Set time");
  await tapButton(page, "Send quote");

  await expect
    .poll(() => listQuotes(operator, job))
    .toMatchObject([{ etaAt: expectedArrival.toUTC().toISO() }]);
});

test("the form remembers the last rate and call-out", async ({
  server,
  openApp,
}) => {
  const { mechanic, job: earlierJob } = await createQuotableJob(server);
  await offerQuote(mechanic, earlierJob, {
    rateCents: 12_525,
    calloutCents: 150_000,
  });
  const { job } = await createPostedOpenJob(server);

  const page = await openApp(mechanic, `/jobs/${job.id}/quote`);

  await expect(findField(page, "Hourly rate")).toHaveValue("125.25");
  await expect(findField(page, "Call-out")).toHaveValue("1,500");
});

test("revising replaces the quote and keeps its other terms", async ({
  server,
  openApp,
}) => {
  const { mechanic, operator, job } = await createQuotableJob(server);
  const { etaAt, partsLines } = await offerQuote(mechanic, job);
  const page = await openApp(mechanic, `/jobs/${job.id}`);

  await tapButton(page, "Revise");
  await fillField(page, "Hours", "2,5");
  await tapButton(page, "Send quote");

  await expect
    .poll(() => listQuotes(operator, job))
    .toMatchObject([{ status: "offered", hours: 2.5, etaAt, partsLines }]);
});

test("a mechanic withdraws a quote from My jobs", async ({
  server,
  openApp,
}) => {
  const { mechanic, operator, job } = await createQuotableJob(server);
  await offerQuote(mechanic, job);
  const page = await openApp(mechanic, "/my-jobs");

  await page.getByRole("radio", { name: "Open quotes" }).click();
  await tapButton(page, /N412KA · KDEN/);
  await tapButton(page, "Withdraw");
  await tapButton(findSheet(page), "Withdraw quote");

  await expect(findButton(page, "Send a quote")).toBeVisible();
  expect(await listQuotes(operator, job)).toEqual([]);
});

test("a quote that failed offline is sent unchanged on Retry", async ({
  server,
  openApp,
}) => {
  const { mechanic, operator, job } = await createQuotableJob(server);
  const page = await openApp(mechanic, `/jobs/${job.id}/quote`);
  await fillQuote(page);
  await findText(page, "You earn $582.50").waitFor();
  await disconnectNetwork(page);
  await tapButton(page, "Send quote");
  await page.getByRole("alert").waitFor();

  await reconnectNetwork(page);
  await findText(page, /^You are back online/).waitFor();
  await tapButton(page, "Retry");

  await expect
    .poll(() => listQuotes(operator, job))
    .toMatchObject([{ price: { totalCents: 65_000 } }]);
});

test("a mechanic who is hired while revising is told so", async ({
  server,
  openApp,
}) => {
  const { mechanic, operator, job } = await createQuotableJob(server);
  const quote = await offerQuote(mechanic, job);
  const page = await openApp(mechanic, `/jobs/${job.id}/quote`);
  await fillField(page, "Hours", "5");

  await operator.api.post(`/quotes/${quote.id}/hire`);

  await expect(
    page.getByRole("heading", { name: "You were hired" }),
  ).toBeVisible();
});

test("an incomplete quote focuses its first invalid text field", async ({
  server,
  openApp,
}) => {
  const { mechanic, job } = await createQuotableJob(server);
  const page = await openApp(mechanic, `/jobs/${job.id}/quote`);

  await tapButton(page, "Send quote");

  await expect(findField(page, "Hours")).toBeFocused();
});

test("leaving a started quote asks first", async ({ server, openApp }) => {
  const { mechanic, job } = await createQuotableJob(server);
  const page = await openApp(mechanic, `/jobs/${job.id}/quote`);
  await fillField(page, "Hours", "3");

  await tapButton(page, "Back");

  await expect(findButton(findSheet(page), "Keep editing")).toBeVisible();
});
