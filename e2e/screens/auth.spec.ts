import { createAccount, createOperator } from "../factories/accounts";
import { captureScreen } from "../support/capture-screen";
import { expect, test } from "../support/fixtures";
import {
  disconnectNetwork,
  fillField,
  findButton,
  findText,
  tapButton,
} from "../support/page-actions";

test("Welcome and How it works", async ({ openApp }) => {
  const page = await openApp(null);
  await expect(findButton(page, "How it works")).toBeVisible();
  await captureScreen(page, "auth/welcome");

  await tapButton(page, "How it works");
  await expect(findText(page, "1. Post the problem")).toBeVisible();
  await captureScreen(page, "auth/how-it-works");

  await page.getByRole("radio", { name: "For mechanics" }).click();
  await captureScreen(page, "auth/how-it-works-mechanic");
});

test("Welcome after a session ended elsewhere", async ({ server, openApp }) => {
  const operator = await createOperator(server);
  await operator.api.post("/auth/sign-out-everywhere");

  const page = await openApp(operator);
  await expect(findText(page, "You were signed out")).toBeVisible();
  await captureScreen(page, "auth/welcome-signed-out");
});

test("Email and Code", async ({ openApp }) => {
  const page = await openApp(null);
  await tapButton(page, "Continue with email");
  await fillField(page, "Email", "ops@example");
  await tapButton(page, "Send code");
  await expect(page.getByRole("alert")).toBeVisible();
  await captureScreen(page, "auth/email-invalid");

  await fillField(page, "Email", "ops@example.com");
  await tapButton(page, "Send code");
  await fillField(page, "Sign-in code", "482 913");
  await expect(findText(page, "Invalid code")).toBeVisible();
  await captureScreen(page, "auth/code-invalid");

  await disconnectNetwork(page);
  await tapButton(page, "Sign in");
  await expect(findButton(page, "Retry")).toBeVisible();
  await captureScreen(page, "auth/code-offline");
});

test("Role pick", async ({ server, openApp }) => {
  const page = await openApp(await createAccount(server));
  await tapButton(page, "Continue");
  await expect(findText(page, "Pick operator or mechanic")).toBeVisible();
  await captureScreen(page, "auth/role-pick-invalid");

  await page.getByRole("radio", { name: "Operator" }).click();
  await fillField(page, "Your name or company", "Front Range Charter");
  await captureScreen(page, "auth/role-pick");
});
