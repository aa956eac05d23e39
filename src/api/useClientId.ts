import { randomUUID } from "expo-crypto";
import { useRef } from "react";
import { isRefusal } from "./errors";

type SendWithClientId = <Result>(
  sendCreateRequest: (clientId: string) => Promise<Result>,
) => Promise<Result>;

/** Keeps a create request's `clientId` after a lost response, so that a retry creates nothing twice. */
export function useClientId(): SendWithClientId {
  const unconfirmedClientId = useRef<string>(null);

  return async (sendCreateRequest) => {
    unconfirmedClientId.current ??= randomUUID();

    try {
      const result = await sendCreateRequest(unconfirmedClientId.current);
      unconfirmedClientId.current = null;
      return result;
    } catch (error) {
      if (isRefusal(error)) {
        unconfirmedClientId.current = null;
      }
      throw error;
    }
  };
}
