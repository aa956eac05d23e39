import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import type { Job } from "../../../api/generated";
import { ListRow, RowGroup, Text } from "../../../components/ui";
import { formatCents } from "../../../utils/money";
import { formatCount } from "../../../utils/text";
import { describeAutomaticCharge } from "../payment/card-labels";
import { isActionRestricted } from "../../../components/team/describe-manager-wait";

function describeChangeRequests(job: Job): string {
  if (job.pendingChangeRequestId !== null) {
    return isActionRestricted(job, "decide_change")
      ? "Waiting for a manager"
      : "Waiting for your decision";
  }

  return job.changeRequestCount === 0
    ? "None so far"
    : `${formatCount(job.changeRequestCount, "request")} so far`;
}

function describePayment(job: Job): string {
  if (job.pendingChangeRequestId !== null) {
    return isActionRestricted(job, "decide_change")
      ? "After a manager decides on the change"
      : "Decide on the change first";
  }

  if (isActionRestricted(job, "pay")) {
    return "A manager or billing pays";
  }

  if (job.confirmationUrl !== null) {
    return "Confirm with your bank";
  }

  if (job.paymentStatus === "pending") {
    return "Waiting for the card processor";
  }

  if (job.status !== "done") {
    return job.isMechanicUnavailable
      ? "Dispatch settles the bill"
      : "Due after the work";
  }

  if (job.automaticCharge) {
    return describeAutomaticCharge(job);
  }

  return job.isPaidDirectly ? "Pay your mechanic directly" : "Due now";
}

/** The rows that open a matched job's payment, change requests and summary. */
export function JobLinks({ job }: { job: Job }): ReactElement | null {
  const navigation = useNavigation();
  const params = { jobId: job.id };
  const isInProgress = job.status !== "paid" && job.status !== "cancelled";
  const hasChangeRequestsRow = isInProgress || job.changeRequestCount > 0;
  const hasSummary = job.allowedActions.includes("view_summary");

  if (!hasChangeRequestsRow && !hasSummary) {
    return null;
  }

  return (
    <RowGroup>
      {isInProgress && job.price && (
        <ListRow
          icon="card-outline"
          tone="emphasis"
          title="Pay"
          subtitle={describePayment(job)}
          detail={
            <Text variant="bodyStrong">
              {formatCents(job.price.totalCents)}
            </Text>
          }
          disabled={!job.allowedActions.includes("pay")}
          onPress={() => navigation.navigate("Payment", params)}
        />
      )}
      {hasChangeRequestsRow && (
        <ListRow
          icon="swap-horizontal"
          tone={job.pendingChangeRequestId === null ? "secondary" : "accent"}
          title="Change Requests"
          subtitle={describeChangeRequests(job)}
          onPress={() => navigation.navigate("ChangeRequests", params)}
        />
      )}
      {hasSummary && (
        <ListRow
          icon="document-text-outline"
          tone="info"
          title="Job Summary"
          subtitle="Work, certificate and cost"
          onPress={() => navigation.navigate("JobSummary", params)}
        />
      )}
    </RowGroup>
  );
}
