import { screen } from "@testing-library/react-native";
import { createProblemError } from "../../../test/support/mock-api";
import { renderWithProviders } from "../../../test/support/render";
import { QueryFallback } from "./QueryFallback";

function renderRefusal(problem) {
  renderWithProviders(
    <QueryFallback
      query={{ error: createProblemError(problem), isPaused: false }}
      skeleton={null}
    />,
  );
}

it("says that a resource was removed after a 404", () => {
  renderRefusal({ status: 404, code: "not_found", title: "Job not found" });

  expect(screen.getByText(/^It was removed/)).toBeOnTheScreen();
});

it("gives only the server's reason after a 409", () => {
  const title = "The summary is ready once the work is done";

  renderRefusal({ status: 409, code: "job_not_done", title });

  expect(screen.getByText(title)).toBeOnTheScreen();
  expect(screen.queryByText(/^It was removed/)).not.toBeOnTheScreen();
});
