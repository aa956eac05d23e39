import { screen } from "@testing-library/react-native";
import { createJob } from "../../../../test/factories/jobs";
import { renderWithProviders } from "../../../../test/support/render";
import { DeclinesCard } from "./DeclinesCard";

it.each([
  [
    "budget_too_low",
    "2 said that $800 is too low",
    ["Raise budget", "Get quotes"],
  ],
  ["aircraft_type", "2 do not work on this type", ["Edit the details"]],
])(
  "shows the count of %s beside the actions that would help",
  (reason, expectedText, expectedLabels) => {
    const job = createJob({
      allowedActions: ["edit", "raise_budget"],
      declineCounts: [{ reason, count: 2 }],
    });

    renderWithProviders(<DeclinesCard job={job} />);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
    expect(screen.getAllByRole("button")).toEqual(
      expectedLabels.map((name) => screen.getByRole("button", { name })),
    );
  },
);
