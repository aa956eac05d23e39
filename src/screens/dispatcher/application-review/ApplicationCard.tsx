import type { ReactElement } from "react";
import type { DispatchMechanic } from "../../../api/generated";
import {
  formatQualifications,
  LEVEL_LABELS,
} from "../../../components/mechanic/mechanic-labels";
import { Card, Divider, ValueRow } from "../../../components/ui";
import { formatCount, joinDetails } from "../../../utils/text";

export function ApplicationCard({
  mechanic,
}: {
  mechanic: DispatchMechanic;
}): ReactElement {
  const { status, pendingQualifications, ratingAvg } = mechanic;

  return (
    <Card>
      <ValueRow label="Legal name" value={mechanic.legalName} />
      <ValueRow label="Certificate" value={`A&P ${mechanic.certNumber}`} />
      <ValueRow
        label="Base"
        value={joinDetails(
          mechanic.airport.displayCode,
          `${mechanic.radiusNm} nm`,
        )}
      />
      {pendingQualifications.length > 0 && (
        <ValueRow
          label="Declared"
          value={formatQualifications(pendingQualifications)}
        />
      )}

      {(status === "approved" || status === "suspended") && (
        <>
          <Divider />
          <ValueRow
            label="Level"
            value={joinDetails(
              LEVEL_LABELS[mechanic.level],
              formatCount(mechanic.completedJobs, "job"),
            )}
          />
          <ValueRow
            label="Rating"
            value={
              ratingAvg === null
                ? "No reviews yet"
                : joinDetails(
                    ratingAvg.toFixed(2),
                    formatCount(mechanic.ratingCount, "review"),
                  )
            }
          />
          <ValueRow
            label="Duty"
            value={mechanic.onDuty ? "On duty" : "Off duty"}
            valueColor={mechanic.onDuty ? "success" : "primary"}
          />
        </>
      )}
    </Card>
  );
}
