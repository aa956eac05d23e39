import type { ReactElement } from "react";
import { useAircraftList } from "../../../api/aircraft";
import type { Job } from "../../../api/generated";
import { useJob } from "../../../api/jobs";
import { QueryFallbackScreen, ScreenHeader } from "../../../components/screen";
import { SkeletonCard, SkeletonRows } from "../../../components/ui";
import type { ScreenProps } from "../../../navigation/routes";
import {
  createFollowUpTemplate,
  createRepostTemplate,
  type DraftTemplate,
} from "./draft-templates";
import { DraftSelector } from "./DraftSelector";

const FALLBACK_PROPS = {
  header: <ScreenHeader title="Post Job" leading="close" />,
  skeleton: (
    <>
      <SkeletonRows rowCount={2} />
      <SkeletonCard />
    </>
  ),
};

function PostJobFromJob({
  jobId,
  createTemplate,
}: {
  jobId: string;
  createTemplate: (job: Job) => DraftTemplate;
}): ReactElement {
  const jobQuery = useJob(jobId);

  if (!jobQuery.data) {
    return <QueryFallbackScreen {...FALLBACK_PROPS} query={jobQuery} />;
  }

  return <DraftSelector key={jobId} template={createTemplate(jobQuery.data)} />;
}

/** The saved aircraft only supplies the optional type, so the form also opens when the list cannot load. */
function PostJobForAircraft({
  tailNumber,
}: {
  tailNumber: string;
}): ReactElement {
  const aircraftList = useAircraftList();

  if (aircraftList.isLoading && !aircraftList.isFetched) {
    return <QueryFallbackScreen {...FALLBACK_PROPS} query={aircraftList} />;
  }

  const savedAircraft = aircraftList.data?.find(
    (aircraft) => aircraft.tailNumber === tailNumber,
  );

  return (
    <DraftSelector
      key={tailNumber}
      template={{ tailNumber, aircraftType: savedAircraft?.aircraftType ?? "" }}
    />
  );
}

export function PostJobScreen({ route }: ScreenProps<"PostJob">): ReactElement {
  const { repostJobId, followUpJobId, tailNumber } = route.params ?? {};

  if (repostJobId) {
    return (
      <PostJobFromJob
        jobId={repostJobId}
        createTemplate={createRepostTemplate}
      />
    );
  }

  if (followUpJobId) {
    return (
      <PostJobFromJob
        jobId={followUpJobId}
        createTemplate={createFollowUpTemplate}
      />
    );
  }

  return tailNumber ? (
    <PostJobForAircraft tailNumber={tailNumber} />
  ) : (
    <DraftSelector />
  );
}
