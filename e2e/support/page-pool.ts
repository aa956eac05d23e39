/**
 * A new browser context starts a renderer process and compiles the bundle again, which costs more CPU time
 * than a typical test. So a worker reuses its pages. Each has its own context, and so its own storage.
 */

/** The e2e host serves an empty document here, on the app's origin. */
const BLANK_PATH = "/blank";

const TEST_EVENT_NAMES = ["console", "pageerror", "websocket"];

function countGlobals(page) {
  return page.evaluate(() => Object.getOwnPropertyNames(window).length);
}

export function createPagePool(browser, { appOrigin, isPageReuseEnabled }) {
  const idlePages = [];
  let initialGlobalCount;

  async function createPage() {
    const context = await browser.newContext({ baseURL: appOrigin });
    const page = await context.newPage();
    await page.goto(BLANK_PATH);
    initialGlobalCount ??= await countGlobals(page);

    return page;
  }

  /** Unloads the app and undoes the test's changes. Resolves to false if a change cannot be undone. */
  async function resetPage(page) {
    for (const eventName of TEST_EVENT_NAMES) {
      page.removeAllListeners(eventName);
    }
    await page.goto(BLANK_PATH);
    await page.unrouteAll({ behavior: "ignoreErrors" });
    await page.context().clearPermissions();
    await page.evaluate(() => localStorage.clear());

    // `clock`, `routeWebSocket` and `addInitScript` define globals in every later document.
    return (await countGlobals(page)) === initialGlobalCount;
  }

  return {
    /** Resolves to a blank page on the app's origin, with empty storage. */
    async acquirePage(viewport) {
      const page = idlePages.pop() ?? (await createPage());
      await page.setViewportSize(viewport);

      return page;
    },

    async releasePage(page) {
      if (isPageReuseEnabled && !page.isClosed() && (await resetPage(page))) {
        idlePages.push(page);
      } else {
        await page.context().close();
      }
    },
  };
}
