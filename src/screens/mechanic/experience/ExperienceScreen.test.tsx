import { screen, userEvent } from "@testing-library/react-native";
import { createMechanicProfile } from "../../../../test/factories/mechanic-profiles";
import { mockRoute } from "../../../../test/support/mock-api";
import { renderScreen } from "../../../../test/support/render-screen";
import { ExperienceScreen } from "./ExperienceScreen";

it("sends only the edited field, split at its commas", async () => {
  const profile = createMechanicProfile({ certificatedYear: 2009 });
  mockRoute("GET /mechanic/profile", profile);
  const updateRoute = mockRoute("PATCH /mechanic/profile", profile);
  renderScreen(() => <ExperienceScreen navigation={{ goBack: jest.fn() }} />);

  await userEvent.paste(
    await screen.findByLabelText("Aircraft types"),
    " King Air,PC-12, ",
  );
  await userEvent.press(screen.getByText("Save"));

  expect(updateRoute.mock.lastCall[0].body).toEqual({
    aircraftTypes: ["King Air", "PC-12"],
  });
});
