import { screen, userEvent } from "@testing-library/react-native";
import {
  createCandidate,
  createDispatchJob,
} from "../../../../../test/factories/dispatch";
import {
  createProblemError,
  mockRoute,
} from "../../../../../test/support/mock-api";
import { renderDispatcherScreen } from "../../../../../test/support/render-dispatcher-screen";
import { CandidateSection } from "./CandidateSection";

const CANDIDATES_ROUTE = "GET /dispatch/jobs/job-1/candidates";
const INVITATION_ROUTE = "POST /dispatch/jobs/job-1/invitations";

async function renderCandidate(values) {
  mockRoute(CANDIDATES_ROUTE, { items: [createCandidate(values)] });
  renderDispatcherScreen(<CandidateSection job={createDispatchJob()} />);
  await screen.findByText("Tom Weller");
}

it.each([
  [{}, "KGJT · 89 mi · Outside radius"],
  [{ state: "declined", declineReason: "too_far" }, "KGJT · 89 mi · Too far"],
  [
    { state: "viewed", isInvited: true, onDuty: false },
    "KGJT · 89 mi · Off duty · Invited",
  ],
])("describes %j as %s", async (values, expectedText) => {
  await renderCandidate(values);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it("says that an invited off-duty mechanic got no push", async () => {
  await renderCandidate({ onDuty: false });
  const items = [
    createCandidate({
      onDuty: false,
      state: "invited",
      isInvited: true,
      canInvite: false,
    }),
  ];
  mockRoute(INVITATION_ROUTE, { items });
  mockRoute(CANDIDATES_ROUTE, { items });

  await userEvent.press(screen.getByLabelText("Invite Tom Weller"));

  expect(await screen.findByText(/got no push or email/)).toBeOnTheScreen();
});

it("shows why an invitation was refused", async () => {
  await renderCandidate();
  mockRoute(INVITATION_ROUTE).mockRejectedValue(
    createProblemError({
      status: 409,
      code: "job_already_taken",
      title: "Job already taken",
    }),
  );

  await userEvent.press(screen.getByLabelText("Invite Tom Weller"));

  expect(await screen.findByText("Job already taken")).toBeOnTheScreen();
});

it("offers Invite for a mechanic who declined only after a press", async () => {
  await renderCandidate({ state: "declined", declineReason: "other" });
  expect(screen.queryByLabelText("Invite Tom Weller")).toBeNull();

  await userEvent.press(screen.getByText("Tom Weller"));

  expect(screen.getByLabelText("Invite Tom Weller")).toBeOnTheScreen();
});

it.each([
  [
    { isSent: true, mechanicCount: 3, unreachedReason: null },
    /Sent again to 3 mechanics/,
  ],
  [
    { isSent: false, mechanicCount: 3, unreachedReason: null },
    /no other was sent/,
  ],
  [
    { isSent: true, mechanicCount: 0, unreachedReason: "off_duty" },
    /Reached nobody.*off duty/,
  ],
])("words the alert result %j as %s", async (alertResult, expectedText) => {
  await renderCandidate();
  mockRoute("POST /dispatch/jobs/job-1/alert-again", { alertResult });

  await userEvent.press(screen.getByText("Alert again"));

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});
