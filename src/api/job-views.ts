import { useMutation } from "@tanstack/react-query";
import { useEffect } from "react";
import { api, getBody } from "./client";
import { useIsDeviceOnline } from "./connectivity";

/** Counts the mechanic among those who opened the job. A failure is not shown, since it only lowers that count. */
export function useRecordJobView(jobId: string): void {
  const isDeviceOnline = useIsDeviceOnline();
  const { mutate: recordView } = useMutation({
    mutationFn: (viewedJobId: string) =>
      api.recordJobView({ path: { id: viewedJobId } }).then(getBody),
  });

  useEffect(() => {
    if (isDeviceOnline) {
      recordView(jobId);
    }
  }, [jobId, isDeviceOnline, recordView]);
}
