import { useEffect, useId, useState } from "react";
import { Platform, type ModalProps } from "react-native";

/** Longer than the animation with which iOS dismisses a modal. */
const DISMISSAL_TIMEOUT_MS = 600;

/** The modals that iOS is presenting, the topmost last, each with the actions that wait for its dismissal. */
const deferredActionsByModalId = new Map<string, (() => void)[]>();

/**
 * Call it after closing a sheet, with what follows: navigation, another sheet or a system picker.
 * On iOS, any of those can freeze the screen during the dismissal (react-native-screens#2668).
 */
export function runAfterModalDismissal(action: () => void): void {
  const deferredActions = [...deferredActionsByModalId.values()].at(-1);

  if (deferredActions) {
    deferredActions.push(action);
  } else {
    action();
  }
}

function runDeferredActions(modalId: string): void {
  const deferredActions = deferredActionsByModalId.get(modalId);
  deferredActionsByModalId.delete(modalId);
  deferredActions?.forEach((action) => action());
}

interface ModalPresentation extends Pick<ModalProps, "onShow" | "onDismiss"> {
  /** True on iOS only, from the end of the opening animation to the end of the closing one. */
  isPresented: boolean;
}

export function useModalPresentation(): ModalPresentation {
  const modalId = useId();
  const [isPresented, setIsPresented] = useState(false);

  // An unmounted modal reports no dismissal.
  useEffect(
    () => () => {
      if (deferredActionsByModalId.has(modalId)) {
        setTimeout(() => runDeferredActions(modalId), DISMISSAL_TIMEOUT_MS);
      }
    },
    [modalId],
  );

  // Android reports no dismissal, and needs no wait.
  if (Platform.OS !== "ios") {
    return { isPresented };
  }

  return {
    isPresented,
    onShow() {
      deferredActionsByModalId.set(modalId, []);
      setIsPresented(true);
    },
    onDismiss() {
      setIsPresented(false);
      runDeferredActions(modalId);
    },
  };
}
