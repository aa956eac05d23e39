import type { ReactElement } from "react";
import type { ScrollViewProps } from "react-native";
import {
  KeyboardChatScrollView,
  KeyboardController,
  useKeyboardHandler,
} from "react-native-keyboard-controller";
import { useSharedValue } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

/** Extends the scroll range by the distance that the composer rises, so that every row stays reachable. */
export function ChatScrollView(props: ScrollViewProps): ReactElement {
  const insets = useSafeAreaInsets();

  // KeyboardChatScrollView reacts only to keyboard events, but a first message mounts it with the keyboard open.
  const initialKeyboardPadding = useSharedValue(
    Math.max(KeyboardController.state().height - insets.bottom, 0),
  );
  useKeyboardHandler(
    {
      onStart: () => {
        "worklet";
        initialKeyboardPadding.set(0);
      },
    },
    [initialKeyboardPadding],
  );

  return (
    <KeyboardChatScrollView
      {...props}
      offset={insets.bottom}
      extraContentPadding={initialKeyboardPadding}
    />
  );
}
