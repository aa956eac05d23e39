import { fireEvent, screen } from "@testing-library/react-native";
import { useForm } from "react-hook-form";
import { renderWithProviders } from "../../../../test/support/render";
import { CardFields } from "./CardFields";

function CardForm({ values }) {
  const form = useForm({
    defaultValues: {
      number: "",
      expiry: "",
      cvc: "",
      postalCode: "",
      ...values,
    },
  });

  return <CardFields form={form} onSubmit={jest.fn()} />;
}

function appendCharacters(input, text) {
  for (const character of text) {
    fireEvent.changeText(input, input.props.value + character);
  }
}

it.each([
  ["Card number", "424242424", "4242 4242 4"],
  ["Card number", "4242 4242 4", "4242 4242 4"],
  ["Expires", "083", "08/3"],
  ["Expires", "8/3", "08/3"],
  ["Expires", "1/3", "01/3"],
  ["Expires", "12", "12/"],
])("shows %s typed as %j as %j", (label, typedText, expectedText) => {
  renderWithProviders(<CardForm />);

  appendCharacters(screen.getByLabelText(label), typedText);

  expect(screen.getByLabelText(label)).toHaveDisplayValue(expectedText);
});

it("lets Backspace delete the slash of the expiry", () => {
  renderWithProviders(<CardForm values={{ expiry: "08/" }} />);

  fireEvent.changeText(screen.getByLabelText("Expires"), "08");

  expect(screen.getByLabelText("Expires")).toHaveDisplayValue("08");
});

it("does not regroup the number during an edit in its middle", () => {
  renderWithProviders(<CardForm values={{ number: "4242 4242" }} />);

  fireEvent.changeText(screen.getByLabelText("Card number"), "442 4242");

  expect(screen.getByLabelText("Card number")).toHaveDisplayValue("442 4242");
});

it("regroups the number on blur", () => {
  renderWithProviders(<CardForm values={{ number: "442 4242" }} />);

  fireEvent(screen.getByLabelText("Card number"), "blur");

  expect(screen.getByLabelText("Card number")).toHaveDisplayValue("4424 242");
});
