import { screen, userEvent } from "@testing-library/react-native";
import { createMatchedJob } from "../../../../test/factories/jobs";
import { createNetworkError } from "../../../../test/support/mock-api";
import { renderWithProviders } from "../../../../test/support/render";
import { HOUR_MS, MINUTE_MS } from "../../../utils/time";
import { ArrivalRow } from "./ArrivalRow";

function renderArrivalRow(delayMs, onChange = jest.fn()) {
  const etaAt = new Date(Date.now() + delayMs).toISOString();
  renderWithProviders(
    <ArrivalRow
      job={createMatchedJob({ etaAt })}
      etaAt={etaAt}
      onChange={onChange}
    />,
  );
}

async function saveTwoHourDelay() {
  await userEvent.press(screen.getByText("Change"));
  await userEvent.press(screen.getByText("2 h"));
  await userEvent.press(screen.getByText("Save time"));
}

it("passes on the chosen time", async () => {
  const onChange = jest.fn();
  renderArrivalRow(HOUR_MS, onChange);

  await saveTwoHourDelay();

  const delayMs = Date.parse(onChange.mock.lastCall[0]) - Date.now();
  expect(Math.round(delayMs / HOUR_MS)).toBe(2);
});

it("offers Retry when saving fails", async () => {
  renderArrivalRow(HOUR_MS, jest.fn().mockRejectedValue(createNetworkError()));

  await saveTwoHourDelay();

  expect(await screen.findByText("Retry")).toBeOnTheScreen();
});

it("asks for a new time once the promised one has passed", () => {
  renderArrivalRow(-MINUTE_MS);

  expect(screen.getByText("Running late?")).toBeOnTheScreen();
});
