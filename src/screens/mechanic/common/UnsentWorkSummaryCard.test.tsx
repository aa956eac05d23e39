import { screen, userEvent, waitFor } from "@testing-library/react-native";
import { setStringAsync } from "expo-clipboard";
import { createMatchedJob } from "../../../../test/factories/jobs";
import { createMechanicProfile } from "../../../../test/factories/mechanic-profiles";
import { createMechanicUser } from "../../../../test/factories/users";
import {
  createProblemError,
  mockRoute,
} from "../../../../test/support/mock-api";
import { enqueueStatus, listEntries } from "../../../../test/support/outbox";
import { renderScreen } from "../../../../test/support/render-screen";
import { queryClient } from "../../../api/query-client";
import { updateEntry } from "../../../outbox/outbox-store";
import {
  findWorkSummaryDraft,
  saveWorkSummaryDraft,
} from "../../../store/work-summary-drafts";
import { MechanicJobScreen } from "../MechanicJobScreen";

jest.mock("expo-clipboard", () => ({
  setStringAsync: jest.fn(async () => true),
}));

const WORK_SUMMARY = "Replaced the brushes";

beforeEach(() => {
  mockRoute(
    "GET /jobs/job-1",
    createMatchedJob({ status: "cancelled", cancelledBy: "dispatcher" }),
  );
  mockRoute("GET /mechanic/profile", createMechanicProfile());
  mockRoute("GET /jobs/job-1/incident-reports", {
    items: [],
    nextCursor: null,
  });
});

function mockHiddenJob() {
  mockRoute("GET /jobs/job-1").mockRejectedValue(
    createProblemError({ status: 404, code: "not_found", title: "Not found" }),
  );
}

async function addRefusedDone() {
  await enqueueStatus("done");
  await updateEntry(listEntries()[0].clientId, { refusalMessage: "Refused" });
}

async function renderJobWithDraft(workSummary = WORK_SUMMARY) {
  await saveWorkSummaryDraft("job-1", {
    workSummary,
    repairOutcome: "repaired",
  });
  renderScreen(
    MechanicJobScreen,
    { jobId: "job-1" },
    { user: createMechanicUser() },
  );
  await screen.findByText(/^(Past Job|Active Job|Job not available)$/);
  await waitFor(() => expect(queryClient.isFetching()).toBe(0));
}

async function confirmDeletion(buttonLabel) {
  await userEvent.press(screen.getByText(buttonLabel));
  await userEvent.press(screen.getAllByText("Delete").at(-1));
}

it("shows the draft of a job that dispatch closed", async () => {
  await renderJobWithDraft();

  expect(screen.getByText(WORK_SUMMARY)).toBeOnTheScreen();
});

it("shows the draft of a job that dispatch completed", async () => {
  mockRoute(
    "GET /jobs/job-1",
    createMatchedJob({ status: "done", workSummary: "Reported by phone" }),
  );

  await renderJobWithDraft();

  expect(screen.getByText(WORK_SUMMARY)).toBeOnTheScreen();
});

it("shows the draft of a job that the mechanic can no longer open", async () => {
  mockHiddenJob();

  await renderJobWithDraft();

  expect(screen.getByText(WORK_SUMMARY)).toBeOnTheScreen();
});

it("shows a refused Done instead of its draft", async () => {
  mockHiddenJob();
  await addRefusedDone();

  await renderJobWithDraft();

  expect(screen.getByText("Not sent: Done")).toBeOnTheScreen();
  expect(screen.getAllByText(WORK_SUMMARY)).toHaveLength(1);
});

it("hides a blank draft", async () => {
  await renderJobWithDraft(" ");

  expect(screen.queryByText("Your unsent work summary")).not.toBeOnTheScreen();
});

it("copies the draft", async () => {
  await renderJobWithDraft();

  await userEvent.press(screen.getByText("Copy summary"));

  expect(setStringAsync).toHaveBeenCalledWith(WORK_SUMMARY);
});

it("deletes the draft after confirmation", async () => {
  await renderJobWithDraft();

  await confirmDeletion("Delete summary");

  expect(findWorkSummaryDraft("job-1")).toBeUndefined();
});

it("deletes the draft together with its refused Done", async () => {
  await addRefusedDone();
  await renderJobWithDraft();

  await confirmDeletion("Delete");

  expect(findWorkSummaryDraft("job-1")).toBeUndefined();
});

it("keeps a draft that differs from the deleted Done", async () => {
  await addRefusedDone();
  await renderJobWithDraft("Also replaced the coupling");

  await confirmDeletion("Delete");

  expect(screen.getByText("Also replaced the coupling")).toBeOnTheScreen();
});
