import { createApprovedMechanic } from "../factories/accounts";
import { createPostedBudgetJob } from "../factories/jobs";
import { captureScreen } from "../support/capture-screen";
import { expect, test } from "../support/fixtures";
import {
  fillField,
  findButton,
  findSheet,
  findText,
  tapButton,
} from "../support/page-actions";

test("a declined job, its edit and its switch to quotes", async ({
  server,
  openApp,
}) => {
  const mechanic = await createApprovedMechanic(server);
  const otherMechanic = await createApprovedMechanic(server);
  const { job, operator } = await createPostedBudgetJob(server);

  const mechanicPage = await openApp(mechanic, `/jobs/${job.id}`);
  await tapButton(mechanicPage, "Decline");
  await mechanicPage.getByRole("radio", { name: "Budget too low" }).click();
  await captureScreen(mechanicPage, "job-alert/decline");
  await tapButton(mechanicPage, "Decline job");
  await mechanicPage.waitForURL((url) => url.pathname === "/");

  const otherMechanicPage = await openApp(otherMechanic, `/jobs/${job.id}`);
  await expect(findButton(otherMechanicPage, "Accept at $800")).toBeVisible();

  const page = await openApp(operator, `/jobs/${job.id}`);
  await expect(findText(page, "1 mechanic passed")).toBeVisible();
  await captureScreen(page, "job-detail/declined");

  await tapButton(page, "Edit job");
  await fillField(
    page,
    "Problem",
    "Left main tire is flat, and the battery seems dead too.",
  );
  await captureScreen(page, "edit-job/edited");

  await tapButton(page, "Close");
  await captureScreen(page, "edit-job/discard");
  await tapButton(page, "Keep editing");
  await tapButton(page, "Save");

  await expect(
    findText(otherMechanicPage, "The problem was rewritten."),
  ).toBeVisible();
  await captureScreen(otherMechanicPage, "job-alert/edited");

  await tapButton(page, "Get quotes");
  await expect(findSheet(page)).toBeVisible();
  await captureScreen(page, "job-detail/switch-to-quotes");
  await tapButton(page, "Switch to quotes");
  await expect(findButton(otherMechanicPage, "Send a quote")).toBeVisible();
});
