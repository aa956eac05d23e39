import { createDispatcher } from "../factories/accounts";
import { WORK_SUMMARY } from "../factories/jobs";
import { expect, test } from "../support/fixtures";
import { fillApplication, markJobDone } from "../support/mechanic-actions";
import { fillField, findText, tapButton } from "../support/page-actions";
import { payByCard } from "../support/payment-actions";
import { fillBudgetJob, tapPost } from "../support/post-job-actions";
import { completeIdentityChecks } from "../support/review-actions";
import { signUp } from "../support/sign-in-actions";

async function submitApplication(mechanicPage) {
  await tapButton(mechanicPage, "Start application");
  await fillApplication(mechanicPage);
  await tapButton(mechanicPage, "Submit application");
  await findText(mechanicPage, "Under review").waitFor();
}

async function approveApplication(dispatcherPage) {
  await tapButton(dispatcherPage, /Ortiz/);
  await completeIdentityChecks(dispatcherPage);
  await tapButton(dispatcherPage, "Approve");
}

async function switchDutyOn(mechanicPage) {
  const dutyResponse = mechanicPage.waitForResponse(
    (response) => response.request().method() === "PATCH",
  );
  await mechanicPage.getByRole("switch", { name: "Off duty" }).click();
  await dutyResponse;
}

async function postBudgetJob(operatorPage) {
  await tapButton(operatorPage, "Post Job");
  await fillBudgetJob(operatorPage, { tailNumber: "N123AB", budget: "800" });
  await tapPost(operatorPage);
}

async function acceptJobFromAlert(mechanicPage) {
  await tapButton(mechanicPage.getByRole("alert"), /N123AB/);
  await tapButton(mechanicPage, "Accept at $800");
}

async function finishJob(mechanicPage) {
  await tapButton(mechanicPage, "On the way");
  await tapButton(mechanicPage, "Working");
  await fillField(mechanicPage, "Work Summary", WORK_SUMMARY);
  await markJobDone(mechanicPage);
}

test("a new operator pays a new mechanic for a repair", async ({
  server,
  openApp,
}) => {
  const mechanicPage = await openApp(null);
  await signUp(server, mechanicPage, {
    roleLabel: "Mechanic",
    displayName: "Dana Ortiz",
  });
  await submitApplication(mechanicPage);
  await approveApplication(
    await openApp(await createDispatcher(server), "/queue"),
  );
  await switchDutyOn(mechanicPage);

  const operatorPage = await openApp(null);
  await signUp(server, operatorPage, {
    roleLabel: "Operator",
    displayName: "Front Range Charter",
  });
  await postBudgetJob(operatorPage);

  await acceptJobFromAlert(mechanicPage);
  await finishJob(mechanicPage);

  await tapButton(operatorPage, "Continue to payment");
  await payByCard(operatorPage);

  await expect(findText(operatorPage, "Payment complete")).toBeVisible();
  await expect(findText(mechanicPage, "You earned $680.00")).toBeVisible();
});
