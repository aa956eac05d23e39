import { fireEvent, screen, userEvent } from "@testing-library/react-native";
import { Image } from "expo-image";
import { ScrollView } from "react-native";
import {
  fireGestureHandler,
  getByGestureTestId,
} from "react-native-gesture-handler/jest-utils";
import { renderWithProviders } from "../../../../test/support/render";
import { PhotoViewerScreen } from "./PhotoViewerScreen";

function renderViewer(params = {}) {
  renderWithProviders(
    <PhotoViewerScreen
      route={{
        params: { photoKeys: ["first", "second"], initialIndex: 0, ...params },
      }}
    />,
  );
  fireEvent(screen.getByTestId("photoViewport"), "layout", {
    nativeEvent: { layout: { width: 400, height: 800 } },
  });
}

it("follows a swipe to the next photo", () => {
  renderViewer();

  fireEvent.scroll(screen.UNSAFE_getByType(ScrollView), {
    nativeEvent: { contentOffset: { x: 400 } },
  });

  expect(screen.getByText("Photo 2 of 2")).toBeOnTheScreen();
});

it("pages with the Next button", async () => {
  renderViewer();

  await userEvent.press(screen.getByLabelText("Next"));

  expect(screen.getByText("Photo 2 of 2")).toBeOnTheScreen();
});

it.each([
  ["pinch", [{ scale: 1 }, { scale: 1 }, { scale: 2 }]],
  ["doubleTap", [{ x: 200, y: 400 }]],
])("zooms in on a %s gesture", async (gestureId, events) => {
  renderViewer({ photoKeys: ["first"] });

  fireGestureHandler(getByGestureTestId(gestureId), events);

  expect(await screen.findByText("Zoom out")).toBeOnTheScreen();
});

it("disables swiping while zoomed", async () => {
  renderViewer();

  await userEvent.press(screen.getByText("Zoom in"));

  expect(screen.UNSAFE_getByType(ScrollView).props.scrollEnabled).toBe(false);
});

it("loads only the visible identity document, uncached", () => {
  renderViewer({ initialIndex: 1, isIdentityDocument: true });

  expect(screen.UNSAFE_getByType(Image).props).toMatchObject({
    source: { uri: expect.stringContaining("/photos/second") },
    cachePolicy: "none",
  });
});
