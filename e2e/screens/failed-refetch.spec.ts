import { createPostedBudgetJob } from "../factories/jobs";
import { captureScreen } from "../support/capture-screen";
import { expect, test } from "../support/fixtures";
import { failRequests, findText } from "../support/page-actions";
import { openConnectedApp } from "../support/realtime";

test("cached data after a failed refetch", async ({ server, openApp }) => {
  const { operator } = await createPostedBudgetJob(server);
  const page = await openConnectedApp(openApp, operator);
  await findText(page, "N412KA · KDEN").waitFor();

  await failRequests(page, "/jobs?*");
  await createPostedBudgetJob(server, { operator });

  await expect(findText(page, "May be out of date")).toBeVisible();
  await captureScreen(page, "operator-home/failed-refetch");
});
