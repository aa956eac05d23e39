import type { ReactElement } from "react";
import type { Review } from "../../api/generated";
import { joinDetails } from "../../utils/text";
import { formatDate } from "../../utils/time";
import { Card, Column, Text } from "../ui";
import { StarRating } from "./Stars";

export function ReviewCard({ review }: { review: Review }): ReactElement {
  return (
    <Card>
      <Column gap="sm">
        <StarRating stars={review.stars} />
        {review.text !== null && <Text>{review.text}</Text>}
        <Text variant="small" color="secondary">
          {joinDetails(review.operatorName, formatDate(review.createdAt))}
        </Text>
      </Column>
    </Card>
  );
}
