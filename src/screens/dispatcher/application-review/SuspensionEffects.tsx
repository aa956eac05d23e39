import type { ReactElement } from "react";
import type { AffectedJob, DispatchMechanic } from "../../../api/generated";
import { JOB_STATUS_APPEARANCE } from "../../../components/job/job-labels";
import { Banner, ListRow, RowGroup } from "../../../components/ui";
import { formatCount, joinDetails } from "../../../utils/text";

const EFFECT_LABELS: Record<AffectedJob["suspensionEffect"], string> = {
  cancelled: "will be cancelled and posted again",
  sent_to_board: "goes to the Board",
  stays_payable: "can still be paid",
};

export function SuspensionEffects({
  mechanic,
}: {
  mechanic: DispatchMechanic;
}): ReactElement {
  const { affectedJobs, offeredQuoteCount } = mechanic;

  if (affectedJobs.length === 0 && offeredQuoteCount === 0) {
    return (
      <Banner tone="secondary" icon="information-circle-outline">
        No jobs or quotes are affected.
      </Banner>
    );
  }

  return (
    <RowGroup>
      {affectedJobs.map((job) => {
        const { label, icon, tone } = JOB_STATUS_APPEARANCE[job.status];

        return (
          <ListRow
            key={job.id}
            icon={icon}
            tone={tone}
            title={joinDetails(job.tailNumber, job.airportCode)}
            subtitle={joinDetails(label, EFFECT_LABELS[job.suspensionEffect])}
          />
        );
      })}
      {offeredQuoteCount > 0 && (
        <ListRow
          icon="pricetag-outline"
          title={formatCount(offeredQuoteCount, "open quote")}
          subtitle="Will be withdrawn"
        />
      )}
    </RowGroup>
  );
}
