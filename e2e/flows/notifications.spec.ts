import { createApprovedMechanic, createOperator } from "../factories/accounts";
import {
  advanceJob,
  createMatchedBudgetJob,
  createPostedBudgetJob,
} from "../factories/jobs";
import { expect, test } from "../support/fixtures";
import {
  findButton,
  findText,
  getDeviceState,
  setDeviceState,
  tapButton,
} from "../support/page-actions";
import { openConnectedApp } from "../support/realtime";

const PUSH_TOKEN = "test-push-token";
const ALERT_TITLE = "King Air B200 N412KA at KDEN";

async function listPushes(server) {
  return (await server.createApiClient().get(`/dev/pushes?token=${PUSH_TOKEN}`))
    .items;
}

function waitForUnreadCount(account, notificationCount) {
  return expect
    .poll(() => account.api.get("/me/unread-counts"))
    .toMatchObject({ notificationCount });
}

test("opens the job from its alert banner", async ({ server, openApp }) => {
  const page = await openConnectedApp(
    openApp,
    await createApprovedMechanic(server),
  );
  const { job } = await createPostedBudgetJob(server);

  await tapButton(page.getByRole("alert"), /N412KA/);

  await expect(page).toHaveURL(`/jobs/${job.id}`);
});

test("shows no banner about the job that is on screen", async ({
  server,
  openApp,
}) => {
  const matched = await createMatchedBudgetJob(server);
  const page = await openConnectedApp(
    openApp,
    matched.operator,
    `/jobs/${matched.job.id}`,
  );
  await waitForUnreadCount(matched.operator, 0);

  await advanceJob(matched, "en_route");
  await waitForUnreadCount(matched.operator, 0);

  expect(await page.getByRole("alert").count()).toBe(0);
});

test("registers the phone for pushes once the permission is granted", async ({
  server,
  openApp,
}) => {
  const page = await openApp(
    await createApprovedMechanic(server),
    "/notifications",
    {
      device: {
        pushToken: PUSH_TOKEN,
        undeterminedPermissions: ["notifications"],
      },
    },
  );
  const registration = page.waitForResponse((response) =>
    response.request().postData()?.includes(PUSH_TOKEN),
  );

  await tapButton(page, "Turn on");
  await registration;
  await createPostedBudgetJob(server);

  expect(await listPushes(server)).toMatchObject([{ title: ALERT_TITLE }]);
});

test("opens the job when a tap on its push launches the app", async ({
  server,
  openApp,
}) => {
  const mechanic = await createApprovedMechanic(server);
  await mechanic.api.put("/me/push-token", { token: PUSH_TOKEN });
  const { job } = await createPostedBudgetJob(server);
  const [push] = await listPushes(server);

  const page = await openApp(mechanic, "/", {
    device: { tappedPush: push.data },
  });

  await expect(findButton(page, "Accept at $800")).toBeVisible();
  await expect(page).toHaveURL(`/jobs/${job.id}`);
});

test("opens the inbox for a push whose data it cannot read", async ({
  server,
  openApp,
}) => {
  const page = await openApp(await createOperator(server));
  await expect(findText(page, "No jobs yet")).toBeVisible();

  await setDeviceState(page, { tappedPush: { type: "unknown_type" } });

  await expect(findText(page, "No notifications yet")).toBeVisible();
});

test("warns an operator with an active job that notifications are denied", async ({
  server,
  openApp,
}) => {
  const { operator } = await createPostedBudgetJob(server);
  const page = await openApp(operator, "/", {
    device: { deniedPermissions: ["notifications"] },
  });

  await expect(page.getByText("You will miss alerts")).toBeVisible();
  await tapButton(page, "Open Settings");

  expect((await getDeviceState(page)).openedUrls).toEqual(["app-settings:"]);
});

test("opens an inbox row's job and marks the row read", async ({
  server,
  openApp,
}) => {
  const { job, operator } = await createMatchedBudgetJob(server);
  const page = await openApp(operator, "/notifications");

  await tapButton(page, /^Unread, Matched/);

  await expect(page).toHaveURL(`/jobs/${job.id}`);
  await tapButton(page, "Back");
  await expect(findButton(page, /^Matched/)).toBeVisible();
});

test("opens Home from the verification result in the inbox", async ({
  server,
  openApp,
}) => {
  const page = await openApp(
    await createApprovedMechanic(server),
    "/notifications",
  );

  await tapButton(page, /^Unread/);

  await expect(page).toHaveURL("/");
});

test("marks every notification read", async ({ server, openApp }) => {
  const { operator } = await advanceJob(
    await createMatchedBudgetJob(server),
    "working",
  );
  const page = await openApp(operator, "/notifications");
  await expect(findButton(page, /^Unread/)).toHaveCount(3);

  await tapButton(page, "Mark all read");

  await expect(findText(page, "All caught up")).toBeVisible();
  await expect(findButton(page, /^Unread/)).toHaveCount(0);
});
