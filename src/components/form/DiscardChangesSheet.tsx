import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from "@react-navigation/native";
import { useEffect, useState, type ReactElement } from "react";
import { ConfirmSheet, runAfterModalDismissal } from "../ui";

/**
 * Asks before any way back leaves a form with unsaved input. Pass false while submitting, so that
 * the screen can navigate away on success.
 */
export function DiscardChangesSheet({
  hasUnsavedChanges,
  onDiscard,
}: {
  hasUnsavedChanges: boolean;
  onDiscard?: () => void;
}): ReactElement {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(
    null,
  );

  usePreventRemove(hasUnsavedChanges, ({ data }) =>
    setBlockedAction(data.action),
  );

  // On iOS, a sheet that opens during a back swipe can freeze the screen (react-native-screens#2125).
  useEffect(() => {
    if (hasUnsavedChanges) {
      navigation.setOptions({ gestureEnabled: false });
      return () => navigation.setOptions({ gestureEnabled: true });
    }
  }, [navigation, hasUnsavedChanges]);

  function discardChanges(): void {
    onDiscard?.();
    setBlockedAction(null);
    if (blockedAction) {
      runAfterModalDismissal(() => navigation.dispatch(blockedAction));
    }
  }

  return (
    <ConfirmSheet
      isOpen={blockedAction !== null}
      onClose={() => setBlockedAction(null)}
      title="Discard what you entered?"
      message="It has not been saved."
      confirmLabel="Discard"
      dismissLabel="Keep editing"
      isDestructive
      onConfirm={discardChanges}
    />
  );
}
