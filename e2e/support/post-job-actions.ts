import { getPhotoPath } from "../factories/photos";
import { expect } from "./fixtures";
import { fillField, findSheet, tapButton } from "./page-actions";

export const PROBLEM =
  "Left starter-generator offline on start. Reset did not clear it.";

export function findOption(page, name) {
  return page.getByRole("radio", { name });
}

export function findUploadedPhotos(page) {
  return page.getByRole("img", { name: /^Uploaded photo/ });
}

export async function searchAirports(page, query) {
  await tapButton(page, /Choose an airport/);
  await fillField(page, "Search airports", query);
}

export async function chooseAirport(page, code) {
  await searchAirports(page, code);
  await tapButton(findSheet(page), new RegExp(`^${code} ·`));
}

export async function completeAircraftStep(page, tailNumber = "N123AB") {
  await fillField(page, "Tail number", tailNumber);
  await chooseAirport(page, "KDEN");
  await tapButton(page, "Next");
}

export async function completeProblemStep(page, problem = PROBLEM) {
  await fillField(page, "Problem", problem);
  await tapButton(page, "Next");
}

export async function fillBudget(page, budget) {
  await findOption(page, /^Set a budget/).click();
  await fillField(page, "Budget", budget);
}

/** Fills in all three steps for an operator with no saved aircraft, and stops before posting. */
export async function fillBudgetJob(
  page,
  { tailNumber, problem, budget = "800" } = {},
) {
  await completeAircraftStep(page, tailNumber);
  await completeProblemStep(page, problem);
  await fillBudget(page, budget);
}

/** Goes from the first step to the last, accepting what is filled in. */
export async function skipToHiringStep(page) {
  await tapButton(page, "Next");
  await expect(
    page.getByRole("progressbar", { name: "Step 2 of 3" }),
  ).toBeVisible();
  await tapButton(page, "Next");
}

/** The photo source sheet must be open. */
export async function chooseLibraryPhotos(page, photoNames) {
  const fileChooser = page.waitForEvent("filechooser");
  await tapButton(page, "Choose from library");
  await (await fileChooser).setFiles(photoNames.map(getPhotoPath));
  await expect(findSheet(page)).toBeHidden();
}

export async function addPhotos(page, photoNames) {
  await tapButton(page, "Add photo");
  await chooseLibraryPhotos(page, photoNames);
}

export async function tapPost(page) {
  await tapButton(page, /^Post (Job|and alert)/);
}

/** Resolves to the job whose detail screen has opened, as the server stored it. */
export async function waitForPostedJob(page, operator) {
  await page.waitForURL(/\/jobs\/[\w-]+$/);
  return operator.api.get(new URL(page.url()).pathname);
}

export async function postJob(page, operator) {
  await tapPost(page);
  return waitForPostedJob(page, operator);
}
