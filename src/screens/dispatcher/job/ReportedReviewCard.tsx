import type { ReactElement } from "react";
import { useDecideReview } from "../../../api/dispatch-jobs";
import type { ReportedReview } from "../../../api/generated";
import { ReasonSheet } from "../../../components/form/ReasonSheet";
import { StarRating } from "../../../components/review/Stars";
import {
  Button,
  ButtonRow,
  Card,
  CardInset,
  Column,
  SectionLabel,
  Text,
} from "../../../components/ui";
import { useSheet } from "../../../hooks/useSheet";
import { joinDetails } from "../../../utils/text";
import { formatDate } from "../../../utils/time";

export function ReportedReviewCard({
  review,
}: {
  review: ReportedReview;
}): ReactElement {
  const decideReview = useDecideReview(review.jobId);
  const removeSheet = useSheet();
  const keepSheet = useSheet();

  return (
    <Card>
      <SectionLabel>Reported review</SectionLabel>
      <Column gap="sm">
        <StarRating stars={review.stars} />
        {review.text !== null && <Text>{review.text}</Text>}
        <Text variant="small" color="secondary">
          {joinDetails(review.operatorName, formatDate(review.createdAt))}
        </Text>
      </Column>
      {review.reports.map(({ reporterId, reporterName, reason }) => (
        <CardInset key={reporterId}>
          <Text variant="smallStrong" color="secondary">
            Reported by {reporterName}
          </Text>
          <Text>{reason}</Text>
        </CardInset>
      ))}
      <ButtonRow>
        <Button
          label="Remove"
          variant="destructive"
          fill
          onPress={removeSheet.openSheet}
        />
        <Button
          label="Keep"
          variant="secondary"
          fill
          onPress={keepSheet.openSheet}
        />
      </ButtonRow>

      <ReasonSheet
        {...removeSheet.sheetProps}
        title="Remove this review?"
        message="It no longer shows or counts toward the rating. The author, the mechanic and whoever reported it see your reason."
        confirmLabel="Remove review"
        isDestructive
        onSubmit={(reason) =>
          decideReview.mutateAsync({ decision: "remove", reason })
        }
      />
      <ReasonSheet
        {...keepSheet.sheetProps}
        title="Keep this review?"
        message="Whoever reported it sees your reason."
        confirmLabel="Keep review"
        onSubmit={(reason) =>
          decideReview.mutateAsync({ decision: "keep", reason })
        }
      />
    </Card>
  );
}
