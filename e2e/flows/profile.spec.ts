import {
  createAccount,
  createApprovedMechanic,
  createOperator,
} from "../factories/accounts";
import { createMatchedBudgetJob } from "../factories/jobs";
import { expect, test } from "../support/fixtures";
import { fillDocument } from "../support/mechanic-actions";
import {
  disconnectNetwork,
  fillField,
  findButton,
  findSheet,
  findText,
  reconnectNetwork,
  tapButton,
} from "../support/page-actions";
import { chooseLibraryPhotos } from "../support/post-job-actions";

async function turnOffSetting(page, name) {
  const toggle = page.getByRole("switch", { name });
  await toggle.click();
  await expect(toggle).not.toBeChecked();
}

test("the profile shows a saved name and phone number", async ({
  server,
  openApp,
}) => {
  const page = await openApp(await createOperator(server), "/profile");

  await tapButton(page, "Edit profile");
  await fillField(page, "Name", " Summit Air ");
  await fillField(page, "Phone", "303.555.0142");
  await tapButton(page, "Save");

  await expect(page.getByRole("heading", { name: "Summit Air" })).toBeVisible();
  await expect(findText(page, "(303) 555-0142")).toBeVisible();
});

test("Retry saves what was typed before the connection failed", async ({
  server,
  openApp,
}) => {
  const page = await openApp(await createOperator(server), "/profile");
  await tapButton(page, "Edit profile");
  await fillField(page, "Phone", "3035550142");
  await disconnectNetwork(page);
  await tapButton(page, "Save");
  await expect(findButton(page, "Retry")).toBeVisible();

  await reconnectNetwork(page);
  await tapButton(page, "Retry");

  await expect(findText(page, "(303) 555-0142")).toBeVisible();
});

test("a mechanic changes their base and radius", async ({
  server,
  openApp,
}) => {
  const mechanic = await createApprovedMechanic(server);
  const page = await openApp(mechanic, "/profile/edit");

  await tapButton(page, /^Change/);
  await findSheet(page).getByRole("textbox").fill("KBJC");
  await tapButton(findSheet(page), /KBJC/);
  await fillField(page, "Alert radius", "120");
  await tapButton(page, "Save");

  await expect
    .poll(() => mechanic.api.get("/mechanic/profile"))
    .toMatchObject({ baseAirport: "KBJC", radiusNm: 120 });
});

test("opening the application asks about unsaved profile changes first", async ({
  server,
  openApp,
}) => {
  const page = await openApp(await createApprovedMechanic(server), "/profile");
  await tapButton(page, "Edit profile");
  await fillField(page, "Alert radius", "64");

  await tapButton(page, /A&P/);
  await tapButton(findSheet(page), "Discard");

  await expect(findText(page, "Your application")).toBeVisible();
});

test("a qualification that a mechanic adds awaits approval", async ({
  server,
  openApp,
}) => {
  const page = await openApp(await createApprovedMechanic(server), "/profile");

  await tapButton(page, /^Qualifications/);
  await tapButton(page, /^Inspection Authorization/);
  await fillDocument(page);
  await tapButton(page, "Send for review");

  await expect(findButton(page, /^Inspection Authorization/)).toContainText(
    "Under review",
  );
});

test("the operator receives the profile photo that their mechanic adds", async ({
  server,
  openApp,
}) => {
  const { job, operator, mechanic } = await createMatchedBudgetJob(server);
  const page = await openApp(mechanic, "/profile/edit");

  await tapButton(page, /Profile photo/);
  await chooseLibraryPhotos(page, ["portrait"]);
  await expect(findText(page, "Added")).toBeVisible();
  await tapButton(page, "Save");

  await expect
    .poll(() => operator.api.get(`/jobs/${job.id}`))
    .toMatchObject({
      mechanic: { profile: { profilePhotoKey: expect.any(String) } },
    });
});

test("turning off Job updates stops their pushes", async ({
  server,
  openApp,
}) => {
  const operator = await createOperator(server);
  await operator.api.put("/me/push-token", { token: operator.id });
  await createMatchedBudgetJob(server, { operator, tailNumber: "N1ON" });
  await server.waitForIdleQueue();
  const page = await openApp(operator, "/profile/notifications", {
    device: { pushToken: operator.id },
  });

  await turnOffSetting(page, "Job updates");
  await createMatchedBudgetJob(server, { operator, tailNumber: "N2OFF" });
  await server.waitForIdleQueue();

  const pushes = JSON.stringify(
    await operator.api.get(`/dev/pushes?token=${operator.id}`),
  );
  expect(pushes).toContain("N1ON");
  expect(pushes).not.toContain("N2OFF");
});

test("turning off Email stops urgent emails", async ({ server, openApp }) => {
  const operator = await createOperator(server);
  await createMatchedBudgetJob(server, { operator, tailNumber: "N1ON" });
  await server.waitForIdleQueue();
  const page = await openApp(operator, "/profile/notifications", {
    device: { deniedPermissions: ["notifications"] },
  });

  await turnOffSetting(page, "Email");
  await createMatchedBudgetJob(server, { operator, tailNumber: "N2OFF" });
  await server.waitForIdleQueue();

  const emails = JSON.stringify(await server.listEmails(operator.email));
  expect(emails).toContain("N1ON");
  expect(emails).not.toContain("N2OFF");
});

test("Sign out everywhere ends another phone's session", async ({
  server,
  openApp,
}) => {
  const operator = await createOperator(server);
  const otherPage = await openApp(await createAccount(server, operator.email));
  await expect(findText(otherPage, "No jobs yet")).toBeVisible();
  const page = await openApp(operator, "/profile");

  await tapButton(page, /Sign out everywhere/);
  await tapButton(findSheet(page), "Sign out everywhere");

  await expect(findButton(otherPage, "How it works")).toBeVisible();
});

test("deletion is refused during a job, which the screen links to", async ({
  server,
  openApp,
}) => {
  const { job, operator } = await createMatchedBudgetJob(server);
  const page = await openApp(operator, "/profile/delete");
  await expect(findButton(page, "Delete account")).toBeDisabled();

  await tapButton(page, /N412KA/);

  await expect(page).toHaveURL(`/jobs/${job.id}`);
});

test("deletion is offered once the blocking job is cancelled", async ({
  server,
  openApp,
}) => {
  const { job, operator, mechanic } = await createMatchedBudgetJob(server);
  const page = await openApp(operator, "/profile/delete");
  await expect(findButton(page, "Delete account")).toBeDisabled();

  await mechanic.api.post(`/jobs/${job.id}/cancel`, {
    reason: "Van broke down",
  });

  await expect(findButton(page, "Delete account")).toBeEnabled();
});

test("deletion is refused when a job is matched after the preview", async ({
  server,
  openApp,
}) => {
  const operator = await createOperator(server);
  const page = await openApp(operator, "/profile/delete");
  await tapButton(page, "Delete account");
  await createMatchedBudgetJob(server, { operator });

  await tapButton(page, "Delete for good");

  await expect(findSheet(page).getByRole("alert")).toContainText(
    "You have a job in progress",
  );
});

test("a deleted account is signed out and its email address is free again", async ({
  server,
  openApp,
}) => {
  const operator = await createOperator(server);
  const page = await openApp(operator, "/profile/delete");

  await tapButton(page, "Delete account");
  await tapButton(page, "Delete for good");

  await expect(findButton(page, "How it works")).toBeVisible();
  expect((await createAccount(server, operator.email)).id).not.toBe(
    operator.id,
  );
});
