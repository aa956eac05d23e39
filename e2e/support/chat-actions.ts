import { expect } from "./fixtures";
import { fillField, findText, tapButton } from "./page-actions";
import { chooseLibraryPhotos } from "./post-job-actions";

export async function sendChatMessage(page, text) {
  await fillField(page, "Message", text);
  await tapButton(page, "Send");
}

export async function attachChatPhoto(page) {
  await tapButton(page, "Add a photo");
  await chooseLibraryPhotos(page, ["engine"]);
  await expect(findText(page, "Photo attached")).toBeVisible();
}

/** The rendered messages from top to bottom. Recycled rows are not in that order in the DOM. */
export function listDisplayedTexts(page) {
  return page
    .getByLabel(/^(You|Received): /)
    .evaluateAll((elements) =>
      elements
        .sort(
          (left, right) =>
            left.getBoundingClientRect().top -
            right.getBoundingClientRect().top,
        )
        .map((element) => element.textContent),
    );
}

export async function waitForEmptyOutbox(page) {
  await expect
    .poll(() =>
      page.evaluate(
        () =>
          JSON.parse(localStorage.getItem("rampside.outbox"))?.state.entries ??
          [],
      ),
    )
    .toEqual([]);
}

/** Saving the query cache is throttled, so wait for it before an offline restart. */
export async function waitForSavedCache(page, expectedText) {
  await page.waitForFunction(
    (text) => localStorage.getItem("rampside.queryCache")?.includes(text),
    expectedText,
  );
}
