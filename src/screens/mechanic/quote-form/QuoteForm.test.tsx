import { screen, userEvent } from "@testing-library/react-native";
import { createJob, createPrice } from "../../../../test/factories/jobs";
import { createMechanicUser } from "../../../../test/factories/users";
import {
  createNetworkError,
  createProblemError,
  mockRoute,
} from "../../../../test/support/mock-api";
import { renderScreen } from "../../../../test/support/render-screen";
import { QuoteForm } from "./QuoteForm";

const VALID_VALUES = {
  etaAt: "2027-01-09T17:00:00.000Z",
  hours: "3",
  rateCents: "100",
  calloutCents: "150",
  partsLines: [],
  note: "",
};

// The preview's debounce timer must not fire outside act().
beforeEach(() => {
  jest.useFakeTimers();
});

/** Resolves to the mock of the preview route. */
async function renderQuoteForm(values = {}) {
  const previewRoute = mockRoute(
    "POST /jobs/job-1/quotes/preview",
    createPrice({
      feePercent: 15,
      platformFeeCents: 12_000,
      mechanicNetCents: 68_000,
    }),
  );
  renderScreen(
    () => (
      <QuoteForm
        job={createJob({ mode: "open" })}
        initialValues={{ ...VALID_VALUES, ...values }}
        onSent={jest.fn()}
      />
    ),
    undefined,
    { user: createMechanicUser() },
  );

  await screen.findByText("You earn $680.00");
  return previewRoute;
}

it("previews a blank call-out as zero", async () => {
  const previewRoute = await renderQuoteForm({ calloutCents: " " });

  expect(previewRoute.mock.lastCall[0].body.calloutCents).toBe(0);
});

it("leaves a part with no price out of the preview", async () => {
  const previewRoute = await renderQuoteForm({
    partsLines: [
      { description: "", amountCents: "1,500" },
      { description: "Gasket", amountCents: "" },
    ],
  });

  expect(previewRoute.mock.lastCall[0].body.partsLines).toEqual([
    { amountCents: 150_000 },
  ]);
});

it("repeats the same request on Retry after a lost response", async () => {
  const offerRoute = mockRoute("POST /jobs/job-1/quotes").mockRejectedValue(
    createNetworkError(),
  );
  await renderQuoteForm();
  await userEvent.press(screen.getByText("30 min"));
  await userEvent.press(screen.getByText("Send quote"));

  await userEvent.press(await screen.findByText("Retry"));

  await screen.findByText("Retry");
  const [firstCall, secondCall] = offerRoute.mock.calls;
  expect(secondCall).toEqual(firstCall);
});

it.each([
  ["etaAt", "Pick a time in the future"],
  ["partsLines", "Parts can total at most $250,000"],
])("shows the server's message for %s", async (field, message) => {
  mockRoute("POST /jobs/job-1/quotes").mockRejectedValue(
    createProblemError({
      status: 400,
      code: "invalid_input",
      title: "Invalid",
      errors: [{ field, message }],
    }),
  );
  await renderQuoteForm({
    partsLines: [{ description: "Engine", amountCents: "200,000" }],
  });

  await userEvent.press(screen.getByText("Send quote"));

  expect(await screen.findByText(message)).toBeOnTheScreen();
});
