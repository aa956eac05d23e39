import {
  createApprovedMechanic,
  createNewMechanic,
} from "../factories/accounts";
import { decideOnMechanic } from "../factories/mechanic-history";
import { captureScreen } from "../support/capture-screen";
import { expect, test } from "../support/fixtures";
import { fillApplication } from "../support/mechanic-actions";
import {
  fillField,
  findSheet,
  findText,
  tapButton,
} from "../support/page-actions";

test("from a new account to a rejection", async ({ server, openApp }) => {
  const mechanic = await createNewMechanic(server);
  const page = await openApp(mechanic);
  await expect(findText(page, "Get verified")).toBeVisible();
  await captureScreen(page, "mechanic-onboarding/not-applied");

  await tapButton(page, "Start application");
  await expect(findText(page, "Your application")).toBeVisible();
  await captureScreen(page, "mechanic-onboarding/form-empty");

  await tapButton(page, "Submit application");
  await expect(findText(page, "Add a selfie")).toBeVisible();
  await captureScreen(page, "mechanic-onboarding/form-invalid");

  await fillApplication(page);
  await captureScreen(page, "mechanic-onboarding/form-filled");

  await tapButton(page, "Submit application");
  await expect(findText(page, "Under review")).toBeVisible();
  await captureScreen(page, "mechanic-onboarding/pending");

  await decideOnMechanic(
    server,
    mechanic,
    "reject",
    "Glare hides the expiration date on your ID. Take the photo again without the flash.",
  );
  await page.goto("/");
  await expect(findText(page, "Not approved")).toBeVisible();
  await captureScreen(page, "mechanic-onboarding/rejected");

  await tapButton(page, "Fix and resubmit");
  await expect(findText(page, "What to fix")).toBeVisible();
  await captureScreen(page, "mechanic-onboarding/resubmission");
});

test("an approved mechanic's change, and a suspension", async ({
  server,
  openApp,
}) => {
  const mechanic = await createApprovedMechanic(server);
  const page = await openApp(mechanic, "/onboarding");
  await fillField(page, "Legal name", "Dana Reyes");
  await tapButton(page, "Save changes");
  await expect(findSheet(page)).toBeVisible();
  await captureScreen(page, "mechanic-onboarding/review-warning");

  await decideOnMechanic(
    server,
    mechanic,
    "suspend",
    "Two operators reported that you did not arrive.",
  );
  await page.reload();
  await expect(findText(page, "Application locked")).toBeVisible();
  await captureScreen(page, "mechanic-onboarding/suspended-form");

  await tapButton(page, "See why");
  await expect(findText(page, "Reason from dispatch")).toBeVisible();
  await captureScreen(page, "mechanic-onboarding/suspended");
});
