import type { ReactElement } from "react";
import {
  findDecisionConflict,
  type DecisionMutation,
} from "../../../api/dispatch-mechanics";
import type { DispatchMechanic, MechanicAction } from "../../../api/generated";
import { ReasonSheet } from "../../../components/form/ReasonSheet";
import { RequestErrorBanner } from "../../../components/screen";
import { ConfirmSheet } from "../../../components/ui";
import { SuspensionEffects } from "./SuspensionEffects";

const APPLICATION_REJECTION_TEXTS = {
  title: "Reject this application?",
  message: "The mechanic sees your reason and can apply again.",
  placeholder: "The ID photo is too blurry to read",
  confirmLabel: "Reject application",
};

const QUALIFICATION_REJECTION_TEXTS = {
  title: "Reject this qualification?",
  message: "The mechanic sees your reason and stays approved for other work.",
  placeholder: "The FAA has no record of it",
  confirmLabel: "Reject qualification",
};

interface DecisionSheetsProps {
  mechanic: DispatchMechanic;
  applicationVersion: number;
  decision: DecisionMutation;
  openAction: MechanicAction | null;
  onClose: () => void;
}

export function DecisionSheets({
  mechanic,
  applicationVersion,
  decision,
  openAction,
  onClose,
}: DecisionSheetsProps): ReactElement {
  // The footer reports the conflict, over the page that now shows the other decision.
  const shownAction =
    findDecisionConflict(decision) === undefined ? openAction : null;

  function reinstateMechanic(): void {
    decision.mutate({ action: "reinstate" }, { onSuccess: onClose });
  }

  return (
    <>
      <ReasonSheet
        {...(mechanic.status === "approved"
          ? QUALIFICATION_REJECTION_TEXTS
          : APPLICATION_REJECTION_TEXTS)}
        isOpen={shownAction === "reject"}
        onClose={onClose}
        isDestructive
        onSubmit={(reason) =>
          decision.mutateAsync({
            action: "reject",
            data: { reason, applicationVersion },
          })
        }
      />

      <ReasonSheet
        isOpen={shownAction === "suspend"}
        onClose={onClose}
        title="Suspend this mechanic?"
        message={`${mechanic.displayName} loses access to all jobs at once and sees your reason. Earnings are still paid.`}
        placeholder="What happened, in words they will read"
        confirmLabel="Suspend mechanic"
        isDestructive
        onSubmit={(reason) =>
          decision.mutateAsync({ action: "suspend", data: { reason } })
        }
      >
        <SuspensionEffects mechanic={mechanic} />
      </ReasonSheet>

      <ConfirmSheet
        isOpen={shownAction === "reinstate"}
        onClose={onClose}
        title="Reinstate this mechanic?"
        message={`${mechanic.displayName} can go on duty and take jobs again.`}
        confirmLabel="Reinstate mechanic"
        isBusy={decision.isPending}
        onConfirm={reinstateMechanic}
      >
        <RequestErrorBanner
          error={decision.error}
          onRetry={reinstateMechanic}
        />
      </ConfirmSheet>
    </>
  );
}
