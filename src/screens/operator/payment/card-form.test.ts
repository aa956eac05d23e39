import { cardFormSchema, formatCardNumber, formatExpiry } from "./card-form";

function parseCard(values) {
  return cardFormSchema.safeParse({
    number: "4242424242424242",
    expiry: "08/29",
    cvc: "123",
    postalCode: "80112",
    ...values,
  });
}

beforeEach(() => jest.useFakeTimers({ now: new Date("2027-03-09T16:00:00Z") }));

it.each([
  "4242 4242 4242 4242",
  "4242-4242-4242-4242",
  " 4242–4242–4242–4242\u200b",
])("accepts the number %j", (number) => {
  expect(parseCard({ number }).data.number).toBe("4242424242424242");
});

it.each([
  ["8/29", 8, 29],
  ["08/2029", 8, 2029],
  [" 08 / 29 ", 8, 29],
  ["08-29", 8, 29],
  ["0829", 8, 29],
  ["1229", 12, 29],
  ["2029-08", 8, 2029],
  ["03/27", 3, 27],
])("accepts the expiry %j", (expiry, expiryMonth, expiryYear) => {
  expect(parseCard({ expiry }).data).toMatchObject({ expiryMonth, expiryYear });
});

it.each([
  ["number", "", "Enter the card number"],
  ["number", "4242 4242 4242 4241", "Check the card number"],
  ["expiry", "13/29", "Use a future MM/YY"],
  ["expiry", "02/27", "Use a future MM/YY"],
  ["cvc", "12", "Enter 3 or 4 digits"],
  ["postalCode", " ", "Enter the billing ZIP"],
])("refuses the %s %j", (field, text, message) => {
  expect(parseCard({ [field]: text }).error.issues[0]).toMatchObject({
    path: [field],
    message,
  });
});

it.each([
  ["4242-4242-4242-4242", "4242 4242 4242 4242"],
  ["378282246310005", "3782 822463 10005"],
  ["not a number", "not a number"],
])("formats the number %j as %j", (text, expectedText) => {
  expect(formatCardNumber(text)).toBe(expectedText);
});

it.each([
  ["829", "08/29"],
  ["08/2029", "08/29"],
  ["2029-08", "08/29"],
  ["8", "08/"],
  ["1", "1"],
  ["13", "01/3"],
  ["13/2", "13/2"],
])("formats the expiry %j as %j", (text, expectedText) => {
  expect(formatExpiry(text)).toBe(expectedText);
});
