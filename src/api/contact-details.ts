import { replaceEqualDeep } from "@tanstack/react-query";
import type { Job } from "./generated";
import { listCachedActiveJobs, updateCachedJob } from "./job-cache";
import { queryClient } from "./query-client";
import { queryKeys } from "./query-keys";
import { useSessionStore } from "./session-store";

// The server shares a job's access note and phone numbers only while its chat is writable. A cached copy
// is not always refetched when that ends, so the phone retains them for active jobs only.

type JsonReplacer = (key: string, value: unknown) => unknown;

/** An operator keeps the access note and the number that they entered, which a repost starts from. */
function getErasedFields(): Partial<Job> {
  return useSessionStore.getState().user?.role === "operator"
    ? { mechanicPhone: null }
    : { mechanicPhone: null, accessNote: null, contactPhone: null };
}

function isJob(value: unknown): value is Job {
  return typeof value === "object" && value !== null && "accessNote" in value;
}

/** For `JSON.stringify`. Erases the contact details of every job but the active ones with a writable chat. */
export function createContactDetailsReplacer(): JsonReplacer {
  const erasedFields = getErasedFields();
  const writableJobIds = new Set(
    listCachedActiveJobs()
      .filter((job) => job.allowedActions.includes("send_message"))
      .map((job) => job.id),
  );

  return (_key, value) =>
    isJob(value) && !writableJobIds.has(value.id)
      ? { ...value, ...erasedFields }
      : value;
}

export function eraseContactDetails(jobId: string): void {
  updateCachedJob(jobId, (job) => ({ ...job, ...getErasedFields() }));
}

/** A mounted query is refetched instead. A paid job that still shares its details gets them back when it is opened. */
export function eraseUnmountedContactDetails(): void {
  const replacer = createContactDetailsReplacer();
  const unmountedQueries = [queryKeys.job, queryKeys.jobLists].flatMap(
    (queryKey) => queryClient.getQueriesData({ queryKey, type: "inactive" }),
  );

  for (const [queryKey, data = null] of unmountedQueries) {
    const erasedData: unknown = JSON.parse(JSON.stringify(data, replacer));

    if (replaceEqualDeep(data, erasedData) !== data) {
      queryClient.setQueryData(queryKey, erasedData);
      void queryClient.invalidateQueries({ queryKey, exact: true });
    }
  }
}
