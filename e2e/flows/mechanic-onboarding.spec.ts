import {
  createApprovedMechanic,
  createNewMechanic,
  createPendingMechanic,
} from "../factories/accounts";
import {
  createMatchedBudgetJob,
  createPostedBudgetJob,
} from "../factories/jobs";
import {
  createPaidBudgetJob,
  decideOnMechanic,
} from "../factories/mechanic-history";
import { expect, test } from "../support/fixtures";
import { addIdentityPhoto, fillApplication } from "../support/mechanic-actions";
import {
  fillField,
  findField,
  findSheet,
  findText,
  tapButton,
} from "../support/page-actions";

test("a mechanic applies through the form", async ({ server, openApp }) => {
  const mechanic = await createNewMechanic(server);
  const page = await openApp(mechanic);

  await tapButton(page, "Start application");
  await fillApplication(page);
  await tapButton(page, "Submit application");

  await expect(findText(page, "Under review")).toBeVisible();
  expect(await mechanic.api.get("/mechanic/profile")).toMatchObject({
    status: "pending",
    legalName: "Dana Marie Ortiz",
    certNumber: "3512877",
    baseAirport: "KAPA",
    radiusNm: 100,
    qualifications: ["inspection_authorization"],
  });
});

test("an unfinished application survives a restart", async ({
  server,
  openApp,
}) => {
  const page = await openApp(await createNewMechanic(server), "/onboarding");
  await fillApplication(page);

  await page.reload();
  await tapButton(page, "Submit application");

  await expect(findText(page, "Under review")).toBeVisible();
  await expect(findText(page, "KAPA · 100 nm radius")).toBeVisible();
});

test("a discarded application is not restored", async ({ server, openApp }) => {
  const page = await openApp(await createNewMechanic(server));
  await tapButton(page, "Start application");
  await fillField(page, "Legal name", "Dana Reyes");

  await tapButton(page, "Back");
  await tapButton(findSheet(page), "Discard");
  await tapButton(page, "Start application");

  await expect(findField(page, "Legal name")).toHaveValue("");
});

test('a pending mechanic sees "Under review" and no jobs', async ({
  server,
  openApp,
}) => {
  const mechanic = await createPendingMechanic(server);
  await createPostedBudgetJob(server);

  const page = await openApp(mechanic);

  await expect(findText(page, "Under review")).toBeVisible();
  await expect(page.getByText("N412KA")).toHaveCount(0);
});

test("approval opens Home, off duty, while the app is open", async ({
  server,
  openApp,
}) => {
  const mechanic = await createPendingMechanic(server);
  const page = await openApp(mechanic);
  await findText(page, "Under review").waitFor();

  await decideOnMechanic(server, mechanic, "approve");

  await expect(page.getByRole("switch", { name: "Off duty" })).toBeVisible();
});

test("a rejected mechanic replaces one photo and resubmits", async ({
  server,
  openApp,
}) => {
  const mechanic = await createPendingMechanic(server);
  await decideOnMechanic(server, mechanic, "reject", "The ID is blurred.");
  const { idDocKey, selfieKey, certNumber } =
    await mechanic.api.get("/mechanic/profile");
  const page = await openApp(mechanic);
  await findText(page, "The ID is blurred.").waitFor();

  await tapButton(page, "Fix and resubmit");
  await tapButton(page, "Remove Government ID");
  await addIdentityPhoto(page, "Government ID", "id-card");
  await tapButton(page, "Resubmit application");

  await expect(findText(page, "Under review")).toBeVisible();
  const profile = await mechanic.api.get("/mechanic/profile");
  expect(profile).toMatchObject({ selfieKey, certNumber });
  expect(profile.idDocKey).not.toBe(idDocKey);
});

test("an approved mechanic confirms that a new legal name returns them to review", async ({
  server,
  openApp,
}) => {
  const page = await openApp(
    await createApprovedMechanic(server),
    "/onboarding",
  );

  await fillField(page, "Legal name", "Dana Reyes");
  await tapButton(page, "Save changes");
  await tapButton(findSheet(page), "Send for review");

  await expect(findText(page, "Under review")).toBeVisible();
});

test("an approved mechanic saves a new radius with no review", async ({
  server,
  openApp,
}) => {
  const page = await openApp(
    await createApprovedMechanic(server),
    "/onboarding",
  );

  await fillField(page, "Alert radius", "64");
  await tapButton(page, "Save changes");

  await expect(findText(page, "KAPA · 64 nm radius")).toBeVisible();
  await expect(page.getByRole("switch", { name: "On duty" })).toBeVisible();
});

test("a new legal name is refused during a job, with the reason", async ({
  server,
  openApp,
}) => {
  const { mechanic } = await createMatchedBudgetJob(server);
  const page = await openApp(mechanic, "/onboarding");

  await fillField(page, "Legal name", "Dana Reyes");
  await tapButton(page, "Save changes");
  await tapButton(findSheet(page), "Send for review");

  await expect(
    findText(page, /once your current jobs are paid or closed/),
  ).toBeVisible();
});

test("a suspended mechanic can still open Earnings", async ({
  server,
  openApp,
}) => {
  const { mechanic } = await createPaidBudgetJob(server);
  await decideOnMechanic(
    server,
    mechanic,
    "suspend",
    "Certificate under review.",
  );
  const page = await openApp(mechanic);

  await tapButton(page, "View earnings");

  await expect(
    findText(page, "N412KA · $800.00 less $120.00 fee"),
  ).toBeVisible();
});
