import { DateTime } from "luxon";
import { createApprovedMechanic, createOperator } from "../factories/accounts";
import { createPostedBudgetJob, createPostedOpenJob } from "../factories/jobs";
import { uploadPhoto } from "../factories/photos";
import { importDenverWeather } from "../factories/weather";
import { captureScreen } from "../support/capture-screen";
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
  suspendRequests,
  tapButton,
} from "../support/page-actions";

test("a budget job, offline, and taken", async ({ server, openApp }) => {
  const operator = await createOperator(server);
  const mechanic = await createApprovedMechanic(server);
  const otherMechanic = await createApprovedMechanic(server);
  const photoKeys = [
    await uploadPhoto(operator),
    await uploadPhoto(operator, "tire"),
  ];
  const { job } = await createPostedBudgetJob(server, { operator, photoKeys });
  await importDenverWeather(server);

  const page = await openApp(mechanic, `/jobs/${job.id}`);
  await expect(findText(page, /^Wind 280°/)).toBeVisible();
  await captureScreen(page, "job-alert/budget");

  await disconnectNetwork(page);
  await tapButton(page, "Accept at $800");
  await expect(findButton(page, "Retry")).toBeVisible();
  await captureScreen(page, "job-alert/offline");

  await otherMechanic.api.post(`/jobs/${job.id}/accept`);
  await reconnectNetwork(page);
  await expect(findText(page, "Job already taken")).toBeVisible();
  await captureScreen(page, "job-alert/taken");
});

test("accepting, then cancelled", async ({ server, openApp }) => {
  const mechanic = await createApprovedMechanic(server);
  const { job, operator } = await createPostedBudgetJob(server);
  const page = await openApp(mechanic, `/jobs/${job.id}`);
  await suspendRequests(page, "/jobs/*/accept");
  await tapButton(page, "Accept at $800");
  await expect(findButton(page, "Accept at $800")).toBeDisabled();
  await captureScreen(page, "job-alert/accepting");

  await operator.api.post(`/jobs/${job.id}/cancel`);
  await expect(findText(page, /^This job was called off/)).toBeVisible();
  await captureScreen(page, "job-alert/cancelled");
});

test("large content", async ({ server, openApp }) => {
  const qualifications = ["drug_testing_program", "inspection_authorization"];
  const mechanic = await createApprovedMechanic(server, { qualifications });
  const { job } = await createPostedBudgetJob(server, {
    operator: await createOperator(server, {
      displayName:
        "Rocky Mountain Executive Air Charter and Management Services",
    }),
    aircraftType: "Bombardier Challenger 350 (BD-100-1A10)",
    problem:
      "Hydraulic system 2 loses pressure after the gear is retracted. ".repeat(
        15,
      ),
    urgency: "scheduled",
    dueAt: DateTime.utc().plus({ days: 3 }).toISO(),
    budgetCents: 5_000_000,
    requiredQualifications: qualifications,
  });

  const page = await openApp(mechanic, `/jobs/${job.id}`);
  await expect(findButton(page, "Accept at $50,000")).toBeVisible();
  await captureScreen(page, "job-alert/large-content");

  await findText(page, "$42,500.00").scrollIntoViewIfNeeded();
  await captureScreen(page, "job-alert/large-content-end");
});

test("an open job, from the quote to the hire", async ({ server, openApp }) => {
  const mechanic = await createApprovedMechanic(server);
  const { job, operator } = await createPostedOpenJob(server);
  const page = await openApp(mechanic, `/jobs/${job.id}`);
  await expect(findButton(page, "Send a quote")).toBeVisible();
  await captureScreen(page, "job-alert/open");

  await tapButton(page, "Send a quote");
  await expect(findField(page, "Hours")).toBeVisible();
  await captureScreen(page, "quote-form/empty");

  await fillField(page, "Hours", "2.25");
  await tapButton(page, "Send quote");
  await expect(findText(page, "Pick when you can arrive")).toBeVisible();
  await captureScreen(page, "quote-form/invalid");

  await fillQuote(page);
  await expect(findText(page, "Total $650.00")).toBeVisible();
  await captureScreen(page, "quote-form/filled");

  await fillField(page, "Note (optional)", "I have the brushes in the van.");
  await findText(page, "$582.50").scrollIntoViewIfNeeded();
  await captureScreen(page, "quote-form/preview");

  await tapButton(page, "Send quote");
  await expect(findButton(page, "Revise")).toBeVisible();
  await captureScreen(page, "job-alert/quoted");

  await tapButton(page, "Withdraw");
  await expect(findSheet(page)).toBeVisible();
  await captureScreen(page, "job-alert/withdraw");

  const { ownQuoteId } = await mechanic.api.get(`/jobs/${job.id}`);
  await operator.api.post(`/quotes/${ownQuoteId}/hire`);
  await page.goto(`/jobs/${job.id}/quote`);
  await expect(findButton(page, "Open job")).toBeVisible();
  await captureScreen(page, "quote-form/hired");
});
