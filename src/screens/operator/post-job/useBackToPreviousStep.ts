import { useNavigation, usePreventRemove } from "@react-navigation/native";
import type { DraftForm } from "./useDraftForm";

const BACK_ACTION_TYPES = ["GO_BACK", "POP"];

/** Makes the header's arrow, Android's back button and the iOS swipe return one step. */
export function useBackToPreviousStep(
  { draft, goToStep }: DraftForm,
  isSubmitting: boolean,
): void {
  const navigation = useNavigation();

  usePreventRemove(draft.stepIndex > 0, ({ data: { action } }) => {
    if (!BACK_ACTION_TYPES.includes(action.type)) {
      navigation.dispatch(action);
    } else if (!isSubmitting) {
      goToStep(draft.stepIndex - 1);
    }
  });
}
