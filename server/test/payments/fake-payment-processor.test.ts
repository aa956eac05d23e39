import { createBankAccount, createCard } from "../factories/payment-methods.ts";
import {
  CLOSED_ACCOUNT_NUMBER,
  createFakePaymentProcessor,
  DECLINED_ACCOUNT_NUMBER,
  DECLINED_CARD_NUMBER,
} from "../fakes/fake-payment-processor.ts";
import { describePaymentProcessorContract } from "./payment-processor-contract.ts";

describePaymentProcessorContract(createFakePaymentProcessor(), {
  card: createCard(),
  declinedCard: createCard({ number: DECLINED_CARD_NUMBER }),
  bankAccount: createBankAccount(),
  declinedBankAccount: createBankAccount({
    accountNumber: DECLINED_ACCOUNT_NUMBER,
  }),
  closedBankAccount: createBankAccount({
    accountNumber: CLOSED_ACCOUNT_NUMBER,
  }),
});
