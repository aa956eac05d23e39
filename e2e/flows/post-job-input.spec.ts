import { createOperator } from "../factories/accounts";
import { expect, test } from "../support/fixtures";
import {
  disconnectNetwork,
  fillField,
  findButton,
  findField,
  findSheet,
  findText,
  tapButton,
} from "../support/page-actions";
import {
  completeAircraftStep,
  completeProblemStep,
  fillBudgetJob,
  postJob,
  searchAirports,
  tapPost,
} from "../support/post-job-actions";

for (const [tailNumber, budget, expectedTailNumber, expectedBudgetCents] of [
  [" n123ab ", "$800", "N123AB", 80_000],
  ["N 123AB", "800.00", "N123AB", 80_000],
  ["c–gabc", "1,500", "C-GABC", 150_000],
  ["2-ABCD", "1 500", "2-ABCD", 150_000],
  ["N123AB", "112,50", "N123AB", 11_250],
]) {
  test(`tail number "${tailNumber}" and budget "${budget}" are normalized`, async ({
    server,
    openApp,
  }) => {
    const operator = await createOperator(server);
    const page = await openApp(operator, "/post-job");

    await fillBudgetJob(page, { tailNumber, budget });
    const job = await postJob(page, operator);

    expect(job).toMatchObject({
      tailNumber: expectedTailNumber,
      budgetCents: expectedBudgetCents,
    });
  });
}

for (const [budget, expectedMessage] of [
  ["1.500", "Use at most two decimals. Write thousands as 1,500"],
  ["12.345", "Use at most two decimals. Write thousands as 1,500"],
  ["1e3", "Use digits only, such as 1,500 or 12.50"],
  ["-5", "The amount cannot be negative"],
  ["12,50", "Enter an amount from $100 to $50,000"],
]) {
  test(`budget "${budget}" is refused with its cause`, async ({
    server,
    openApp,
  }) => {
    const page = await openApp(await createOperator(server), "/post-job");

    await fillBudgetJob(page, { budget });
    await tapPost(page);

    await expect(findText(page, expectedMessage)).toBeVisible();
    await expect(findField(page, "Budget")).toBeFocused();
  });
}

test("the problem is posted as it was typed", async ({ server, openApp }) => {
  const problem = "=1+1 <b>'; -- Nguyễn 🛠\nSecond line";
  const operator = await createOperator(server);
  const page = await openApp(operator, "/post-job");

  await fillBudgetJob(page, { problem });
  const job = await postJob(page, operator);

  expect(job.problem).toBe(problem);
});

test("a problem of only spaces blocks the next step", async ({
  server,
  openApp,
}) => {
  const page = await openApp(await createOperator(server), "/post-job");
  await completeAircraftStep(page);

  await completeProblemStep(page, " ".repeat(12));

  await expect(findText(page, "Describe the problem")).toBeVisible();
  await expect(findField(page, "Problem")).toBeFocused();
});

test("an error disappears when its field is corrected", async ({
  server,
  openApp,
}) => {
  const page = await openApp(await createOperator(server), "/post-job");
  await fillField(page, "Tail number", "N12/3");
  await tapButton(page, "Next");
  await expect(
    findText(page, "Use only letters, digits and hyphens"),
  ).toBeVisible();

  await fillField(page, "Tail number", "N123");

  await expect(
    findText(page, "Use only letters, digits and hyphens"),
  ).toBeHidden();
});

test("a field that the server refuses is focused on its step", async ({
  server,
  openApp,
}) => {
  const page = await openApp(await createOperator(server), "/post-job");
  await fillBudgetJob(page, { problem: "Flat left main\u0000 tire" });

  await tapPost(page);

  await expect(findField(page, "Problem")).toHaveValue(/^Flat left main/);
  await expect(findField(page, "Problem")).toBeFocused();
  await expect(page.getByRole("alert")).toContainText("character");
});

test("Next opens the search when only the airport is missing", async ({
  server,
  openApp,
}) => {
  const page = await openApp(await createOperator(server), "/post-job");
  await fillField(page, "Tail number", "N123AB");

  await tapButton(page, "Next");

  await expect(findField(page, "Search airports")).toBeVisible();
});

test("offline, a code that two airports share lists both", async ({
  server,
  openApp,
}) => {
  const page = await openApp(await createOperator(server), "/post-job");
  await disconnectNetwork(page);

  await searchAirports(page, "HND");

  await expect(findButton(findSheet(page), /·/)).toContainText([
    "KHND · Henderson",
    "RJTT · Tokyo",
  ]);
});
