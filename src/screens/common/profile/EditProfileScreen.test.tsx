import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { screen, userEvent } from "@testing-library/react-native";
import { createDispatchMechanic } from "../../../../test/factories/dispatch";
import {
  createMechanicUser,
  createUser,
} from "../../../../test/factories/users";
import { mockRoute } from "../../../../test/support/mock-api";
import { renderWithProviders } from "../../../../test/support/render";
import { Button } from "../../../components/ui";
import { EditProfileScreen } from "./EditProfileScreen";

const Stack = createNativeStackNavigator();

/** Gives the form a screen to return to after saving. */
function PreviousScreen({ navigation }) {
  return <Button label="Edit" onPress={() => navigation.push("EditProfile")} />;
}

async function openForm(user) {
  renderWithProviders(
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Previous" component={PreviousScreen} />
      <Stack.Screen name="EditProfile" component={EditProfileScreen} />
    </Stack.Navigator>,
    { user },
  );
  await userEvent.press(screen.getByRole("button"));
}

it("removes the phone number when its field is cleared", async () => {
  const updateRoute = mockRoute("PATCH /me", createUser());
  await openForm(createUser({ phone: "3035550142" }));

  await userEvent.clear(screen.getByLabelText("Phone"));
  await userEvent.press(screen.getByText("Save"));

  expect(updateRoute.mock.lastCall[0].body.phone).toBeNull();
});

it("sends no number when only the name was edited", async () => {
  const updateRoute = mockRoute("PATCH /me", createUser());
  await openForm(createUser({ phone: null }));

  await userEvent.paste(screen.getByLabelText("Name"), "Summit Air");
  await userEvent.press(screen.getByText("Save"));

  expect(updateRoute.mock.lastCall[0].body).toEqual({
    displayName: "Summit Air",
  });
});

describe("a mechanic's form", () => {
  /** Returns the mock of the route that saves the profile. */
  async function openMechanicForm() {
    mockRoute("GET /mechanic/profile", createDispatchMechanic());
    mockRoute("PATCH /me", createMechanicUser());
    await openForm(createMechanicUser());

    return mockRoute("PATCH /mechanic/profile", createDispatchMechanic());
  }

  it("sends only the edited field", async () => {
    const updateRoute = await openMechanicForm();

    await userEvent.press(await screen.findByText("100 nm"));
    await userEvent.press(screen.getByText("Save"));

    expect(updateRoute.mock.lastCall[0].body).toEqual({
      radiusNm: 100,
    });
  });
});
