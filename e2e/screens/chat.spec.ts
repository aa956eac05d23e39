import { createApprovedMechanic } from "../factories/accounts";
import { advanceJob, createMatchedBudgetJob } from "../factories/jobs";
import { sendMessages } from "../factories/messages";
import { uploadPhoto } from "../factories/photos";
import { captureScreen } from "../support/capture-screen";
import { attachChatPhoto, sendChatMessage } from "../support/chat-actions";
import { expect, test } from "../support/fixtures";
import {
  disconnectNetwork,
  fillField,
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
  await expect(findText(page, "Delete")).toBeInViewport();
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
