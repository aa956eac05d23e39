import { createMatchedBudgetJob } from "../factories/jobs";
import { listStoredMessages } from "../factories/messages";
import {
  attachChatPhoto,
  listDisplayedTexts,
  sendChatMessage,
  waitForEmptyOutbox,
  waitForSavedCache,
} from "../support/chat-actions";
import { expect, test } from "../support/fixtures";
import {
  disconnectNetwork,
  findButton,
  findText,
  reconnectNetwork,
} from "../support/page-actions";

/** Engine.IO's "message" type followed by Socket.IO's "ACK" type. */
const ACKNOWLEDGEMENT_FRAME_PREFIX = "43";

async function openChatOnBothPhones(server, openApp, mechanicOptions) {
  const { job, operator, mechanic } = await createMatchedBudgetJob(server);
  const operatorPage = await openApp(operator, `/jobs/${job.id}/chat`);
  const mechanicPage = await openApp(
    mechanic,
    `/jobs/${job.id}/chat`,
    mechanicOptions,
  );
  await expect(findText(operatorPage, "No messages yet")).toBeVisible();
  await expect(findText(mechanicPage, "No messages yet")).toBeVisible();

  return { job, operator, operatorPage, mechanicPage };
}

/** Waits until both phones have sent everything and show the server's messages in its order. Returns their texts. */
async function waitForConvergence({
  job,
  operator,
  operatorPage,
  mechanicPage,
}) {
  await waitForEmptyOutbox(operatorPage);
  await waitForEmptyOutbox(mechanicPage);
  const storedTexts = (await listStoredMessages(operator, job)).map(
    ({ text }) => text,
  );

  await expect
    .poll(() => listDisplayedTexts(operatorPage))
    .toEqual(storedTexts);
  await expect
    .poll(() => listDisplayedTexts(mechanicPage))
    .toEqual(storedTexts);
  return storedTexts;
}

function dropAcknowledgements(page) {
  return page.routeWebSocket(/socket\.io/, (appSocket) => {
    appSocket.connectToServer().onMessage((frame) => {
      if (!frame.startsWith(ACKNOWLEDGEMENT_FRAME_PREFIX)) {
        appSocket.send(frame);
      }
    });
  });
}

test("a message sent offline is delivered once after reconnecting", async ({
  server,
  openApp,
}) => {
  const chat = await openChatOnBothPhones(server, openApp);
  await disconnectNetwork(chat.mechanicPage);
  await sendChatMessage(chat.mechanicPage, "Which hangar?");
  await expect(
    findText(chat.mechanicPage, "Sends when you are back online"),
  ).toBeVisible();

  await reconnectNetwork(chat.mechanicPage);

  expect(await waitForConvergence(chat)).toEqual(["Which hangar?"]);
});

test("a message whose acknowledgement is lost is resent and stored once", async ({
  server,
  openApp,
}) => {
  const chat = await openChatOnBothPhones(server, openApp, {
    beforeLoad: dropAcknowledgements,
  });

  await sendChatMessage(chat.mechanicPage, "First");

  expect(await waitForConvergence(chat)).toEqual(["First"]);
});

test("a message is delivered with WebSockets blocked", async ({
  server,
  openApp,
}) => {
  const chat = await openChatOnBothPhones(server, openApp, {
    beforeLoad: (page) =>
      page.routeWebSocket(/socket\.io/, (appSocket) => appSocket.close()),
  });

  await sendChatMessage(chat.mechanicPage, "Which hangar?");

  expect(await waitForConvergence(chat)).toEqual(["Which hangar?"]);
  await expect(findText(chat.mechanicPage, "Offline")).toBeHidden();
});

test("a queued photo survives an app restart and is delivered once, in order", async ({
  server,
  openApp,
}) => {
  const chat = await openChatOnBothPhones(server, openApp);
  const { mechanicPage, operatorPage } = chat;
  await waitForSavedCache(mechanicPage, "earlierCursor");
  await disconnectNetwork(mechanicPage);
  await attachChatPhoto(mechanicPage);
  await sendChatMessage(mechanicPage, "Worn brushes");
  await sendChatMessage(mechanicPage, "I have a set in the van");

  await mechanicPage.reload();
  await expect(
    mechanicPage.getByRole("img", { name: "Unsent photo" }),
  ).toBeVisible();
  await reconnectNetwork(mechanicPage);

  expect(await waitForConvergence(chat)).toEqual([
    "Worn brushes",
    "I have a set in the van",
  ]);
  await expect(findButton(operatorPage, "View photo")).toHaveCount(1);
});

test("messages sent around a server restart are delivered once, in order", async ({
  server,
  openApp,
}) => {
  const chat = await openChatOnBothPhones(server, openApp);

  await sendChatMessage(chat.mechanicPage, "Before");
  await Promise.all([
    server.restartServer(),
    sendChatMessage(chat.mechanicPage, "During"),
  ]);
  await sendChatMessage(chat.mechanicPage, "After");

  expect(await waitForConvergence(chat)).toEqual(["Before", "During", "After"]);
});

test("two people sending at once see the same order", async ({
  server,
  openApp,
}) => {
  const chat = await openChatOnBothPhones(server, openApp);
  const pages = [chat.operatorPage, chat.mechanicPage];
  await Promise.all(pages.map(disconnectNetwork));
  for (const number of [1, 2, 3]) {
    await sendChatMessage(chat.operatorPage, `Operator ${number}`);
    await sendChatMessage(chat.mechanicPage, `Mechanic ${number}`);
  }

  await Promise.all(pages.map(reconnectNetwork));

  const texts = await waitForConvergence(chat);
  expect(texts.filter((text) => text.startsWith("Operator"))).toEqual([
    "Operator 1",
    "Operator 2",
    "Operator 3",
  ]);
  expect(texts.filter((text) => text.startsWith("Mechanic"))).toEqual([
    "Mechanic 1",
    "Mechanic 2",
    "Mechanic 3",
  ]);
});
