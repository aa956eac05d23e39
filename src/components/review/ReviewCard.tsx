import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import type { Review } from "../../api/generated";
import { useHasPermission } from "../../api/permissions";
import { useCurrentUser } from "../../session/current-user";
import { spacing } from "../../theme";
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
            <View style={styles.reportButton}>
              <ReportReviewButton key={review.jobId} review={review} />
            </View>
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

const styles = StyleSheet.create({
  // The touch target is taller than the stars beside it.
  reportButton: { marginVertical: -spacing.md, marginRight: -spacing.sm },
});
