import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useRemoveAircraft, useUpdateAircraft } from "../../../api/aircraft";
import type { AddAircraftRequest, Aircraft } from "../../../api/generated";
import { RequestErrorBanner } from "../../../components/screen";
import {
  ConfirmSheet,
  HeaderMenu,
  runAfterModalDismissal,
} from "../../../components/ui";
import { useSheet } from "../../../hooks/useSheet";
import { AircraftFormSheet } from "./AircraftFormSheet";

export function AircraftMenu({
  aircraft,
}: {
  aircraft: Aircraft;
}): ReactElement {
  const navigation = useNavigation();
  const updateAircraft = useUpdateAircraft(aircraft.id);
  const removeAircraft = useRemoveAircraft(aircraft.id);
  const menuSheet = useSheet();
  const editSheet = useSheet();
  const removeSheet = useSheet();

  /** An unedited field is left out, because another phone can have changed it. */
  function saveEditedFields({
    tailNumber,
    aircraftType,
    requiredQualifications,
  }: AddAircraftRequest): Promise<Aircraft> {
    return updateAircraft.mutateAsync({
      tailNumber: tailNumber === aircraft.tailNumber ? undefined : tailNumber,
      aircraftType:
        aircraftType === aircraft.aircraftType ? undefined : aircraftType,
      requiredQualifications:
        String(requiredQualifications) ===
        String(aircraft.requiredQualifications)
          ? undefined
          : requiredQualifications,
    });
  }

  function confirmRemoval(): void {
    removeAircraft.mutate(undefined, {
      onSuccess() {
        removeSheet.sheetProps.onClose();
        runAfterModalDismissal(navigation.goBack);
      },
    });
  }

  return (
    <>
      <HeaderMenu
        sheet={menuSheet}
        title={aircraft.tailNumber}
        items={[
          {
            title: "Edit aircraft",
            icon: "create-outline",
            onSelect: editSheet.openSheet,
          },
          {
            title: "Remove aircraft",
            icon: "trash-outline",
            tone: "danger",
            onSelect: removeSheet.openSheet,
          },
        ]}
      />
      <AircraftFormSheet
        {...editSheet.sheetProps}
        aircraft={aircraft}
        onSubmit={saveEditedFields}
      />
      <ConfirmSheet
        {...removeSheet.sheetProps}
        title={`Remove ${aircraft.tailNumber}?`}
        message="It is no longer offered when you post. You keep its jobs and their summaries."
        confirmLabel="Remove"
        isDestructive
        isBusy={removeAircraft.isPending}
        onConfirm={confirmRemoval}
      >
        <RequestErrorBanner
          error={removeAircraft.error}
          onRetry={confirmRemoval}
        />
      </ConfirmSheet>
    </>
  );
}
