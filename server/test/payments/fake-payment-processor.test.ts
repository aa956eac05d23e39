import { createBankAccount, createCard } from "../factories/payment-methods.ts";
import {
  CONFIRMATION_CARD_NUMBER,
  createFakePaymentProcessor,
  DECLINED_CARD_NUMBER,
  INVALID_CARD_NUMBER,
  PENDING_CARD_NUMBER,
} from "../fakes/fake-payment-processor.ts";
import {
  CLOSED_ACCOUNT_NUMBER,
  DECLINED_ACCOUNT_NUMBER,
  RETURNING_ACCOUNT_NUMBER,
  UNVERIFIED_ACCOUNT_NUMBER,
} from "../fakes/fake-payout-accounts.ts";
import { describePaymentProcessorContract } from "./payment-processor-contract.ts";

const processor = createFakePaymentProcessor();

function getLastSegment(url) {
  return url.split("/").at(-1);
}

describePaymentProcessorContract(processor, {
  card: createCard(),
  declinedCard: createCard({ number: DECLINED_CARD_NUMBER }),
  invalidCard: createCard({ number: INVALID_CARD_NUMBER }),
  confirmationCard: createCard({ number: CONFIRMATION_CARD_NUMBER }),
  pendingCard: createCard({ number: PENDING_CARD_NUMBER }),
  bankAccount: createBankAccount(),
  declinedBankAccount: createBankAccount({
    accountNumber: DECLINED_ACCOUNT_NUMBER,
  }),
  closedBankAccount: createBankAccount({
    accountNumber: CLOSED_ACCOUNT_NUMBER,
  }),
  unverifiedBankAccount: createBankAccount({
    accountNumber: UNVERIFIED_ACCOUNT_NUMBER,
  }),
  returningBankAccount: createBankAccount({
    accountNumber: RETURNING_ACCOUNT_NUMBER,
  }),
  answerConfirmation: (url, isApproved) =>
    processor.answerConfirmation(getLastSegment(url), isApproved),
  answerVerification: (url, isApproved) =>
    processor.answerVerification(getLastSegment(url), isApproved),
});
