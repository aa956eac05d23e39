import { useNavigation } from "@react-navigation/native";
import { memo, type ReactElement } from "react";
import { StyleSheet } from "react-native";
import type { Job } from "../../api/generated";
import { useCurrentUser } from "../../session/current-user";
import { formatCents } from "../../utils/money";
import { joinDetails } from "../../utils/text";
import { formatDate } from "../../utils/time";
import { ListRow, Row, Text, TextButton, Touchable } from "../ui";
import { formatJobTitle, getJobAppearance } from "./job-labels";

function getEndTime(job: Job): string {
  return (
    job.paidAt ??
    job.cancelledAt ??
    (job.status === "expired" ? job.expiresAt : job.createdAt)
  );
}

/** Shows an operator what they paid, and a mechanic what they earned, after any refund. */
export const PastJobRow = memo(function PastJobRow({
  job,
}: {
  job: Job;
}): ReactElement {
  const navigation = useNavigation();
  const { label, icon, tone } = getJobAppearance(job);
  const paidPrice = job.status === "paid" ? job.price : null;

  // A mechanic who has lost job access can open only the summary.
  const user = useCurrentUser();
  const routeName =
    job.mechanicId === user.id && job.isMechanicUnavailable
      ? "JobSummary"
      : "Job";

  return (
    <Row>
      <Touchable
        onPress={() => navigation.navigate(routeName, { jobId: job.id })}
        style={styles.job}
      >
        <ListRow
          icon={icon}
          tone={tone}
          title={formatJobTitle(job)}
          subtitle={joinDetails(
            label,
            formatDate(getEndTime(job), job.airport.timeZone),
          )}
          detail={
            paidPrice && (
              <Text variant="bodyStrong">
                {formatCents(
                  job.earnings?.earnedCents ??
                    paidPrice.totalCents - job.refundedCents,
                )}
              </Text>
            )
          }
        />
      </Touchable>
      {job.allowedActions.includes("repost") && (
        <TextButton
          label="Repost"
          accessibilityLabel={`Repost ${job.tailNumber}`}
          onPress={() =>
            navigation.navigate("PostJob", { repostJobId: job.id })
          }
        />
      )}
    </Row>
  );
});

const styles = StyleSheet.create({
  job: { flex: 1, justifyContent: "center" },
});
