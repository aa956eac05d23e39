import { render, screen } from "@testing-library/react-native";
import { Dimensions } from "react-native";
import { StackingRow } from "./StackingRow";
import { Text } from "./Text";

function renderRow(width, fontScale) {
  Dimensions.set({ window: { width, height: 844, scale: 3, fontScale } });
  render(
    <StackingRow testID="row" trailing={<Text>$650.00</Text>}>
      <Text>Pay</Text>
    </StackingRow>,
  );
}

it("keeps one row on a small phone at the default font scale", () => {
  renderRow(320, 1);

  expect(screen.getByTestId("row")).toHaveStyle({ flexDirection: "row" });
});

it("stacks its content at a font scale of 2", () => {
  renderRow(390, 2);

  expect(screen.getByTestId("row")).not.toHaveStyle({ flexDirection: "row" });
});
