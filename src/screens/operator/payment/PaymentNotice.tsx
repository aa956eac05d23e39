import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import type { Job } from "../../../api/generated";
import { Banner, StateMessage } from "../../../components/ui";

/** Says why the card cannot be charged for an unpaid job. Renders nothing when it can. */
export function PaymentNotice({ job }: { job: Job }): ReactElement | null {
  const navigation = useNavigation();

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

  return job.allowedActions.includes("charge_card") ? null : (
    <Banner tone="info" icon="lock-closed-outline" title="Nothing is due yet">
      You pay when the work is done. This total changes only if you approve a
      change request.
    </Banner>
  );
}
