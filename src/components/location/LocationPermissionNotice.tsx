import type { ReactElement } from "react";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import { Banner, Button } from "../ui";

const NOTICES = {
  denied: {
    title: "Location access is off",
    message:
      "The operator cannot see how far out you are. Allow location for Rampside in Settings.",
  },
  approximate: {
    title: "Precise location is off",
    message:
      "An approximate position can be miles out, so the operator gets no ETA. Turn on precise location for Rampside in Settings.",
  },
};

export function LocationPermissionNotice({
  status,
  onOpenSettings,
}: {
  status: keyof typeof NOTICES;
  onOpenSettings: () => void;
}): ReactElement {
  const { title, message } = NOTICES[status];
  useAnnouncement(title);

  return (
    <>
      <Banner tone="emphasis" icon="warning-outline" title={title}>
        {message}
      </Banner>
      <Button
        label="Open Settings"
        variant="secondary"
        onPress={onOpenSettings}
      />
    </>
  );
}
