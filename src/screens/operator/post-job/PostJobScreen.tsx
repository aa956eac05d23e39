import type { ReactElement } from "react";
import { useAircraftList } from "../../../api/aircraft";
import type { Aircraft, Job } from "../../../api/generated";
import { useJob } from "../../../api/jobs";
import { SuspensionBanner } from "../../../components/account/SuspensionBanner";
import {
  QueryFallbackScreen,
  Screen,
  ScreenHeader,
  ScrollContent,
} from "../../../components/screen";
import { SkeletonCard, SkeletonRows } from "../../../components/ui";
import type { ScreenProps } from "../../../navigation/routes";
import { useCurrentUser } from "../../../session/current-user";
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

/** The template can be an old job's, so the aircraft's current type replaces its type. */
function applySavedAircraft(
  template: DraftTemplate,
  aircraft: Aircraft,
): DraftTemplate {
  const { requiredQualifications = [] } = template;

  return {
    ...template,
    aircraftType: aircraft.aircraftType ?? "",
    requiredQualifications: [
      ...new Set([
        ...requiredQualifications,
        ...aircraft.requiredQualifications,
      ]),
    ],
  };
}

/** The form also opens when the saved aircraft cannot load. */
function PostJobFromTemplate({
  template,
}: {
  template: DraftTemplate;
}): ReactElement {
  const aircraftList = useAircraftList();

  if (aircraftList.isLoading && !aircraftList.isFetched) {
    return <QueryFallbackScreen {...FALLBACK_PROPS} query={aircraftList} />;
  }

  const savedAircraft = aircraftList.data?.find(
    (aircraft) => aircraft.tailNumber === template.tailNumber,
  );

  return (
    <DraftSelector
      template={
        savedAircraft ? applySavedAircraft(template, savedAircraft) : template
      }
    />
  );
}

function PostJobFromJob({
  jobId,
  createTemplate,
}: {
  jobId: string;
  createTemplate: (job: Job) => DraftTemplate;
}): ReactElement {
  const jobQuery = useJob(jobId);
  // `PostJobFromTemplate` is mounted once the job has loaded, so its own request would be a second round trip.
  useAircraftList();

  if (!jobQuery.data) {
    return <QueryFallbackScreen {...FALLBACK_PROPS} query={jobQuery} />;
  }

  return (
    <PostJobFromTemplate key={jobId} template={createTemplate(jobQuery.data)} />
  );
}

export function PostJobScreen({ route }: ScreenProps<"PostJob">): ReactElement {
  const { repostJobId, followUpJobId, tailNumber } = route.params ?? {};
  const { accountSuspendReason } = useCurrentUser();

  if (accountSuspendReason) {
    return (
      <Screen header={FALLBACK_PROPS.header}>
        <ScrollContent>
          <SuspensionBanner reason={accountSuspendReason} />
        </ScrollContent>
      </Screen>
    );
  }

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
    <PostJobFromTemplate key={tailNumber} template={{ tailNumber }} />
  ) : (
    <DraftSelector />
  );
}
