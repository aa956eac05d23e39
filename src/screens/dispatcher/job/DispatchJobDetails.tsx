import type { ReactElement } from "react";
import type { AttentionReason, DispatchJob } from "../../../api/generated";
import { CancellationNotice } from "../../../components/job/CancellationNotice";
import { ProblemCard } from "../../../components/job/ProblemCard";
import {
  NextJobLink,
  PreviousJobLink,
} from "../../../components/job/ReplacementLinks";
import { WorkSummaryCard } from "../../../components/job/WorkSummaryCard";
import { Banner } from "../../../components/ui";
import { useCurrentTime } from "../../../hooks/useCurrentTime";
import { ATTENTION_APPEARANCE, describeAttention } from "../common/attention";
import { CandidateSection } from "./candidates/CandidateSection";
import { JobHistoryCard } from "./JobHistoryCard";
import { JobPriceCard } from "./JobPriceCard";
import { JobProgressCard } from "./JobProgressCard";
import { MechanicContactCard, OperatorContactCard } from "./contact-cards";
import { ReportedReviewCard } from "./ReportedReviewCard";
import { ResolvableReport } from "./ResolvableReport";

/** `CandidateSection` shows these. */
const HEADLINE_REASONS: AttentionReason[] = ["nobody_alerted", "unfilled"];

export function DispatchJobDetails({
  job,
}: {
  job: DispatchJob;
}): ReactElement {
  const nowMs = useCurrentTime();
  const isPosted = job.status === "posted";
  const bannerItems = job.attentionItems.filter(
    ({ reason }) => !HEADLINE_REASONS.includes(reason),
  );

  return (
    <>
      {bannerItems.map((item) => (
        <Banner
          key={item.reason}
          tone={ATTENTION_APPEARANCE[item.reason].tone}
          icon="alert-circle-outline"
        >
          {describeAttention(item, nowMs)}
        </Banner>
      ))}
      <CancellationNotice job={job} />
      <NextJobLink job={job} />
      {job.incidentReports.map((report) => (
        <ResolvableReport
          key={report.id}
          report={report}
          isFromOperator={report.reporterId !== job.mechanicId}
        />
      ))}

      {job.reportedReview && <ReportedReviewCard review={job.reportedReview} />}

      {isPosted ? (
        <CandidateSection job={job} />
      ) : (
        <JobProgressCard job={job} />
      )}
      <ProblemCard job={job} />
      <WorkSummaryCard job={job} />

      <OperatorContactCard job={job} />
      {!isPosted && <MechanicContactCard job={job} />}
      <JobPriceCard job={job} />
      <JobHistoryCard job={job} />
      <PreviousJobLink job={job} />
    </>
  );
}
