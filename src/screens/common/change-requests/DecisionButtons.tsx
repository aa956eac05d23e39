import { StackActions, useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import {
  useDecideChange,
  type ChangeDecision,
} from "../../../api/change-requests";
import type { ChangeRequest, Job } from "../../../api/generated";
import { RequestErrorBanner } from "../../../components/screen";
import {
  Button,
  ButtonRow,
  runAfterModalDismissal,
} from "../../../components/ui";
import { useSheet } from "../../../hooks/useSheet";
import { ApprovalSheet } from "./ApprovalSheet";

export function DecisionButtons({
  job,
  request,
}: {
  job: Job;
  request: ChangeRequest;
}): ReactElement {
  const navigation = useNavigation();

  function returnToJob(): void {
    if (navigation.isFocused()) {
      navigation.dispatch(StackActions.popTo("Job", { jobId: request.jobId }));
    }
  }

  const decideChange = useDecideChange(request, () =>
    runAfterModalDismissal(returnToJob),
  );
  const { variables: lastDecision, isPending } = decideChange;
  const approvalSheet = useSheet();

  function isSending(decision: ChangeDecision): boolean {
    return isPending && lastDecision === decision;
  }

  return (
    <>
      {lastDecision && (
        <RequestErrorBanner
          error={decideChange.error}
          onRetry={() => decideChange.mutate(lastDecision)}
        />
      )}
      <ButtonRow>
        <Button
          label="Decline"
          variant="secondary"
          fill
          isBusy={isSending("decline")}
          disabled={isSending("approve")}
          onPress={() => decideChange.mutate("decline")}
        />
        <Button
          label="Approve"
          fill
          isBusy={isSending("approve")}
          disabled={isSending("decline")}
          onPress={approvalSheet.openSheet}
        />
      </ButtonRow>
      <ApprovalSheet
        {...approvalSheet.sheetProps}
        job={job}
        request={request}
        onApprove={() => decideChange.mutate("approve")}
      />
    </>
  );
}
