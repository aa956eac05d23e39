import type { ReactElement } from "react";
import { useChangeRequests } from "../../../api/change-requests";
import { useJob } from "../../../api/jobs";
import { formatJobTitle } from "../../../components/job/job-labels";
import { NextJobLink } from "../../../components/job/ReplacementLinks";
import {
  QueryFallbackScreen,
  Screen,
  ScreenHeader,
  ScrollContent,
} from "../../../components/screen";
import { Button, SkeletonCard } from "../../../components/ui";
import type { ScreenProps } from "../../../navigation/routes";
import { isQueued } from "../../../outbox/outbox-entry";
import { useJobEntries } from "../../../outbox/outbox-store";
import { ChangeHistory } from "./ChangeHistory";
import { ChangeReview } from "./ChangeReview";
import { DecisionButtons } from "./DecisionButtons";
import { ManagerWaitCard } from "../../../components/team/ManagerWaitCard";
import { WithdrawButton } from "./WithdrawButton";

export function ChangeRequestsScreen({
  route,
  navigation,
}: ScreenProps<"ChangeRequests">): ReactElement {
  const { jobId } = route.params;
  const jobQuery = useJob(jobId);
  const requestsQuery = useChangeRequests(jobId);
  const hasQueuedRequest = useJobEntries(jobId).some(
    (entry) => entry.type === "change_request" && isQueued(entry),
  );
  const job = jobQuery.data;
  const requests = requestsQuery.data;

  function refetchQueries(): Promise<unknown> {
    return Promise.all([jobQuery.refetch(), requestsQuery.refetch()]);
  }

  if (!job || !requests) {
    return (
      <QueryFallbackScreen
        header={<ScreenHeader title="Change Requests" />}
        query={job ? requestsQuery : jobQuery}
        skeleton={
          <>
            <SkeletonCard />
            <SkeletonCard lineCount={4} />
          </>
        }
      />
    );
  }

  const subtitle = formatJobTitle(job);
  const pendingRequest = requests.find(({ status }) => status === "pending");

  if (pendingRequest && job.allowedActions.includes("decide_change")) {
    return (
      <Screen
        header={
          <ScreenHeader
            title="Change Request"
            subtitle={subtitle}
            leading="close"
          />
        }
        footer={
          <DecisionButtons
            key={pendingRequest.id}
            job={job}
            request={pendingRequest}
          />
        }
      >
        <ScrollContent onRefresh={refetchQueries}>
          <ChangeReview
            job={job}
            request={pendingRequest}
            earlierRequests={requests.filter(
              (request) => request !== pendingRequest,
            )}
          />
        </ScrollContent>
      </Screen>
    );
  }

  return (
    <Screen
      header={<ScreenHeader title="Change Requests" subtitle={subtitle} />}
      footer={
        pendingRequest && job.allowedActions.includes("withdraw_change") ? (
          <WithdrawButton key={pendingRequest.id} request={pendingRequest} />
        ) : (
          job.allowedActions.includes("request_change") && (
            <Button
              label={
                hasQueuedRequest
                  ? "A request is waiting to send"
                  : "New Change Request"
              }
              icon={hasQueuedRequest ? "time-outline" : "add"}
              disabled={hasQueuedRequest}
              onPress={() => navigation.navigate("NewChangeRequest", { jobId })}
            />
          )
        )
      }
    >
      <ScrollContent onRefresh={refetchQueries}>
        {pendingRequest && (
          <ManagerWaitCard job={job} toldAt={pendingRequest.createdAt} />
        )}
        <NextJobLink job={job} />
        <ChangeHistory job={job} requests={requests} />
      </ScrollContent>
    </Screen>
  );
}
