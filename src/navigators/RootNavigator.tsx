import {
  DarkTheme,
  NavigationContainer,
  useNavigationContainerRef,
  type Theme,
} from "@react-navigation/native";
import type { ReactElement } from "react";
import { useReducedMotion } from "react-native-reanimated";
import { CurrentUserContext } from "../session/current-user";
import { useFormerMembership } from "../session/membership-change";
import { SessionServices } from "./SessionServices";
import { useSessionRevocation } from "../session/useSessionRevocation";
import { useSessionStore } from "../api/session-store";
import { colors } from "../theme";
import { linking } from "../navigation/linking";
import type { StackParamList } from "../navigation/routes";
import { renderScreenLayout } from "../notifications/JobScreenLayout";
import { getStackScreens, Stack } from "./stack-screens";
import { useAppLinks } from "./useAppLinks";

const navigationTheme: Theme = {
  ...DarkTheme,
  colors: {
    ...DarkTheme.colors,
    primary: colors.accentFill,
    background: colors.background,
    card: colors.chrome,
  },
};

export function RootNavigator(): ReactElement {
  const user = useSessionStore((state) => state.user);
  const isMotionReduced = useReducedMotion();
  const formerMembership = useFormerMembership();
  const isSessionActive = Boolean(user?.role) && formerMembership === null;
  const navigation = useNavigationContainerRef<StackParamList>();
  useSessionRevocation();
  useAppLinks(navigation, { isSignedIn: user !== null, isSessionActive });

  return (
    <CurrentUserContext value={user}>
      <NavigationContainer
        ref={navigation}
        theme={navigationTheme}
        linking={{ ...linking, enabled: isSessionActive }}
      >
        <Stack.Navigator
          screenLayout={renderScreenLayout}
          screenOptions={{
            headerShown: false,
            animation: isMotionReduced ? "none" : "default",
          }}
        >
          {getStackScreens(user, formerMembership)}
        </Stack.Navigator>
        {isSessionActive && <SessionServices />}
      </NavigationContainer>
    </CurrentUserContext>
  );
}
