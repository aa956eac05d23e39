import { useMutation } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useIsOffline } from "../../api/connectivity";
import type { Job } from "../../api/generated";
import { useDeviceAdapters } from "../../device/device-adapters";
import { usePermission } from "../../hooks/usePermission";
import {
  disableSharing,
  enableSharing,
} from "../../location/tracking-commands";
import {
  useSharingStatus,
  type SharingStatus,
} from "../../location/useSharingStatus";
import type { Tone } from "../../theme";
import { Banner, Button, Card, ToggleRow } from "../ui";
import { LocationPermissionNotice } from "./LocationPermissionNotice";
import { PausedSharingBanner } from "./PausedSharingBanner";

const POSITION_LABELS: Record<SharingStatus["position"], string> = {
  none: "Finding your position",
  live: "Stops when you start work",
  paused: "No position for over 2 min",
};

function describeSharing(
  { source, position }: SharingStatus,
  isOffline: boolean,
): string {
  switch (source) {
    case null:
      return "Show the operator your ETA";
    case "other_phone":
      return "Sharing from your other phone";
    case "this_phone":
      return isOffline ? "Waiting for a signal" : POSITION_LABELS[position];
  }
}

function getTone(
  { source, position }: SharingStatus,
  isOffline: boolean,
): Tone {
  if (source === null) {
    return "secondary";
  }

  return position === "live" && !isOffline ? "success" : "emphasis";
}

function SharingControls({ job }: { job: Job }): ReactElement {
  const { location, crashReporter } = useDeviceAdapters();
  const { status, requestPermission, openSettings } = usePermission("location");
  const sharing = useSharingStatus(job);
  const isOtherPhone = sharing.source === "other_phone";
  const isOffline = useIsOffline();

  const setSharing = useMutation({
    async mutationFn(isEnabled: boolean) {
      if (!isEnabled) {
        await disableSharing(location, job.id);
      } else if ((await requestPermission()) === "granted") {
        await enableSharing(location, job.id);
      }
    },
    onError: (error) => crashReporter.reportError(error),
  });

  return (
    <Card>
      <ToggleRow
        title="Share my location"
        subtitle={describeSharing(sharing, isOffline)}
        icon="locate"
        tone={getTone(sharing, isOffline)}
        isOn={sharing.source !== null}
        isBusy={setSharing.isPending}
        onChange={setSharing.mutate}
      />
      {sharing.position === "paused" && (
        <PausedSharingBanner isOtherPhone={isOtherPhone} />
      )}
      {isOtherPhone && sharing.position !== "live" && (
        <Button
          label="Share from this phone"
          variant="secondary"
          onPress={() => setSharing.mutate(true)}
        />
      )}
      {(status === "denied" || status === "approximate") && (
        <LocationPermissionNotice
          status={status}
          onOpenSettings={openSettings}
        />
      )}
      {setSharing.isError && (
        <Banner tone="danger" icon="alert-circle">
          Could not change location sharing. Check that location is turned on
          for this phone, then try again.
        </Banner>
      )}
    </Card>
  );
}

/** `job` must have its unsent status changes applied. Renders nothing unless it is en_route. */
export function LocationSharingCard({
  job,
}: {
  job: Job;
}): ReactElement | null {
  return job.status === "en_route" ? <SharingControls job={job} /> : null;
}
