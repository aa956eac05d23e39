/** Each test opens every party's screen before the action, and reloads none. */
import {
  createApprovedMechanic,
  createDispatcher,
} from "../factories/accounts";
import { createHiredJobInStatus } from "../factories/hiring";
import { createMatchedBudgetJob, createPostedOpenJob } from "../factories/jobs";
import { createTeam } from "../factories/teams";
import { sendChatMessage } from "../support/chat-actions";
import { expect, test } from "../support/fixtures";
import {
  fillField,
  findSheet,
  findText,
  tapButton,
} from "../support/page-actions";
import {
  completeAircraftStep,
  completeProblemStep,
  tapPost,
} from "../support/post-job-actions";
import { openConnectedApp } from "../support/realtime";

test("a mechanic's cancellation moves the operator's screen to a replacement job", async ({
  server,
  openApp,
}) => {
  const { job, operator, mechanic } = await createMatchedBudgetJob(server);
  await createApprovedMechanic(server, { displayName: "Sam Becker" });
  const mechanicPage = await openApp(mechanic, `/jobs/${job.id}`);
  const operatorPage = await openConnectedApp(
    openApp,
    operator,
    `/jobs/${job.id}`,
  );
  await findText(operatorPage, "Dana Ortiz accepted the job").waitFor();

  await tapButton(mechanicPage, "More actions");
  await tapButton(mechanicPage, /^Cancel job/);
  await fillField(mechanicPage, "Reason", "Van broke down");
  await tapButton(findSheet(mechanicPage), "Cancel job");

  await expect(findText(mechanicPage, "You cancelled this job")).toBeVisible();
  await expect(
    findText(operatorPage, "Finding another mechanic"),
  ).toBeVisible();
  await expect(findText(operatorPage, /^1 alerted/)).toBeVisible();
  await expect(operatorPage).not.toHaveURL(`/jobs/${job.id}`);
});

test("a question before hiring and its answer appear on both screens", async ({
  server,
  openApp,
}) => {
  const question = "Is it the 250 A or the 300 A unit?";
  const answer = "The 300 A unit.";
  const mechanic = await createApprovedMechanic(server);
  const { job, operator } = await createPostedOpenJob(server);
  const mechanicPage = await openApp(mechanic, `/jobs/${job.id}`);
  const operatorPage = await openConnectedApp(
    openApp,
    operator,
    `/jobs/${job.id}`,
  );
  await findText(operatorPage, /^1 alerted/).waitFor();

  await tapButton(mechanicPage, "Ask a question");
  await sendChatMessage(mechanicPage, question);
  await tapButton(operatorPage, /^Dana Ortiz, 1 unread/);
  await sendChatMessage(operatorPage, answer);

  await expect(operatorPage.getByLabel(`Received: ${question}`)).toBeVisible();
  await expect(mechanicPage.getByLabel(`Received: ${answer}`)).toBeVisible();
});

test("a pause for parts and its return time appear on both screens", async ({
  server,
  openApp,
}) => {
  const { job, operator, mechanic } = await createHiredJobInStatus(
    server,
    "working",
  );
  const mechanicPage = await openApp(mechanic, `/jobs/${job.id}`);
  const operatorPage = await openConnectedApp(
    openApp,
    operator,
    `/jobs/${job.id}`,
  );
  await operatorPage.getByRole("progressbar", { name: "Working" }).waitFor();

  await tapButton(mechanicPage, "Pause for parts");
  await mechanicPage.getByRole("radio", { name: "11 AM" }).click();
  await tapButton(mechanicPage, "Pause work");

  await expect(findText(mechanicPage, "Waiting for parts")).toBeVisible();
  await expect(findText(mechanicPage, /^Back .*11(:00)? AM/)).toBeVisible();
  await expect(
    findText(operatorPage, "Waiting for parts. Dana Ortiz is back"),
  ).toBeVisible();
  await expect(findText(operatorPage, /^Tomorrow, 11 AM/)).toBeVisible();
});

test("a partial refund appears on the operator's and the mechanic's screens", async ({
  server,
  openApp,
}) => {
  const { job, operator, mechanic } = await createHiredJobInStatus(
    server,
    "paid",
  );
  const jobPath = `/jobs/${job.id}`;
  const operatorPage = await openConnectedApp(openApp, operator, jobPath);
  const mechanicPage = await openConnectedApp(openApp, mechanic, jobPath);
  const dispatcherPage = await openApp(await createDispatcher(server), jobPath);
  await findText(operatorPage, /^\$650\.00 charged/).waitFor();
  await findText(mechanicPage, "You earned $582.50").waitFor();

  await tapButton(dispatcherPage, "Refund");
  await fillField(dispatcherPage, "Amount", "130");
  await fillField(dispatcherPage, "Reason", "One hour was billed twice.");
  await tapButton(findSheet(dispatcherPage), "Refund $130.00");

  await expect(findText(operatorPage, "Partly refunded")).toBeVisible();
  await expect(findText(mechanicPage, "You earned $466.00")).toBeVisible();
});

test("a team member's job appears on a teammate's Home", async ({
  server,
  openApp,
}) => {
  const { manager, crew } = await createTeam(server);
  const crewPage = await openApp(crew, "/post-job");
  const managerPage = await openConnectedApp(openApp, manager);
  await findText(managerPage, "No jobs yet").waitFor();

  await completeAircraftStep(crewPage, "N123AB");
  await completeProblemStep(crewPage);
  await tapPost(crewPage);

  await expect(findText(crewPage, /Posted by you/)).toBeVisible();
  await expect(findText(managerPage, "1 active")).toBeVisible();
  await expect(findText(managerPage, "N123AB · KDEN")).toBeVisible();
});
