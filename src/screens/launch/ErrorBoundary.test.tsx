import { screen, userEvent } from "@testing-library/react-native";
import { renderWithProviders } from "../../../test/support/render";
import { Text } from "../../components/ui";
import { ErrorBoundary } from "./ErrorBoundary";

const renderError = new Error("render failed");

function renderFailingContent() {
  const crashReporter = { reportError: jest.fn() };
  const Content = jest.fn(() => {
    throw renderError;
  });

  // React logs every error that a boundary catches.
  const consoleError = jest.spyOn(console, "error").mockImplementation();
  renderWithProviders(
    <ErrorBoundary crashReporter={crashReporter}>
      <Content />
    </ErrorBoundary>,
  );
  consoleError.mockRestore();

  return { crashReporter, Content };
}

it("reports a render error", () => {
  const { crashReporter } = renderFailingContent();

  expect(crashReporter.reportError).toHaveBeenCalledWith(renderError);
});

it("mounts its content again on Back to Home", async () => {
  const { Content } = renderFailingContent();
  Content.mockReturnValue(<Text>Home</Text>);

  await userEvent.press(screen.getByRole("button", { name: "Back to Home" }));

  expect(screen.getByText("Home")).toBeOnTheScreen();
});
