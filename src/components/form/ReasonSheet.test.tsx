import { screen, userEvent } from "@testing-library/react-native";
import {
  createNetworkError,
  createProblemError,
} from "../../../test/support/mock-api";
import { renderWithProviders } from "../../../test/support/render";
import { ReasonSheet } from "./ReasonSheet";

async function submitReason(text, onSubmit) {
  renderWithProviders(
    <ReasonSheet
      isOpen
      title="Cancel?"
      message="The operator is told."
      confirmLabel="Cancel job"
      onSubmit={onSubmit}
      onClose={jest.fn()}
    />,
  );

  await userEvent.paste(screen.getByLabelText("Reason"), text);
  await userEvent.press(screen.getByRole("button", { name: "Cancel job" }));
}

it("does not submit a blank reason", async () => {
  const onSubmit = jest.fn();

  await submitReason("  ", onSubmit);

  expect(await screen.findByText("Write a few words first")).toBeOnTheScreen();
  expect(onSubmit).not.toHaveBeenCalled();
});

it("ignores a second tap while submitting", async () => {
  const onSubmit = jest.fn(() => new Promise(() => {}));
  await submitReason("Van broke down", onSubmit);

  await userEvent.press(screen.getByRole("button", { name: "Cancel job" }));

  expect(onSubmit).toHaveBeenCalledTimes(1);
});

it("submits the same text on Retry after a network failure", async () => {
  const onSubmit = jest.fn().mockRejectedValue(createNetworkError());
  await submitReason("Van broke down", onSubmit);

  await userEvent.press(await screen.findByRole("button", { name: "Retry" }));

  expect(onSubmit.mock.calls).toEqual([["Van broke down"], ["Van broke down"]]);
});

it("attaches the server's message to the field that it names", async () => {
  const errors = [
    { field: "reason", message: "Remove the unreadable character" },
  ];
  const onSubmit = jest.fn().mockRejectedValue(
    createProblemError({
      status: 400,
      code: "invalid_input",
      title: "Invalid",
      errors,
    }),
  );

  await submitReason("Van broke down", onSubmit);

  expect(
    await screen.findByHintText("Remove the unreadable character"),
  ).toHaveDisplayValue("Van broke down");
});
