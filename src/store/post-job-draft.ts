import { createPersistedStore } from "./create-persisted-store";

export const usePostJobDraftStore = createPersistedStore(
  {},
  { name: "rampside.postJobDraft", version: 1 },
);
