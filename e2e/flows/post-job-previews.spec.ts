import { createApprovedMechanic, createOperator } from "../factories/accounts";
import { advanceJob, createMatchedBudgetJob } from "../factories/jobs";
import {
  DENVER_WEATHER_SUMMARY,
  importDenverWeather,
} from "../factories/weather";
import { expect, test } from "../support/fixtures";
import { findButton, findText, tapButton } from "../support/page-actions";
import { chooseAirport, fillBudgetJob } from "../support/post-job-actions";

test("the chosen airport shows its weather", async ({ server, openApp }) => {
  await importDenverWeather(server);
  const page = await openApp(await createOperator(server), "/post-job");

  await chooseAirport(page, "KDEN");

  await expect(findText(page, DENVER_WEATHER_SUMMARY)).toBeVisible();
});

test("an airport that only off-duty mechanics cover says so", async ({
  server,
  openApp,
}) => {
  await createApprovedMechanic(server, { onDuty: false });
  const page = await openApp(await createOperator(server), "/post-job");

  await chooseAirport(page, "KDEN");

  await expect(
    findText(page, "No mechanic on duty covers this airport"),
  ).toBeVisible();
});

test("the coverage count follows the required qualifications", async ({
  server,
  openApp,
}) => {
  await createApprovedMechanic(server);
  await createApprovedMechanic(server, {
    qualifications: ["drug_testing_program"],
  });
  const page = await openApp(await createOperator(server), "/post-job");
  await fillBudgetJob(page);
  await expect(findButton(page, "Post and alert 2 mechanics")).toBeVisible();

  await tapButton(page, /Requirements/);
  await page
    .getByRole("checkbox", { name: "Drug and alcohol program" })
    .click();
  await tapButton(page, "Done");

  await expect(findButton(page, "Post and alert 1 mechanic")).toBeVisible();
});

test("a repeat operator sees the discounted total before posting", async ({
  server,
  openApp,
}) => {
  const { operator } = await advanceJob(
    await createMatchedBudgetJob(server),
    "paid",
  );
  const page = await openApp(operator, "/post-job");
  await tapButton(page, "Another tail number");

  await fillBudgetJob(page, { budget: "800" });

  await expect(
    findText(page, "You pay $760.00 with your repeat discount"),
  ).toBeVisible();
});
