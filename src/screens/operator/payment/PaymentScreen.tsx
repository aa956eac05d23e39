import type { ReactElement } from "react";
import { useCardOnFile } from "../../../api/card-on-file";
import { EarlierRequestError } from "../../../api/errors";
import { useJob } from "../../../api/jobs";
import { usePayJob } from "../../../api/payments";
import { useHasPermission } from "../../../api/permissions";
import { formatJobTitle } from "../../../components/job/job-labels";
import { OutcomeBanner } from "../../../components/job/OutcomeBanner";
import { PriceBreakdown } from "../../../components/job/PriceBreakdown";
import { PurchaseOrderField } from "../../../components/job/PurchaseOrderField";
import { WorkSummaryCard } from "../../../components/job/WorkSummaryCard";
import {
  QueryFallbackScreen,
  Screen,
  ScreenHeader,
  ScrollContent,
} from "../../../components/screen";
import {
  Banner,
  Button,
  Card,
  SkeletonCard,
  StateMessage,
} from "../../../components/ui";
import { useSheet } from "../../../hooks/useSheet";
import type { ScreenProps } from "../../../navigation/routes";
import { CardSheet } from "./CardSheet";
import { ConfirmChargeFooter } from "./ConfirmChargeFooter";
import { PayFooter } from "./PayFooter";
import { PaymentConfirmation } from "./PaymentConfirmation";
import { PaymentNotice } from "./PaymentNotice";
import { SavedCardRow } from "./SavedCardRow";
import { isActionRestricted } from "../../../components/team/describe-manager-wait";
import { ManagerWaitCard } from "../../../components/team/ManagerWaitCard";

export function PaymentScreen({
  route,
  navigation,
}: ScreenProps<"Payment">): ReactElement {
  const { jobId } = route.params;
  const jobQuery = useJob(jobId);
  const payJob = usePayJob(jobId);
  const cardSheet = useSheet();
  const job = jobQuery.data;
  const canUseCard = useHasPermission("pay") && !job?.isPaidDirectly;
  const savedCard = useCardOnFile(canUseCard).data?.card;

  if (!job) {
    return (
      <QueryFallbackScreen
        header={<ScreenHeader title="Payment" />}
        query={jobQuery}
        skeleton={<SkeletonCard lineCount={5} />}
      />
    );
  }

  const header = (
    <ScreenHeader title="Payment" subtitle={formatJobTitle(job)} />
  );

  if (!job.price || !job.mechanic || job.status === "cancelled") {
    return (
      <Screen header={header}>
        <ScrollContent onRefresh={jobQuery.refetch}>
          <StateMessage
            icon="card-outline"
            tone="secondary"
            title="Nothing to pay"
            message={
              job.status === "cancelled"
                ? `This job was cancelled${job.isPaidDirectly ? "" : ", and your card was not charged"}.`
                : "No mechanic has been hired for this job."
            }
          />
        </ScrollContent>
      </Screen>
    );
  }

  if (job.paymentStatus === "captured" || job.paymentStatus === "refunded") {
    const nextScreen =
      job.reviewStars === null && !isActionRestricted(job, "review")
        ? "Review"
        : "JobSummary";

    return (
      <Screen
        header={header}
        footer={
          <Button
            label="Continue"
            onPress={() => navigation.replace(nextScreen, { jobId })}
          />
        }
      >
        <ScrollContent onRefresh={jobQuery.refetch}>
          {payJob.error instanceof EarlierRequestError && (
            <Banner tone="info" icon="information-circle-outline">
              {payJob.error.message}
            </Banner>
          )}
          <PaymentConfirmation
            price={job.price}
            refundedCents={job.refundedCents}
          />
        </ScrollContent>
      </Screen>
    );
  }

  return (
    <Screen
      header={header}
      footer={
        job.confirmationUrl === null ? (
          job.paymentStatus !== "pending" &&
          !isActionRestricted(job, "pay") &&
          !job.isPaidDirectly && (
            <PayFooter
              job={job}
              totalCents={job.price.totalCents}
              payJob={payJob}
              hasSavedCard={Boolean(savedCard)}
              onEnterCard={cardSheet.openSheet}
            />
          )
        ) : (
          <ConfirmChargeFooter jobId={jobId} />
        )
      }
    >
      <ScrollContent onRefresh={jobQuery.refetch}>
        <PaymentNotice job={job} />
        <OutcomeBanner job={job} />
        <ManagerWaitCard job={job} />
        <Card>
          <PriceBreakdown price={job.price} />
        </Card>
        {canUseCard && savedCard && job.paymentStatus === null && (
          <SavedCardRow job={job} card={savedCard} />
        )}
        {job.status === "done" && <PurchaseOrderField jobId={jobId} />}
        <WorkSummaryCard job={job} />
      </ScrollContent>
      <CardSheet
        payJob={payJob}
        totalCents={job.price.totalCents}
        {...cardSheet.sheetProps}
      />
    </Screen>
  );
}
