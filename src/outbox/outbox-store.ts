import { createPersistedStore } from "../store/create-persisted-store";

export const useOutboxStore = createPersistedStore<{ entries: unknown[] }>(
  { entries: [] },
  { name: "rampside.outbox", version: 1 },
);
