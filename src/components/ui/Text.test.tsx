import { render, screen } from "@testing-library/react-native";
import { Dimensions } from "react-native";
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

it.each([
  ["Featherstonehaugh", 1.62],
  ["Wolfeschlegelsteinhausenbergerdorff", 1],
])(
  "limits the font scale of a sentence with %s to %d",
  (name, expectedScale) => {
    Dimensions.set({
      window: { width: 390, height: 844, scale: 3, fontScale: 2 },
    });

    render(<Text>We tell {name} at once.</Text>);

    expect(screen.getByText(/at once/).props.maxFontSizeMultiplier).toBeCloseTo(
      expectedScale,
    );
  },
);
