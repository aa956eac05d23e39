import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import type { Job } from "../../../api/generated";
import { Banner, StateMessage } from "../../../components/ui";

/** Says what stands between an unpaid job and its payment. Renders nothing when the card can be charged. */
export function PaymentNotice({ job }: { job: Job }): ReactElement | null {
  const navigation = useNavigation();

  if (job.confirmationUrl !== null) {
    return (
      <StateMessage
        icon="shield-checkmark-outline"
        tone="emphasis"
        title="Your bank needs a confirmation"
        message="Confirm the charge on your bank's page within an hour, then come back. Nothing is charged until you do."
      />
    );
  }

  if (job.paymentStatus === "pending") {
    return (
      <StateMessage
        icon="hourglass-outline"
        tone="emphasis"
        title="Confirming payment"
        message="We are waiting for the card processor. There is no need to pay again or to wait here."
      />
    );
  }

  if (job.allowedActions.includes("decide_change")) {
    return (
      <Banner
        tone="emphasis"
        icon="swap-horizontal"
        action={{
          label: "Review",
          onPress: () =>
            navigation.navigate("ChangeRequests", { jobId: job.id }),
        }}
      >
        Approve or decline the change request before you pay.
      </Banner>
    );
  }

  if (job.status !== "done") {
    return (
      <Banner tone="info" icon="lock-closed-outline" title="Nothing is due yet">
        You pay {job.isPaidDirectly && "your mechanic directly "}when the work
        is done. This total changes only if you approve a change request.
      </Banner>
    );
  }

  if (job.isPaidDirectly) {
    return (
      <Banner
        tone="emphasis"
        icon="cash-outline"
        title="Pay your mechanic directly"
      >
        Agree with {job.mechanic?.displayName} how to pay. Once they confirm it
        here, you get a receipt and can leave a review.
      </Banner>
    );
  }

  if (!job.allowedActions.includes("charge_card")) {
    return (
      <Banner tone="info" icon="people-outline">
        {job.pendingChangeRequestId === null
          ? "A manager or billing member pays this bill."
          : "A manager must answer the change request before this bill is paid."}
      </Banner>
    );
  }

  return job.automaticCharge?.status === "declined" ? (
    <Banner
      tone="danger"
      icon="alert-circle"
      title="Your card on file was declined"
    >
      Pay with another card, or replace the card on file.
    </Banner>
  ) : null;
}
