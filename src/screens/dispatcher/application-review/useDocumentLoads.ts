import { useState } from "react";
import type { DispatchMechanic } from "../../../api/generated";

type LoadState = "loading" | "loaded" | "failed";

export interface DocumentLoads {
  /** Of the ID and the selfie together. */
  overallState: LoadState;
  getLoadState: (photoKey: string) => LoadState;
  setLoadState: (photoKey: string, state: LoadState) => void;
}

export function useDocumentLoads({
  idDocKey,
  selfieKey,
}: DispatchMechanic): DocumentLoads {
  const [statesByKey, setStatesByKey] = useState<Record<string, LoadState>>({});

  function getLoadState(photoKey: string): LoadState {
    return statesByKey[photoKey] ?? "loading";
  }

  function setLoadState(photoKey: string, state: LoadState): void {
    setStatesByKey((states) => ({ ...states, [photoKey]: state }));
  }

  const states = [idDocKey, selfieKey].map(getLoadState);
  const worstState = (["failed", "loading"] as const).find((state) =>
    states.includes(state),
  );

  return { overallState: worstState ?? "loaded", getLoadState, setLoadState };
}
