import { MINUTE_MS } from "../../src/utils/time";
import {
  createApprovedMechanic,
  createDispatcher,
} from "../factories/accounts";
import { createPostedBudgetJob } from "../factories/jobs";
import { captureScreen } from "../support/capture-screen";
import { expect, test } from "../support/fixtures";
import { findText, tapButton } from "../support/page-actions";

async function createCandidate(server, values) {
  const mechanic = await createApprovedMechanic(server, values);
  await mechanic.api.patch("/me", { phone: "9705550142" });
  return mechanic;
}

test("an unfilled job and its nearest mechanics", async ({
  server,
  openApp,
}) => {
  const dispatcher = await createDispatcher(server);
  const decliningMechanic = await createCandidate(server, {
    dispatcher,
    displayName: "Luis Herrera",
    baseAirport: "KEGE",
  });
  await createCandidate(server, {
    dispatcher,
    displayName: "Ana Morales",
    baseAirport: "KRIL",
    onDuty: false,
  });
  await createCandidate(server, {
    dispatcher,
    displayName: "Tom Weller",
    baseAirport: "KGJT",
  });

  await server.advanceTime(-298 * MINUTE_MS);
  const { job } = await createPostedBudgetJob(server, {
    tailNumber: "N5521R",
    aircraftType: "Cessna 182",
    airportIcao: "KASE",
    budgetCents: 60_000,
    contactPhone: "3035550142",
  });
  await decliningMechanic.api.post(`/jobs/${job.id}/decline`, {
    reason: "busy",
  });
  await server.advanceTime(298 * MINUTE_MS);

  const page = await openApp(dispatcher);
  await tapButton(page, /N5521R/);
  await expect(findText(page, "Tom Weller")).toBeVisible();
  await captureScreen(page, "dispatch-candidates/unfilled");

  await tapButton(page, "Alert again");
  await tapButton(page, "Invite Ana Morales");
  await expect(findText(page, /got no push or email/)).toBeVisible();
  await captureScreen(page, "dispatch-candidates/invited");
});
