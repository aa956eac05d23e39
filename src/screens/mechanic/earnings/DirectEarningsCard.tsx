import type { ReactElement } from "react";
import type { Earnings } from "../../../api/generated";
import { Card, ListRow } from "../../../components/ui";
import { JobEarningList } from "./JobEarningList";

export function DirectEarningsCard({
  jobs,
}: {
  jobs: Earnings["directJobs"];
}): ReactElement {
  return (
    <Card>
      <ListRow
        icon="cash-outline"
        tone="success"
        title="Paid to you directly"
        subtitle={
          jobs.length === 0
            ? "Operators pay you themselves, with no fee. Confirm each payment on its job, and it shows here."
            : "In the last six weeks, with no fee."
        }
      />
      <JobEarningList jobs={jobs} />
    </Card>
  );
}
