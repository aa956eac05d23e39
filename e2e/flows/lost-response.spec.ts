import { createApprovedMechanic } from "../factories/accounts";
import { createHiredJobInStatus } from "../factories/hiring";
import { createPostedOpenJob, TEST_CARD } from "../factories/jobs";
import { expect, test } from "../support/fixtures";
import { fillQuote } from "../support/mechanic-actions";
import {
  dropNextResponse,
  fillField,
  findButton,
  findText,
  tapButton,
} from "../support/page-actions";
import {
  DECLINED_CARD_NUMBER,
  payByCard,
  submitCard,
} from "../support/payment-actions";

test("a quote that is edited after a lost response replaces the first", async ({
  server,
  openApp,
}) => {
  const mechanic = await createApprovedMechanic(server);
  const { job, operator } = await createPostedOpenJob(server);
  const page = await openApp(mechanic, `/jobs/${job.id}/quote`);
  await fillQuote(page);
  await dropNextResponse(page, server.apiUrl, "/jobs/*/quotes");
  await tapButton(page, "Send quote");
  await page.getByRole("alert").waitFor();

  await fillField(page, "Note (optional)", "I carry the part");
  await tapButton(page, "Send quote");
  await findText(page, /^Your first quote, \$650\.00, reached/).waitFor();
  await tapButton(page, "Send quote");

  await expect(findButton(page, "Revise")).toBeVisible();
  const { items } = await operator.api.get(`/jobs/${job.id}/quotes`);
  expect(items).toMatchObject([{ note: "I carry the part" }]);
});

test("another card pays after a decline whose response was lost", async ({
  server,
  openApp,
}) => {
  const { job, operator } = await createHiredJobInStatus(server, "done");
  const page = await openApp(operator, `/jobs/${job.id}/payment`);
  await dropNextResponse(page, server.apiUrl, "/jobs/*/payments");
  await payByCard(page, DECLINED_CARD_NUMBER);
  await findText(page, /^It is safe to retry/).waitFor();

  await fillField(page, "Card number", TEST_CARD.number);
  await submitCard(page);
  await findText(page, /^Your first attempt did not go through/).waitFor();
  await submitCard(page);

  await expect(findText(page, "Payment complete")).toBeVisible();
});
