import type { ReactElement } from "react";
import { useOperatorDecision } from "../../../api/dispatch-operators";
import type { DispatchOperator } from "../../../api/generated";
import { ReasonSheet } from "../../../components/form/ReasonSheet";
import { Banner, Button } from "../../../components/ui";
import { useSheet } from "../../../hooks/useSheet";
import { formatCount } from "../../../utils/text";

export function OperatorDecisionFooter({
  operator,
}: {
  operator: DispatchOperator;
}): ReactElement {
  const decision = useOperatorDecision(operator.id);
  const suspendSheet = useSheet();
  const reinstateSheet = useSheet();
  const postedJobs = operator.activeJobs.filter(
    (job) => job.status === "posted",
  );

  return (
    <>
      {operator.suspendReason === null ? (
        <Button
          label="Suspend"
          variant="destructive"
          onPress={suspendSheet.openSheet}
        />
      ) : (
        <Button label="Reinstate" onPress={reinstateSheet.openSheet} />
      )}

      <ReasonSheet
        {...suspendSheet.sheetProps}
        title="Suspend this operator?"
        message={`${operator.name} cannot post or hire, and sees your reason. Jobs in progress continue and can be paid.`}
        placeholder="What happened, in words they will read"
        confirmLabel="Suspend operator"
        isDestructive
        onSubmit={(reason) =>
          decision.mutateAsync({ action: "suspend", reason })
        }
      >
        {postedJobs.length > 0 && (
          <Banner
            tone="emphasis"
            icon="alert-circle-outline"
            title={`Cancels ${formatCount(postedJobs.length, "posted job")}`}
          >
            {postedJobs
              .map((job) => `${job.tailNumber} at ${job.airportCode}`)
              .join(", ")}
          </Banner>
        )}
      </ReasonSheet>
      <ReasonSheet
        {...reinstateSheet.sheetProps}
        title="Reinstate this operator?"
        message={`${operator.name} can post and hire again, and sees your reason.`}
        placeholder="What has changed"
        confirmLabel="Reinstate operator"
        onSubmit={(reason) =>
          decision.mutateAsync({ action: "reinstate", reason })
        }
      />
    </>
  );
}
