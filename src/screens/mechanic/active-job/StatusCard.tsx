import { useMutation } from "@tanstack/react-query";
import type { ReactElement } from "react";
import type { Job } from "../../../api/generated";
import { useJobLocation } from "../../../api/job-location";
import { useChangeArrival } from "../../../api/jobs";
import { JobStatusBadge, UrgencyBadge } from "../../../components/job/badges";
import { CardHeading } from "../../../components/job/CardHeading";
import { JobTimeline } from "../../../components/job/JobTimeline";
import { PauseDetails } from "../../../components/job/PauseDetails";
import { Button, FieldMessage, HighlightedCard } from "../../../components/ui";
import { useDeviceAdapters } from "../../../device/device-adapters";
import { useCurrentTime } from "../../../hooks/useCurrentTime";
import { ArrivalRow } from "../common/ArrivalRow";
import { describeStatus, describeUnpaidJob } from "./describe-status";
import { InsetNote } from "./InsetNote";
import { PauseButton } from "./PauseButton";
import { UnsentStatusNote } from "./UnsentStatusNote";

function DirectionsButton({ job }: { job: Job }): ReactElement {
  const { externalApps } = useDeviceAdapters();
  const openDirections = useMutation({
    mutationFn: () =>
      externalApps.openDirections({ lat: job.airportLat, lng: job.airportLng }),
  });

  return (
    <>
      <Button
        label="Directions"
        icon="navigate-outline"
        variant="secondary"
        onPress={openDirections.mutate}
      />
      {openDirections.isError && (
        <FieldMessage
          error={`Could not open a maps app. Head for ${job.airport.name}.`}
        />
      )}
    </>
  );
}

export function StatusCard({
  job,
  isStatusUnsent,
}: {
  job: Job;
  isStatusUnsent: boolean;
}): ReactElement | null {
  const location = useJobLocation(job);
  const changeArrival = useChangeArrival(job.id);
  const heading = describeStatus({ ...job, location }, useCurrentTime());

  if (!heading) {
    return null;
  }

  return (
    <HighlightedCard>
      <CardHeading
        {...heading}
        size="large"
        badge={
          job.doneAt === null ? (
            <UrgencyBadge urgency={job.urgency} />
          ) : (
            <JobStatusBadge job={job} />
          )
        }
      />
      <JobTimeline status={job.status} />
      {(job.status === "matched" || job.status === "en_route") && (
        <>
          <ArrivalRow
            job={job}
            etaAt={job.etaAt}
            onChange={changeArrival.mutateAsync}
          />
          <DirectionsButton job={job} />
        </>
      )}
      {job.pause && <PauseDetails pause={job.pause} />}
      {job.allowedActions.includes("pause") && <PauseButton job={job} />}
      {isStatusUnsent && <UnsentStatusNote jobId={job.id} />}
      {job.status === "done" && !isStatusUnsent && (
        <InsetNote icon="card-outline">{describeUnpaidJob(job)}</InsetNote>
      )}
    </HighlightedCard>
  );
}
