import axios, { isAxiosError, isCancel, type AxiosError } from "axios";
import { expireSession, useSessionStore } from "./session-store";
import { SECOND_MS } from "../utils/time";
import { setServerReachable } from "./connectivity";
import { getProblem } from "./errors";
import { client } from "./generated/client.gen";
import { recordServerTime } from "./server-clock";
import { API_URL } from "./settings";

/** One function for each OpenAPI operation. The `auth` option replaces the session's token. */
export * as api from "./generated/sdk.gen";

const REQUEST_TIMEOUT_MS = 30 * SECOND_MS;

export const httpClient = axios.create({
  baseURL: API_URL,
  timeout: REQUEST_TIMEOUT_MS,
});

client.setConfig({
  axios: httpClient,
  auth: () => useSessionStore.getState().token ?? undefined,
  // The server reads an array from a repeated parameter, with no brackets.
  paramsSerializer: { indexes: null },
});

export function getBody<Body>(response: { data: Body }): Body {
  return response.data;
}

export function createAuthorizationHeader(
  token: string | null,
): Record<string, string> {
  return token === null ? {} : { Authorization: `Bearer ${token}` };
}

function getSentToken({ config }: AxiosError): string | null {
  const header = config?.headers.get("Authorization");
  return typeof header === "string" ? header.replace("Bearer ", "") : null;
}

httpClient.interceptors.response.use(
  (response) => {
    setServerReachable(true);
    recordServerTime(response.headers.date);
    return response;
  },
  (error: unknown) => {
    if (isAxiosError(error) && !isCancel(error)) {
      setServerReachable(error.response !== undefined);

      if (getProblem(error)?.code === "unauthenticated") {
        expireSession(getSentToken(error));
      }
    }
    throw error;
  },
);
