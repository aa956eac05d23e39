import { describe, expect, it } from "vitest";
import {
  applyChange,
  postChangeAmounts,
} from "../factories/change-requests.ts";
import {
  advanceJob,
  createWorkingJob,
  fetchActivity,
  fetchJob,
} from "../factories/jobs.ts";
import { payJob } from "../factories/payments.ts";
import { uploadPhoto } from "../factories/photos.ts";
import { createHiredJob } from "../factories/quotes.ts";
import { createOperator } from "../factories/users.ts";
import { getSuccessBody } from "../support/clients.ts";
import { extractPageTexts } from "../support/pdf.ts";
import {
  inbox,
  useDelivery,
  waitForIdleQueue,
} from "../support/test-server.ts";

useDelivery();

const SECOND_VISIT = {
  addHours: 2,
  addCalloutCents: 150_00,
  partsLines: [
    {
      description: "Starter-generator, overhauled",
      partNumber: "23048-016",
      amountCents: 4_200_00,
    },
    { description: "Overnight freight", amountCents: 185_00 },
  ],
};

/** 3 h × $100, a $150 call-out and a $200 part, with the repeat discount and an approved `SECOND_VISIT`. */
async function createSecondVisitJob() {
  const operator = await createOperator({ firstJobPaid: true });
  const partsLines = [{ description: "Brush set", amountCents: 200_00 }];
  const hiredJob = await createHiredJob({
    operator,
    quoteValues: { partsLines },
  });

  return {
    ...hiredJob,
    changeRequest: await applyChange(hiredJob, SECOND_VISIT),
  };
}

function listRowValues(rows) {
  return rows.map(({ label, detail, amountCents }) => [
    label,
    detail,
    amountCents,
  ]);
}

async function fetchPdfText(hiredJob) {
  const { job, operator } = await advanceJob(hiredJob, "done");
  const pdf = await getSuccessBody(
    operator.client.get(`/jobs/${job.id}/summary.pdf`),
  );
  return extractPageTexts(pdf).join("\n");
}

describe("a second visit with parts and freight", () => {
  it("charges $5,345.00 and nets a Certified mechanic $5,265.00", async () => {
    const { job, mechanic } = await payJob(
      await advanceJob(await createSecondVisitJob(), "done"),
    );

    expect(await fetchJob(mechanic, job)).toMatchObject({
      price: {
        totalCents: 5_345_00,
        discountCents: 40_00,
        platformFeeCents: 120_00,
      },
      earnings: { earnedCents: 5_265_00 },
    });
  });

  it("lists the quote's lines and the change's on the bill", async () => {
    const { job, operator } = await createSecondVisitJob();

    const { price } = await fetchJob(operator, job);

    expect(listRowValues(price.rows)).toEqual([
      ["Labor", "5 h × $100", 500_00],
      ["Call-out", null, 300_00],
      ["Brush set", null, 200_00],
      ["Starter-generator, overhauled", "P/N 23048-016", 4_200_00],
      ["Overnight freight", null, 185_00],
      ["Repeat discount", null, -40_00],
    ]);
  });

  it("lists what the request changes", async () => {
    const { changeRequest } = await createSecondVisitJob();

    expect(listRowValues(changeRequest.priceChange.rows)).toEqual([
      ["Starter-generator, overhauled", "P/N 23048-016", 4_200_00],
      ["Overnight freight", null, 185_00],
      ["Labor", "2 h × $100", 200_00],
      ["Another call-out", null, 150_00],
      ["Repeat discount", null, -17_50],
    ]);
  });

  it("names the approved amount in the activity", async () => {
    const { job, operator } = await createSecondVisitJob();

    const [latestItem] = await fetchActivity(operator, job);

    expect(latestItem.text).toBe("You approved +$4,717.50");
  });

  it("quotes the lines in the receipt as the mechanic's words", async () => {
    const { operator } = await payJob(
      await advanceJob(await createSecondVisitJob(), "done"),
    );
    await waitForIdleQueue();

    const receipt = inbox
      .listEmails(operator.email)
      .find(({ subject }) => subject.includes("receipt"));

    expect(receipt.text).toContain(
      [
        "Parts and freight, in the mechanic's own words:",
        "> Brush set: $200.00",
        "> Starter-generator, overhauled (P/N 23048-016): $4,200.00",
        "> Overnight freight: $185.00",
        "Repeat discount: −$40.00",
      ].join("\n"),
    );
  });

  it("prints the part number in the PDF", async () => {
    expect(await fetchPdfText(await createSecondVisitJob())).toContain(
      "P/N 23048-016",
    );
  });
});

it("prints every line of a bill that is longer than a page", async () => {
  const hiredJob = await createHiredJob();
  const partsLines = Array.from({ length: 20 }, () => ({
    description: "Gasket",
    amountCents: 1_00,
  }));
  await applyChange(hiredJob, { partsLines });
  await applyChange(hiredJob, { partsLines });
  await applyChange(hiredJob, { partsLines });

  const text = await fetchPdfText(hiredJob);

  expect(text.match(/Gasket/g)).toHaveLength(60);
});

it.each(["operator", "mechanic"])(
  "shows the hired quote's note to the %s",
  async (role) => {
    const hiredJob = await createHiredJob({
      quoteValues: { note: "Core due in 30 days." },
    });

    const { quoteNote } = await fetchJob(hiredJob[role], hiredJob.job);

    expect(quoteNote).toBe("Core due in 30 days.");
  },
);

it("lists addPartsCents as other parts beside the lines", async () => {
  const hiredJob = await createHiredJob();
  await applyChange(hiredJob, { addPartsCents: 85_00 });

  const { price } = await fetchJob(hiredJob.operator, hiredJob.job);

  expect(price.rows.at(-1)).toMatchObject({
    label: "Other parts",
    amountCents: 85_00,
  });
});

it("rejects addPartsCents together with lines", async () => {
  const { job, mechanic } = await createWorkingJob();

  const response = await postChangeAmounts(mechanic, job, {
    ...SECOND_VISIT,
    addPartsCents: 4_385_00,
  });

  expect(response.body.errors).toMatchObject([{ field: "addPartsCents" }]);
});

it("adds a call-out to a budget, and charges the fee on it", async () => {
  const workingJob = await createWorkingJob();
  await applyChange(workingJob, { addCalloutCents: 200_00 });

  const { price } = await fetchJob(workingJob.mechanic, workingJob.job);

  expect(price).toMatchObject({
    totalCents: 1_000_00,
    platformFeeCents: 150_00,
  });
});

it("shows a request's photo to the job's operator and no other", async () => {
  const { job, operator, mechanic } = await createWorkingJob();
  const otherOperator = await createOperator();
  const photoKey = await uploadPhoto(mechanic);
  await getSuccessBody(
    postChangeAmounts(mechanic, job, {
      ...SECOND_VISIT,
      photoKeys: [photoKey],
    }),
  );

  const responses = await Promise.all(
    [operator, otherOperator].map(({ client }) =>
      client.get(`/photos/${photoKey}`),
    ),
  );

  expect(responses.map(({ status }) => status)).toEqual([200, 404]);
});
