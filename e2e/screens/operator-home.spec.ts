import { createApprovedMechanic, createOperator } from "../factories/accounts";
import {
  advanceJob,
  createHiredJob,
  createMatchedBudgetJob,
  createPostedBudgetJob,
  createPostedOpenJob,
  offerQuote,
} from "../factories/jobs";
import { captureScreen } from "../support/capture-screen";
import { expect, test } from "../support/fixtures";
import {
  disconnectNetwork,
  failRequests,
  findButton,
  findSheet,
  findText,
  tapButton,
} from "../support/page-actions";

test("with jobs, and offline", async ({ server, openApp }) => {
  const operator = await createOperator(server);
  const mechanic = await createApprovedMechanic(server);
  const cirrus = {
    operator,
    tailNumber: "N88SR",
    aircraftType: "Cirrus SR22",
    problem: "Flat left main tire",
  };
  const { job: cancelledJob } = await createPostedBudgetJob(server, {
    ...cirrus,
    airportIcao: "K1V6",
  });
  await operator.api.post(`/jobs/${cancelledJob.id}/cancel`);
  await advanceJob(
    await createMatchedBudgetJob(server, {
      operator,
      mechanic,
      budgetCents: 124_000,
    }),
    "paid",
  );
  await advanceJob(
    await createHiredJob(server, { operator, mechanic }),
    "en_route",
  );
  await offerQuote(
    mechanic,
    (
      await createPostedOpenJob(server, {
        ...cirrus,
        airportIcao: "KAPA",
        urgency: "scheduled",
        dueAt: new Date(Date.now() + 86_400_000).toISOString(),
      })
    ).job,
  );

  const page = await openApp(operator);
  await expect(findText(page, "1 quote")).toBeVisible();
  await captureScreen(page, "operator-home/jobs");

  await disconnectNetwork(page);
  await expect(findText(page, "Offline")).toBeVisible();
  await captureScreen(page, "operator-home/offline");
});

test("empty, with the drawer and the sign-out sheet", async ({
  server,
  openApp,
}) => {
  const page = await openApp(await createOperator(server));
  await expect(findText(page, "No jobs yet")).toBeVisible();
  await captureScreen(page, "operator-home/empty");

  await tapButton(page, "Open menu");
  await expect(page.getByRole("menuitem", { name: "Jobs" })).toBeInViewport({
    ratio: 1,
  });
  await captureScreen(page, "operator-home/drawer");

  await page.getByRole("menuitem", { name: "Sign out" }).click();
  await expect(findSheet(page)).toBeVisible();
  await captureScreen(page, "operator-home/sign-out");
});

test("with a draft, and past jobs that failed to load", async ({
  server,
  openApp,
}) => {
  const { job, operator } = await createPostedBudgetJob(server);
  const page = await openApp(operator, `/post-job?repostJobId=${job.id}`, {
    beforeLoad: (newPage) => failRequests(newPage, "/jobs*past*"),
  });
  await tapButton(page, "Next");
  await findButton(page, "Discard draft").waitFor();

  await page.goto("/");
  await expect(findText(page, "Could not load past jobs")).toBeVisible();
  await captureScreen(page, "operator-home/draft-and-past-error");
});
