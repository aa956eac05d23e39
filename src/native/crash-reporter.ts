import * as Sentry from "@sentry/react-native";
import type { CrashReporter } from "../device/interfaces";

const URL_QUERY_PATTERN = /\?\S+/g;
const EMAIL_ADDRESS_PATTERN = /[\w.+-]+@[\w-]+\.[\w.-]+/g;

function redactMessage(message: string | undefined): string | undefined {
  return message
    ?.replace(URL_QUERY_PATTERN, "")
    .replace(EMAIL_ADDRESS_PATTERN, "[email]");
}

function removePersonalData(event: Sentry.ErrorEvent): Sentry.ErrorEvent {
  const {
    user,
    request,
    extra,
    breadcrumbs,
    message,
    exception,
    ...retainedFields
  } = event;

  return {
    ...retainedFields,
    message: redactMessage(message),
    exception: exception && {
      values: exception.values?.map((entry) => ({
        ...entry,
        value: redactMessage(entry.value),
      })),
    },
  };
}

/** With no `dsn`, Sentry is not started and errors go to the device's log. */
export function createCrashReporter(dsn: string | undefined): CrashReporter {
  if (!dsn) {
    return { reportError: (error) => console.error(error) };
  }

  Sentry.init({
    dsn,
    sendDefaultPii: false,
    // Breadcrumbs hold request URLs, and a native crash report does not pass through `beforeSend`.
    maxBreadcrumbs: 0,
    beforeSend: removePersonalData,
  });

  return { reportError: (error) => void Sentry.captureException(error) };
}
