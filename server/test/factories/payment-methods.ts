import { CAPTURED_CARD_NUMBER } from "../fakes/fake-payment-processor.ts";

export function createCard(values = {}) {
  return {
    number: CAPTURED_CARD_NUMBER,
    expiryMonth: 8,
    expiryYear: new Date().getFullYear() + 2,
    cvc: "123",
    postalCode: "80112",
    ...values,
  };
}

export function createBankAccount(values = {}) {
  return {
    accountHolderName: "Dana Ortiz",
    routingNumber: "110000000",
    accountNumber: "000123456789",
    ...values,
  };
}
