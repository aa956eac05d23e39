import { createOperator } from "../factories/accounts";
import { createPostedBudgetJob } from "../factories/jobs";
import { expect, test } from "../support/fixtures";
import {
  fillField,
  findButton,
  findField,
  findText,
  tapButton,
} from "../support/page-actions";
import {
  completeAircraftStep,
  completeProblemStep,
  fillBudgetJob,
  findOption,
  postJob,
  PROBLEM,
  tapPost,
  fillBudget,
} from "../support/post-job-actions";

function installTapCounter(page) {
  return page.addInitScript(() => {
    window.tapCount = 0;
    window.addEventListener("pointerdown", () => (window.tapCount += 1), {
      capture: true,
    });
  });
}

test("a new operator posts a job, sees it posted, and finds it on Home", async ({
  server,
  openApp,
}) => {
  const page = await openApp(await createOperator(server));

  await tapButton(page, "Post Job");
  await fillBudgetJob(page, { tailNumber: "N123AB", budget: "800" });
  await tapPost(page);

  await expect(
    page.getByRole("heading", { name: "N123AB · KDEN" }),
  ).toBeVisible();
  await expect(
    page.getByRole("progressbar", { name: "Step 1 of 5: Posted" }),
  ).toBeVisible();

  await tapButton(page, "Back");

  await expect(findText(page, "1 active")).toBeVisible();
  await expect(
    findButton(page, /N123AB · KDEN.*AOG now.*\$800 budget/),
  ).toBeVisible();
});

test("a first job defaults to quotes, and needs no type or phone", async ({
  server,
  openApp,
}) => {
  const operator = await createOperator(server);
  const page = await openApp(operator, "/post-job");

  await completeAircraftStep(page);
  await completeProblemStep(page);
  const job = await postJob(page, operator);

  expect(job).toMatchObject({
    mode: "open",
    aircraftType: null,
    contactPhone: null,
  });
});

test("posting with a saved aircraft and a recent airport takes at most 8 taps", async ({
  server,
  openApp,
}) => {
  const { operator } = await createPostedBudgetJob(server);
  const page = await openApp(operator, "/", { beforeLoad: installTapCounter });

  await tapButton(page, "Post Job");
  await findOption(page, "N412KA").click();
  await findOption(page, "KDEN").click();
  await tapButton(page, "Next");
  await findField(page, "Problem").click();
  await page.keyboard.insertText(PROBLEM);
  await tapButton(page, "Next");
  await findField(page, "Budget").click();
  await page.keyboard.insertText("800");
  const job = await postJob(page, operator);

  expect(job).toMatchObject({
    tailNumber: "N412KA",
    aircraftType: "King Air B200",
    airportIcao: "KDEN",
  });
  expect(await page.evaluate(() => window.tapCount)).toBeLessThanOrEqual(8);
});

test("a job that asks for quotes ignores the typed budget", async ({
  server,
  openApp,
}) => {
  const operator = await createOperator(server);
  const page = await openApp(operator, "/post-job");
  await fillBudgetJob(page, { budget: "5" });

  await findOption(page, "Get quotes").click();
  const job = await postJob(page, operator);

  expect(job).toMatchObject({ mode: "open", budgetCents: null });
});

test("a due time is picked in the airport's time zone", async ({
  server,
  openApp,
}) => {
  const nextYear = new Date().getFullYear() + 1;
  const operator = await createOperator(server);
  const page = await openApp(operator, "/post-job");
  await completeAircraftStep(page);

  await findOption(page, "Scheduled").click();
  await tapButton(page, "Set date and time");
  await page
    .getByLabel("Date and time", { exact: true })
    .fill(`${nextYear}-01-15T08:30`);
  await tapButton(page, "Set time");
  await completeProblemStep(page);
  await fillBudget(page, "800");
  const job = await postJob(page, operator);

  expect(job).toMatchObject({
    urgency: "scheduled",
    dueAt: `${nextYear}-01-15T15:30:00.000Z`,
  });
});

test("changing the airport keeps the due time's local time", async ({
  server,
  openApp,
}) => {
  const page = await openApp(await createOperator(server), "/post-job");
  await completeAircraftStep(page);
  await fillField(page, "Problem", "Annual inspection");
  await findOption(page, "Scheduled").click();
  await tapButton(page, "Set date and time");
  await tapButton(page, "Set time");
  await tapButton(page, "Back");

  await tapButton(page, /^Change/);
  await fillField(page, "Search airports", "KTEB");
  await tapButton(page, /^KTEB ·/);
  await tapButton(page, "Next");

  await expect(findButton(page, /9:00 AM E[SD]T$/)).toBeVisible();
});

test("the access note, contact phone and requirements are posted", async ({
  server,
  openApp,
}) => {
  const operator = await createOperator(server);
  const page = await openApp(operator, "/post-job");
  await fillBudgetJob(page);

  await fillField(page, "Contact phone (optional)", "(303) 555-0142");
  await tapButton(page, /^Access/);
  await fillField(page, "How to reach the aircraft", "Signature, hangar 4");
  await tapButton(page, "Done");
  await tapButton(page, /Requirements/);
  await page
    .getByRole("checkbox", { name: "Inspection Authorization" })
    .click();
  await tapButton(page, "Done");
  const job = await postJob(page, operator);

  expect(job).toMatchObject({
    accessNote: "Signature, hangar 4",
    contactPhone: "3035550142",
    requiredQualifications: ["inspection_authorization"],
  });
});

test("Back returns to the previous step with its text", async ({
  server,
  openApp,
}) => {
  const page = await openApp(await createOperator(server), "/post-job");
  await fillBudgetJob(page);

  await tapButton(page, "Back");

  await expect(findField(page, "Problem")).toHaveValue(PROBLEM);
});
