import { screen, userEvent } from "@testing-library/react-native";
import { createMatchedJob } from "../../../test/factories/jobs";
import { createMechanicUser } from "../../../test/factories/users";
import { renderWithProviders } from "../../../test/support/render";
import { PastJobRow } from "./PastJobRow";

const mockNavigate = jest.fn();

jest.mock("@react-navigation/native", () => ({
  ...jest.requireActual("@react-navigation/native"),
  useNavigation: () => ({ navigate: mockNavigate }),
}));

it.each([
  [false, "Job"],
  [true, "JobSummary"],
])(
  "with isMechanicUnavailable %s, opens the mechanic's %s screen",
  async (isMechanicUnavailable, expectedRouteName) => {
    const job = createMatchedJob({ status: "paid", isMechanicUnavailable });
    renderWithProviders(<PastJobRow job={job} />, {
      user: createMechanicUser(),
    });

    await userEvent.press(screen.getByText("N412KA · KDEN"));

    expect(mockNavigate).toHaveBeenLastCalledWith(expectedRouteName, {
      jobId: job.id,
    });
  },
);
