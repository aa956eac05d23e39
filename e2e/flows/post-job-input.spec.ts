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

test("the tail number and the budget are normalized", async ({
  server,
  openApp,
}) => {
  const operator = await createOperator(server);
  const page = await openApp(operator, "/post-job");
  await fillBudgetJob(page, { tailNumber: " c–gabc ", budget: "$1 500,50" });

  const job = await postJob(page, operator);

  expect(job).toMatchObject({ tailNumber: "C-GABC", budgetCents: 150_050 });
});

test("a budget under the minimum is refused with the range", async ({
  server,
  openApp,
}) => {
  const page = await openApp(await createOperator(server), "/post-job");
  await fillBudgetJob(page, { budget: "12,50" });

  await tapPost(page);

  await expect(
    findText(page, "Enter an amount from $100 to $50,000"),
  ).toBeVisible();
  await expect(findField(page, "Budget")).toBeFocused();
});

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
