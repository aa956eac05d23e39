import { screen } from "@testing-library/react-native";
import { Image } from "expo-image";
import {
  createBoard,
  createDispatchMechanic,
} from "../../../../test/factories/dispatch";
import { mockRoute } from "../../../../test/support/mock-api";
import { renderDispatcherScreen } from "../../../../test/support/render-dispatcher-screen";
import { QueueScreen } from "./QueueScreen";

it("lists an application without loading its ID images", async () => {
  mockRoute("GET /dispatch/jobs", createBoard());
  mockRoute("GET /dispatch/review-queue", {
    items: [createDispatchMechanic()],
    nextCursor: null,
  });

  renderDispatcherScreen(<QueueScreen />);

  expect(await screen.findByText("Dana Ortiz")).toBeOnTheScreen();
  expect(screen.UNSAFE_queryAllByType(Image)).toHaveLength(0);
});
