import { randomUUID } from "node:crypto";
import { readFile } from "node:fs/promises";
import {
  createApprovedMechanic,
  createDispatcher,
  createOperator,
} from "../factories/accounts";
import { advanceJob, createHiredJob } from "../factories/jobs";
import { createPaidBudgetJob } from "../factories/mechanic-history";
import { captureScreen } from "../support/capture-screen";
import { expect, test } from "../support/fixtures";
import {
  fillField,
  findButton,
  findField,
  findText,
  tapButton,
} from "../support/page-actions";

/** Three paid jobs on three aircraft, which total $8,165.00. */
async function createBillingHistory(server) {
  const operator = await createOperator(server);
  const mechanic = await createApprovedMechanic(server);
  const parties = { operator, mechanic };
  await operator.api.patch("/account", {
    companyName: "Front Range Charter",
    billingAddress: "7800 S Peoria St\nEnglewood, CO 80112",
  });

  await createPaidBudgetJob(server, { ...parties, budgetCents: 658_750 });
  await createPaidBudgetJob(server, {
    ...parties,
    tailNumber: "N731PC",
    budgetCents: 100_000,
  });
  const { job } = await advanceJob(
    await createHiredJob(server, { ...parties, tailNumber: "N525FR" }),
    "paid",
  );
  return { ...parties, job };
}

function selectPeriod(page, name) {
  return page.getByRole("radio", { name }).click();
}

test("an operator's billing", async ({ server, openApp }) => {
  const { operator } = await createBillingHistory(server);
  const page = await openApp(operator, "/billing");

  await findText(page, "$8,165.00").waitFor();
  await captureScreen(page, "statements/billing");

  const download = page.waitForEvent("download");
  await tapButton(page, "Export CSV");
  expect(await readFile(await (await download).path(), "utf8")).toContain(
    ",-22.50,0.00,627.50",
  );

  await selectPeriod(page, "Last month");
  await findButton(page, "Export CSV").waitFor({ state: "hidden" });
  await captureScreen(page, "statements/empty");

  await selectPeriod(page, "This month");
  await selectPeriod(page, "Dates");
  await captureScreen(page, "statements/dates");

  await page.getByText(/N525FR · KDEN/).click();
  await fillField(page, "Purchase order (optional)", "PO-2291");
  await findText(page, "Saved").waitFor();
  await findField(page, "Purchase order (optional)").scrollIntoViewIfNeeded();
  await captureScreen(page, "statements/invoice");
});

test("a mechanic's year and the revenue, after a refund", async ({
  server,
  openApp,
}) => {
  const { mechanic, job } = await createBillingHistory(server);
  const dispatcher = await createDispatcher(server);
  await dispatcher.api.post(`/dispatch/jobs/${job.id}/refund`, {
    reason: "One hour was billed twice.",
    clientId: randomUUID(),
    amountCents: 10_000,
  });

  const mechanicPage = await openApp(mechanic, "/earnings");
  await findText(mechanicPage, "Statements").click();
  await selectPeriod(mechanicPage, "Year");
  await findText(mechanicPage, "By month").waitFor();
  await captureScreen(mechanicPage, "statements/mechanic-year");

  const dispatcherPage = await openApp(dispatcher, "/revenue");
  await findText(dispatcherPage, "Refund share").waitFor();
  await captureScreen(dispatcherPage, "statements/revenue");
});
