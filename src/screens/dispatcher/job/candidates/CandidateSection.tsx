import { useState, type ReactElement } from "react";
import {
  useCandidates,
  useRepeatJobAlert,
} from "../../../../api/dispatch-jobs";
import type { DispatchJob } from "../../../../api/generated";
import { LIMITS } from "../../../../api/generated/limits";
import { QueryFallback } from "../../../../components/screen";
import {
  Card,
  ListRow,
  SectionLabel,
  SkeletonCard,
  StackingRow,
  TextButton,
} from "../../../../components/ui";
import { RepeatAlertResult } from "../../common/RepeatAlertResult";
import { CandidateCard } from "./CandidateCard";
import { UnfilledJobCard } from "./UnfilledJobCard";

const INITIAL_CANDIDATE_COUNT = 5;

/** The chart and the nearest mechanics of a posted job. */
export function CandidateSection({ job }: { job: DispatchJob }): ReactElement {
  const candidatesQuery = useCandidates(job.id);
  const repeatAlert = useRepeatJobAlert(job);
  const [showsAll, setShowsAll] = useState(false);

  const candidates = candidatesQuery.data?.items ?? [];
  const nearestCandidates = candidates.slice(0, INITIAL_CANDIDATE_COUNT);
  const shownCandidates = showsAll ? candidates : nearestCandidates;

  return (
    <>
      <UnfilledJobCard job={job} candidates={nearestCandidates} />

      <StackingRow
        trailing={
          <TextButton
            label="Alert again"
            icon="radio-outline"
            disabled={repeatAlert.isPending}
            onPress={repeatAlert.mutate}
          />
        }
      >
        <SectionLabel>Nearest mechanics</SectionLabel>
      </StackingRow>
      <RepeatAlertResult repeatAlert={repeatAlert} />

      {!candidatesQuery.data && (
        <QueryFallback query={candidatesQuery} skeleton={<SkeletonCard />} />
      )}
      {candidatesQuery.data && candidates.length === 0 && (
        <Card>
          <ListRow
            icon="people-outline"
            title={`No mechanic within ${LIMITS.candidateRadiusNm} nm`}
            subtitle="Nobody approved and qualified is in reach. Tell the operator, so that they can look elsewhere."
          />
        </Card>
      )}
      {shownCandidates.map((candidate) => (
        <CandidateCard
          key={candidate.mechanicId}
          jobId={job.id}
          candidate={candidate}
        />
      ))}
      {shownCandidates.length < candidates.length && (
        <TextButton
          label={`Show ${candidates.length - shownCandidates.length} more`}
          onPress={() => setShowsAll(true)}
        />
      )}
    </>
  );
}
