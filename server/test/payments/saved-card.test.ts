import { describe, expect, it } from "vitest";
import { savedCards } from "../../src/db/schema/payments.ts";
import { DAY_MS } from "../../src/utils/time.ts";
import {
  createDoneJob,
  createPostedBudgetJob,
  fetchJob,
} from "../factories/jobs.ts";
import { payJob } from "../factories/payments.ts";
import {
  createDoneBackedJob,
  createOperatorWithCard,
  submitCard,
  submitSavedCardPayment,
} from "../factories/saved-cards.ts";
import { createApprovedMechanic, createOperator } from "../factories/users.ts";
import {
  CAPTURED_CARD_NUMBER,
  DECLINED_CARD_NUMBER,
  INVALID_CARD_NUMBER,
} from "../fakes/fake-payment-processor.ts";
import { getSuccessBody } from "../support/clients.ts";
import { dropNextRequest, listLedgerAmounts } from "../support/processor.ts";
import { clock, context } from "../support/test-server.ts";

const MASTERCARD_NUMBER = "5555555555554444";

function fetchCardOnFile(operator) {
  return getSuccessBody(operator.client.get("/account/card"));
}

describe("saving a card", () => {
  it("returns its brand and last digits, and no token", async () => {
    const operator = await createOperatorWithCard();

    const { card } = await fetchCardOnFile(operator);

    expect(card).toMatchObject({ cardBrand: "Visa", cardLast4: "4242" });
    expect(card).not.toHaveProperty("cardToken");
  });

  it("stores no card number", async () => {
    await createOperatorWithCard();

    const rows = await context.db.select().from(savedCards);

    expect(rows).toHaveLength(1);
    expect(JSON.stringify(rows)).not.toContain(CAPTURED_CARD_NUMBER);
  });

  it("keeps the old card when the processor declines the new one", async () => {
    const operator = await createOperatorWithCard();

    const response = await submitCard(operator, {
      number: INVALID_CARD_NUMBER,
    });

    expect(response.status).toBe(402);
    expect((await fetchCardOnFile(operator)).card.cardLast4).toBe("4242");
  });

  it("responds with 503 when the processor does not answer", async () => {
    const operator = await createOperator();
    dropNextRequest("saveCard");

    expect((await submitCard(operator)).status).toBe(503);
  });

  it("shows a mechanic the card on file before the match", async () => {
    const mechanic = await createApprovedMechanic();
    const { job } = await createPostedBudgetJob({
      operator: await createOperatorWithCard(),
    });

    expect((await fetchJob(mechanic, job)).hasCardOnFile).toBe(true);
  });

  it("does not back a job that was posted earlier", async () => {
    const { job, operator } = await createDoneJob();

    await getSuccessBody(submitCard(operator));

    expect(await fetchJob(operator, job)).toMatchObject({
      hasCardOnFile: false,
      automaticCharge: null,
    });
  });
});

describe("a payment without a card", () => {
  it("charges the card on file", async () => {
    const response = await submitSavedCardPayment(await createDoneBackedJob());

    expect(response.body).toMatchObject({
      status: "captured",
      cardLast4: "4242",
      isAutomatic: false,
    });
    expect(listLedgerAmounts("charge")).toEqual([80_000]);
  });

  it("is refused with 400 when there is no card on file", async () => {
    const response = await submitSavedCardPayment(await createDoneJob());

    expect(response.body.errors).toMatchObject([{ field: "card" }]);
  });

  it("charges the first card when it is repeated after the card was replaced", async () => {
    const doneJob = await createDoneBackedJob();
    dropNextRequest("chargeToken");
    await submitSavedCardPayment(doneJob, { clientId: "first-attempt" });
    await getSuccessBody(
      submitCard(doneJob.operator, { number: DECLINED_CARD_NUMBER }),
    );

    const response = await submitSavedCardPayment(doneJob, {
      clientId: "first-attempt",
    });

    expect(response.body).toMatchObject({
      status: "captured",
      cardLast4: "4242",
    });
  });
});

describe("a card that backs a job", () => {
  it("cannot be removed", async () => {
    const { operator } = await createDoneBackedJob();

    const response = await operator.client.delete("/account/card");

    expect(response.body.code).toBe("card_in_use");
    expect(await fetchCardOnFile(operator)).toMatchObject({
      card: { cardLast4: "4242" },
      backedJobCount: 1,
    });
  });

  it("can be replaced", async () => {
    const { operator } = await createDoneBackedJob();

    const response = await submitCard(operator, { number: MASTERCARD_NUMBER });

    expect(response.body.card.cardLast4).toBe("4444");
  });

  it("can be removed once the job is paid", async () => {
    const { operator } = await payJob(await createDoneBackedJob());

    await getSuccessBody(operator.client.delete("/account/card"));

    expect((await fetchCardOnFile(operator)).card).toBeNull();
  });

  it("can be removed once the job has expired", async () => {
    const operator = await createOperatorWithCard();
    await createPostedBudgetJob({ operator });
    clock.advanceTime(DAY_MS);

    expect((await operator.client.delete("/account/card")).status).toBe(204);
  });
});

it("erases the card with the account", async () => {
  const operator = await createOperatorWithCard();

  await getSuccessBody(operator.client.delete("/me"));

  expect(await context.db.$count(savedCards)).toBe(0);
});
