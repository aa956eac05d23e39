import { createApprovedMechanic } from "../factories/accounts";
import {
  createHiredJobInStatus,
  createRepeatCustomer,
} from "../factories/hiring";
import { captureScreen } from "../support/capture-screen";
import { expect, test } from "../support/fixtures";
import {
  disconnectNetwork,
  fillField,
  findButton,
  findText,
  tapButton,
} from "../support/page-actions";

const COMMENT =
  "On the ramp in 40 minutes with the right part. We made our 3 PM departure.";

test("Review, then both parties' Job Summary", async ({ server, openApp }) => {
  const { job, operator, mechanic } = await createHiredJobInStatus(
    server,
    "paid",
    await createRepeatCustomer(server),
  );
  const page = await openApp(operator, `/jobs/${job.id}/review`);
  await tapButton(page, "Submit review");
  await expect(findText(page, "Choose 1 to 5 stars")).toBeVisible();
  await captureScreen(page, "review/invalid");

  await page.getByRole("radio", { name: "5 stars" }).click();
  await fillField(page, "Comment (optional)", COMMENT);
  await captureScreen(page, "review/filled");

  await tapButton(page, "Submit review");
  await expect(findButton(page, "Share PDF")).toBeVisible();
  await captureScreen(page, "job-summary/operator");

  await page.goto(`/jobs/${job.id}/review`);
  await expect(findText(page, "Review sent")).toBeVisible();
  await captureScreen(page, "review/sent");

  const mechanicPage = await openApp(mechanic, `/jobs/${job.id}/summary`);
  await findText(mechanicPage, "Reported problem").scrollIntoViewIfNeeded();
  await captureScreen(mechanicPage, "job-summary/mechanic");

  await disconnectNetwork(mechanicPage);
  await tapButton(mechanicPage, "Share PDF");
  await expect(findButton(mechanicPage, "Retry")).toBeVisible();
  await captureScreen(mechanicPage, "job-summary/offline");
});

test("a mechanic's profile, without and with reviews", async ({
  server,
  openApp,
}) => {
  const mechanic = await createApprovedMechanic(server, {
    qualifications: ["drug_testing_program", "inspection_authorization"],
  });
  const { job, operator } = await createHiredJobInStatus(server, "paid", {
    mechanic,
  });
  const page = await openApp(operator, `/mechanics/${mechanic.id}`);
  await expect(findText(page, "No reviews yet")).toBeVisible();
  await captureScreen(page, "mechanic-profile/no-reviews");

  await operator.api.post(`/jobs/${job.id}/review`, {
    stars: 5,
    text: COMMENT,
  });
  await page.reload();
  await expect(findText(page, COMMENT)).toBeVisible();
  await captureScreen(page, "mechanic-profile/reviews");
});

test("a mechanic with a long name", async ({ server, openApp }) => {
  const mechanic = await createApprovedMechanic(server, {
    displayName: "Maximiliana Wolfeschlegelsteinhausen-Bergerdorff de la Cruz",
  });
  const { job, operator } = await createHiredJobInStatus(server, "paid", {
    mechanic,
  });
  const page = await openApp(operator, `/jobs/${job.id}/review`);
  await expect(findButton(page, "Submit review")).toBeVisible();
  await captureScreen(page, "review/large-content");

  await tapButton(page, "Skip");
  await expect(findButton(page, "Share PDF")).toBeVisible();
  await captureScreen(page, "job-summary/large-content");

  await page.goto(`/mechanics/${mechanic.id}`);
  await expect(findText(page, "No reviews yet")).toBeVisible();
  await captureScreen(page, "mechanic-profile/large-content");
});
