import { TEST_CARD } from "../factories/jobs";
import { fillField, findSheet, tapButton } from "./page-actions";

export const DECLINED_CARD_NUMBER = "4000-0000-0000-0002";

export async function fillCardFields(page, number = TEST_CARD.number) {
  await fillField(page, "Card number", number);
  await fillField(
    page,
    "Expires",
    `${TEST_CARD.expiryMonth}/${TEST_CARD.expiryYear}`,
  );
  await fillField(page, "CVC", TEST_CARD.cvc);
  await fillField(page, "ZIP", TEST_CARD.postalCode);
}

/** Opens the card sheet of the Payment screen and fills it in. */
export async function enterCard(page, number) {
  await tapButton(page, "Pay by card");
  await fillCardFields(page, number);
}

export async function submitCard(page) {
  await tapButton(findSheet(page), /^Pay \$/);
}

export async function payByCard(page, number) {
  await enterCard(page, number);
  await submitCard(page);
}
