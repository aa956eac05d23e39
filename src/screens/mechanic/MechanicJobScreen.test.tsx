import { screen, userEvent } from "@testing-library/react-native";
import { createJob, createPrice } from "../../../test/factories/jobs";
import { createMechanicProfile } from "../../../test/factories/mechanic-profiles";
import { createMechanicUser } from "../../../test/factories/users";
import {
  createNetworkError,
  createProblemError,
  mockRoute,
} from "../../../test/support/mock-api";
import { renderScreen } from "../../../test/support/render-screen";
import { MechanicJobScreen } from "./MechanicJobScreen";

beforeEach(() => {
  mockRoute("GET /mechanic/profile", createMechanicProfile());
});

function renderJob() {
  renderScreen(
    MechanicJobScreen,
    { jobId: "job-1" },
    { user: createMechanicUser() },
  );
}

beforeEach(() => {
  mockRoute("GET /mechanic/profile", createMechanicProfile());
});

it("shows a budget job's net although the weather and view requests fail", async () => {
  mockRoute(
    "GET /jobs/job-1",
    createJob({
      allowedActions: ["accept"],
      price: createPrice({
        feePercent: 15,
        platformFeeCents: 12_000,
        mechanicNetCents: 68_000,
      }),
    }),
  );
  mockRoute("GET /airports/KDEN/weather").mockRejectedValue(
    createNetworkError(),
  );
  mockRoute("POST /jobs/job-1/view").mockRejectedValue(createNetworkError());
  // Any response would show that the server is reachable again.
  mockRoute("GET /me/unread-counts").mockRejectedValue(createNetworkError());
  mockRoute("GET /mechanic/profile").mockRejectedValue(createNetworkError());

  renderJob();

  await screen.findByText("Offline");
  expect(screen.getByLabelText("You earn: $680.00")).toBeOnTheScreen();
});

it("shows the new terms when an Accept of the old ones is refused", async () => {
  const job = createJob({ allowedActions: ["accept"] });
  mockRoute("GET /jobs/job-1", job);
  mockRoute("GET /airports/KDEN/weather", { observation: null });
  mockRoute("POST /jobs/job-1/view", {});
  mockRoute("POST /jobs/job-1/accept").mockRejectedValue(
    createProblemError({ status: 409, code: "job_changed", title: "Changed" }),
  );
  renderJob();
  const acceptButton = await screen.findByText("Accept at $800");
  mockRoute("GET /jobs/job-1", {
    ...job,
    version: job.version + 1,
    budgetCents: 95_000,
  });

  await userEvent.press(acceptButton);

  expect(await screen.findByText("The budget is now $950.")).toBeOnTheScreen();
  expect(screen.getByText(/^Not accepted yet/)).toBeOnTheScreen();
});

it.each([
  [409, "job_already_taken", "Job already taken"],
  [409, "job_cancelled", "Job cancelled"],
  [409, "job_expired", "Job expired"],
  [404, "not_found", "Job not available"],
])("explains a %i %s as %j", async (status, code, expectedTitle) => {
  mockRoute("GET /jobs/job-1").mockRejectedValue(
    createProblemError({ status, code, title: "Refused" }),
  );

  renderJob();

  expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
});

it("tells a suspended mechanic why the job does not open", async () => {
  mockRoute(
    "GET /mechanic/profile",
    createMechanicProfile({ status: "suspended" }),
  );
  mockRoute("GET /jobs/job-1").mockRejectedValue(
    createProblemError({ status: 404, code: "not_found", title: "Refused" }),
  );

  renderJob();

  expect(await screen.findByText("Account suspended")).toBeOnTheScreen();
});
