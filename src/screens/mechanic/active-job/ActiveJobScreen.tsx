import type { ReactElement } from "react";
import type { Job } from "../../../api/generated";
import { useMechanicProfile } from "../../../api/mechanic-profile";
import { IncidentReportList } from "../../../components/incident/IncidentReportList";
import { ActivityList } from "../../../components/job/ActivityList";
import { CancellationNotice } from "../../../components/job/CancellationNotice";
import { ProblemCard } from "../../../components/job/ProblemCard";
import { WorkSummaryCard } from "../../../components/job/WorkSummaryCard";
import { LocationSharingCard } from "../../../components/location/LocationSharingCard";
import { RefusedEntryList } from "../../../components/outbox/RefusedEntryList";
import { WaitingEntryList } from "../../../components/outbox/WaitingEntryList";
import {
  Screen,
  ScreenHeader,
  ScrollContent,
} from "../../../components/screen";
import { useJobEntries } from "../../../outbox/outbox-store";
import { useOverlaidJob } from "../../../outbox/status-overlay";
import { joinDetails } from "../../../utils/text";
import { UnsentWorkSummaryCard } from "../common/UnsentWorkSummaryCard";
import { ActiveJobFooter, findMainAction } from "./ActiveJobFooter";
import { ActiveJobMenu } from "./ActiveJobMenu";
import { ChangeRequestRows } from "./ChangeRequestRows";
import { EarningsCard } from "./EarningsCard";
import { LogbookCard } from "./LogbookCard";
import { OperatorCard } from "./OperatorCard";
import { PaymentReceivedButton } from "./PaymentReceivedButton";
import { StatusCard } from "./StatusCard";
import { useWorkSummaryForm } from "./useWorkSummaryForm";
import { WorkSummaryFields } from "./WorkSummaryFields";

interface ActiveJobScreenProps {
  /** The job as the server sent it. This screen overlays its unsent status changes. */
  job: Job;
  onRefresh: () => Promise<unknown>;
}

export function ActiveJobScreen({
  job: serverJob,
  onRefresh,
}: ActiveJobScreenProps): ReactElement {
  const { job, isStatusUnsent } = useOverlaidJob(serverJob);
  const entries = useJobEntries(job.id).filter(
    (entry) => entry.type !== "message",
  );
  const workSummaryForm = useWorkSummaryForm(job.id);

  // Loaded from the start, so that it is cached by the time that the logbook draft needs it offline.
  const profile = useMechanicProfile().data;

  const isClosed = job.status === "paid" || job.status === "cancelled";
  const mainAction = findMainAction(job);

  return (
    <Screen
      header={
        <ScreenHeader
          title={isClosed ? "Past Job" : "Active Job"}
          subtitle={joinDetails(job.tailNumber, job.aircraftType)}
          trailing={<ActiveJobMenu job={job} />}
        />
      }
      footer={
        job.price && job.allowedActions.includes("confirm_direct_payment") ? (
          <PaymentReceivedButton
            jobId={job.id}
            totalCents={job.price.totalCents}
          />
        ) : (
          mainAction && (
            <ActiveJobFooter
              job={job}
              action={mainAction}
              workSummaryForm={workSummaryForm}
            />
          )
        )
      }
    >
      {/* A new status starts at the top, where its heading is. */}
      <ScrollContent key={job.status} onRefresh={onRefresh}>
        <CancellationNotice job={job} />
        <RefusedEntryList entries={entries} />
        <StatusCard job={job} isStatusUnsent={isStatusUnsent} />
        <WaitingEntryList
          entries={entries.filter(({ type }) => type !== "status")}
        />
        <LocationSharingCard job={job} />
        {job.allowedActions.includes("mark_done") ? (
          <WorkSummaryFields form={workSummaryForm} />
        ) : (
          <UnsentWorkSummaryCard jobId={job.id} />
        )}
        <LogbookCard job={job} profile={profile} />
        <OperatorCard job={job} />
        <ChangeRequestRows job={job} entries={entries} />
        <IncidentReportList jobId={job.id} />
        <ProblemCard job={job} />
        <WorkSummaryCard job={job} />
        <EarningsCard job={job} />
        <ActivityList job={job} />
      </ScrollContent>
    </Screen>
  );
}
