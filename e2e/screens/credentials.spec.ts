import {
  createApprovedMechanic,
  createDispatcher,
} from "../factories/accounts";
import {
  advanceJob,
  createMatchedBudgetJob,
  createPostedOpenJob,
  offerQuote,
} from "../factories/jobs";
import { submitDocument } from "../factories/qualifications";
import { captureScreen } from "../support/capture-screen";
import { expect, test } from "../support/fixtures";
import { fillDocument } from "../support/mechanic-actions";
import {
  fillField,
  findButton,
  findText,
  tapButton,
} from "../support/page-actions";

/** The drug program has no document, and the Inspection Authorization expires in 20 days. */
async function createQualifiedMechanic(server, dispatcher) {
  const mechanic = await createApprovedMechanic(server, {
    dispatcher,
    qualifications: ["drug_testing_program"],
  });
  await submitDocument(mechanic, "inspection_authorization", 20);
  await dispatcher.api.post(`/dispatch/mechanics/${mechanic.id}/approve`);

  return mechanic;
}

test("a mechanic renews a qualification, and a dispatcher checks it", async ({
  server,
  openApp,
}) => {
  const dispatcher = await createDispatcher(server);
  const mechanic = await createQualifiedMechanic(server, dispatcher);

  const page = await openApp(mechanic);
  await expect(findText(page, /^Renew by/)).toBeVisible();
  await captureScreen(page, "credentials/home-reminders");

  await page.goto(new URL("/profile/qualifications", page.url()).href);
  await expect(findText(page, "Expires soon")).toBeVisible();
  await captureScreen(page, "credentials/qualifications");

  await tapButton(page, /Inspection Authorization/);
  await fillDocument(page);
  await captureScreen(page, "credentials/renewal");
  await tapButton(page, "Send for review");
  await expect(findText(page, "Some jobs require them")).toBeVisible();

  const reviewPage = await openApp(dispatcher, `/applications/${mechanic.id}`);
  await reviewPage.getByRole("checkbox", { name: /renewal/ }).click();
  await expect(findButton(reviewPage, "Approve")).toBeEnabled();
  await captureScreen(reviewPage, "credentials/review-renewal");
});

test("a mechanic's experience, as they edit it and as an operator sees it", async ({
  server,
  openApp,
}) => {
  const mechanic = await createQualifiedMechanic(
    server,
    await createDispatcher(server),
  );
  await advanceJob(await createMatchedBudgetJob(server, { mechanic }), "paid");

  const page = await openApp(mechanic, "/profile");
  await tapButton(page, /Experience/);
  await fillField(page, "Year certificated", "2009");
  await fillField(
    page,
    "About you",
    "Twelve years on a charter floor. My van carries jacks, nitrogen and a borescope.",
  );
  await fillField(page, "Aircraft types", "King Air, PC-12, Citation CJ");
  await fillField(page, "Engine types", "PT6A");
  await captureScreen(page, "credentials/experience");
  await tapButton(page, "Save");
  await expect(findButton(page, /Experience.*King Air/)).toBeVisible();

  const { job, operator } = await createPostedOpenJob(server, {
    aircraftType: "Beech King Air B200",
    requiredQualifications: ["drug_testing_program"],
  });
  await offerQuote(mechanic, job);
  const operatorPage = await openApp(operator, `/jobs/${job.id}`);
  await findText(operatorPage, "Works on King Air").scrollIntoViewIfNeeded();
  await captureScreen(operatorPage, "credentials/quote-with-type");

  await operatorPage.goto(
    new URL(`/mechanics/${mechanic.id}`, operatorPage.url()).href,
  );
  await expect(findText(operatorPage, "1 of 1")).toBeVisible();
  await captureScreen(operatorPage, "credentials/public-profile");

  await operatorPage.goto(new URL("/aircraft", operatorPage.url()).href);
  await tapButton(operatorPage, new RegExp(job.tailNumber));
  await expect(findText(operatorPage, "Its jobs require")).toBeVisible();
  await captureScreen(operatorPage, "credentials/aircraft");
  await tapButton(operatorPage, "More actions");
  await tapButton(operatorPage, /Edit aircraft/);
  await expect(
    operatorPage.getByRole("checkbox", { checked: true }),
  ).toBeVisible();
  await captureScreen(operatorPage, "credentials/aircraft-requirements");
});
