import {
  advanceJob,
  createHiredJob,
  createMatchedBudgetJob,
  WORK_SUMMARY,
} from "../factories/jobs";
import { addBillLine } from "../support/change-request-actions";
import { expect, test } from "../support/fixtures";
import { markJobDone } from "../support/mechanic-actions";
import {
  fillField,
  findButton,
  findField,
  findSheet,
  findText,
  getDeviceState,
  tapButton,
} from "../support/page-actions";

function findTimelineStep(page, label) {
  return page.getByRole("progressbar", { name: `of 5: ${label}` });
}

test("the operator sees the outcome that the mechanic chose", async ({
  server,
  openApp,
}) => {
  const { job, operator, mechanic } = await advanceJob(
    await createMatchedBudgetJob(server),
    "working",
  );
  const operatorPage = await openApp(operator, `/jobs/${job.id}`);
  const mechanicPage = await openApp(mechanic, `/jobs/${job.id}`);
  await findTimelineStep(operatorPage, "Working").waitFor();

  await fillField(mechanicPage, "Work Summary", WORK_SUMMARY);
  await markJobDone(mechanicPage, "Needs parts");

  await expect(findTimelineStep(operatorPage, "Done")).toBeVisible();
  await expect(
    operatorPage.getByRole("heading", { name: "Needs parts" }),
  ).toBeVisible();
});

test("Done is blocked without a work summary", async ({ server, openApp }) => {
  const { job, mechanic } = await advanceJob(
    await createMatchedBudgetJob(server),
    "working",
  );
  const page = await openApp(mechanic, `/jobs/${job.id}`);

  await tapButton(page, "Done");

  await expect(findText(page, "Summary required")).toBeInViewport();
  await expect(findField(page, "Work Summary")).toBeFocused();
  expect((await mechanic.api.get(`/jobs/${job.id}`)).status).toBe("working");
});

test("Directions opens the maps app at the airport", async ({
  server,
  openApp,
}) => {
  const { job, mechanic } = await createMatchedBudgetJob(server);
  const page = await openApp(mechanic, `/jobs/${job.id}`);

  await tapButton(page, "Directions");

  await expect
    .poll(async () => (await getDeviceState(page)).openedUrls)
    .toEqual([`geo:${job.airportLat},${job.airportLng}`]);
});

test("a mechanic cancels a matched job with a reason", async ({
  server,
  openApp,
}) => {
  const { job, operator, mechanic } = await createMatchedBudgetJob(server);
  const page = await openApp(mechanic, `/jobs/${job.id}`);

  await tapButton(page, "More actions");
  await tapButton(page, /^Cancel job/);
  await fillField(page, "Reason", "Van broke down");
  await tapButton(findSheet(page), "Cancel job");

  await expect(findText(page, "You cancelled this job")).toBeVisible();
  expect((await operator.api.get(`/jobs/${job.id}`)).cancelReason).toBe(
    "Van broke down",
  );
});

test("a change request is sent with the total that its preview showed", async ({
  server,
  openApp,
}) => {
  const { job, operator, mechanic } = await advanceJob(
    await createHiredJob(server),
    "working",
  );
  const page = await openApp(mechanic, `/jobs/${job.id}`);
  await tapButton(page, /^New Change Request/);

  await fillField(page, "Hours", "2,5");
  await addBillLine(page, "Coupling", "$85");
  await fillField(page, "Reason", "The drive coupling is sheared too");
  await expect(
    page.getByRole("group", { name: /^New total, if approved.*: \$985\.00$/ }),
  ).toBeVisible();
  await tapButton(page, "Send for approval");

  await expect(
    findText(page, "Waiting for the operator to decide"),
  ).toBeVisible();
  await expect(findButton(page, /^New Change Request/)).toBeHidden();
  const { items } = await operator.api.get(`/jobs/${job.id}/change-requests`);
  expect(items).toMatchObject([
    {
      addHours: 2.5,
      addPartsCents: 8_500,
      priceChange: { newTotalCents: 98_500 },
    },
  ]);
});
