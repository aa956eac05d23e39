import {
  createAccount,
  createApprovedMechanic,
  createOperator,
} from "../factories/accounts";
import {
  advanceJob,
  createMatchedBudgetJob,
  createPostedOpenJob,
  offerQuote,
  requestChange,
} from "../factories/jobs";
import { createTeam } from "../factories/teams";
import { captureScreen } from "../support/capture-screen";
import { expect, test } from "../support/fixtures";
import {
  fillField,
  findButton,
  findText,
  tapButton,
} from "../support/page-actions";
import {
  completeAircraftStep,
  completeProblemStep,
  findOption,
  postJob,
} from "../support/post-job-actions";

test("a manager runs the team", async ({ server, openApp }) => {
  const { manager } = await createTeam(server);
  const page = await openApp(manager, "/team");

  await tapButton(page, "Invite someone");
  await fillField(page, "Their email", "lee@example.com");
  await captureScreen(page, "teams/invite");

  await tapButton(page, "Send invitation");
  await expect(findText(page, "Crew · expires in 7 days")).toBeVisible();
  await captureScreen(page, "teams/team");

  await tapButton(page, "Revoke the invitation to lee@example.com");
  await captureScreen(page, "teams/revoke");
  await tapButton(page, "Keep invitation");

  await tapButton(page, /Kim Osei/);
  await captureScreen(page, "teams/member");

  await tapButton(page, "Remove from team");
  await captureScreen(page, "teams/remove-member");
  await tapButton(page, "Remove");
  await expect(findText(page, "Front Range Charter · 2 people")).toBeVisible();

  await tapButton(page, /^Front Range Charter/);
  await captureScreen(page, "teams/company");
});

test("an invitation reaches each kind of user", async ({ server, openApp }) => {
  const manager = await createOperator(server);
  const newUser = await createAccount(server);
  const mechanic = await createApprovedMechanic(server);
  const managerPage = await openApp(manager, "/profile");
  await tapButton(managerPage, /^Company/);
  await expect(findText(managerPage, "Just you")).toBeVisible();
  await captureScreen(managerPage, "teams/alone");

  for (const { email } of [newUser, mechanic]) {
    await manager.api.post("/account/invitations", { email, teamRole: "crew" });
  }
  const page = await openApp(newUser);
  await fillField(page, "Your name", "Lee Park");
  await captureScreen(page, "teams/join");

  await tapButton(page, "Join team");
  await expect(findButton(page, "Post Job")).toBeVisible();
  await expect(findText(managerPage, "2 people")).toBeVisible();

  const mechanicPage = await openApp(mechanic, "/profile/invitations");
  await expect(findText(mechanicPage, "You cannot join")).toBeVisible();
  await captureScreen(mechanicPage, "teams/cannot-join");
});

test("crew post, and wait for a manager", async ({ server, openApp }) => {
  const { manager, crew } = await createTeam(server);
  const mechanic = await createApprovedMechanic(server);
  const page = await openApp(crew, "/post-job");
  await completeAircraftStep(page);
  await completeProblemStep(page);
  await expect(findOption(page, /^Get quotes/)).toBeVisible();
  await captureScreen(page, "teams/crew-post");

  const job = await postJob(page, crew);
  const quote = await offerQuote(mechanic, job, {
    note: "Is it the 250 A or the 300 A unit?",
  });
  await expect(
    findText(page, /^Alex Reed was told about 1 quote at/),
  ).toBeVisible();
  await captureScreen(page, "teams/crew-quotes");

  await tapButton(page, "Change who is at the aircraft");
  await captureScreen(page, "teams/on-site-member");
  await findOption(page, /^Alex Reed/).click();
  await expect(findText(page, "At the aircraft: Alex Reed")).toBeVisible();

  await manager.api.post(`/quotes/${quote.id}/hire`);
  await expect(
    findText(page, "Alex Reed hired Dana Ortiz").first(),
  ).toBeVisible();
  await captureScreen(page, "teams/hired");

  await advanceJob({ job, operator: manager, mechanic }, "working");
  await requestChange(mechanic, job);
  await expect(findText(page, /was told about the change/)).toBeVisible();
  await captureScreen(page, "teams/crew-change");
});

test("a member's role changes, and they are removed", async ({
  server,
  openApp,
}) => {
  const { manager, crew } = await createTeam(server);
  await createPostedOpenJob(server, { operator: crew });
  const memberPath = `/account/members/${crew.id}`;
  const page = await openApp(crew);
  await expect(findText(page, "1 active")).toBeVisible();

  await manager.api.patch(memberPath, { teamRole: "billing" });
  await expect(findText(page, "Your role: Billing")).toBeVisible();
  await captureScreen(page, "teams/role-changed");

  await tapButton(page, "Continue");
  await expect(findText(page, "1 active")).toBeVisible();
  await expect(findButton(page, "Post Job")).toBeHidden();

  await manager.api.delete(memberPath);
  await expect(findText(page, "You are no longer on the team")).toBeVisible();
  await captureScreen(page, "teams/removed");

  await tapButton(page, "Continue");
  await expect(findText(page, "No jobs yet")).toBeVisible();
});

test("a team chats with its mechanic", async ({ server, openApp }) => {
  const { manager, crew } = await createTeam(server);
  const { job, mechanic } = await createMatchedBudgetJob(server, {
    operator: manager,
  });
  for (const [sender, text] of [
    [mechanic, "Which hangar?"],
    [crew, "Hangar 4. I am at the side door."],
    [manager, "Call me before you order any part."],
  ]) {
    await sender.api.post(`/jobs/${job.id}/messages`, {
      clientId: sender.id,
      text,
    });
  }

  const page = await openApp(manager, `/jobs/${job.id}/chat`);

  await expect(findText(page, "Kim Osei")).toBeVisible();
  await captureScreen(page, "chat/team");
});
