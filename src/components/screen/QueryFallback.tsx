import type { UseQueryResult } from "@tanstack/react-query";
import { HttpStatusCode } from "axios";
import type { ReactElement, ReactNode } from "react";
import { getErrorMessage, getProblem, isRefusal } from "../../api/errors";
import { useRefetchWhenOnline } from "../../hooks/useRefetchWhenOnline";
import { Button, SkeletonGroup, StateMessage } from "../ui";
import { Screen } from "./Screen";
import { ScrollContent } from "./ScrollContent";

export interface QueryFallbackProps {
  query: Pick<UseQueryResult, "error" | "isPaused"> & {
    refetch: () => Promise<unknown>;
  };
  /** Placeholders in the shape of the content. */
  skeleton: ReactNode;
}

/** Takes the place of content whose query has no data: loading, offline, failed or no longer available. */
export function QueryFallback({
  query,
  skeleton,
}: QueryFallbackProps): ReactElement {
  const refetchWhenOnline = useRefetchWhenOnline();
  const retryButton = (
    <Button
      label="Retry"
      icon="refresh"
      variant="secondary"
      onPress={() => refetchWhenOnline(query.refetch)}
    />
  );

  // The resource exists, but not in the state that the request needs.
  if (getProblem(query.error)?.status === HttpStatusCode.Conflict) {
    return (
      <StateMessage
        icon="time-outline"
        tone="secondary"
        title="Not available"
        message={getErrorMessage(query.error)}
      />
    );
  }

  if (isRefusal(query.error)) {
    return (
      <StateMessage
        icon="eye-off-outline"
        tone="secondary"
        title={getErrorMessage(query.error)}
        message="It was removed, or it is no longer available to your account."
      />
    );
  }

  if (query.error) {
    return (
      <StateMessage
        icon="alert-circle-outline"
        tone="danger"
        title="Could not load"
        message={getErrorMessage(query.error)}
      >
        {retryButton}
      </StateMessage>
    );
  }

  if (query.isPaused) {
    return (
      <StateMessage
        icon="cloud-offline-outline"
        tone="emphasis"
        title="No connection"
        message="This loads as soon as you have a signal."
      >
        {retryButton}
      </StateMessage>
    );
  }

  return <SkeletonGroup>{skeleton}</SkeletonGroup>;
}

/** A whole screen for a query with no data. */
export function QueryFallbackScreen({
  header,
  ...fallbackProps
}: QueryFallbackProps & { header: ReactNode }): ReactElement {
  return (
    <Screen header={header}>
      <ScrollContent>
        <QueryFallback {...fallbackProps} />
      </ScrollContent>
    </Screen>
  );
}
