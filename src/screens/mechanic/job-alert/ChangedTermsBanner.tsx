import { useState, type ReactElement } from "react";
import type { Job } from "../../../api/generated";
import { Banner } from "../../../components/ui";
import { useAnnouncement } from "../../../hooks/useAnnouncement";
import { formatCentsCompact } from "../../../utils/money";

function describeChanges(shownJob: Job, job: Job): string {
  const offer =
    job.budgetCents === null
      ? "It is now open for quotes."
      : `The budget is now ${formatCentsCompact(job.budgetCents)}.`;

  return [
    job.budgetCents !== shownJob.budgetCents && offer,
    job.problem !== shownJob.problem && "The problem was rewritten.",
    job.aircraftType !== shownJob.aircraftType && "The aircraft type changed.",
    job.photoKeys.join() !== shownJob.photoKeys.join() && "The photos changed.",
  ]
    .filter(Boolean)
    .join(" ");
}

/** Says what the operator has edited since the screen opened. */
export function ChangedTermsBanner({ job }: { job: Job }): ReactElement | null {
  const [shownJob, setShownJob] = useState(job);
  const changes = describeChanges(shownJob, job);
  useAnnouncement(changes || undefined);

  if (changes === "") {
    return null;
  }

  return (
    <Banner
      tone="info"
      icon="create-outline"
      title="The operator edited this job"
      action={{ label: "Got it", onPress: () => setShownJob(job) }}
    >
      {changes}
    </Banner>
  );
}
