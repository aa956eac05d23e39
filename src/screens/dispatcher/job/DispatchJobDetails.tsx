import type { ReactElement } from "react";
import type { DispatchJob } from "../../../api/generated";
import { CancellationNotice } from "../../../components/job/CancellationNotice";
import { ProblemCard } from "../../../components/job/ProblemCard";
import {
  NextJobLink,
  PreviousJobLink,
} from "../../../components/job/ReplacementLinks";
import { WorkSummaryCard } from "../../../components/job/WorkSummaryCard";
import { CandidateSection } from "./candidates/CandidateSection";
import { JobHistoryCard } from "./JobHistoryCard";
import { JobPriceCard } from "./JobPriceCard";
import { JobProgressCard } from "./JobProgressCard";
import { MechanicContactCard, OperatorContactCard } from "./contact-cards";
import { ReportedReviewCard } from "./ReportedReviewCard";
import { ResolvableReport } from "./ResolvableReport";

export function DispatchJobDetails({
  job,
}: {
  job: DispatchJob;
}): ReactElement {
  const isPosted = job.status === "posted";

  return (
    <>
      {!isPosted && job.status !== "cancelled" && <JobProgressCard job={job} />}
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

      {isPosted && <CandidateSection job={job} />}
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
