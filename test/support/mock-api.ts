/** Importing this module replaces the HTTP transport. A request with no handler fails the test. */
import { AxiosError } from "axios";
import { httpClient } from "../../src/api/client";
import { API_URL } from "../../src/api/settings";

const handlers = new Map();
const unexpectedRequests = [];

httpClient.defaults.adapter = async (config) => {
  const route = `${config.method.toUpperCase()} ${config.url.replace(API_URL, "")}`;
  if (!handlers.has(route)) {
    unexpectedRequests.push(route);
    throw new Error(`no handler for ${route}`);
  }

  const body =
    typeof config.data === "string" ? JSON.parse(config.data) : config.data;
  try {
    const data = await handlers.get(route)({ body, params: config.params });
    return { data, status: 200, headers: {}, config };
  } catch (error) {
    throw Object.assign(error, { config });
  }
};

/** Answers `route`, such as "GET /jobs", with `responseBody`. Returns a mock that receives `{ body, params }`. */
export function mockRoute(route, responseBody) {
  const handler = jest.fn(async () => responseBody);
  handlers.set(route, handler);
  return handler;
}

/** Leaves every request to `route` unanswered. */
export function mockPendingRoute(route) {
  return mockRoute(route).mockReturnValue(new Promise(() => {}));
}

export function createProblemError(problem) {
  return new AxiosError(
    "request failed",
    AxiosError.ERR_BAD_REQUEST,
    undefined,
    undefined,
    { status: problem.status, data: problem },
  );
}

export function createServerError() {
  return createProblemError({
    status: 500,
    code: "internal_error",
    title: "Something went wrong",
  });
}

export function createNetworkError() {
  return new AxiosError("Network Error", AxiosError.ERR_NETWORK);
}

beforeEach(() => handlers.clear());

afterEach(() => {
  expect(unexpectedRequests.splice(0)).toEqual([]);
});
