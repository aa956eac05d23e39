import { sharePosition } from "../factories/hiring";
import { advanceJob, createMatchedBudgetJob } from "../factories/jobs";
import { expect, test } from "../support/fixtures";
import {
  disconnectNetwork,
  findText,
  getDeviceState,
  reconnectNetwork,
  setDeviceState,
  tapButton,
} from "../support/page-actions";

async function createEnRouteJob(server) {
  return advanceJob(await createMatchedBudgetJob(server), "en_route");
}

function findToggle(page) {
  return page.getByRole("switch", { name: "Share my location" });
}

function findPin(page) {
  return page.getByRole("img", { name: "Mechanic's position" });
}

async function expectTracking(page, isExpected) {
  await expect
    .poll(async () => (await getDeviceState(page)).isTracking)
    .toBe(isExpected);
}

/** Opens the job on both phones, and shares the mechanic's position at KAPA. */
async function openSharedJob(server, openApp) {
  const { job, operator, mechanic } = await createEnRouteJob(server);
  const operatorPage = await openApp(operator, `/jobs/${job.id}`);
  const mechanicPage = await openApp(mechanic, `/jobs/${job.id}`);

  await findToggle(mechanicPage).click();
  await expect(findPin(operatorPage)).toBeVisible();
  return { operatorPage, mechanicPage };
}

test("shows the operator a pin and an ETA until the mechanic taps Working", async ({
  server,
  openApp,
}) => {
  const { operatorPage, mechanicPage } = await openSharedJob(server, openApp);
  await expect(findText(operatorPage, "about 33 min")).toBeVisible();

  await tapButton(mechanicPage, "Working");

  await expect(findPin(operatorPage)).toBeHidden();
  await expectTracking(mechanicPage, false);
});

test("shows location paused two minutes after the last position", async ({
  server,
  openApp,
}) => {
  await server.advanceTime(-121_000);
  const { job, operator, mechanic } = await createEnRouteJob(server);
  await sharePosition(mechanic, job);

  const page = await openApp(operator, `/jobs/${job.id}`);

  await expect(findText(page, "location paused")).toBeVisible();
});

test("shows a live position between a slow phone and a fast one", async ({
  server,
  openApp,
}) => {
  const { job, operator, mechanic } = await createEnRouteJob(server);
  const openWithClockError = (account, errorMs) =>
    openApp(account, `/jobs/${job.id}`, {
      beforeLoad: (page) => page.clock.setSystemTime(Date.now() + errorMs),
    });
  const operatorPage = await openWithClockError(operator, 180_000);
  const mechanicPage = await openWithClockError(mechanic, -180_000);

  await findToggle(mechanicPage).click();

  await expect(findText(operatorPage, "Live")).toBeVisible();
});

test("stops tracking when Working is tapped offline", async ({
  server,
  openApp,
}) => {
  const { mechanicPage } = await openSharedJob(server, openApp);
  await disconnectNetwork(mechanicPage);

  await tapButton(mechanicPage, "Working");

  await expectTracking(mechanicPage, false);
});

test("stops at once when switched off offline, and removes the pin after reconnecting", async ({
  server,
  openApp,
}) => {
  const { operatorPage, mechanicPage } = await openSharedJob(server, openApp);
  await disconnectNetwork(mechanicPage);

  await findToggle(mechanicPage).click();

  await expectTracking(mechanicPage, false);
  await reconnectNetwork(mechanicPage);
  await expect(findPin(operatorPage)).toBeHidden();
});

test("shares after reconnecting when On the way and the toggle were tapped offline", async ({
  server,
  openApp,
}) => {
  const { job, operator, mechanic } = await createMatchedBudgetJob(server);
  const operatorPage = await openApp(operator, `/jobs/${job.id}`);
  const mechanicPage = await openApp(mechanic, `/jobs/${job.id}`);
  await expect(
    mechanicPage.getByRole("button", { name: "On the way" }),
  ).toBeVisible();
  await disconnectNetwork(mechanicPage);

  await tapButton(mechanicPage, "On the way");
  await findToggle(mechanicPage).click();
  await reconnectNetwork(mechanicPage);

  await expect(findPin(operatorPage)).toBeVisible();
});

test("resumes tracking at launch after the system ended it", async ({
  server,
  openApp,
}) => {
  const { mechanicPage } = await openSharedJob(server, openApp);
  await setDeviceState(mechanicPage, { isTracking: false });

  await mechanicPage.reload();

  await expectTracking(mechanicPage, true);
});
