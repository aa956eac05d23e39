import { createOperator } from "../factories/accounts";
import { createPostedBudgetJob } from "../factories/jobs";
import { uploadPhoto } from "../factories/photos";
import { expect, test } from "../support/fixtures";
import { findButton, findText, tapButton } from "../support/page-actions";

async function openSecondPhoto(server, openApp) {
  const operator = await createOperator(server);
  const photoKeys = [
    await uploadPhoto(operator, "engine"),
    await uploadPhoto(operator, "tire"),
  ];
  const { job } = await createPostedBudgetJob(server, { operator, photoKeys });

  const page = await openApp(operator, `/jobs/${job.id}`);
  await tapButton(page, "View photo 2 of 2");
  return { page, photo: page.getByRole("img", { name: "Photo", exact: true }) };
}

test("the viewer opens on the tapped photo", async ({ server, openApp }) => {
  const { page, photo } = await openSecondPhoto(server, openApp);

  await expect(photo).toBeInViewport({ ratio: 0.99 });
  await expect(findText(page, "Photo 2 of 2")).toBeVisible();
});

test("a double tap zooms in", async ({ server, openApp }) => {
  const { page, photo } = await openSecondPhoto(server, openApp);

  await photo.dblclick();

  await expect
    .poll(async () => (await photo.boundingBox()).width)
    .toBeCloseTo(390 * 2.5);
  await expect(findButton(page, "Zoom out")).toBeVisible();
});
