import { createEmailAddress, createOperator } from "../factories/accounts";
import { createPostedBudgetJob } from "../factories/jobs";
import { expect, test } from "../support/fixtures";
import {
  disconnectNetwork,
  findButton,
  findSheet,
  findText,
  openDrawerItem,
  reconnectNetwork,
  tapButton,
} from "../support/page-actions";
import { requestCode, signIn, signUp } from "../support/sign-in-actions";

function readStorage(page) {
  return page.evaluate(() => JSON.stringify(localStorage));
}

test("a new user signs in, picks a role and reaches Home", async ({
  server,
  openApp,
}) => {
  const page = await openApp(null);

  await signUp(server, page, {
    roleLabel: "Operator",
    displayName: "Front Range Charter",
  });

  await expect(findText(page, "No jobs yet")).toBeVisible();
});

test("an address typed in capitals opens the existing account", async ({
  server,
  openApp,
}) => {
  const { operator } = await createPostedBudgetJob(server);
  const page = await openApp(null);

  await signIn(server, page, ` ${operator.email.toUpperCase()} `);

  await expect(findText(page, "N412KA · KDEN")).toBeVisible();
});

test("a link that is opened while signed out leads to its job after sign-in", async ({
  server,
  openApp,
}) => {
  const { job, operator } = await createPostedBudgetJob(server);
  const page = await openApp(null, `/jobs/${job.id}`);

  await signIn(server, page, operator.email);

  await expect(findButton(page, "Back")).toBeVisible();
  await expect(page).toHaveURL(`/jobs/${job.id}`);
});

test("requesting a code with no connection offers a retry", async ({
  openApp,
}) => {
  const page = await openApp(null);
  await disconnectNetwork(page);
  await requestCode(page, createEmailAddress());
  await findButton(page, "Retry").waitFor();

  await reconnectNetwork(page);
  await tapButton(page, "Retry");

  await expect(findText(page, "Check your email")).toBeVisible();
});

test("a connection error gives way once the server answers again", async ({
  openApp,
}) => {
  const page = await openApp(null);
  await disconnectNetwork(page);
  await requestCode(page, createEmailAddress());
  await findText(page, /^Cannot reach Rampside/).waitFor();

  await reconnectNetwork(page);

  await expect(findText(page, /^You are back online/)).toBeVisible();
  await expect(findText(page, "Offline")).toBeHidden();
});

test("the session survives a restart", async ({ server, openApp }) => {
  const operator = await createOperator(server);
  const page = await openApp(null);
  await signIn(server, page, operator.email);
  await findText(page, "Your jobs").waitFor();

  await page.reload();

  await expect(findText(page, "Your jobs")).toBeVisible();
});

test("a cold start with no signal shows the cached jobs under the Offline bar", async ({
  server,
  openApp,
}) => {
  const { operator } = await createPostedBudgetJob(server);
  const page = await openApp(operator);
  await expect.poll(() => readStorage(page)).toContain("N412KA");

  await disconnectNetwork(page);
  await page.reload();

  await expect(findText(page, "Offline")).toBeVisible();
  await expect(findText(page, "N412KA · KDEN")).toBeVisible();
});

test("signing out erases the account's data from the phone", async ({
  server,
  openApp,
}) => {
  const { operator } = await createPostedBudgetJob(server);
  const page = await openApp(operator);
  await expect.poll(() => readStorage(page)).toContain("N412KA");

  await openDrawerItem(page, "Sign out");
  await tapButton(findSheet(page), "Sign out");

  await expect(findButton(page, "Continue with email")).toBeVisible();
  await expect
    .poll(() => readStorage(page))
    .not.toMatch(new RegExp(`N412KA|${operator.email}|${operator.token}`));
});

test("a sign-out with no signal ends the server's session when the signal returns", async ({
  server,
  openApp,
}) => {
  const operator = await createOperator(server);
  const page = await openApp(operator);
  await openDrawerItem(page, "Sign out");
  await disconnectNetwork(page);
  await tapButton(findSheet(page), "Sign out");
  await tapButton(page, "Remove account from this phone");
  await findButton(page, "Continue with email").waitFor();
  await page.reload();

  await reconnectNetwork(page);

  await expect.poll(() => readStorage(page)).not.toContain(operator.token);
  await expect(operator.api.get("/me")).rejects.toThrow("responded 401");
});

test("a session that is ended elsewhere says so on Welcome", async ({
  server,
  openApp,
}) => {
  const operator = await createOperator(server);
  const page = await openApp(operator);
  await findText(page, "No jobs yet").waitFor();

  await operator.api.post("/auth/sign-out-everywhere");

  await expect(findText(page, "You were signed out")).toBeVisible();
});
