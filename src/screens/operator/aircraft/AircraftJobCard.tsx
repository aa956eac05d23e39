import { useNavigation } from "@react-navigation/native";
import { memo, type ReactElement } from "react";
import type { Job } from "../../../api/generated";
import { JobStatusBadge } from "../../../components/job/badges";
import { CardHeading } from "../../../components/job/CardHeading";
import { Card, ValueRow } from "../../../components/ui";
import { formatCents } from "../../../utils/money";
import { joinDetails } from "../../../utils/text";
import { formatDate } from "../../../utils/time";

/** Leads with the date and the problem, because every job in the list has the same tail number. */
export const AircraftJobCard = memo(function AircraftJobCard({
  job,
}: {
  job: Job;
}): ReactElement {
  const navigation = useNavigation();

  return (
    <Card onPress={() => navigation.navigate("Job", { jobId: job.id })}>
      <CardHeading
        title={joinDetails(
          formatDate(job.createdAt, job.airport.timeZone),
          job.airport.displayCode,
        )}
        subtitle={job.problem}
        badge={<JobStatusBadge job={job} />}
      />
      {job.price && job.paymentStatus === "captured" && (
        <ValueRow
          label={job.refundedCents > 0 ? "Paid after refunds" : "Total"}
          value={formatCents(job.price.totalCents - job.refundedCents)}
        />
      )}
    </Card>
  );
});
