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
  findSheet,
  findText,
  suspendRequests,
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
    (await createPostedOpenJob(server, { ...cirrus, airportIcao: "KAPA" })).job,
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

test("loading", async ({ server, openApp }) => {
  const page = await openApp(await createOperator(server), "/", {
    beforeLoad: (newPage) => suspendRequests(newPage, "/jobs*"),
  });
  await expect(
    page.getByRole("progressbar", { name: "Loading" }),
  ).toBeVisible();
  await captureScreen(page, "operator-home/loading");
});

test("error", async ({ server, openApp }) => {
  const page = await openApp(await createOperator(server), "/", {
    beforeLoad: (newPage) => failRequests(newPage, "/jobs*"),
  });
  await expect(findText(page, "Could not load")).toBeVisible();
  await captureScreen(page, "operator-home/error");
});
