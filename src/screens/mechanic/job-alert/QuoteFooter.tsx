import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import type { Job } from "../../../api/generated";
import { useWithdrawQuote } from "../../../api/mechanic-quotes";
import { RequestErrorBanner } from "../../../components/screen";
import { Button, ButtonRow, ConfirmSheet } from "../../../components/ui";
import { useSheet } from "../../../hooks/useSheet";
import { DeclineButton } from "./DeclineButton";

interface OwnQuoteActionsProps {
  jobId: string;
  quoteId: string;
  onRevise: () => void;
}

function OwnQuoteActions({
  jobId,
  quoteId,
  onRevise,
}: OwnQuoteActionsProps): ReactElement {
  const withdrawal = useWithdrawQuote(jobId);
  const { openSheet, sheetProps } = useSheet();

  function withdrawQuote(): void {
    withdrawal.mutate(quoteId, { onSuccess: sheetProps.onClose });
  }

  return (
    <>
      <ButtonRow>
        <Button label="Withdraw" variant="secondary" fill onPress={openSheet} />
        <Button label="Revise" fill onPress={onRevise} />
      </ButtonRow>
      <ConfirmSheet
        {...sheetProps}
        title="Withdraw your quote?"
        message="The operator is told, and can no longer hire you on it. You can quote again while the job is open."
        confirmLabel="Withdraw quote"
        dismissLabel="Keep quote"
        isDestructive
        isBusy={withdrawal.isPending}
        onConfirm={withdrawQuote}
      >
        <RequestErrorBanner error={withdrawal.error} onRetry={withdrawQuote} />
      </ConfirmSheet>
    </>
  );
}

export function QuoteFooter({ job }: { job: Job }): ReactElement {
  const navigation = useNavigation();

  function openQuoteForm(): void {
    navigation.navigate("QuoteForm", { jobId: job.id });
  }

  return job.ownQuoteId === null ? (
    <ButtonRow>
      <DeclineButton job={job} />
      <Button label="Send a quote" fill onPress={openQuoteForm} />
    </ButtonRow>
  ) : (
    <OwnQuoteActions
      jobId={job.id}
      quoteId={job.ownQuoteId}
      onRevise={openQuoteForm}
    />
  );
}
