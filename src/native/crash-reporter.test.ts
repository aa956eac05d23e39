import * as Sentry from "@sentry/react-native";
import { createCrashReporter } from "./crash-reporter";

jest.mock("@sentry/react-native", () => ({
  init: jest.fn(),
  captureException: jest.fn(),
}));

const DSN = "https://key@sentry.example/1";

function getSentryOptions() {
  createCrashReporter(DSN);
  return Sentry.init.mock.lastCall[0];
}

it.each([undefined, ""])("does not start Sentry when the DSN is %p", (dsn) => {
  createCrashReporter(dsn);

  expect(Sentry.init).not.toHaveBeenCalled();
});

it("reports an error to Sentry", () => {
  const error = new Error("render failed");

  createCrashReporter(DSN).reportError(error);

  expect(Sentry.captureException).toHaveBeenCalledWith(error);
});

it("collects no default personal data and no breadcrumbs", () => {
  expect(getSentryOptions()).toMatchObject({
    dsn: DSN,
    sendDefaultPii: false,
    maxBreadcrumbs: 0,
  });
});

it("removes the user, request, extra data and breadcrumbs from an event", () => {
  const event = getSentryOptions().beforeSend({
    release: "1.0.0",
    user: { email: "dana@example.com" },
    request: { data: "4242424242424242" },
    extra: { token: "session-token" },
    breadcrumbs: [{ data: { url: "/dispatch/mechanics?search=Dana" } }],
  });

  expect(event).toEqual({ release: "1.0.0" });
});

it("redacts URL queries and email addresses in an error message", () => {
  const event = getSentryOptions().beforeSend({
    exception: {
      values: [
        {
          type: "Error",
          value: "GET /mechanics?search=Dana failed for dana@example.com",
        },
      ],
    },
  });

  expect(event.exception.values).toEqual([
    { type: "Error", value: "GET /mechanics failed for [email]" },
  ]);
});
