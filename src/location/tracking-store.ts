import { createPersistedStore } from "../store/create-persisted-store";

/** The jobs for which this phone shares its location. The background task reads it from storage. */
export const useTrackingStore = createPersistedStore<{ jobIds: string[] }>(
  { jobIds: [] },
  { name: "rampside.tracking", version: 1 },
);
