import { resolve } from "node:path";
import { test as baseTest, expect } from "@playwright/test";
import { startHostProcess } from "./host-process";
import { createPagePool } from "./page-pool";
import { createServerHandle } from "./server-handle";

/** The address that dev/browser/.env builds into the app. */
export const API_ORIGIN = "http://localhost:4000";

/** Chromium logs every 4xx response and aborted request, which tests cause on purpose. */
const NETWORK_LOG_PATTERN =
  /^(Failed to load resource|WebSocket connection to)/;

function createStorageEntries(account, device) {
  const entries = { fakeDevice: JSON.stringify({ state: device, version: 0 }) };

  if (account) {
    const { accountId, teamRole } = account.user;
    const session = {
      user: account.user,
      localDataOwnerId: account.id,
      localDataMembership: accountId ? { accountId, teamRole } : null,
    };
    entries["rampside.session"] = JSON.stringify({
      state: session,
      version: 2,
    });
    entries["fakeDevice.token"] = account.token;
  }

  return entries;
}

export const test = baseTest.extend({
  hostPorts: [
    async ({}, provide) => {
      const { message: ports, stop } = await startHostProcess("main.ts", [
        resolve("dev/browser/dist"),
        process.env.TEMPLATE_DATABASE_URL,
      ]);
      await provide(ports);
      await stop();
    },
    { scope: "worker" },
  ],

  // Each worker's browser reaches its own server at API_ORIGIN, and resolves no name but localhost.
  launchOptions: [
    async ({ launchOptions, hostPorts }, provide) => {
      const rules = `MAP ${new URL(API_ORIGIN).host} 127.0.0.1:${hostPorts.apiPort}, MAP localhost 127.0.0.1, MAP * ~NOTFOUND`;
      await provide({
        ...launchOptions,
        args: [
          `--host-resolver-rules=${rules}`,
          "--disable-gpu",
          "--font-render-hinting=none",
        ],
      });
    },
    { scope: "worker" },
  ],

  isPageReuseEnabled: [true, { scope: "worker", option: true }],

  pagePool: [
    ({ browser, hostPorts, isPageReuseEnabled }, provide) =>
      provide(
        createPagePool(browser, {
          appOrigin: `http://localhost:${hostPorts.appPort}`,
          isPageReuseEnabled,
        }),
      ),
    { scope: "worker" },
  ],

  /** The real server, with an empty database. */
  server: async ({ hostPorts }, provide) => {
    const server = createServerHandle(hostPorts);
    await server.resetServer();
    await provide(server);
  },

  /**
   * Opens the app on a simulated phone with no saved data, signed in as `account` or signed out with null.
   * `device` sets the initial state of dev/browser/fake-device.ts. A console error fails the test.
   */
  openApp: async ({ pagePool, viewport, server: _server }, provide) => {
    const pages = [];
    const errors = [];

    await provide(
      async (account, path = "/", { device = {}, beforeLoad } = {}) => {
        const page = await pagePool.acquirePage(viewport);
        pages.push(page);

        await page.evaluate(
          (entries) => void Object.assign(localStorage, entries),
          createStorageEntries(account, device),
        );
        page.on("pageerror", (error) => errors.push(error.stack));
        page.on("console", (message) => {
          if (
            message.type() === "error" &&
            !NETWORK_LOG_PATTERN.test(message.text())
          ) {
            errors.push(message.text());
          }
        });

        await beforeLoad?.(page);
        await page.goto(path);
        return page;
      },
    );

    await Promise.all(pages.map(pagePool.releasePage));
    expect(errors, "console errors").toEqual([]);
  },
});

export { expect };
