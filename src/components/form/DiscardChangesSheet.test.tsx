import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { Modal } from "react-native";
import { renderWithProviders } from "../../../test/support/render";
import { DiscardChangesSheet } from "./DiscardChangesSheet";

const Stack = createNativeStackNavigator();

function openForm({ hasUnsavedChanges }) {
  let navigation;
  renderWithProviders(
    <Stack.Navigator>
      <Stack.Screen name="Home">
        {(props) => {
          navigation = props.navigation;
          return null;
        }}
      </Stack.Screen>
      <Stack.Screen name="Form">
        {() => <DiscardChangesSheet hasUnsavedChanges={hasUnsavedChanges} />}
      </Stack.Screen>
    </Stack.Navigator>,
  );
  act(() => navigation.navigate("Form"));

  return navigation;
}

function emitModalEvent(handlerName) {
  act(() => screen.UNSAFE_getByType(Modal).props[handlerName]());
}

it.each([
  [true, 1],
  [false, 0],
])(
  "with hasUnsavedChanges %s, turns off the back swipe of %i screens",
  (hasUnsavedChanges, expectedCount) => {
    openForm({ hasUnsavedChanges });

    const screens = screen.UNSAFE_root.findAllByType("RNSScreen");
    expect(
      screens.filter(({ props }) => props.gestureEnabled === false),
    ).toHaveLength(expectedCount);
  },
);

it("leaves the form only after its sheet has been dismissed", () => {
  const navigation = openForm({ hasUnsavedChanges: true });
  act(() => navigation.popToTop());
  emitModalEvent("onShow");

  fireEvent.press(screen.getByRole("button", { name: "Discard" }));
  expect(navigation.isFocused()).toBe(false);

  emitModalEvent("onDismiss");
  expect(navigation.isFocused()).toBe(true);
});
