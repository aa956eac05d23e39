import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import type { Job } from "../../../api/generated";
import { formatAddedWork } from "../../../components/outbox/describe-entry";
import { ListRow, RowGroup } from "../../../components/ui";
import { isQueued, type OutboxEntry } from "../../../outbox/outbox-entry";
import { formatCents } from "../../../utils/money";
import { formatCount, joinDetails } from "../../../utils/text";

export function ChangeRequestRows({
  job,
  entries,
}: {
  job: Job;
  entries: OutboxEntry[];
}): ReactElement | null {
  const navigation = useNavigation();
  const queuedRequests = entries
    .filter((entry) => entry.type === "change_request")
    .filter(isQueued);
  const isPending = job.pendingChangeRequestId !== null;
  const hasHistory = isPending || job.changeRequestCount > 0;
  const canRequest =
    job.allowedActions.includes("request_change") &&
    !isPending &&
    queuedRequests.length === 0;
  const netCents = job.price?.mechanicNetCents;

  if (!canRequest && !hasHistory && queuedRequests.length === 0) {
    return null;
  }

  return (
    <RowGroup>
      {canRequest && (
        <ListRow
          icon="swap-horizontal"
          title="New Change Request"
          subtitle={
            netCents === undefined
              ? undefined
              : `You earn ${formatCents(netCents)} so far`
          }
          onPress={() =>
            navigation.navigate("NewChangeRequest", { jobId: job.id })
          }
        />
      )}
      {queuedRequests.map((request) => (
        <ListRow
          key={request.clientId}
          icon="time-outline"
          tone="emphasis"
          title="Change request"
          subtitle={joinDetails("Waiting to send", formatAddedWork(request))}
        />
      ))}
      {hasHistory && (
        <ListRow
          icon={isPending ? "hourglass-outline" : "list-outline"}
          tone={isPending ? "emphasis" : "secondary"}
          title="Change Requests"
          subtitle={
            isPending
              ? "Waiting for the operator to decide"
              : `${formatCount(job.changeRequestCount, "request")} so far`
          }
          onPress={() =>
            navigation.navigate("ChangeRequests", { jobId: job.id })
          }
        />
      )}
    </RowGroup>
  );
}
