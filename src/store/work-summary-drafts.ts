import type { RepairOutcome } from "../api/generated";
import { createPersistedStore } from "../utils/create-persisted-store";

export interface WorkSummaryDraft {
  workSummary: string;
  repairOutcome?: RepairOutcome;
}

interface WorkSummaryDraftState {
  draftsByJobId: Record<string, WorkSummaryDraft>;
}

export const useWorkSummaryDraftStore =
  createPersistedStore<WorkSummaryDraftState>(
    { draftsByJobId: {} },
    { name: "rampside.workSummaryDrafts", version: 1 },
  );

export function findWorkSummaryDraft(
  jobId: string,
): WorkSummaryDraft | undefined {
  return useWorkSummaryDraftStore.getState().draftsByJobId[jobId];
}

export function useWorkSummaryDraft(
  jobId: string,
): WorkSummaryDraft | undefined {
  return useWorkSummaryDraftStore((state) => state.draftsByJobId[jobId]);
}

export async function saveWorkSummaryDraft(
  jobId: string,
  draft: WorkSummaryDraft,
): Promise<void> {
  await useWorkSummaryDraftStore.setState(({ draftsByJobId }) => ({
    draftsByJobId: { ...draftsByJobId, [jobId]: draft },
  }));
}

export async function deleteWorkSummaryDraft(jobId: string): Promise<void> {
  const draftsByJobId = {
    ...useWorkSummaryDraftStore.getState().draftsByJobId,
  };
  delete draftsByJobId[jobId];

  await useWorkSummaryDraftStore.setState({ draftsByJobId });
}
