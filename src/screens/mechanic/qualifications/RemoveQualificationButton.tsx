import type { ReactElement } from "react";
import type { Qualification } from "../../../api/generated";
import { useUpdateMechanicProfile } from "../../../api/mechanic-profile";
import { QUALIFICATION_TEXTS } from "../../../components/mechanic/mechanic-labels";
import { RequestErrorBanner } from "../../../components/screen";
import { Button, ConfirmSheet } from "../../../components/ui";
import { useSheet } from "../../../hooks/useSheet";

interface RemoveQualificationButtonProps {
  qualification: Qualification;
  onRemoved: () => void;
}

export function RemoveQualificationButton({
  qualification,
  onRemoved,
}: RemoveQualificationButtonProps): ReactElement {
  const updateProfile = useUpdateMechanicProfile();
  const { openSheet, sheetProps } = useSheet();

  function removeQualification(): void {
    updateProfile.mutate(
      { removeQualifications: [qualification] },
      { onSuccess: onRemoved },
    );
  }

  return (
    <>
      <Button
        label="Remove qualification"
        variant="destructive"
        onPress={openSheet}
      />
      <ConfirmSheet
        {...sheetProps}
        title={`Remove ${QUALIFICATION_TEXTS[qualification].label}?`}
        message="Its document is erased, and you get no new jobs that require it."
        confirmLabel="Remove"
        isDestructive
        isBusy={updateProfile.isPending}
        onConfirm={removeQualification}
      >
        <RequestErrorBanner
          error={updateProfile.error}
          onRetry={removeQualification}
        />
      </ConfirmSheet>
    </>
  );
}
