import type { ReactElement } from "react";
import { useActivity } from "../../../api/activity";
import type { Job } from "../../../api/generated";
import { Banner } from "../../../components/ui";

/** Names who hired or cancelled, because a teammate's decision can replace the screen under a member's own tap. */
export function TeamDecisionBanner({ job }: { job: Job }): ReactElement | null {
  const items = useActivity(job.id).data?.items;
  const isDecidedByTeam =
    (job.status === "matched" && job.acceptedQuoteId !== null) ||
    job.cancelledBy === "operator";
  const decision = items?.find(({ type }) => type === job.status);

  if (!job.team || !isDecidedByTeam || !decision) {
    return null;
  }

  return (
    <Banner tone="info" icon="people-outline">
      {decision.text}
    </Banner>
  );
}
