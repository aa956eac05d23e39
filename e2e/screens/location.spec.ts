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
});
