import {
  createApprovedMechanic,
  createDispatcher,
} from "../factories/accounts";
import { createQuotedJob } from "../factories/hiring";
import {
  advanceJob,
  createMatchedBudgetJob,
  createPostedBudgetJob,
} from "../factories/jobs";
import { decideOnMechanic } from "../factories/mechanic-history";
import { sendMessages } from "../factories/messages";
import { captureScreen } from "../support/capture-screen";
import { sendChatMessage } from "../support/chat-actions";
import { expect, test } from "../support/fixtures";
import { fillField, findText, tapButton } from "../support/page-actions";

const QUESTION = "Is it the 250 A or the 300 A unit? I carry both.";

test("a question, its answer and the match", async ({ server, openApp }) => {
  const asker = await createApprovedMechanic(server, {
    displayName: "Sam Becker",
  });
  const { job, operator, quote } = await createQuotedJob(server);

  const mechanicPage = await openApp(asker, `/jobs/${job.id}`);
  await expect(findText(mechanicPage, "Ask a question")).toBeVisible();
  await captureScreen(mechanicPage, "questions/job-alert");
  await tapButton(mechanicPage, "Ask a question");
  await expect(findText(mechanicPage, "No messages yet")).toBeVisible();
  await captureScreen(mechanicPage, "questions/first-question");
  await sendChatMessage(mechanicPage, QUESTION);

  const operatorPage = await openApp(operator, `/jobs/${job.id}`);
  await expect(findText(operatorPage, "Questions")).toBeVisible();
  await captureScreen(operatorPage, "questions/job");

  await tapButton(operatorPage, /^Sam Becker, 1 unread/);
  await sendChatMessage(operatorPage, "The 300 A unit.");
  await expect(findText(mechanicPage, "The 300 A unit.")).toBeVisible();
  await captureScreen(operatorPage, "questions/reply");

  await tapButton(operatorPage, "View profile");
  await expect(findText(operatorPage, "No reviews yet")).toBeVisible();
  await captureScreen(operatorPage, "questions/profile");

  await operator.api.post(`/quotes/${quote.id}/hire`);
  await expect(
    findText(mechanicPage, /so the chat is read-only/),
  ).toBeVisible();
  await captureScreen(mechanicPage, "questions/job-taken");
});

test("Ask dispatch and its replies", async ({ server, openApp }) => {
  const dispatcher = await createDispatcher(server);
  const { job, operator } = await createPostedBudgetJob(server);

  const operatorPage = await openApp(operator, `/jobs/${job.id}`);
  await tapButton(operatorPage, /Ask dispatch/);
  await fillField(operatorPage, "What do you need?", "We must leave by 6 PM.");
  await captureScreen(operatorPage, "reports/ask-dispatch");
  await tapButton(operatorPage, "Send to dispatch");
  await expect(findText(operatorPage, "Your report")).toBeVisible();

  const dispatcherPage = await openApp(dispatcher, `/jobs/${job.id}`);
  await tapButton(dispatcherPage, "Reply");
  await fillField(dispatcherPage, "Message", "Calling two shops. Which FBO?");
  await tapButton(dispatcherPage, "Send");

  await tapButton(operatorPage, "Reply to dispatch");
  await fillField(operatorPage, "Message", "Signature, on the east ramp.");
  await tapButton(operatorPage, "Send");
  await expect(findText(dispatcherPage, /on the east ramp/)).toBeVisible();
  await captureScreen(operatorPage, "reports/reporter-thread");
  await captureScreen(dispatcherPage, "reports/dispatcher-thread");
});

test("a chat whose mechanic is suspended", async ({ server, openApp }) => {
  const { job, operator, mechanic } = await advanceJob(
    await createMatchedBudgetJob(server),
    "working",
  );
  await sendMessages(server, mechanic, job, ["The cowling is off."]);
  await decideOnMechanic(server, mechanic, "suspend", "Certificate revoked.");

  const page = await openApp(operator, `/jobs/${job.id}/chat`);

  await expect(findText(page, /cannot read this chat/)).toBeVisible();
  await captureScreen(page, "chat/mechanic-unavailable");
});
