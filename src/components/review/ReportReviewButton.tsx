import type { ReactElement } from "react";
import type { Review } from "../../api/generated";
import { useReportReview } from "../../api/reviews";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import { useSheet } from "../../hooks/useSheet";
import { ReasonSheet } from "../form/ReasonSheet";
import { IconButton, StatusBadge } from "../ui";

export function ReportReviewButton({
  review,
}: {
  review: Review;
}): ReactElement {
  const reportSheet = useSheet();
  const reportReview = useReportReview(review.jobId);
  useAnnouncement(reportReview.isSuccess ? "Reported to dispatch" : undefined);

  return (
    <>
      {reportReview.isSuccess ? (
        <StatusBadge label="Reported" tone="info" icon="flag" />
      ) : (
        <IconButton
          icon="flag-outline"
          color="secondary"
          label={`Report the review by ${review.operatorName}`}
          onPress={reportSheet.openSheet}
        />
      )}
      <ReasonSheet
        {...reportSheet.sheetProps}
        title="Report this review?"
        message="Dispatch removes a review that is abusive, false or about someone else, and tells you what they decide. The author is not told who reported it."
        placeholder="What is wrong with it"
        confirmLabel="Report review"
        onSubmit={reportReview.mutateAsync}
      />
    </>
  );
}
