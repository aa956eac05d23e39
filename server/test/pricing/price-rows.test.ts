import { describe, expect, it } from "vitest";
import { createPostedBudgetJob } from "../factories/jobs.ts";
import { createDoneRepeatJob, payJob } from "../factories/payments.ts";
import { getSuccessBody } from "../support/clients.ts";
import { extractPageTexts } from "../support/pdf.ts";
import {
  inbox,
  useDelivery,
  waitForIdleQueue,
} from "../support/test-server.ts";

useDelivery();

it("gives a budget one row for labor and call-out", async () => {
  const { job } = await createPostedBudgetJob();

  expect(job.price.rows).toMatchObject([
    { type: "labour", label: "Labor and call-out", amountCents: 80_000 },
    { type: "parts", amountCents: 0 },
  ]);
});

describe("the rows of a quoted repeat job", () => {
  it("are in the job's price", async () => {
    const { job } = await createDoneRepeatJob();

    expect(job.price.rows).toMatchObject([
      { label: "Labor", detail: "3 h × $100", amountCents: 30_000 },
      { label: "Call-out", amountCents: 15_000 },
      { label: "Brush set", amountCents: 20_000 },
      { label: "Repeat discount", percent: 5, amountCents: -2_250 },
    ]);
  });

  it("are in the receipt", async () => {
    const { operator } = await payJob(await createDoneRepeatJob());
    await waitForIdleQueue();

    const emailTexts = inbox.listEmails(operator.email).map(({ text }) => text);

    expect(emailTexts).toContainEqual(
      expect.stringContaining(
        [
          "Labor (3 h × $100): $300.00",
          "Call-out: $150.00",
          "Parts and freight, in the mechanic's own words:",
          "> Brush set: $200.00",
          "Repeat discount: −$22.50",
          "Total: $627.50",
        ].join("\n"),
      ),
    );
  });

  it("are in the PDF", async () => {
    const { job, operator } = await createDoneRepeatJob();

    const pdf = await getSuccessBody(
      operator.client.get(`/jobs/${job.id}/summary.pdf`),
    );

    expect(extractPageTexts(pdf)[0]).toContain(
      [
        ["Labor", "$300.00", "3 h × $100"],
        ["Call-out", "$150.00"],
        ["Brush set", "$200.00"],
        ["Repeat discount · 5%", "−$22.50"],
        ["Total", "$627.50"],
      ]
        .flat()
        .join(""),
    );
  });
});
