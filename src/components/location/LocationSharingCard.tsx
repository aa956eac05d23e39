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
import { useTrackingStore } from "../../location/tracking-store";
import { Banner, Button, Card, ToggleRow } from "../ui";

function describeSharing(isOn: boolean, isOffline: boolean): string {
  if (!isOn) {
    return "Show the operator your ETA";
  }

  return isOffline ? "Waiting for a signal" : "Stops when you start work";
}

function SharingControls({ jobId }: { jobId: string }): ReactElement {
  const { location, crashReporter } = useDeviceAdapters();
  const { status, requestPermission, openSettings } = usePermission("location");
  const isOn = useTrackingStore((state) => state.jobIds.includes(jobId));
  const isOffline = useIsOffline();

  const setSharing = useMutation({
    async mutationFn(isEnabled: boolean) {
      if (!isEnabled) {
        await disableSharing(location, jobId);
      } else if ((await requestPermission()) === "granted") {
        await enableSharing(location, jobId);
      }
    },
    onError: (error) => crashReporter.reportError(error),
  });

  return (
    <Card>
      <ToggleRow
        title="Share my location"
        subtitle={describeSharing(isOn, isOffline)}
        icon="locate"
        tone={isOn ? "success" : "secondary"}
        isOn={isOn}
        isBusy={setSharing.isPending}
        onChange={setSharing.mutate}
      />
      {status === "denied" && (
        <>
          <Banner
            tone="emphasis"
            icon="warning-outline"
            title="Location access is off"
          >
            The operator cannot see how far out you are. Allow location for
            Rampside in Settings.
          </Banner>
          <Button
            label="Open Settings"
            variant="secondary"
            onPress={openSettings}
          />
        </>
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
  job: Pick<Job, "id" | "status">;
}): ReactElement | null {
  return job.status === "en_route" ? <SharingControls jobId={job.id} /> : null;
}
