import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import type { Job } from "../../../api/generated";
import { ListRow, RowGroup } from "../../../components/ui";
import { isQueued, type OutboxEntry } from "../../../outbox/outbox-entry";
import { formatCents } from "../../../utils/money";
import { formatCount } from "../../../utils/text";

export function ChangeRequestRows({
  job,
  entries,
}: {
  job: Job;
  entries: OutboxEntry[];
}): ReactElement | null {
  const navigation = useNavigation();
  const isRequestQueued = entries.some(
    (entry) => entry.type === "change_request" && isQueued(entry),
  );
  const isPending = job.pendingChangeRequestId !== null;
  const hasHistory = isPending || job.changeRequestCount > 0;
  const canRequest =
    job.allowedActions.includes("request_change") &&
    !isPending &&
    !isRequestQueued;
  const netCents = job.price?.mechanicNetCents;

  if (!canRequest && !hasHistory) {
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
