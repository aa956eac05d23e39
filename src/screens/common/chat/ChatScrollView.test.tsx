import { render, screen } from "@testing-library/react-native";
import {
  KeyboardChatScrollView,
  KeyboardController,
} from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { ChatScrollView } from "./ChatScrollView";

it.each([
  [0, 0],
  [336, 302],
])(
  "mounts at keyboard height %i with padding %i",
  (height, expectedPadding) => {
    useSafeAreaInsets.mockReturnValueOnce({ bottom: 34 });
    KeyboardController.state.mockReturnValueOnce({ height });

    render(<ChatScrollView />);

    const { extraContentPadding } = screen.UNSAFE_getByType(
      KeyboardChatScrollView,
    ).props;
    expect(extraContentPadding.get()).toBe(expectedPadding);
  },
);
