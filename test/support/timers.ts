import { act } from "@testing-library/react-native";

/** Needs fake timers. */
export async function advanceTime(durationMs) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}
