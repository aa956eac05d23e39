import { API_ORIGIN } from "./fixtures";

/** Screens under the current one stay in the DOM, so text is matched among visible elements. */
export function findText(page, text) {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}

/** A string must equal the control's accessible name. Use a RegExp for a row or a card. */
export function findButton(scope, name) {
  return scope.getByRole("button", { name, exact: true });
}

export async function tapButton(scope, name) {
  await findButton(scope, name).click();
}

export function findField(scope, label) {
  return scope.getByRole("textbox", { name: label, exact: true });
}

export async function fillField(scope, label, text) {
  await findField(scope, label).fill(text);
}

/** A row of a breakdown, whose text is its label and its value. */
export function findValueRow(scope, label) {
  return scope.getByRole("group", { name: `${label}: ` });
}

export function findSheet(page) {
  return page.getByRole("dialog");
}

export async function openDrawerItem(page, label) {
  await tapButton(page, "Open menu");
  await page.getByRole("menuitem", { name: label }).click();
}

export async function setDeviceState(page, state) {
  await page.evaluate(
    (nextState) => void window.fakeDevice.setState(nextState),
    state,
  );
}

export function getDeviceState(page) {
  return page.evaluate(() => window.fakeDevice.getState());
}

/** Cuts the phone off from the API. The app itself still loads, so `page.reload()` is an offline cold start. */
export async function disconnectNetwork(page) {
  await page.route(`${API_ORIGIN}/**`, (route) =>
    route.abort("internetdisconnected"),
  );
  await setDeviceState(page, { isOnline: false });
}

export async function reconnectNetwork(page) {
  await page.unroute(`${API_ORIGIN}/**`);
  await setDeviceState(page, { isOnline: true });
}

/** Leaves API requests that match `pathGlob` unanswered, to hold a loading or submitting state. */
export async function suspendRequests(page, pathGlob) {
  await page.route(API_ORIGIN + pathGlob, () => {});
}

/** Fails API requests that match `pathGlob`. Returns a function that lets them through again. */
export async function failRequests(page, pathGlob) {
  await page.route(API_ORIGIN + pathGlob, (route) =>
    route.fulfill({ status: 502 }),
  );
  return () => page.unroute(API_ORIGIN + pathGlob);
}

/** Lets the next POST that matches `pathGlob` reach the server, and drops its response. */
export async function dropNextResponse(page, apiUrl, pathGlob) {
  let isDropped = false;

  await page.route(API_ORIGIN + pathGlob, async (route) => {
    if (isDropped || route.request().method() !== "POST") {
      return route.fallback();
    }

    isDropped = true;
    await route.fetch({
      url: route.request().url().replace(API_ORIGIN, apiUrl),
    });
    await route.abort();
  });
}
