import type { ReactElement } from "react";
import type { Review } from "../../api/generated";
import { useHasPermission } from "../../api/permissions";
import { useCurrentUser } from "../../session/current-user";
import { joinDetails } from "../../utils/text";
import { formatDate } from "../../utils/time";
import { Card, Column, Row, Text } from "../ui";
import { ReportReviewButton } from "./ReportReviewButton";
import { StarRating } from "./Stars";

export function ReviewCard({ review }: { review: Review }): ReactElement {
  const { role } = useCurrentUser();
  const canReport = useHasPermission("request_work") && role !== "dispatcher";

  return (
    <Card>
      <Column gap="sm">
        <Row>
          <Column fill>
            <StarRating stars={review.stars} />
          </Column>
          {/* The key resets the button when a list recycles this card. */}
          {canReport && (
            <ReportReviewButton key={review.jobId} review={review} />
          )}
        </Row>
        {review.text !== null && <Text>{review.text}</Text>}
        <Text variant="small" color="secondary">
          {joinDetails(review.operatorName, formatDate(review.createdAt))}
        </Text>
      </Column>
    </Card>
  );
}
