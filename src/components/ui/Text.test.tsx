import { render, screen } from "@testing-library/react-native";
import { Text } from "./Text";

it.each([
  ["body", 2],
  ["title", 40 / 22],
  ["display", 40 / 34],
])("limits the font scale of %s text to %d", (variant, expectedScale) => {
  render(<Text variant={variant}>$50,000.00</Text>);

  expect(screen.getByText("$50,000.00")).toHaveProp(
    "maxFontSizeMultiplier",
    expectedScale,
  );
});
