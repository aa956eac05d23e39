import { act } from "@testing-library/react-native";
import { socket } from "../../src/realtime/socket";

/** Calls the app's listeners as if the server had emitted the event. */
export async function receiveSocketEvent(eventName, payload) {
  await act(async () => {
    socket.listeners(eventName).forEach((listener) => listener(payload));
  });
}
