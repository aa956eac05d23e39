import { useEffect, useState } from "react";
import { api } from "../api/client";
import { useIsDeviceOnline } from "../api/connectivity";
import { isRefusal } from "../api/errors";
import { useDeviceAdapters } from "../device/device-adapters";
import type { TokenStorage } from "../device/interfaces";
import { useSessionStore } from "../api/session-store";
import { SECOND_MS } from "../utils/time";

const RETRY_INTERVAL_MS = 30 * SECOND_MS;

/** Resolves to false if the attempt must be repeated later. A refusal means that the session has already ended. */
async function revokeToken(
  tokenStorage: TokenStorage,
  token: string,
): Promise<boolean> {
  const isRevoked = await api
    .signOut({ auth: token })
    .then(() => true, isRefusal);

  // A new sign-in may have replaced the stored token.
  if (isRevoked && (await tokenStorage.readToken()) === token) {
    await tokenStorage.deleteToken();
  }

  return isRevoked;
}

/**
 * A token that is stored while nobody is signed in is left from a sign-out with no signal, or from an
 * earlier installation on iOS. This ends its session on the server, and with it the pushes to this phone.
 */
export function useSessionRevocation(): void {
  const { tokenStorage, crashReporter } = useDeviceAdapters();
  const isSignedOut = useSessionStore((state) => state.user === null);
  const isDeviceOnline = useIsDeviceOnline();
  const [unrevokedToken, setUnrevokedToken] = useState<string | null>(null);

  useEffect(() => {
    if (isSignedOut) {
      tokenStorage
        .readToken()
        .then(setUnrevokedToken, crashReporter.reportError);
    }
  }, [isSignedOut, tokenStorage, crashReporter]);

  useEffect(() => {
    if (unrevokedToken === null || !isDeviceOnline) {
      return;
    }

    const runRevocation = (): void => {
      revokeToken(tokenStorage, unrevokedToken).then((isRevoked) => {
        if (isRevoked) {
          setUnrevokedToken(null);
        }
      }, crashReporter.reportError);
    };

    runRevocation();
    const retryTimer = setInterval(runRevocation, RETRY_INTERVAL_MS);
    return () => clearInterval(retryTimer);
  }, [unrevokedToken, isDeviceOnline, tokenStorage, crashReporter]);
}
