import { MINUTE_MS } from "../../src/utils/time";
import { createApprovedMechanic } from "../factories/accounts";
import {
  advanceJob,
  createMatchedBudgetJob,
  WORK_SUMMARY,
} from "../factories/jobs";
import {
  createNumberedTexts,
  markChatRead,
  sendMessages,
} from "../factories/messages";
import { uploadPhoto } from "../factories/photos";
import { captureScreen } from "../support/capture-screen";
import {
  attachChatPhoto,
  sendChatMessage,
  waitForSavedCache,
} from "../support/chat-actions";
import { expect, test } from "../support/fixtures";
import { markJobDone } from "../support/mechanic-actions";
import {
  disconnectNetwork,
  failRequests,
  fillField,
  findButton,
  findText,
  reconnectNetwork,
  tapButton,
} from "../support/page-actions";

test("inbox and conversation", async ({ server, openApp }) => {
  const { job, operator, mechanic } = await advanceJob(
    await createMatchedBudgetJob(server),
    "working",
  );
  const other = await createMatchedBudgetJob(server, {
    operator,
    mechanic: await createApprovedMechanic(server, {
      displayName: "Łukasz Nguyễn-Featherstonehaugh",
    }),
    tailNumber: "N88SR",
    airportIcao: "KAPA",
  });
  await sendMessages(server, operator, other.job, [
    "The key is with the line crew.",
  ]);
  await sendMessages(server, mechanic, job, [
    "At the FBO desk now. Which hangar?",
  ]);
  await sendMessages(server, operator, job, [
    "Hangar 3. The line crew will walk you out.",
  ]);
  await sendMessages(server, mechanic, job, [
    {
      text: "Brushes are worn past the limit. I have a set in the van.",
      photoKey: await uploadPhoto(mechanic),
    },
  ]);
  await server.waitForIdleQueue();

  const page = await openApp(operator, "/messages");
  await expect(findText(page, "Dana Ortiz")).toBeVisible();
  await captureScreen(page, "chat/inbox");

  await tapButton(page, /^Dana Ortiz/);
  await expect(page.locator("img").filter({ visible: true })).toHaveCount(1);
  await captureScreen(page, "chat/conversation");

  await disconnectNetwork(page);
  await sendChatMessage(page, "Good. Can we make a 3 PM departure?");
  await expect(
    findText(page, "Sends when you are back online"),
  ).toBeInViewport();
  await captureScreen(page, "chat/offline");
});

test("empty, with a photo, and refused", async ({ server, openApp }) => {
  const { job, operator, mechanic } = await createMatchedBudgetJob(server);
  const page = await openApp(mechanic, "/messages");
  await expect(findText(page, "No messages yet")).toBeVisible();
  await captureScreen(page, "chat/inbox-empty");

  await page.goto(`/jobs/${job.id}/chat`);
  await expect(findText(page, "No messages yet")).toBeVisible();
  await captureScreen(page, "chat/empty");

  await disconnectNetwork(page);
  await sendChatMessage(page, "Leaving in ten minutes.");
  await attachChatPhoto(page);
  await captureScreen(page, "chat/photo-attached");

  await tapButton(page, "Send");
  await expect(findText(page, "Delete").last()).toBeInViewport();
  await captureScreen(page, "chat/photo-queued");

  await fillField(page, "Message", "The brush set is part number 23048.");
  await operator.api.post(`/jobs/${job.id}/cancel`);
  await server.waitForIdleQueue();
  await reconnectNetwork(page);
  await expect(findText(page, /^Not sent/)).toHaveCount(2);
  await expect(findText(page, /read-only/)).toBeVisible();
  await captureScreen(page, "chat/refused");

  await tapButton(page, "View draft");
  await captureScreen(page, "chat/read-only-draft");
});

test("after the other party's deletion", async ({ server, openApp }) => {
  const { job, operator, mechanic } = await advanceJob(
    await createMatchedBudgetJob(server),
    "paid",
  );
  await sendMessages(server, operator, job, ["Thanks for the quick work."]);
  await operator.api.delete("/me");

  const page = await openApp(mechanic, `/jobs/${job.id}/chat`);
  await expect(
    findText(page, "This job has no messages to show."),
  ).toBeVisible();
  await expect(findText(page, /read-only/)).toBeVisible();
  await captureScreen(page, "chat/deleted-party");
});

test("unread messages", async ({ server, openApp }) => {
  const { job, operator, mechanic } = await createMatchedBudgetJob(server);
  await sendMessages(server, operator, job, ["Hangar 3."]);
  await markChatRead(mechanic, job);
  await sendMessages(server, mechanic, job, createNumberedTexts(14));
  await server.waitForIdleQueue();

  const page = await openApp(operator, `/jobs/${job.id}`);
  await findButton(page, "Chat, 14 unread").scrollIntoViewIfNeeded();
  await captureScreen(page, "chat/unread-button");

  await tapButton(page, "Chat, 14 unread");
  await expect(findButton(page, /new messages?$/)).toBeVisible();
  await captureScreen(page, "chat/unread");
});

test("a delayed message and a failing photo", async ({ server, openApp }) => {
  const { job, operator, mechanic } = await createMatchedBudgetJob(server);
  const writtenAt = new Date().toISOString();
  await server.advanceTime(38 * MINUTE_MS);
  await sendMessages(server, mechanic, job, [
    { text: "No signal in the hangar.", writtenAt },
  ]);
  await markChatRead(operator, job);
  const page = await openApp(mechanic, `/jobs/${job.id}/chat`);
  await failRequests(page, "/photos");

  await attachChatPhoto(page);
  await tapButton(page, "Send");
  await sendChatMessage(page, "The brushes are worn.");

  await expect(findText(page, /· Sent$/)).toBeVisible();
  await captureScreen(page, "chat/photo-failing");
});

test("waiting and refused work", async ({ server, openApp }) => {
  const { job, operator, mechanic } = await createMatchedBudgetJob(server);
  const page = await openApp(mechanic, `/jobs/${job.id}`);
  await waitForSavedCache(page, "certNumber");
  await waitForSavedCache(page, "earlierCursor");
  await disconnectNetwork(page);
  await tapButton(page, "On the way");
  await tapButton(page, "Working");
  await fillField(page, "Work Summary", WORK_SUMMARY);
  await markJobDone(page);
  await captureScreen(page, "chat/status-waiting");

  await tapButton(page, "Chat");
  await sendChatMessage(page, "All done. The cowling is back on.");
  await page.goto("/messages");
  await expect(findText(page, "Waiting to send")).toBeVisible();
  await captureScreen(page, "chat/inbox-waiting");

  await operator.api.post(`/jobs/${job.id}/cancel`);
  await server.waitForIdleQueue();
  await page.goto("/");
  await reconnectNetwork(page);
  await expect(
    findText(page, "Not sent: On the way, Working, Done"),
  ).toBeVisible();
  await captureScreen(page, "chat/home-refused");
});
