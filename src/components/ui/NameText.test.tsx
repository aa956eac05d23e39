import { render, screen } from "@testing-library/react-native";
import { NameText } from "./NameText";

it.each([
  ["Front Range Charter and Flight School", undefined],
  ["Maximiliana Wolfeschlegelsteinhausen", 1],
  ["lee@example.com", 1],
])("gives %s a line limit of %s", (name, expectedLineCount) => {
  render(<NameText>{name}</NameText>);

  expect(screen.getByText(name).props.numberOfLines).toBe(expectedLineCount);
});
