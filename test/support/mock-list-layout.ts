import { View } from "react-native";

const LIST_WIDTH = 390;
const LIST_HEIGHT = 700;
const ROW_HEIGHT = 70;

/** Jest has no layout engine. With rows of zero height, FlashList would mount every item. */
export function mockListLayout() {
  View.prototype.measureLayout.mockImplementation(
    function measureLayout(_relativeView, onSuccess) {
      const isRow = this.props.index !== undefined;
      onSuccess(0, 0, LIST_WIDTH, isRow ? ROW_HEIGHT : LIST_HEIGHT);
    },
  );
}
