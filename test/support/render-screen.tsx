import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { renderWithProviders } from "./render";

const Stack = createNativeStackNavigator();

/** Renders `component` as a stack's only screen. `options` are those of `renderWithProviders`. */
export function renderScreen(component, params, options) {
  return renderWithProviders(
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen
        name="Screen"
        component={component}
        initialParams={params}
      />
    </Stack.Navigator>,
    options,
  );
}
