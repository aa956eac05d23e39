import type { ReactElement } from "react";
import { EarlierRequestError } from "../../../api/errors";
import { useJob } from "../../../api/jobs";
import { usePayJob } from "../../../api/payments";
import { formatJobTitle } from "../../../components/job/job-labels";
import { PriceBreakdown } from "../../../components/job/PriceBreakdown";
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
import { PaymentConfirmation } from "./PaymentConfirmation";
import { PaymentNotice } from "./PaymentNotice";

export function PaymentScreen({
  route,
  navigation,
}: ScreenProps<"Payment">): ReactElement {
  const { jobId } = route.params;
  const jobQuery = useJob(jobId);
  const payJob = usePayJob(jobId);
  const cardSheet = useSheet();
  const job = jobQuery.data;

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
                ? "This job was cancelled, and your card was not charged."
                : "No mechanic has been hired for this job."
            }
          />
        </ScrollContent>
      </Screen>
    );
  }

  if (job.paymentStatus === "captured" || job.paymentStatus === "refunded") {
    const nextScreen = job.reviewStars === null ? "Review" : "JobSummary";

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
        job.paymentStatus !== "pending" && (
          <Button
            label="Pay by card"
            icon="card-outline"
            disabled={!job.allowedActions.includes("charge_card")}
            onPress={cardSheet.openSheet}
          />
        )
      }
    >
      <ScrollContent onRefresh={jobQuery.refetch}>
        <PaymentNotice job={job} />
        <Card>
          <PriceBreakdown price={job.price} />
        </Card>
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
