import { DAY_MS, HOUR_MS, MINUTE_MS } from "../../src/utils/time";
import { createApprovedMechanic, createOperator } from "../factories/accounts";
import {
  createQuotedJob,
  createRepeatCustomer,
  sharePosition,
} from "../factories/hiring";
import {
  advanceJob,
  createHiredJob,
  createPostedBudgetJob,
  createPostedOpenJob,
  offerQuote,
  requestChange,
} from "../factories/jobs";
import { uploadPhoto } from "../factories/photos";
import { captureScreen } from "../support/capture-screen";
import { expect, test } from "../support/fixtures";
import {
  disconnectNetwork,
  failRequests,
  fillField,
  findButton,
  findText,
  tapButton,
} from "../support/page-actions";

test("a budget job from posted to expired", async ({ server, openApp }) => {
  const operator = await createOperator(server);
  const { job } = await createPostedBudgetJob(server, {
    operator,
    photoKeys: [await uploadPhoto(operator)],
    accessNote: "Signature FBO, hangar 3",
  });
  const page = await openApp(operator, `/jobs/${job.id}`);
  await expect(findText(page, "Nobody alerted yet")).toBeVisible();
  await captureScreen(page, "job-detail/nobody-alerted");

  await createApprovedMechanic(server);
  await expect(findText(page, "1 alerted · 0 viewed")).toBeVisible();
  await captureScreen(page, "job-detail/budget");

  await tapButton(page, "Raise budget");
  await fillField(page, "New budget", "700");
  await tapButton(page, "Raise and alert again");
  await expect(page.getByRole("alert")).toBeVisible();
  await captureScreen(page, "job-detail/raise-budget-invalid");

  await fillField(page, "New budget", "820");
  await expect(findText(page, "Raise without an alert")).toBeVisible();
  await captureScreen(page, "job-detail/raise-budget-small");

  await server.advanceTime(DAY_MS);
  await page.reload();
  await expect(findText(page, "This job expired")).toBeVisible();
  await captureScreen(page, "job-detail/expired");
});

test("quotes, hiring and a withdrawn quote", async ({ server, openApp }) => {
  const { operator, mechanic } = await createRepeatCustomer(server);
  const sam = await createApprovedMechanic(server, {
    displayName: "Sam Becker",
  });
  const { job } = await createPostedOpenJob(server, { operator });
  const page = await openApp(operator, `/jobs/${job.id}`);
  await expect(findText(page, "No quotes yet")).toBeVisible();
  await captureScreen(page, "job-detail/quotes-empty");

  const quote = await offerQuote(mechanic, job, {
    note: "I have a brush set in the van.",
  });
  await offerQuote(sam, job, {
    etaAt: new Date(Date.now() + 90 * MINUTE_MS).toISOString(),
    hours: 2.5,
    rateCents: 12_000,
    partsLines: [],
  });
  await server.waitForIdleQueue();
  await page.reload();

  await expect(findText(page, "Soonest")).toBeVisible();
  await captureScreen(page, "job-detail/quotes");

  await tapButton(page, "Hire Dana Ortiz");
  await expect(findButton(page, "Hire for $627.50")).toBeVisible();
  await captureScreen(page, "job-detail/quote-hire");

  await mechanic.api.post(`/quotes/${quote.id}/withdraw`);
  await expect(findText(page, "Quote withdrawn")).toBeVisible();
  await captureScreen(page, "job-detail/quote-withdrawn");
});

test("a quote with large content", async ({ server, openApp }) => {
  const { job, operator } = await createQuotedJob(server);
  const mechanic = await createApprovedMechanic(server, {
    displayName: "Maximiliana Wolfeschlegelsteinhausen-Bergerdorff de la Cruz",
  });
  await offerQuote(mechanic, job, {
    etaAt: new Date(Date.now() + 20 * MINUTE_MS).toISOString(),
    hours: 120.5,
    rateCents: 41_525,
    calloutCents: 1_000_000,
    partsLines: [
      {
        description: "Overhauled PT6A-42 hot section with exchange core",
        amountCents: 5_000_000,
      },
    ],
  });
  await server.waitForIdleQueue();

  const page = await openApp(operator, `/jobs/${job.id}`);
  await expect(findText(page, "Soonest")).toBeVisible();
  await captureScreen(page, "job-detail/quotes-large-content");
});

test("matched, with the menu, then cancelled", async ({ server, openApp }) => {
  const { job, operator } = await createHiredJob(server);
  await server.waitForIdleQueue();
  const page = await openApp(operator, `/jobs/${job.id}`);
  await expect(findText(page, "Getting ready")).toBeVisible();
  await captureScreen(page, "job-detail/matched");

  await tapButton(page, "More actions");
  await expect(findText(page, "Report a problem")).toBeVisible();
  await captureScreen(page, "job-detail/menu");

  await tapButton(page, /^Cancel job/);
  await fillField(page, "Reason (optional)", "The FBO's own shop fixed it.");
  await captureScreen(page, "job-detail/cancel");

  await tapButton(page, "Cancel job");
  await expect(findButton(page, "Keep job")).toBeHidden();
  await captureScreen(page, "job-detail/cancelled");
});

test("on the way: not shared, live and paused", async ({ server, openApp }) => {
  const { job, operator, mechanic } = await advanceJob(
    await createHiredJob(server),
    "en_route",
  );
  await mechanic.api.patch("/me", { phone: "3035550142" });
  await server.waitForIdleQueue();
  const page = await openApp(operator, `/jobs/${job.id}`);
  await expect(findText(page, /Location not shared/)).toBeVisible();
  await captureScreen(page, "job-detail/en-route");

  await sharePosition(mechanic, job);
  await expect(findText(page, "about 18 min")).toBeVisible();
  await captureScreen(page, "job-detail/tracking");

  await disconnectNetwork(page);
  await page.clock.setSystemTime(Date.now() + 3 * MINUTE_MS);
  await expect(findText(page, "location paused")).toBeVisible();
  await captureScreen(page, "job-detail/tracking-paused-offline");

  await tapButton(page, "Back");
  await expect(findText(page, "Your jobs")).toBeVisible();
  await expect(findText(page, "location paused")).toBeVisible();
  await captureScreen(page, "operator-home/location-paused");
});

test("working, then with a pending change", async ({ server, openApp }) => {
  const { job, operator, mechanic } = await advanceJob(
    await createHiredJob(server),
    "working",
  );
  await server.waitForIdleQueue();
  const page = await openApp(operator, `/jobs/${job.id}`);
  await expect(findText(page, "At the aircraft")).toBeVisible();
  await captureScreen(page, "job-detail/working");

  await requestChange(mechanic, job);
  await expect(findButton(page, "Review change request")).toBeVisible();
  await captureScreen(page, "job-detail/change-pending");
});

for (const [status, repairOutcome] of [
  ["done", "needs_parts"],
  ["paid", "repaired"],
]) {
  test(`${status} with outcome ${repairOutcome}`, async ({
    server,
    openApp,
  }) => {
    const { job, operator } = await advanceJob(
      await createHiredJob(server),
      status,
      { repairOutcome },
    );
    await server.waitForIdleQueue();

    const page = await openApp(operator, `/jobs/${job.id}`);
    await expect(findText(page, "Work done")).toBeVisible();
    await captureScreen(page, `job-detail/${status}`);

    await tapButton(page, "Back");
    await expect(findText(page, "N412KA · KDEN")).toBeVisible();
    await captureScreen(page, `operator-home/${status}`);
  });
}

test("a failed request for quotes", async ({ server, openApp }) => {
  const { job, operator } = await createQuotedJob(server);

  const page = await openApp(operator, `/jobs/${job.id}`, {
    beforeLoad: (newPage) => failRequests(newPage, "/jobs/*/quotes*"),
  });
  await expect(findText(page, "Could not load the quotes")).toBeVisible();
  await captureScreen(page, "job-detail/quotes-error");
});

test("a quote whose arrival time has passed", async ({ server, openApp }) => {
  const { job, operator } = await createQuotedJob(server);

  const page = await openApp(operator, `/jobs/${job.id}`, {
    beforeLoad: (newPage) => newPage.clock.setSystemTime(Date.now() + HOUR_MS),
  });
  await expect(findText(page, "Arrival time passed")).toBeVisible();
  await captureScreen(page, "job-detail/quote-overdue");

  await tapButton(page, "Hire Dana Ortiz");
  await expect(findButton(page, "Hire for $650.00")).toBeVisible();
  await captureScreen(page, "job-detail/quote-overdue-hire");
});
