import { screen, userEvent } from "@testing-library/react-native";
import { createJob } from "../../../../test/factories/jobs";
import { renderWithProviders } from "../../../../test/support/render";
import { RaiseBudgetButton } from "./RaiseBudgetButton";

it.each([
  ["879", "Raise without an alert"],
  ["880", "Raise and alert again"],
])("labels a raise from $800 to $%s as %j", async (budget, expectedLabel) => {
  renderWithProviders(<RaiseBudgetButton job={createJob()} />);
  await userEvent.press(screen.getByText("Raise budget"));

  await userEvent.paste(screen.getByLabelText("New budget"), budget);

  expect(screen.getByText(expectedLabel)).toBeOnTheScreen();
});
