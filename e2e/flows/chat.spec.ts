import { createMatchedBudgetJob } from "../factories/jobs";
import {
  createNumberedTexts,
  listStoredMessages,
  markChatRead,
  sendMessages,
} from "../factories/messages";
import { attachChatPhoto, sendChatMessage } from "../support/chat-actions";
import { expect, test } from "../support/fixtures";
import {
  disconnectNetwork,
  fillField,
  findButton,
  findField,
  findSheet,
  findText,
  reconnectNetwork,
  tapButton,
} from "../support/page-actions";

test("a photo with a caption reaches the other party live", async ({
  server,
  openApp,
}) => {
  const { job, operator, mechanic } = await createMatchedBudgetJob(server);
  const operatorPage = await openApp(operator, `/jobs/${job.id}/chat`);
  const mechanicPage = await openApp(mechanic, `/jobs/${job.id}/chat`);

  await attachChatPhoto(mechanicPage);
  await sendChatMessage(mechanicPage, "<b>Worn</b> brushes, Nguyễn");

  await expect(
    findText(operatorPage, "<b>Worn</b> brushes, Nguyễn"),
  ).toBeVisible();
  await expect(findButton(operatorPage, "View photo")).toBeVisible();
  await expect(findText(mechanicPage, /M[SD]T · Read/)).toBeVisible();
});

test("scrolling up loads earlier messages", async ({ server, openApp }) => {
  const { job, operator, mechanic } = await createMatchedBudgetJob(server);
  await sendMessages(server, mechanic, job, createNumberedTexts(120));
  await markChatRead(operator, job);
  const page = await openApp(operator, `/jobs/${job.id}/chat`);
  await expect(findText(page, "Update 120")).toBeInViewport();

  await findText(page, "Update 120").hover();

  await expect(async () => {
    await page.mouse.wheel(0, -2_000);
    await expect(findText(page, "Update 1")).toBeInViewport({ timeout: 300 });
  }).toPass({ intervals: [0], timeout: 60_000 });
});

test("messages that were missed offline appear after reconnecting", async ({
  server,
  openApp,
}) => {
  const { job, operator, mechanic } = await createMatchedBudgetJob(server);
  await sendMessages(server, mechanic, job, ["Leaving now"]);
  const page = await openApp(operator, `/jobs/${job.id}/chat`);
  await expect(findText(page, "Leaving now")).toBeVisible();
  await disconnectNetwork(page);
  await sendMessages(server, mechanic, job, createNumberedTexts(60));

  await reconnectNetwork(page);

  await expect(findText(page, "Update 60")).toBeInViewport();
});

test("reading a chat clears its unread count in Messages", async ({
  server,
  openApp,
}) => {
  const { job, operator, mechanic } = await createMatchedBudgetJob(server);
  const page = await openApp(operator, "/messages");
  await findText(page, "No messages yet").waitFor();
  await sendMessages(server, mechanic, job, ["At the FBO", "Which hangar?"]);

  await tapButton(page, /^Dana Ortiz, 2 unread/);
  await findText(page, "At the FBO").waitFor();
  await tapButton(page, "Back");

  await expect(findText(page, "All caught up")).toBeVisible();
  await expect(findButton(page, /^Dana Ortiz\. N412KA/)).toBeVisible();
});

test("an unfinished message survives a restart", async ({
  server,
  openApp,
}) => {
  const { job, mechanic } = await createMatchedBudgetJob(server);
  const page = await openApp(mechanic, `/jobs/${job.id}/chat`);
  await fillField(page, "Message", "The part number is");

  await page.reload();

  await expect(findField(page, "Message")).toHaveValue("The part number is");
});

test("a refused message is explained and kept until it is deleted", async ({
  server,
  openApp,
}) => {
  const { job, operator, mechanic } = await createMatchedBudgetJob(server);
  const page = await openApp(mechanic, `/jobs/${job.id}/chat`);
  await expect(findText(page, "No messages yet")).toBeVisible();
  await disconnectNetwork(page);
  await sendChatMessage(page, "Leaving now");
  await operator.api.post(`/jobs/${job.id}/cancel`);

  await reconnectNetwork(page);
  await expect(
    findText(page, "Not sent. This chat is closed to new messages"),
  ).toBeVisible();
  await expect(findText(page, "Leaving now")).toBeVisible();
  await tapButton(page, "Delete");
  await tapButton(findSheet(page), "Delete");

  await expect(findText(page, "Leaving now")).toBeHidden();
  expect(await listStoredMessages(operator, job)).toEqual([]);
});
