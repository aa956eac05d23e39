import { describe, expect, it } from "vitest";
import { sendDuePayouts } from "../../src/modules/payouts/send-due-payouts.ts";
import { createDirectlyPaidJob } from "../factories/direct-payments.ts";
import {
  createDoneRepeatJob,
  createPaidJob,
  createPendingPayment,
  payJob,
  refundPart,
  submitPartialRefund,
} from "../factories/payments.ts";
import { createDuePayout } from "../factories/payouts.ts";
import {
  fetchStatement,
  fetchStatementRows,
  putPurchaseOrder,
  requestStatementCsv,
} from "../factories/statements.ts";
import { createMember } from "../factories/teams.ts";
import { createDispatcher, createOperator } from "../factories/users.ts";
import { dropNextReply } from "../support/processor.ts";
import { clock, context } from "../support/test-server.ts";

/** A $627.50 job with a $582.50 net, of which $100 was refunded. Its operator has also paid an $800 job. */
async function createPartlyRefundedJob() {
  const paidJob = await payJob(await createDoneRepeatJob());
  await refundPart(paidJob.job, 10_000);
  return paidJob;
}

function sumCents(rows, header) {
  return rows.reduce((sum, row) => sum + Math.round(row[header] * 100), 0);
}

describe("GET /statements.csv", () => {
  it("gives an operator each payment and refund, without the fee or the net", async () => {
    clock.setTime(new Date("2030-01-15T18:00:00Z"));
    const { operator, payment } = await createPartlyRefundedJob();
    const jobText = `${payment.invoiceNumber},,N123AB,KDEN,Dana Ortiz`;

    const { text } = await requestStatementCsv(operator);

    expect(text.split("\r\n")).toEqual([
      "\ufeffDate,Type,Invoice,Purchase order,Aircraft,Airport,Mechanic,Labor,Call-out,Parts,Discount,Refund,Total",
      expect.stringMatching(/,800\.00$/),
      `2030-01-15,Payment,${jobText},300.00,150.00,200.00,-22.50,0.00,627.50`,
      `2030-01-15,Refund,${jobText},0.00,0.00,0.00,0.00,-100.00,-100.00`,
      "",
    ]);
  });

  it("gives a mechanic the net of a payment and their share of its refund", async () => {
    const { mechanic } = await createPartlyRefundedJob();

    expect(await fetchStatementRows(mechanic)).toMatchObject([
      {
        Operator: "Front Range Charter",
        Parts: "200.00",
        "Platform fee": "-67.50",
        Net: "582.50",
      },
      { Type: "Refund", "Refund share": "-92.83", Net: "-92.83" },
    ]);
  });

  it("gives a dispatcher the revenue of each row", async () => {
    const { payment } = await createPartlyRefundedJob();

    const rows = await fetchStatementRows(await createDispatcher());

    expect(
      rows.filter((row) => Number(row.Invoice) === payment.invoiceNumber),
    ).toMatchObject([{ Revenue: "45.00" }, { Revenue: "-7.17" }]);
  });

  it.each([
    ["operator", "Total", "totalCents"],
    ["mechanic", "Net", "mechanicNetCents"],
    ["dispatcher", "Revenue", "revenueCents"],
  ])("adds up to the %s's statement", async (role, header, amountName) => {
    const users = {
      ...(await createPartlyRefundedJob()),
      dispatcher: await createDispatcher(),
    };

    const rows = await fetchStatementRows(users[role]);

    const { totals } = await fetchStatement(users[role]);
    expect(sumCents(rows, header)).toBe(totals[amountName]);
  });

  it.each([
    "=1+1",
    "+1",
    "-1",
    "@SUM(A1)",
    "0042",
    "1E5",
    "3-15",
    "123456789012",
  ])("marks %s as text", async (purchaseOrder) => {
    const paidJob = await createPaidJob();
    await putPurchaseOrder(paidJob, purchaseOrder);

    const [row] = await fetchStatementRows(paidJob.operator);

    expect(row["Purchase order"]).toBe(`'${purchaseOrder}`);
  });

  it("keeps the commas, quotes and accents of a name", async () => {
    const displayName = 'Aéro "Côte", Inc.; 航空';
    const { mechanic } = await createPaidJob({
      operator: await createOperator({ displayName }),
    });

    expect(await fetchStatementRows(mechanic)).toMatchObject([
      { Operator: displayName },
    ]);
  });

  it("has only its header for an account without payments", async () => {
    await createPaidJob();

    const { text } = await requestStatementCsv(await createOperator());

    expect(text).toMatch(/^\ufeffDate,[^\n]+\n$/);
  });

  it("lists a direct payment with no fee", async () => {
    const { mechanic } = await createDirectlyPaidJob();

    expect(await fetchStatementRows(mechanic)).toMatchObject([
      { Total: "800.00", "Platform fee": "0.00", Net: "800.00" },
    ]);
  });

  it("takes nothing from the mechanic for a refund after the payout", async () => {
    const { job, mechanic } = await createDuePayout();
    await sendDuePayouts(context);
    await refundPart(job, 20_000);

    expect(await fetchStatementRows(mechanic)).toMatchObject([
      { Net: "680.00" },
      { Refund: "-200.00", Net: "0.00" },
    ]);
  });

  it("gives a billing member the account's payments", async () => {
    const { operator } = await createPaidJob();

    const rows = await fetchStatementRows(
      await createMember(operator, "billing"),
    );

    expect(rows).toMatchObject([{ Total: "800.00" }]);
  });

  it("refuses crew", async () => {
    const crew = await createMember(await createOperator(), "crew");

    expect((await requestStatementCsv(crew)).status).toBe(403);
  });

  it("omits a pending payment", async () => {
    const { operator } = await createPendingPayment();

    expect(await fetchStatementRows(operator)).toEqual([]);
  });

  it("omits a pending refund", async () => {
    const { job, operator } = await createPaidJob();
    dropNextReply("refundCharge");
    await submitPartialRefund(job, 10_000);

    expect(await fetchStatementRows(operator)).toMatchObject([
      { Type: "Payment" },
    ]);
  });

  it("names the file after its range", async () => {
    const response = await requestStatementCsv(await createOperator(), {
      from: "2028-01-01",
      to: "2028-12-31",
    });

    expect(response.headers).toMatchObject({
      "content-type": "text/csv; charset=utf-8",
      "content-disposition":
        "attachment; filename=Rampside-statement-2028-01-01-to-2028-12-31.csv",
    });
  });

  it.each([
    ["2028-01-01", "2029-01-01", "A statement covers at most one year"],
    ["2027-02-01", "2027-01-31", "The last day cannot be before the first"],
    ["2027-02-01", "2027-02-30", "Enter a date as YYYY-MM-DD"],
    ["0000-01-01", "0000-01-31", "Enter a date between 1970 and 2199"],
  ])("refuses %s to %s", async (from, to, title) => {
    const response = await requestStatementCsv(await createOperator(), {
      from,
      to,
    });

    expect(response.body).toMatchObject({ status: 400, title });
  });
});
