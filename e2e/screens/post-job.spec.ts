import { createOperator } from "../factories/accounts";
import {
  advanceJob,
  createMatchedBudgetJob,
  createPostedBudgetJob,
} from "../factories/jobs";
import {
  DENVER_WEATHER_SUMMARY,
  importDenverWeather,
} from "../factories/weather";
import { captureScreen } from "../support/capture-screen";
import { expect, test } from "../support/fixtures";
import {
  disconnectNetwork,
  failRequests,
  fillField,
  findButton,
  findSheet,
  findText,
  reconnectNetwork,
  suspendRequests,
  tapButton,
} from "../support/page-actions";
import {
  addPhotos,
  completeAircraftStep,
  completeProblemStep,
  findOption,
  findUploadedPhotos,
  PROBLEM,
  tapPost,
  fillBudget,
} from "../support/post-job-actions";

test("the three steps for a returning operator", async ({
  server,
  openApp,
}) => {
  const { operator } = await createPostedBudgetJob(server, {
    tailNumber: "N88SR",
    aircraftType: "Cirrus SR22",
    airportIcao: "KAPA",
  });
  await advanceJob(await createMatchedBudgetJob(server, { operator }), "paid");
  await importDenverWeather(server);
  await server.waitForIdleQueue();

  const page = await openApp(operator, "/post-job");
  await expect(findOption(page, "N412KA")).toBeVisible();
  await expect(findOption(page, "KDEN")).toBeVisible();
  await captureScreen(page, "post-job/aircraft-saved");

  await findOption(page, "N412KA").click();
  await findOption(page, "KDEN").click();
  await expect(findText(page, DENVER_WEATHER_SUMMARY)).toBeVisible();
  await expect(findText(page, "1 mechanic")).toBeVisible();
  await captureScreen(page, "post-job/aircraft");

  await tapButton(page, "Next");
  await fillField(page, "Problem", PROBLEM);
  await addPhotos(page, ["engine"]);
  await expect(findUploadedPhotos(page)).toHaveCount(1);
  await failRequests(page, "/photos");
  await addPhotos(page, ["tire"]);
  await expect(findButton(page, "Retry uploading photo 2")).toBeVisible();
  await suspendRequests(page, "/photos");
  await addPhotos(page, ["tire"]);
  await captureScreen(page, "post-job/problem");

  await tapButton(page, "Remove photo 3");
  await tapButton(page, "Remove photo 2");
  await tapButton(page, "Next");
  await fillBudget(page, "800");
  await expect(findText(page, /with your repeat discount/)).toBeVisible();
  await captureScreen(page, "post-job/hiring");

  await tapButton(page, /^Access/);
  await fillField(
    page,
    "How to reach the aircraft",
    "Signature, hangar 4. Ask for Luis at the desk.",
  );
  await captureScreen(page, "post-job/hiring-access");
  await tapButton(page, "Done");
  await fillField(page, "Contact phone (optional)", "555-0142");
  await tapButton(page, /^Post (Job|and alert)/);
  await expect(findText(page, /with its area code/)).toBeVisible();
  await captureScreen(page, "post-job/hiring-access-invalid");

  await fillField(page, "Contact phone (optional)", "(303) 555-0142");
  await tapButton(page, /Requirements/);
  await page
    .getByRole("checkbox", { name: "Inspection Authorization" })
    .click();
  await expect(
    findText(findSheet(page), /^No qualified mechanic/),
  ).toBeVisible();
  await captureScreen(page, "post-job/hiring-requirements");

  await tapButton(page, "Done");
  await findOption(page, "Get quotes").click();
  await suspendRequests(page, "/jobs");
  await tapPost(page);
  await expect(findButton(page, "Post Job")).toBeDisabled();
  await captureScreen(page, "post-job/hiring-submitting");
});

test("a first job, with the airport search and what can go wrong", async ({
  server,
  openApp,
}) => {
  const page = await openApp(await createOperator(server), "/post-job", {
    device: { deniedPermissions: ["camera"] },
  });
  await fillField(page, "Tail number", "N");
  await tapButton(page, "Next");
  await expect(findText(page, "Choose the airport")).toBeVisible();
  await captureScreen(page, "post-job/aircraft-invalid");

  await fillField(page, "Tail number", "C-GABC");
  await tapButton(page, /Choose an airport/);
  await expect(findText(page, "Find any airport")).toBeVisible();
  await captureScreen(page, "post-job/search-empty");

  await fillField(page, "Search airports", "zzqx");
  await expect(findText(page, "No airport found")).toBeVisible();
  await captureScreen(page, "post-job/search-no-match");

  await fillField(page, "Search airports", "seattle");
  await expect(findButton(page, /Seaplane base/).first()).toBeVisible();
  await captureScreen(page, "post-job/search-landing-sites");

  await fillField(page, "Search airports", "montreal");
  await expect(findButton(page, /^CYUL/)).toBeVisible();
  await captureScreen(page, "post-job/search-results");

  await tapButton(page, /^CYUL/);
  await expect(findText(page, /^No mechanic on duty/)).toBeVisible();
  await captureScreen(page, "post-job/aircraft-no-coverage");

  await tapButton(page, "Next");
  await tapButton(page, "Add photo");
  await tapButton(page, "Take a photo");
  await expect(findText(page, "Camera access is off")).toBeVisible();
  await captureScreen(page, "post-job/problem-camera-denied");

  await tapButton(page, "Close");
  await findOption(page, "Scheduled").click();
  await tapButton(page, "Set date and time");
  await tapButton(page, "Set time");
  await expect(findButton(page, "Clear date and time")).toBeVisible();
  await captureScreen(page, "post-job/problem-scheduled");

  await completeProblemStep(page);
  await fillBudget(page, "50,000.00");
  await disconnectNetwork(page);
  await tapPost(page);
  await expect(findButton(page, "Retry")).toBeVisible();
  await captureScreen(page, "post-job/hiring-offline");
});

test("a large fleet, and a restored draft with a long problem", async ({
  server,
  openApp,
}) => {
  const { job, operator } = await createPostedBudgetJob(server, {
    problem: `${PROBLEM} `.repeat(16).slice(0, 1_000),
  });
  for (const tailNumber of ["N301FR", "N302FR", "N303FR", "N304FR"]) {
    await operator.api.post("/aircraft", {
      tailNumber,
      aircraftType: "Pilatus PC-12",
    });
  }

  const page = await openApp(operator, `/post-job?repostJobId=${job.id}`);
  await expect(findButton(page, "Show more aircraft")).toBeVisible();
  await captureScreen(page, "post-job/aircraft-fleet");

  await tapButton(page, "Next");
  await expect(findButton(page, "Discard draft")).toBeVisible();
  await page.reload();
  await expect(findButton(page, "Continue draft")).toBeVisible();
  await captureScreen(page, "post-job/draft-conflict");

  await tapButton(page, "Continue draft");
  await expect(findText(page, "Draft restored")).toBeVisible();
  await captureScreen(page, "post-job/draft-restored");

  await tapButton(page, "Start over");
  await expect(findSheet(page)).toBeVisible();
  await captureScreen(page, "post-job/draft-discard");
});

test("a photo that waits for a signal", async ({ server, openApp }) => {
  const page = await openApp(await createOperator(server), "/post-job");
  await completeAircraftStep(page);
  await disconnectNetwork(page);

  await addPhotos(page, ["engine"]);
  await findText(page, /^Photos upload as soon/).scrollIntoViewIfNeeded();
  await captureScreen(page, "post-job/photo-offline");

  await reconnectNetwork(page);
  await expect(findUploadedPhotos(page)).toHaveCount(1);
});
