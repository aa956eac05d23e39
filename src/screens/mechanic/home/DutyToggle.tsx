import type { ReactElement } from "react";
import type { MechanicProfile } from "../../../api/generated";
import { useUpdateMechanicProfile } from "../../../api/mechanic-profile";
import { RequestErrorBanner } from "../../../components/screen";
import { ToggleRow } from "../../../components/ui";
import { useIsLargeText } from "../../../hooks/useIsLargeText";

const ON_DUTY_CONTENT = {
  icon: "radio-outline",
  tone: "accent",
  title: "On duty",
  subtitle: "You get job alerts",
} as const;

const OFF_DUTY_CONTENT = {
  icon: "moon-outline",
  tone: "secondary",
  title: "Off duty",
  subtitle: "You get no job alerts",
} as const;

export function DutyToggle({
  profile,
}: {
  profile: MechanicProfile;
}): ReactElement {
  const updateProfile = useUpdateMechanicProfile();
  const isLargeText = useIsLargeText();
  const { subtitle, ...content } = profile.onDuty
    ? ON_DUTY_CONTENT
    : OFF_DUTY_CONTENT;

  return (
    <>
      {updateProfile.isError && (
        <RequestErrorBanner
          error={updateProfile.error}
          onRetry={() => updateProfile.mutate(updateProfile.variables)}
        />
      )}
      <ToggleRow
        {...content}
        subtitle={isLargeText ? undefined : subtitle}
        isOn={profile.onDuty}
        isBusy={updateProfile.isPending}
        onChange={(onDuty) => updateProfile.mutate({ onDuty })}
      />
    </>
  );
}
