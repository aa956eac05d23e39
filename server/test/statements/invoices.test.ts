import { describe, expect, it } from "vitest";
import { createDoneJob } from "../factories/jobs.ts";
import { createPaidJob, payJob } from "../factories/payments.ts";
import { putPurchaseOrder } from "../factories/statements.ts";
import { updateOperatorAccount } from "../factories/users.ts";
import { getSuccessBody } from "../support/clients.ts";
import { extractPageTexts } from "../support/pdf.ts";

const BILLING_ADDRESS = "7800 S Peoria St\nEnglewood, CO 80112";

async function downloadPdfText(user, job) {
  const pdf = await getSuccessBody(
    user.client.get(`/jobs/${job.id}/summary.pdf`),
  );
  return extractPageTexts(pdf).join("");
}

function fetchSummary({ job, operator }) {
  return getSuccessBody(operator.client.get(`/jobs/${job.id}/summary`));
}

async function createInvoicedJob() {
  const doneJob = await createDoneJob();
  await updateOperatorAccount(doneJob.operator, {
    billingAddress: BILLING_ADDRESS,
  });
  await putPurchaseOrder(doneJob, "PO-2291");
  return payJob(doneJob);
}

describe("an invoice", () => {
  it("has a number of its own, also when jobs are paid at once", async () => {
    const doneJobs = [await createDoneJob(), await createDoneJob()];

    const paidJobs = await Promise.all(doneJobs.map(payJob));

    expect(
      new Set(paidJobs.map(({ payment }) => payment.invoiceNumber)).size,
    ).toBe(2);
  });

  it("prints its number, the billing address and the purchase order", async () => {
    const { job, operator, payment } = await createInvoicedJob();

    const text = await downloadPdfText(operator, job);

    expect(text).toContain(`Invoice ${payment.invoiceNumber}`);
    expect(text).toContain("7800 S Peoria StEnglewood, CO 80112");
    expect(text).toContain("PO-2291");
  });

  it("fits an address of 100 lines on one page", async () => {
    const { job, operator } = await createPaidJob();
    await updateOperatorAccount(operator, {
      billingAddress: "A\n".repeat(100),
    });

    const pdf = await getSuccessBody(
      operator.client.get(`/jobs/${job.id}/summary.pdf`),
    );

    expect(extractPageTexts(pdf)).toHaveLength(1);
  });

  it("keeps the billing address from the mechanic", async () => {
    const { job, mechanic } = await createInvoicedJob();

    expect(await downloadPdfText(mechanic, job)).not.toContain("Peoria");
  });

  it("does not exist before payment", async () => {
    const { job, operator } = await createDoneJob();

    expect(await downloadPdfText(operator, job)).not.toContain("Invoice");
  });
});

describe("PUT /jobs/{id}/purchase-order", () => {
  it("corrects the purchase order of a paid job", async () => {
    const paidJob = await createInvoicedJob();

    await putPurchaseOrder(paidJob, " PO-2292 ");

    expect((await fetchSummary(paidJob)).purchaseOrder).toBe("PO-2292");
  });

  it("removes the purchase order when it is blank", async () => {
    const paidJob = await createInvoicedJob();

    await putPurchaseOrder(paidJob, " ");

    expect((await fetchSummary(paidJob)).purchaseOrder).toBeNull();
  });

  it("refuses more than 40 characters", async () => {
    const response = await putPurchaseOrder(
      await createPaidJob(),
      "1".repeat(41),
    );

    expect(response.body.title).toBe("Use at most 40 characters");
  });
});
