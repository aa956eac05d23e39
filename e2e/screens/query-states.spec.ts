import {
  createApprovedMechanic,
  createDispatcher,
} from "../factories/accounts";
import {
  advanceJob,
  createHiredJob,
  createPostedOpenJob,
} from "../factories/jobs";
import { captureScreen } from "../support/capture-screen";
import { expect, test } from "../support/fixtures";
import {
  disconnectNetwork,
  failRequests,
  findText,
  setDeviceState,
  suspendRequests,
} from "../support/page-actions";

/** Every screen that waits for data, as `[role, name, path]`. `createScenario` supplies the path's parameters. */
const SCREENS = [
  ["operator", "home", "/"],
  ["operator", "job-detail", "/jobs/:jobId"],
  ["operator", "repost", "/post-job?repostJobId=:jobId"],
  ["operator", "change-requests", "/jobs/:jobId/change-requests"],
  ["operator", "payment", "/jobs/:jobId/payment"],
  ["operator", "review", "/jobs/:jobId/review"],
  ["operator", "job-summary", "/jobs/:jobId/summary"],
  ["operator", "chat", "/jobs/:jobId/chat"],
  ["operator", "messages", "/messages"],
  ["operator", "notifications", "/notifications"],
  ["operator", "mechanic-profile", "/mechanics/:mechanicId"],
  ["operator", "aircraft-list", "/aircraft"],
  ["operator", "aircraft-detail", "/aircraft/:aircraftId"],
  ["operator", "edit-job", "/jobs/:postedJobId/edit"],
  ["operator", "card-on-file", "/account/card"],
  ["operator", "billing", "/billing"],
  ["operator", "team", "/team"],
  ["operator", "blocked", "/profile/blocked"],
  ["operator", "delete-account", "/profile/delete"],
  ["mechanic", "home", "/"],
  ["mechanic", "onboarding", "/onboarding"],
  ["mechanic", "job", "/jobs/:jobId"],
  ["mechanic", "quote-form", "/jobs/:postedJobId/quote"],
  ["mechanic", "new-change-request", "/jobs/:jobId/change-requests/new"],
  ["mechanic", "my-jobs", "/my-jobs"],
  ["mechanic", "earnings", "/earnings"],
  ["mechanic", "levels", "/levels"],
  ["mechanic", "qualifications", "/profile/qualifications"],
  ["mechanic", "edit-profile", "/profile/edit"],
  ["dispatcher", "queue", "/queue"],
  ["dispatcher", "application-review", "/applications/:mechanicId"],
  ["dispatcher", "board", "/"],
  ["dispatcher", "job", "/jobs/:jobId"],
  ["dispatcher", "mechanics", "/mechanics"],
  ["dispatcher", "operators", "/operators"],
  ["dispatcher", "audit-log", "/audit-log"],
];

async function createScenario(server) {
  const dispatcher = await createDispatcher(server);
  const mechanic = await createApprovedMechanic(server, { dispatcher });
  const { job, operator } = await advanceJob(
    await createHiredJob(server, { mechanic }),
    "done",
  );
  const { job: postedJob } = await createPostedOpenJob(server, { operator });
  const {
    items: [aircraft],
  } = await operator.api.get("/aircraft");

  return {
    accounts: { operator, mechanic, dispatcher },
    parameters: {
      jobId: job.id,
      postedJobId: postedJob.id,
      mechanicId: mechanic.id,
      aircraftId: aircraft.id,
    },
  };
}

for (const [role, name, pathPattern] of SCREENS) {
  test(`${role} ${name} while loading, offline and failing`, async ({
    server,
    openApp,
  }) => {
    const { accounts, parameters } = await createScenario(server);
    const path = pathPattern.replace(
      /:(\w+)/,
      (_match, parameterName) => parameters[parameterName],
    );

    const page = await openApp(accounts[role], path, {
      beforeLoad: (newPage) => suspendRequests(newPage, "/**"),
    });
    const skeleton = page.getByRole("progressbar", {
      name: "Loading",
      exact: true,
    });
    await expect(skeleton).toBeVisible();
    await captureScreen(page, `loading/${role}-${name}`);

    await disconnectNetwork(page);
    await page.goto(path);
    await expect(findText(page, "No connection")).toBeVisible();
    await captureScreen(page, `no-connection/${role}-${name}`);

    await failRequests(page, "/**");
    await setDeviceState(page, { isOnline: true });
    await expect(findText(page, "Could not load")).toBeVisible();
    await captureScreen(page, `load-error/${role}-${name}`);
  });
}
