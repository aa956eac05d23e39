import { expect, it } from "vitest";
import { cardSchema } from "../../src/domain/payments/card.ts";
import { createCard } from "../factories/payment-methods.ts";

it.each([
  { number: "4242 4242 4242 4242" },
  { number: "4242-4242-4242-4242" },
  { number: " 4242–4242–4242\u00a04242\n" },
  { expiryYear: createCard().expiryYear % 100 },
  { cvc: " 123 " },
  { postalCode: " 80112 " },
])("normalizes %j", (values) => {
  expect(cardSchema.parse(createCard(values))).toEqual(createCard());
});

it.each([
  { number: "378282246310005", cvc: "1234" },
  { postalCode: "K1A 0B1" },
  { postalCode: "80112-1234" },
])("accepts %j", (values) => {
  expect(cardSchema.parse(createCard(values))).toMatchObject(values);
});

it.each([
  [{ number: "4242424242424241" }, "number"],
  [{ number: "4242" }, "number"],
  [{ number: "card" }, "number"],
  [{ number: " " }, "number"],
  [{ expiryMonth: 13 }, "expiryMonth"],
  [{ expiryYear: 2020 }, "expiryMonth"],
  [{ cvc: "12" }, "cvc"],
  [{ number: "378282246310005", cvc: "123" }, "cvc"],
  [{ postalCode: "" }, "postalCode"],
])("refuses %j with an error on %s", (values, field) => {
  const { error } = cardSchema.safeParse(createCard(values));

  expect(error.issues).toMatchObject([{ path: [field] }]);
});
