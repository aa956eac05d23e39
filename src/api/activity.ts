import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { api, getBody } from "./client";
import type { Activity } from "./generated";
import { getJobKey } from "./job-cache";

export function useActivity(jobId: string): UseQueryResult<Activity> {
  return useQuery({
    queryKey: getJobKey(jobId, "activity"),
    queryFn: () => api.listJobEvents({ path: { id: jobId } }).then(getBody),
  });
}
