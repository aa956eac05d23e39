import { describe, expect, it } from "vitest";
import {
  createDoneJob,
  createWorkingJob,
  postStatus,
} from "../factories/jobs.ts";
import {
  createPaidJob,
  createPendingPayment,
  refundJob,
} from "../factories/payments.ts";
import { createReviewedJob } from "../factories/reviews.ts";
import { createApprovedMechanic, createOperator } from "../factories/users.ts";
import { getSuccessBody } from "../support/clients.ts";
import { extractPageTexts } from "../support/pdf.ts";
import { clock } from "../support/test-server.ts";

async function downloadPageTexts(user, job) {
  return extractPageTexts(
    await getSuccessBody(user.client.get(`/jobs/${job.id}/summary.pdf`)),
  );
}

async function createJobWithWorkSummary(workSummary) {
  const { job, operator, mechanic } = await createWorkingJob();
  await getSuccessBody(
    postStatus(mechanic, job, { status: "done", workSummary }),
  );

  return { job, operator };
}

function removeWhitespace(text) {
  return text.replace(/\s/g, "");
}

describe("GET /jobs/{id}/summary.pdf", () => {
  it("names the file after the aircraft and the completion date at the airport", async () => {
    clock.setTime(new Date("2030-01-10T03:00:00Z"));
    const { job, operator } = await createDoneJob();

    const response = await operator.client.get(`/jobs/${job.id}/summary.pdf`);

    expect(response.headers).toMatchObject({
      "content-type": "application/pdf",
      "content-disposition":
        "attachment; filename=Rampside-N123AB-2030-01-09.pdf",
    });
  });

  it("carries the maintenance-record notice", async () => {
    const { job, operator } = await createDoneJob();

    const [text] = await downloadPageTexts(operator, job);

    expect(text).toContain("This is not the aircraft maintenance record.");
  });

  it("prints the operator's breakdown, without the fee or the net, on the mechanic's copy", async () => {
    const operator = await createOperator({ firstJobPaid: true });
    const { job, mechanic } = await createPaidJob({ operator });

    const [text] = await downloadPageTexts(mechanic, job);

    expect(text.match(/−?\$[\d,]+\.\d\d/g)).toEqual([
      "$800.00",
      "$0.00",
      "−$40.00",
      "$760.00",
    ]);
  });

  it.each([
    ["Not paid yet", createDoneJob],
    ["Confirming payment", createPendingPayment],
    ["with Visa ending 4242", createPaidJob],
  ])("states the payment as %j", async (expectedText, createJob) => {
    const { job, operator } = await createJob();

    const [text] = await downloadPageTexts(operator, job);

    expect(text).toContain(expectedText);
  });

  it("states a refund", async () => {
    const { job, operator } = await createPaidJob();
    await refundJob(job);

    const [text] = await downloadPageTexts(operator, job);

    expect(text).toContain("Refunded in full");
  });

  it("draws a name with Vietnamese and Polish letters", async () => {
    const mechanic = await createApprovedMechanic({
      legalName: "Nguyễn Łukasz",
    });
    const { job } = await createDoneJob({ mechanic });

    const [text] = await downloadPageTexts(mechanic, job);

    expect(text).toContain("Nguyễn Łukasz");
  });

  it.each([
    "<b> '; -- =1+1 (a\\b)",
    "−3 °C, 25 ± 2 in-lb, ⅜″",
    "Fixed 🔧 and tested 👍🏽 #2",
    "Заменены щётки → 28 В",
    "Αλλαγή ψηκτρών, 12 Ω",
    "Hawaiʻi, ⅕ turn",
    "已更换电刷，测试正常。",
    "タイヤを交換しました（P/N 23048）。",
    "브러시 교체 완료, 28 V",
  ])("draws %s as typed", async (workSummary) => {
    const { job, operator } = await createJobWithWorkSummary(workSummary);

    const [text] = await downloadPageTexts(operator, job);

    expect(text).toContain(workSummary);
  });

  it("draws a replacement character for each character that no font has", async () => {
    const { job, operator } = await createJobWithWorkSummary("Tire ยาง done");

    const [text] = await downloadPageTexts(operator, job);

    expect(text).toContain("Tire \uFFFD\uFFFD\uFFFD done");
  });

  it.each([
    [{ problem: "เครื่องยนต์สตาร์ทไม่ติด" }, true],
    [{ aircraftType: "طائرة" }, true],
    [{ text: "תודה רבה" }, true],
    [{ problem: "Стартер не работает.\n✓ 🔧" }, false],
  ])(
    "with %j refers to the app for the full text: %s",
    async (values, isWarningExpected) => {
      const { job, operator } = await createReviewedJob(values);

      const [text] = await downloadPageTexts(operator, job);

      expect(text.includes("Open this Job Summary in the Rampside app")).toBe(
        isWarningExpected,
      );
    },
  );

  it.each([
    ["prose", "Replaced the brushes 🔧 and cleaned the commutator. "],
    ["capitals", "REMOVED AND REPLACED LH MAIN WHEEL ASSEMBLY. "],
    ["checklist lines", "Checked and torqued the fastener ✅\n"],
    ["Cyrillic", "Заменены щётки и очищен коллектор. "],
    ["Chinese", "已更换电刷并清洁换向器，测试正常。"],
    ["one word", "0123456789abcdef"],
  ])(
    "fits all of a 4,000-character summary of %s on one page",
    async (_description, pattern) => {
      const workSummary = "".padEnd(3_996, pattern) + "END.";
      const { job, operator } = await createJobWithWorkSummary(workSummary);

      const pageTexts = await downloadPageTexts(operator, job);

      expect(pageTexts.map(removeWhitespace)).toEqual([
        expect.stringContaining(removeWhitespace(workSummary)),
      ]);
    },
  );

  it("continues on further pages when there are more lines than one page holds", async () => {
    const lines = Array.from({ length: 300 }, (_, index) => `Rivet ${index}`);
    const { job, operator } = await createJobWithWorkSummary(lines.join("\n"));

    const pageTexts = await downloadPageTexts(operator, job);

    expect(pageTexts.length).toBeGreaterThan(1);
    expect(pageTexts.join("")).toContain(lines.join(""));
  });
});
