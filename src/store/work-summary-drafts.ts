import { createPersistedStore } from "./create-persisted-store";

export const useWorkSummaryDraftStore = createPersistedStore(
  {},
  { name: "rampside.workSummaryDrafts", version: 1 },
);
