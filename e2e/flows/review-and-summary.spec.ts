import { readFile } from "node:fs/promises";
import { createDispatcher } from "../factories/accounts";
import { createHiredJobInStatus } from "../factories/hiring";
import { expect, test } from "../support/fixtures";
import {
  fillField,
  findButton,
  findText,
  findValueRow,
  tapButton,
} from "../support/page-actions";
import { payByCard } from "../support/payment-actions";

async function submitReview(page, starsLabel) {
  await page.getByRole("radio", { name: starsLabel }).click();
  await tapButton(page, "Submit review");
}

test("payment leads to the review, and the review to the summary", async ({
  server,
  openApp,
}) => {
  const { job, operator } = await createHiredJobInStatus(server, "done");
  const page = await openApp(operator, `/jobs/${job.id}/payment`);

  await payByCard(page);
  await tapButton(page, "Continue");
  await fillField(page, "Comment (optional)", "On time and tidy");
  await submitReview(page, "5 stars");

  await expect(
    findText(page, /This is not the aircraft maintenance record/),
  ).toBeVisible();
  await expect(findText(page, "On time and tidy")).toBeVisible();
});

test("a skipped review can be given later", async ({ server, openApp }) => {
  const { job, operator } = await createHiredJobInStatus(server, "paid");
  const page = await openApp(operator, `/jobs/${job.id}/review`);
  await tapButton(page, "Skip");

  await tapButton(page, /^Leave a review/);
  await submitReview(page, "4 stars");

  await expect(page.getByRole("img", { name: "4 of 5 stars" })).toBeVisible();
});

test("a job cannot be reviewed twice", async ({ server, openApp }) => {
  const { job, operator } = await createHiredJobInStatus(server, "paid");
  await operator.api.post(`/jobs/${job.id}/review`, { stars: 5 });

  const page = await openApp(operator, `/jobs/${job.id}/review`);

  await expect(findText(page, "Review sent")).toBeVisible();
  await expect(findButton(page, "Submit review")).toBeHidden();
});

test("skipping a review asks before discarding its comment", async ({
  server,
  openApp,
}) => {
  const { job, operator } = await createHiredJobInStatus(server, "paid");
  const page = await openApp(operator, `/jobs/${job.id}/review`);
  await fillField(page, "Comment (optional)", "On time and tidy");

  await tapButton(page, "Skip");

  await expect(findButton(page, "Keep editing")).toBeVisible();
});

test("Share PDF shares the summary as a named PDF file", async ({
  server,
  openApp,
}) => {
  const { job, operator } = await createHiredJobInStatus(server, "paid");
  const page = await openApp(operator, `/jobs/${job.id}/summary`);
  const downloadEvent = page.waitForEvent("download");

  await tapButton(page, "Share PDF");

  const file = await downloadEvent;
  expect(file.suggestedFilename()).toMatch(/^Rampside-N412KA-[\d-]{10}\.pdf$/);
  expect(await readFile(await file.path(), "latin1")).toMatch(
    /^%PDF-.*%%EOF\s*$/s,
  );
});

test("the mechanic's summary shows their earnings", async ({
  server,
  openApp,
}) => {
  const { job, mechanic } = await createHiredJobInStatus(server, "paid");

  const page = await openApp(mechanic, `/jobs/${job.id}/summary`);

  await expect(findValueRow(page, "Your earnings")).toContainText("$582.50");
});

test("a dispatcher's summary shows a refund", async ({ server, openApp }) => {
  const { job } = await createHiredJobInStatus(server, "paid");
  const dispatcher = await createDispatcher(server);
  await dispatcher.api.post(`/dispatch/jobs/${job.id}/refund`, {
    reason: "Fault came back",
  });

  const page = await openApp(dispatcher, `/jobs/${job.id}/summary`);

  await expect(
    findText(page, /Visa ending 4242\. Refunded in full/),
  ).toBeVisible();
});
