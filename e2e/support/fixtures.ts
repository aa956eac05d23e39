import { fork } from "node:child_process";
import { once } from "node:events";
import { resolve } from "node:path";
import { test as baseTest, expect } from "@playwright/test";
import { createServerHandle } from "./server-handle";

/** The address that dev/browser/.env builds into the app. */
export const API_ORIGIN = "http://localhost:4000";

/** Chromium logs every 4xx response and aborted request, which tests cause on purpose. */
const NETWORK_LOG_PATTERN =
  /^(Failed to load resource|WebSocket connection to)/;

function createStorageState(appOrigin, account, device) {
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

  const localStorage = Object.entries(entries).map(([name, value]) => ({
    name,
    value,
  }));
  return { cookies: [], origins: [{ origin: appOrigin, localStorage }] };
}

export const test = baseTest.extend({
  hostPorts: [
    async ({}, provide) => {
      const hostProcess = fork(
        "test/e2e-host/main.ts",
        [resolve("dev/browser/dist")],
        { cwd: resolve("server"), execArgv: ["--import", "tsx"] },
      );
      const hostExit = once(hostProcess, "exit");

      const [ports] = await Promise.race([
        once(hostProcess, "message"),
        hostExit,
      ]);
      expect(
        hostProcess.exitCode,
        "exit code of the server process",
      ).toBeNull();
      await provide(ports);

      hostProcess.disconnect();
      await hostExit;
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

  /** The real server, with an empty database. */
  server: async ({ hostPorts }, provide) => {
    const server = createServerHandle(hostPorts);
    await server.resetServer();
    await provide(server);
  },

  /**
   * Opens the app on a new simulated phone, signed in as `account` or signed out with null.
   * `device` sets the initial state of dev/browser/fake-device.ts. A console error fails the test.
   */
  openApp: async ({ browser, hostPorts, server: _server }, provide) => {
    const appOrigin = `http://localhost:${hostPorts.appPort}`;
    const contexts = [];
    const errors = [];

    await provide(
      async (account, path = "/", { device = {}, beforeLoad } = {}) => {
        const context = await browser.newContext({
          baseURL: appOrigin,
          storageState: createStorageState(appOrigin, account, device),
        });
        contexts.push(context);

        const page = await context.newPage();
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

    await Promise.all(contexts.map((context) => context.close()));
    expect(errors, "console errors").toEqual([]);
  },
});

export { expect };
