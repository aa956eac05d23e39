import {
  createApprovedMechanic,
  createDispatcher,
  createOperator,
} from "../factories/accounts";
import { createSuspendedMechanic } from "../factories/dispatch";
import {
  advanceJob,
  createMatchedBudgetJob,
  createPostedBudgetJob,
} from "../factories/jobs";
import { uploadPhoto } from "../factories/photos";
import { captureScreen } from "../support/capture-screen";
import { expect, test } from "../support/fixtures";
import {
  disconnectNetwork,
  fillField,
  findButton,
  findSheet,
  findText,
  tapButton,
} from "../support/page-actions";

test("an operator's profile, form and deletion", async ({
  server,
  openApp,
}) => {
  const { operator } = await createPostedBudgetJob(server);

  const page = await openApp(operator, "/profile");
  await expect(findButton(page, "Edit profile")).toBeVisible();
  await captureScreen(page, "profile/operator");

  await tapButton(page, /^Sign out everywhere/);
  await captureScreen(page, "profile/sign-out-everywhere");
  await tapButton(findSheet(page), "Not now");

  await tapButton(page, "Edit profile");
  await fillField(page, "Phone", "555-0142");
  await tapButton(page, "Save");
  await expect(page.getByRole("alert")).toBeVisible();
  await captureScreen(page, "profile/edit-invalid");
  await tapButton(page, "Back");
  await tapButton(page, "Discard");

  await tapButton(page, /Delete account/);
  await expect(findText(page, "1 posted job will be cancelled.")).toBeVisible();
  await captureScreen(page, "profile/delete");

  await tapButton(page, "Delete account");
  await expect(findSheet(page)).toBeVisible();
  await captureScreen(page, "profile/delete-confirmation");
});

test("a mechanic's profile, form and blocked deletion", async ({
  server,
  openApp,
}) => {
  const mechanic = await createApprovedMechanic(server, {
    qualifications: ["drug_testing_program"],
  });
  await mechanic.api.patch("/me", { phone: "3035550177" });
  await mechanic.api.patch("/mechanic/profile", {
    profilePhotoKey: await uploadPhoto(mechanic, "portrait"),
    qualifications: ["drug_testing_program", "inspection_authorization"],
  });
  await advanceJob(await createMatchedBudgetJob(server, { mechanic }), "paid");
  await createMatchedBudgetJob(server, { mechanic });

  const page = await openApp(mechanic, "/profile");
  await expect(page.locator("img[src^='blob:']")).toBeVisible();
  await captureScreen(page, "profile/mechanic");

  await tapButton(page, "Edit profile");
  await expect(findText(page, "Profile photo")).toBeVisible();
  await captureScreen(page, "profile/edit-mechanic");

  await findText(page, /^If you change either/).scrollIntoViewIfNeeded();
  await captureScreen(page, "profile/edit-mechanic-certificate");
  await tapButton(page, "Back");

  await tapButton(page, /Delete account/);
  await expect(findText(page, "A job is still open")).toBeVisible();
  await captureScreen(page, "profile/delete-blocked");
});

test("a suspended mechanic's deletion", async ({ server, openApp }) => {
  const mechanic = await createSuspendedMechanic(server, {
    dispatcher: await createDispatcher(server),
  });

  const page = await openApp(mechanic, "/profile/delete");
  await expect(findText(page, "Your certificate number")).toBeVisible();
  await captureScreen(page, "profile/delete-suspended");
});

test("a dispatcher with a long name", async ({ server, openApp }) => {
  const dispatcher = await createDispatcher(server, {
    displayName:
      "Maximiliano Alejandro Featherstonehaugh-Villanueva de la Cruz",
  });

  const page = await openApp(dispatcher, "/profile");
  await expect(findButton(page, "Edit profile")).toBeVisible();
  await captureScreen(page, "profile/dispatcher");
});

test("notification settings with the permission denied, and offline", async ({
  server,
  openApp,
}) => {
  const page = await openApp(
    await createOperator(server),
    "/profile/notifications",
    {
      device: { deniedPermissions: ["notifications"] },
    },
  );
  await expect(findButton(page, "Open Settings")).toBeVisible();
  await captureScreen(page, "profile/notifications");

  await disconnectNetwork(page);
  await page.getByRole("switch", { name: "Messages" }).click();
  await expect(findButton(page, "Retry")).toBeVisible();
  await captureScreen(page, "profile/notifications-offline");
});
