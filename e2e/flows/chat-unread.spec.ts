import { createMatchedBudgetJob } from "../factories/jobs";
import {
  createNumberedTexts,
  markChatRead,
  sendMessages,
} from "../factories/messages";
import { waitForSavedCache } from "../support/chat-actions";
import { expect, test } from "../support/fixtures";
import {
  disconnectNetwork,
  findButton,
  findText,
  reconnectNetwork,
  tapButton,
} from "../support/page-actions";
import { openConnectedApp } from "../support/realtime";

async function getUnreadCount(account) {
  return (await account.api.get("/me/unread-counts")).messageCount;
}

/** The mechanic has received the message on Active Job, and has then lost the signal. */
async function receiveGateCodeAndDisconnect(server, openApp) {
  const { job, operator, mechanic } = await createMatchedBudgetJob(server);
  const page = await openConnectedApp(openApp, mechanic, `/jobs/${job.id}`);
  await sendMessages(server, operator, job, ["Gate code 4417"]);
  await findButton(page, "Chat, 1 unread").waitFor();
  await waitForSavedCache(page, "earlierCursor");
  await waitForSavedCache(page, "Gate code 4417");
  await disconnectNetwork(page);

  return { page, mechanic };
}

test("a chat that was never opened is readable offline", async ({
  server,
  openApp,
}) => {
  const { page } = await receiveGateCodeAndDisconnect(server, openApp);
  await page.reload();

  await tapButton(page, /^Chat/);

  await expect(page.getByLabel("Received: Gate code 4417")).toBeVisible();
});

test("a chat that was read offline and closed is read after reconnecting", async ({
  server,
  openApp,
}) => {
  const { page, mechanic } = await receiveGateCodeAndDisconnect(
    server,
    openApp,
  );
  await tapButton(page, "Chat, 1 unread");
  await page.getByLabel("Received: Gate code 4417").waitFor();
  await tapButton(page, "Back");
  await findButton(page, "Chat").waitFor();

  await reconnectNetwork(page);

  await expect.poll(() => getUnreadCount(mechanic)).toBe(0);
});

test("a long unread chat opens at its first unread message", async ({
  server,
  openApp,
}) => {
  const { job, operator, mechanic } = await createMatchedBudgetJob(server);
  await sendMessages(server, mechanic, job, Array(15).fill("Already read"));
  await markChatRead(operator, job);
  await sendMessages(server, mechanic, job, createNumberedTexts(25));

  const page = await openApp(operator, `/jobs/${job.id}/chat`);

  await expect(findButton(page, /^\d+ new messages$/)).toBeVisible();
  await expect(findText(page, "Update 1")).toBeInViewport();
});

test("a message that arrives while scrolled up stays unread until it is shown", async ({
  server,
  openApp,
}) => {
  const { job, operator, mechanic } = await createMatchedBudgetJob(server);
  await sendMessages(server, mechanic, job, createNumberedTexts(30));
  await markChatRead(operator, job);
  const page = await openConnectedApp(
    openApp,
    operator,
    `/jobs/${job.id}/chat`,
  );
  await findText(page, "Update 30").hover();
  await expect(async () => {
    await page.mouse.wheel(0, -3_000);
    await expect(findText(page, "Update 1")).toBeInViewport({ timeout: 300 });
  }).toPass();

  await sendMessages(server, mechanic, job, ["At the gate"]);

  await findButton(page, "1 new message").waitFor();
  expect(await getUnreadCount(operator)).toBe(1);
  await tapButton(page, "1 new message");
  await expect.poll(() => getUnreadCount(operator)).toBe(0);
});
