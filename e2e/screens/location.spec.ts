import { sharePosition } from "../factories/hiring";
import { advanceJob, createMatchedBudgetJob } from "../factories/jobs";
import { captureScreen } from "../support/capture-screen";
import { expect, test } from "../support/fixtures";
import {
  disconnectNetwork,
  findText,
  setDeviceState,
} from "../support/page-actions";

test("sharing denied, on, and offline", async ({ server, openApp }) => {
  const { job, mechanic } = await advanceJob(
    await createMatchedBudgetJob(server),
    "en_route",
  );
  const page = await openApp(mechanic, `/jobs/${job.id}`, {
    device: { deniedPermissions: ["location"] },
  });
  await findText(page, "Open Settings").scrollIntoViewIfNeeded();
  await captureScreen(page, "location/denied");

  await setDeviceState(page, { deniedPermissions: [] });
  await page.getByRole("switch", { name: "Share my location" }).click();
  await expect(findText(page, "Stops when you start work")).toBeVisible();
  await captureScreen(page, "location/on");

  await disconnectNetwork(page);
  await expect(findText(page, "Waiting for a signal")).toBeVisible();
  await captureScreen(page, "location/offline");

  await page.clock.setSystemTime(Date.now() + 180_000);
  await findText(page, /^The operator sees/).scrollIntoViewIfNeeded();
  await captureScreen(page, "location/paused");
});

test("approximate location", async ({ server, openApp }) => {
  const { job, mechanic } = await advanceJob(
    await createMatchedBudgetJob(server),
    "en_route",
  );
  const page = await openApp(mechanic, `/jobs/${job.id}`, {
    device: { isLocationPrecise: false },
  });

  await page.getByRole("switch", { name: "Share my location" }).click();
  await expect(findText(page, "Precise location is off")).toBeVisible();
  await findText(page, "Open Settings").scrollIntoViewIfNeeded();
  await captureScreen(page, "location/approximate");
});

test("sharing from another phone that has stopped", async ({
  server,
  openApp,
}) => {
  await server.advanceTime(-180_000);
  const { job, mechanic } = await advanceJob(
    await createMatchedBudgetJob(server),
    "en_route",
  );
  await sharePosition(mechanic, job);

  const page = await openApp(mechanic, `/jobs/${job.id}`);
  await findText(page, /^The operator sees/).scrollIntoViewIfNeeded();
  await captureScreen(page, "location/other-phone-paused");
});
