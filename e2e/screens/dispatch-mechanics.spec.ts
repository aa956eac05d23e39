import {
  createApprovedMechanic,
  createDispatcher,
  createPendingMechanic,
} from "../factories/accounts";
import {
  createMechanicWithPendingQualification,
  createSuspendedMechanic,
} from "../factories/dispatch";
import {
  advanceJob,
  createMatchedBudgetJob,
  createPostedBudgetJob,
  createPostedOpenJob,
  offerQuote,
} from "../factories/jobs";
import { captureScreen } from "../support/capture-screen";
import { expect, test } from "../support/fixtures";
import {
  fillField,
  findButton,
  findSheet,
  findText,
  openDrawerItem,
  tapButton,
} from "../support/page-actions";
import { completeIdentityChecks } from "../support/review-actions";

test("queue, review, mechanics and audit log", async ({ server, openApp }) => {
  const dispatcher = await createDispatcher(server);
  await server.advanceTime(-9 * 60_000);
  await createSuspendedMechanic(server, {
    dispatcher,
    displayName:
      "Maximiliano Alejandro Featherstonehaugh-Villanueva de la Cruz",
  });
  await createPendingMechanic(server, {
    legalName: "Dana Marie Ortiz",
    qualifications: ["drug_testing_program"],
  });
  await createMechanicWithPendingQualification(server, {
    dispatcher,
    displayName: "Sam Becker",
  });
  await createPostedBudgetJob(server, { airportIcao: "KASE" });

  const page = await openApp(dispatcher, "/queue");
  await expect(findText(page, "1 job needs attention")).toBeVisible();
  await expect(findText(page, "2 to review")).toBeVisible();
  await captureScreen(page, "dispatch-mechanics/queue");

  await tapButton(page, /Sam Becker/);
  await expect(findText(page, "Qualifications to approve")).toBeVisible();
  await captureScreen(page, "dispatch-mechanics/review-qualification");
  await tapButton(page, "Back");

  await tapButton(page, /Dana Ortiz/);
  await expect(page.locator("img[src^='blob:']")).toHaveCount(2);
  await captureScreen(page, "dispatch-mechanics/review");

  await tapButton(page, "Reject");
  await tapButton(findSheet(page), "Reject application");
  await expect(findText(page, "Write a few words first")).toBeVisible();
  await captureScreen(page, "dispatch-mechanics/reject-invalid");
  await tapButton(findSheet(page), "Not now");

  await completeIdentityChecks(page);
  await captureScreen(page, "dispatch-mechanics/review-checked");

  await tapButton(page, "Approve");
  await expect(findButton(page, "Done")).toBeVisible();
  await captureScreen(page, "dispatch-mechanics/review-approved");
  await tapButton(page, "Done");

  await openDrawerItem(page, "Mechanics");
  await expect(findButton(page, /Maximiliano/)).toBeVisible();
  await captureScreen(page, "dispatch-mechanics/list");

  await fillField(page, "Search mechanics", "zzz");
  await expect(findText(page, "No mechanics found")).toBeVisible();
  await captureScreen(page, "dispatch-mechanics/list-no-results");

  await openDrawerItem(page, "Audit log");
  await expect(findText(page, "Approved: Dana Ortiz")).toBeVisible();
  await captureScreen(page, "dispatch-mechanics/audit-log");
});

test("duplicate certificate and a suspended mechanic", async ({
  server,
  openApp,
}) => {
  const dispatcher = await createDispatcher(server);
  await createSuspendedMechanic(server, {
    dispatcher,
    displayName: "Sam Becker",
    certNumber: "3141592",
  });
  const applicant = await createPendingMechanic(server, {
    certNumber: "3141592",
  });

  const page = await openApp(dispatcher, `/applications/${applicant.id}`);
  await expect(page.locator("img[src^='blob:']")).toHaveCount(2);
  await captureScreen(page, "dispatch-mechanics/review-duplicate");

  await tapButton(page, /Sam Becker/);
  await expect(findButton(page, "Reinstate")).toBeVisible();
  await captureScreen(page, "dispatch-mechanics/suspended");
});

test("suspension with affected jobs", async ({ server, openApp }) => {
  const dispatcher = await createDispatcher(server);
  const mechanic = await createApprovedMechanic(server, { dispatcher });
  await createMatchedBudgetJob(server, { mechanic, tailNumber: "N27TB" });
  await advanceJob(
    await createMatchedBudgetJob(server, { mechanic }),
    "working",
  );
  await offerQuote(mechanic, (await createPostedOpenJob(server)).job);

  const page = await openApp(dispatcher, `/applications/${mechanic.id}`);
  await tapButton(page, "Suspend");
  await expect(findText(page, "1 open quote")).toBeVisible();
  await captureScreen(page, "dispatch-mechanics/suspend");
});

test("empty lists", async ({ server, openApp }) => {
  const dispatcher = await createDispatcher(server);
  const page = await openApp(dispatcher, "/queue");
  await expect(findText(page, "Nothing to review")).toBeVisible();
  await captureScreen(page, "dispatch-mechanics/queue-empty");

  await openDrawerItem(page, "Audit log");
  await expect(findText(page, "Nothing recorded yet")).toBeVisible();
  await captureScreen(page, "dispatch-mechanics/audit-log-empty");
});
