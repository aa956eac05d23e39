import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import {
  findDecisionConflict,
  type DecisionMutation,
} from "../../../api/dispatch-mechanics";
import type { DispatchMechanic, MechanicAction } from "../../../api/generated";
import { formatQualifications } from "../../../components/mechanic/mechanic-labels";
import { RequestErrorBanner } from "../../../components/screen";
import { Banner, Button, ButtonRow, Text } from "../../../components/ui";
import { useAnnouncement } from "../../../hooks/useAnnouncement";
import { SuccessBanner } from "../common/SuccessBanner";
import type { ReviewProgress } from "./useReviewProgress";

const RESULT_LABELS: Record<MechanicAction, string> = {
  approve: "Approved",
  reject: "Rejected",
  suspend: "Suspended",
  reinstate: "Reinstated",
};

interface DecisionFooterProps {
  mechanic: DispatchMechanic;
  review: ReviewProgress;
  decision: DecisionMutation;
  onRequestConfirmation: (action: MechanicAction) => void;
}

/** The checklist can be off screen, so the footer says what is still unchecked. */
function getApprovalHint(
  mechanic: DispatchMechanic,
  review: ReviewProgress,
): string | null {
  const { overallState } = review.documentLoads;
  if (mechanic.status === "pending" && overallState !== "loaded") {
    return overallState === "failed"
      ? "An ID image did not load. Retry it to approve."
      : "Loading the ID images…";
  }

  if (review.hasUnseenDocument) {
    return "A document must load before you approve it.";
  }

  if (!review.isComplete) {
    return mechanic.status === "pending"
      ? "Complete the three checks to approve."
      : "Check a qualification to approve it.";
  }

  const omittedQualifications = mechanic.pendingQualifications.filter(
    (qualification) => !review.isConfirmed(qualification),
  );
  return omittedQualifications.length > 0
    ? `Approving without: ${formatQualifications(omittedQualifications)}`
    : null;
}

function ReviewButtons({
  mechanic,
  review,
  decision,
  onRequestConfirmation,
}: DecisionFooterProps): ReactElement {
  function approveMechanic(): void {
    decision.mutate({
      action: "approve",
      data: {
        applicationVersion: review.applicationVersion,
        qualifications: review.confirmedQualifications,
      },
    });
  }

  function restartReview(): void {
    decision.reset();
    review.restartReview();
  }

  if (review.isOutdated) {
    return (
      <>
        <Banner tone="emphasis" icon="sync-outline">
          {decision.isSuccess
            ? `${mechanic.displayName} has sent a new application.`
            : "This application changed after you opened it."}
        </Banner>
        <Button label="Review again" onPress={restartReview} />
      </>
    );
  }

  // The other actions report their progress and errors in their own sheets.
  const isApproval = decision.variables?.action === "approve";
  const hint = getApprovalHint(mechanic, review);

  return (
    <>
      <RequestErrorBanner
        error={isApproval && review.isComplete ? decision.error : null}
        onRetry={approveMechanic}
      />
      {hint !== null && (
        <Text
          variant="small"
          color={review.isComplete ? "emphasis" : "secondary"}
          align="center"
        >
          {hint}
        </Text>
      )}
      <ButtonRow>
        <Button
          label="Reject"
          variant="secondary"
          fill
          onPress={() => onRequestConfirmation("reject")}
        />
        <Button
          label="Approve"
          variant="success"
          fill
          disabled={!review.isComplete}
          isBusy={isApproval && decision.isPending}
          onPress={approveMechanic}
        />
      </ButtonRow>
    </>
  );
}

export function DecisionFooter(props: DecisionFooterProps): ReactElement {
  const navigation = useNavigation();
  const { mechanic, decision, onRequestConfirmation } = props;
  const conflict = findDecisionConflict(decision);
  useAnnouncement(conflict);

  // The result of a decision on an earlier version must not hide the new application.
  const isResubmitted =
    props.review.isOutdated && mechanic.allowedActions.includes("approve");

  if (decision.isSuccess && !isResubmitted) {
    return (
      <>
        <SuccessBanner
          message={`${RESULT_LABELS[decision.variables.action]}. ${mechanic.displayName} has been notified.`}
        />
        <Button label="Done" onPress={navigation.goBack} />
      </>
    );
  }

  if (conflict !== undefined && !isResubmitted) {
    return (
      <>
        <Banner tone="emphasis" icon="information-circle">
          {conflict}
        </Banner>
        <Button label="Done" onPress={navigation.goBack} />
      </>
    );
  }

  if (mechanic.allowedActions.includes("approve")) {
    return <ReviewButtons {...props} />;
  }

  return mechanic.allowedActions.includes("reinstate") ? (
    <Button
      label="Reinstate"
      onPress={() => onRequestConfirmation("reinstate")}
    />
  ) : (
    <Button
      label="Suspend"
      variant="destructive"
      onPress={() => onRequestConfirmation("suspend")}
    />
  );
}
