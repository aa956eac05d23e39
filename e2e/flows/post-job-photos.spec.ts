import { createOperator } from "../factories/accounts";
import { expect, test } from "../support/fixtures";
import {
  failRequests,
  findButton,
  findText,
  suspendRequests,
  tapButton,
} from "../support/page-actions";
import {
  addPhotos,
  chooseLibraryPhotos,
  completeAircraftStep,
  completeProblemStep,
  findUploadedPhotos,
  postJob,
  tapPost,
  fillBudget,
} from "../support/post-job-actions";

async function openProblemStep(server, openApp, options) {
  const operator = await createOperator(server);
  const page = await openApp(operator, "/post-job", options);
  await completeAircraftStep(page);
  return { page, operator };
}

async function fillRemainingSteps(page) {
  await completeProblemStep(page);
  await fillBudget(page, "800");
}

test("a failed upload is retried and posted with the job", async ({
  server,
  openApp,
}) => {
  const { page, operator } = await openProblemStep(server, openApp);
  const restoreUploads = await failRequests(page, "/photos");
  await addPhotos(page, ["engine"]);
  await expect(findButton(page, "Retry uploading photo 1")).toBeVisible();
  await restoreUploads();

  await tapButton(page, "Retry uploading photo 1");
  await fillRemainingSteps(page);
  const job = await postJob(page, operator);

  expect(job.photoKeys).toHaveLength(1);
});

test("posting with a failed upload returns to the photo", async ({
  server,
  openApp,
}) => {
  const { page } = await openProblemStep(server, openApp);
  await failRequests(page, "/photos");
  await addPhotos(page, ["engine"]);
  await fillRemainingSteps(page);

  await tapPost(page);

  await expect(
    findText(page, "A photo did not upload. Retry it or remove it."),
  ).toBeVisible();
});

test("posting is unavailable while a photo is uploading", async ({
  server,
  openApp,
}) => {
  const { page } = await openProblemStep(server, openApp);
  await suspendRequests(page, "/photos");

  await addPhotos(page, ["engine"]);
  await fillRemainingSteps(page);

  await expect(findButton(page, "Uploading photos")).toBeDisabled();
});

test("a removed photo is not posted", async ({ server, openApp }) => {
  const { page, operator } = await openProblemStep(server, openApp);
  await addPhotos(page, ["engine", "tire"]);
  await expect(findUploadedPhotos(page)).toHaveCount(2);

  await tapButton(page, "Remove photo 1");
  await fillRemainingSteps(page);
  const job = await postJob(page, operator);

  expect(job.photoKeys).toHaveLength(1);
});

test("a job takes at most six photos", async ({ server, openApp }) => {
  const { page } = await openProblemStep(server, openApp);
  await addPhotos(page, ["engine", "engine"]);

  await addPhotos(page, Array(5).fill("tire"));

  await expect(findUploadedPhotos(page)).toHaveCount(6);
  await expect(findButton(page, "Add photo")).toBeHidden();
});

test("the library still works when the camera is denied", async ({
  server,
  openApp,
}) => {
  const { page } = await openProblemStep(server, openApp, {
    device: { deniedPermissions: ["camera"] },
  });
  await tapButton(page, "Add photo");
  await tapButton(page, "Take a photo");
  await expect(findText(page, "Camera access is off")).toBeVisible();

  await chooseLibraryPhotos(page, ["engine"]);

  await expect(findUploadedPhotos(page)).toHaveCount(1);
});

test("a photo that was not uploaded before a restart is uploaded after it", async ({
  server,
  openApp,
}) => {
  const { page } = await openProblemStep(server, openApp);
  const restoreUploads = await failRequests(page, "/photos");
  await addPhotos(page, ["engine"]);
  await expect(findButton(page, "Retry uploading photo 1")).toBeVisible();
  await restoreUploads();

  await page.reload();

  await expect(findUploadedPhotos(page)).toHaveCount(1);
});
