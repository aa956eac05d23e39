import { addNetworkStateListener, getNetworkStateAsync } from "expo-network";
import { connectivityAdapter } from "./connectivity-adapter";

jest.mock("expo-network", () => ({
  getNetworkStateAsync: jest.fn(),
  addNetworkStateListener: jest.fn(() => ({ remove: jest.fn() })),
}));

it.each([
  [{ isConnected: true, isInternetReachable: false }, true],
  [{ isConnected: false }, false],
  [{}, true],
])("maps the state %j to online: %s", async (state, expected) => {
  getNetworkStateAsync.mockResolvedValueOnce(state);

  expect(await connectivityAdapter.checkIsOnline()).toBe(expected);
});

it("counts a failed check as online", async () => {
  getNetworkStateAsync.mockRejectedValueOnce(new Error("state unavailable"));

  expect(await connectivityAdapter.checkIsOnline()).toBe(true);
});

it("reports a lost connection to the listener", () => {
  const listener = jest.fn();
  connectivityAdapter.subscribeToChanges(listener);
  const [emitState] = addNetworkStateListener.mock.lastCall;

  emitState({ isConnected: false });

  expect(listener).toHaveBeenCalledWith(false);
});
