import { useNavigation } from "@react-navigation/native";
import { memo, type ReactElement } from "react";
import type { Job } from "../../../api/generated";
import { JobStatusBadge } from "../../../components/job/badges";
import { CardHeading } from "../../../components/job/CardHeading";
import { Card, Column, Text } from "../../../components/ui";
import { useIsLargeText } from "../../../hooks/useIsLargeText";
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
  const isLargeText = useIsLargeText();

  return (
    <Card onPress={() => navigation.navigate("Job", { jobId: job.id })}>
      <CardHeading
        title={joinDetails(
          formatDate(job.createdAt, job.airport.timeZone),
          job.airport.displayCode,
        )}
        subtitle={job.problem}
        badge={
          <Column gap="sm" align={isLargeText ? "flex-start" : "flex-end"}>
            <JobStatusBadge job={job} />
            {job.price && job.paymentStatus === "captured" && (
              <Text variant="bodyStrong">
                {formatCents(job.price.totalCents)}
              </Text>
            )}
          </Column>
        }
      />
    </Card>
  );
});
