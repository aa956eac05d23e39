import { act, screen, userEvent } from "@testing-library/react-native";
import { createJob, createMatchedJob } from "../../../../test/factories/jobs";
import {
  createConversation,
  createMessage,
  createMessagePage,
} from "../../../../test/factories/messages";
import { createMechanicUser } from "../../../../test/factories/users";
import {
  createProblemError,
  mockRoute,
} from "../../../../test/support/mock-api";
import { mockListLayout } from "../../../../test/support/mock-list-layout";
import { enqueueMessage, listEntries } from "../../../../test/support/outbox";
import { renderScreen } from "../../../../test/support/render-screen";
import { storeMessage } from "../../../api/message-cache";
import { useMessageDraftStore } from "../../../store/message-drafts";
import { ChatScreen } from "./ChatScreen";

const SAM = { id: "mechanic-2", displayName: "Sam Becker" };
const TAKEN_NOTICE =
  "This job went to another mechanic, so the chat is read-only.";

beforeEach(() => {
  // FlashList sets state from animation frames, which fake timers keep inside act().
  jest.useFakeTimers();
  mockListLayout();
  mockRoute("GET /jobs/job-1/messages", createMessagePage([]));
  mockRoute("GET /conversations", {
    items: [createConversation({ mechanicId: SAM.id, otherParty: SAM })],
    nextCursor: null,
  });
});

async function renderChat(mechanicId, options) {
  renderScreen(ChatScreen, { jobId: "job-1", mechanicId }, options);
  await screen.findByText(/^N412KA/);
  await act(() => jest.advanceTimersByTimeAsync(1_000));
}

describe("on a posted job", () => {
  beforeEach(() => {
    mockRoute(
      "GET /jobs/job-1",
      createJob({ allowedActions: ["send_question"] }),
    );
  });

  it("addresses the operator's reply to the mechanic who asked", async () => {
    await renderChat(SAM.id);
    await userEvent.paste(screen.getByLabelText("Message"), "Yes, 6.00-6");

    await userEvent.press(screen.getByRole("button", { name: "Send" }));

    expect(listEntries()).toMatchObject([{ mechanicId: SAM.id }]);
  });

  it("offers the operator the profile of the mechanic who asked", async () => {
    await renderChat(SAM.id);

    expect(
      screen.getByRole("button", { name: "View profile" }),
    ).toBeOnTheScreen();
  });

  it("omits a message from another mechanic's chat", async () => {
    await renderChat(SAM.id);

    storeMessage(createMessage(1, { mechanicId: "mechanic-1" }));
    storeMessage(createMessage(2, { mechanicId: SAM.id }));

    await screen.findByText("Update 2");
    expect(screen.queryByText("Update 1")).toBeNull();
  });
});

describe("after the match", () => {
  beforeEach(() => {
    mockRoute(
      "GET /jobs/job-1",
      createMatchedJob({ allowedActions: ["open_chat", "send_message"] }),
    );
  });

  it("shows the operator another mechanic's chat as read-only", async () => {
    await renderChat(SAM.id);

    expect(screen.getByText(TAKEN_NOTICE)).toBeOnTheScreen();
  });

  it.each([
    ["mechanic-1", 1],
    [SAM.id, 0],
  ])(
    "shows an entry with no mechanicId in the chat of %s %i times",
    async (mechanicId, expectedCount) => {
      await enqueueMessage({ text: "Hangar 3" });

      await renderChat(mechanicId);

      expect(screen.queryAllByText("Hangar 3")).toHaveLength(expectedCount);
    },
  );

  it("opens a draft with no mechanicId in the assigned mechanic's chat", async () => {
    await useMessageDraftStore.setState({
      drafts: [{ jobId: "job-1", text: "Hangar 3", photoFileName: null }],
    });

    await renderChat(undefined);

    expect(screen.getByLabelText("Message")).toHaveDisplayValue("Hangar 3");
  });
});

it("shows a mechanic their chat after the job went to another", async () => {
  mockRoute("GET /jobs/job-1").mockRejectedValue(
    createProblemError({
      status: 409,
      code: "job_already_taken",
      title: "Job already taken",
    }),
  );
  mockRoute("GET /conversations", {
    items: [createConversation({ isAssigned: false, isJobTaken: true })],
    nextCursor: null,
  });

  await renderChat(undefined, { user: createMechanicUser() });

  expect(screen.getByText(TAKEN_NOTICE)).toBeOnTheScreen();
});
