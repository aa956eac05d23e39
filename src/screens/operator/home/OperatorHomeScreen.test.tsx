import { screen } from "@testing-library/react-native";
import { createJob, createMatchedJob } from "../../../../test/factories/jobs";
import {
  createNetworkError,
  mockRoute,
} from "../../../../test/support/mock-api";
import { renderScreen } from "../../../../test/support/render-screen";
import { usePostJobDraftStore } from "../../../store/post-job-draft";
import { createDraft } from "../post-job/draft-templates";
import { OperatorHomeScreen } from "./OperatorHomeScreen";

/** The request for a group that is missing from `jobsByGroup` fails. */
function renderHome(jobsByGroup) {
  mockRoute("GET /me/unread-counts", { notificationCount: 0, messageCount: 0 });
  mockRoute("GET /jobs").mockImplementation(async ({ params }) => {
    if (!jobsByGroup[params.group]) {
      throw createNetworkError();
    }

    return { items: jobsByGroup[params.group], nextCursor: null };
  });

  renderScreen(OperatorHomeScreen);
}

beforeEach(async () => {
  jest.useFakeTimers();
  await usePostJobDraftStore.setState({ draft: null });
});

it('shows "No jobs yet" with a Post Job button', async () => {
  renderHome({ active: [], past: [] });

  expect(await screen.findByText("No jobs yet")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Post Job" })).toBeEnabled();
});

it("lists the active jobs when the past jobs fail to load", async () => {
  renderHome({ active: [createJob()] });

  expect(await screen.findByText("N412KA · KDEN")).toBeOnTheScreen();
});

it("says that a mechanic past their arrival time was due", async () => {
  const job = createMatchedJob({ etaAt: "2020-01-09T16:00:00Z" });

  renderHome({ active: [job], past: [] });

  expect(await screen.findByText(/Was due Jan 9/)).toBeOnTheScreen();
});

it("offers to resume a saved draft", async () => {
  await usePostJobDraftStore.setState({ draft: createDraft() });

  renderHome({ active: [], past: [] });
  await screen.findByText("No jobs yet");

  expect(screen.getByRole("button", { name: "Resume" })).toBeOnTheScreen();
});

it("deletes a draft whose job is listed", async () => {
  const draft = createDraft();
  await usePostJobDraftStore.setState({ draft });

  renderHome({ active: [createJob({ clientId: draft.clientId })], past: [] });
  await screen.findByText("N412KA · KDEN");

  expect(usePostJobDraftStore.getState().draft).toBeNull();
});

it("shows a scheduled job's due time in the airport's time zone", async () => {
  const job = createJob({
    urgency: "scheduled",
    dueAt: "2040-01-09T16:00:00Z",
  });

  renderHome({ active: [job], past: [] });

  expect(
    await screen.findByText("Needed by Jan 9, 2040, 9:00 AM MST"),
  ).toBeOnTheScreen();
});

it("leads a posted budget job with the search, not the budget", async () => {
  renderHome({ active: [createJob({ budgetCents: 80_000 })], past: [] });

  expect(
    await screen.findByRole("heading", { name: "Finding a mechanic" }),
  ).toBeOnTheScreen();
});

it("shows a stale position as a badge", async () => {
  const location = { recordedAt: "2020-01-09T16:00:00Z", etaMinutes: 18 };
  const job = createMatchedJob({ status: "en_route", location });

  renderHome({ active: [job], past: [] });

  expect(await screen.findByText("location paused")).toBeOnTheScreen();
});
