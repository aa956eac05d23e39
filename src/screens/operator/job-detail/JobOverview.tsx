import type { ReactElement } from "react";
import type { Job } from "../../../api/generated";
import { IncidentReportList } from "../../../components/incident/IncidentReportList";
import { ActivityList } from "../../../components/job/ActivityList";
import { ContactButtons } from "../../../components/job/ContactButtons";
import { ProblemCard } from "../../../components/job/ProblemCard";
import {
  NextJobLink,
  PreviousJobLink,
} from "../../../components/job/ReplacementLinks";
import { WorkSummaryCard } from "../../../components/job/WorkSummaryCard";
import { ScrollContent } from "../../../components/screen";
import { Card } from "../../../components/ui";
import { AirportAccessCard } from "./AirportAccessCard";
import { AskDispatchRow } from "./AskDispatchRow";
import { DeclinesCard } from "./DeclinesCard";
import { FollowUpOffer } from "./FollowUpOffer";
import { JobLinks } from "./JobLinks";
import { MechanicProfileLink } from "./MechanicProfileLink";
import { QuestionList } from "./QuestionList";
import { PartsCard } from "./PartsCard";
import { StatusCard } from "./status/StatusCard";
import { ManagerWaitCard } from "../../../components/team/ManagerWaitCard";
import { OnSiteMemberCard } from "./OnSiteMemberCard";
import { TeamDecisionBanner } from "./TeamDecisionBanner";

interface JobOverviewProps {
  job: Job;
  onRefresh: () => Promise<unknown>;
}

export function JobOverview({
  job,
  onRefresh,
}: JobOverviewProps): ReactElement {
  return (
    <ScrollContent onRefresh={onRefresh}>
      <StatusCard job={job} />
      <QuestionList job={job} />
      <TeamDecisionBanner job={job} />
      <ManagerWaitCard job={job} />
      <DeclinesCard job={job} />
      <NextJobLink job={job} />
      <WorkSummaryCard job={job}>
        {job.allowedActions.includes("post_follow_up") && (
          <FollowUpOffer job={job} />
        )}
      </WorkSummaryCard>
      <IncidentReportList jobId={job.id} />
      {job.mechanic && (
        <>
          <Card>
            <MechanicProfileLink mechanic={job.mechanic} />
            <ContactButtons job={job} />
          </Card>
          <JobLinks job={job} />
          <PartsCard job={job} />
        </>
      )}
      <OnSiteMemberCard job={job} />
      <ProblemCard job={job} />
      <AskDispatchRow job={job} />
      <AirportAccessCard job={job} />
      <ActivityList job={job} />
      <PreviousJobLink job={job} />
    </ScrollContent>
  );
}
