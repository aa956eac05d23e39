import type { NavigationContainerRef } from "@react-navigation/native";
import { useEffect, useEffectEvent, useRef } from "react";
import { Linking } from "react-native";
import { getLinkRoute, isHomeLink } from "../navigation/linking";
import type { StackParamList } from "../navigation/routes";
import { createOpenAction } from "../notifications/notification-routes";

interface SessionState {
  isSignedIn: boolean;
  /** The stack has the screens of the user's role. */
  isSessionActive: boolean;
}

type RootNavigation = NavigationContainerRef<StackParamList>;

/** Ignores a link to a screen that the user's role does not have. */
function openLink(navigation: RootNavigation, url: string): void {
  const route = getLinkRoute(url);
  const state = navigation.getRootState();
  if (!route || !state?.routeNames.includes(route.name)) {
    return;
  }

  const action = createOpenAction(route, state.routes.at(-1));
  if (action) {
    navigation.dispatch(action);
  }
}

/**
 * Opens each link that React Navigation does not: one that arrives while the app runs, and one that must
 * wait for sign-in. A new account drops the waiting link, which cannot have been about it.
 */
export function useAppLinks(
  navigation: RootNavigation,
  { isSignedIn, isSessionActive }: SessionState,
): void {
  const pendingUrl = useRef<string | null>(null);

  const handleUrl = useEffectEvent((url: string | null) => {
    if (url === null) {
      return;
    }

    if (isSessionActive && navigation.isReady()) {
      openLink(navigation, url);
    } else if (!isHomeLink(url)) {
      // The sign-in code's email links to Home, and must not replace the link that led to sign-in.
      pendingUrl.current = url;
    }
  });

  const handleLaunch = useEffectEvent(async () => {
    if (!isSignedIn) {
      handleUrl(await Linking.getInitialURL());
    }
  });

  useEffect(() => {
    void handleLaunch();
    const subscription = Linking.addEventListener("url", ({ url }) =>
      handleUrl(url),
    );
    return () => subscription.remove();
  }, []);

  const consumePendingUrl = useEffectEvent(() => {
    const url = pendingUrl.current;
    pendingUrl.current = null;

    if (isSessionActive) {
      handleUrl(url);
    }
  });

  useEffect(() => {
    if (!isSignedIn) {
      return;
    }

    consumePendingUrl();
    return navigation.addListener("ready", () => consumePendingUrl());
  }, [navigation, isSignedIn, isSessionActive]);
}
