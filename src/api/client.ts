import axios, { isAxiosError, isCancel, type AxiosRequestConfig } from "axios";
import { expireSession, useSessionStore } from "../store/session";
import { SECOND_MS } from "../utils/time";
import { setServerReachable } from "./connectivity";
import { getProblem } from "./errors";
import { API_URL } from "./settings";

const REQUEST_TIMEOUT_MS = 30 * SECOND_MS;

export const httpClient = axios.create({
  baseURL: API_URL,
  timeout: REQUEST_TIMEOUT_MS,
  // The server reads an array from a repeated parameter, with no brackets.
  paramsSerializer: { indexes: null },
});

export function createAuthorizationHeader(
  token: string | null,
): Record<string, string> {
  return token === null ? {} : { Authorization: `Bearer ${token}` };
}

interface RequestOptions extends AxiosRequestConfig {
  /** Defaults to the session's token. */
  token?: string | null;
}

/** Resolves to the response body. */
export async function sendRequest<Body = void>(
  method: "get" | "post" | "put" | "patch" | "delete",
  url: string,
  { token = useSessionStore.getState().token, ...config }: RequestOptions = {},
): Promise<Body> {
  try {
    const headers = { ...createAuthorizationHeader(token), ...config.headers };
    const response = await httpClient.request<Body>({
      ...config,
      method,
      url,
      headers,
    });
    setServerReachable(true);
    return response.data;
  } catch (error) {
    if (isAxiosError(error) && !isCancel(error)) {
      setServerReachable(error.response !== undefined);
    }

    if (getProblem(error)?.code === "unauthenticated") {
      expireSession(token);
    }
    throw error;
  }
}
