import {
  createApprovedMechanic,
  createDispatcher,
  createPendingMechanic,
} from "../factories/accounts";
import {
  createMechanicWithPendingQualification,
  createSuspendedMechanic,
} from "../factories/dispatch";
import { expect, test } from "../support/fixtures";
import {
  fillField,
  findButton,
  findText,
  getDeviceState,
  openDrawerItem,
  tapButton,
} from "../support/page-actions";
import { completeIdentityChecks } from "../support/review-actions";

async function openReview(server, openApp, mechanic) {
  return openApp(
    await createDispatcher(server),
    `/applications/${mechanic.id}`,
  );
}

function pollProfile(mechanic) {
  return expect.poll(() => mechanic.api.get("/mechanic/profile"));
}

test("approving an application takes it off the Queue", async ({
  server,
  openApp,
}) => {
  const mechanic = await createPendingMechanic(server);
  const page = await openApp(await createDispatcher(server), "/queue");

  await tapButton(page, /Dana Ortiz/);
  await completeIdentityChecks(page);
  await tapButton(page, "Approve");
  await tapButton(page, "Done");

  await expect(findText(page, "Nothing to review")).toBeVisible();
  await pollProfile(mechanic).toMatchObject({ status: "approved" });
});

test("approval grants only the checked qualifications", async ({
  server,
  openApp,
}) => {
  const mechanic = await createPendingMechanic(server, {
    qualifications: ["drug_testing_program", "inspection_authorization"],
  });
  const page = await openReview(server, openApp, mechanic);

  await completeIdentityChecks(page);
  await page
    .getByRole("checkbox", { name: "Drug and alcohol program" })
    .click();
  await tapButton(page, "Approve");

  await pollProfile(mechanic).toMatchObject({
    approvedQualifications: ["drug_testing_program"],
    pendingQualifications: [],
  });
});

test("rejecting an application gives the mechanic the reason", async ({
  server,
  openApp,
}) => {
  const mechanic = await createPendingMechanic(server);
  const page = await openReview(server, openApp, mechanic);

  await tapButton(page, "Reject");
  await fillField(page, "Reason", "The ID has expired.");
  await tapButton(page, "Reject application");

  await pollProfile(mechanic).toMatchObject({
    status: "rejected",
    rejectReason: "The ID has expired.",
  });
});

test("a qualification declared later is approved from the Queue", async ({
  server,
  openApp,
}) => {
  const mechanic = await createMechanicWithPendingQualification(server);
  const page = await openApp(await createDispatcher(server), "/queue");

  await tapButton(page, /New qualification/);
  await page
    .getByRole("checkbox", { name: "Inspection Authorization" })
    .click();
  await tapButton(page, "Approve");

  await pollProfile(mechanic).toMatchObject({
    approvedQualifications: ["inspection_authorization"],
  });
});

test("an application that changes during the review is not approved", async ({
  server,
  openApp,
}) => {
  const mechanic = await createPendingMechanic(server);
  const page = await openReview(server, openApp, mechanic);
  await completeIdentityChecks(page);
  await page.route("**/approve", async (route) => {
    await mechanic.api.patch("/mechanic/profile", {
      qualifications: ["inspection_authorization"],
    });
    await route.continue();
  });

  await tapButton(page, "Approve");

  await expect(
    findText(page, "This application changed after you opened it."),
  ).toBeVisible();
  await pollProfile(mechanic).toMatchObject({ status: "pending" });
});

test("a suspended mechanic is reinstated", async ({ server, openApp }) => {
  const dispatcher = await createDispatcher(server);
  const mechanic = await createSuspendedMechanic(server, { dispatcher });
  const page = await openApp(dispatcher, `/applications/${mechanic.id}`);

  await tapButton(page, "Reinstate");
  await tapButton(page, "Reinstate mechanic");

  await pollProfile(mechanic).toMatchObject({ status: "approved" });
});

test("the review links to the FAA airmen inquiry", async ({
  server,
  openApp,
}) => {
  const page = await openReview(
    server,
    openApp,
    await createPendingMechanic(server),
  );

  await tapButton(page, "Open FAA airmen inquiry");

  expect((await getDeviceState(page)).openedUrls).toEqual([
    "https://amsrvs.registry.faa.gov/airmeninquiry/",
  ]);
});

test("the audit log lists one view for each ID image shown", async ({
  server,
  openApp,
}) => {
  const page = await openReview(
    server,
    openApp,
    await createPendingMechanic(server),
  );
  await expect(page.locator("img[src^='blob:']")).toHaveCount(2);
  await completeIdentityChecks(page);

  await tapButton(page, "Back");
  await openDrawerItem(page, "Audit log");

  await expect(findText(page, "ID or document viewed: Dana Ortiz")).toHaveCount(
    2,
  );
});

test("Mechanics is searched by certificate number", async ({
  server,
  openApp,
}) => {
  await createPendingMechanic(server, {
    displayName: "Sam Becker",
    certNumber: "3141592",
  });
  await createPendingMechanic(server, {
    displayName: "Dana Ortiz",
    certNumber: "2718281",
  });
  const page = await openApp(await createDispatcher(server), "/mechanics");

  await fillField(page, "Search mechanics", " 3141 ");

  await expect(findButton(page, /A&P/)).toHaveText([/Sam Becker/]);
});

test("Mechanics is filtered by status", async ({ server, openApp }) => {
  await createApprovedMechanic(server, { displayName: "Sam Becker" });
  await createPendingMechanic(server, { displayName: "Dana Ortiz" });
  const page = await openApp(await createDispatcher(server), "/mechanics");

  await page.getByRole("radio", { name: "Approved" }).click();

  await expect(findButton(page, /A&P/)).toHaveText([/Sam Becker/]);
});
