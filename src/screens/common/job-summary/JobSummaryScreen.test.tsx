import { screen, userEvent } from "@testing-library/react-native";
import { createJob, createPrice } from "../../../../test/factories/jobs";
import { mockRoute } from "../../../../test/support/mock-api";
import { createMockDeviceAdapters } from "../../../../test/support/mock-device-adapters";
import { renderScreen } from "../../../../test/support/render-screen";
import { JobSummaryScreen } from "./JobSummaryScreen";

/** January 9 at the airport, and January 10 in UTC and in the phone's zone. */
const DONE_AT = "2027-01-10T06:00:00.000Z";
const PDF_BYTES = new Uint8Array([0x25, 0x50, 0x44, 0x46]);

const payment = { cardBrand: "Visa", cardLast4: "1881" };

async function renderSummary(values, deviceAdapters) {
  mockRoute("GET /jobs/job-1/summary.pdf", PDF_BYTES.buffer);
  mockRoute("GET /jobs/job-1/summary", {
    ...createJob({
      status: "done",
      workSummary: "Replaced the brushes.",
      doneAt: DONE_AT,
    }),
    jobId: "job-1",
    notice: "This is not the aircraft maintenance record.",
    mechanicName: "Dana Ortiz",
    certNumber: "3456789",
    payment: null,
    refunds: [],
    review: null,
    ...values,
  });
  renderScreen(JobSummaryScreen, { jobId: "job-1" }, { deviceAdapters });

  await screen.findByText("Replaced the brushes.");
}

it.each([
  [/^Not paid yet$/, {}],
  [/^Closed without payment$/, { status: "cancelled" }],
  [/^Confirming payment$/, { payment }],
  [/^Paid Jan 9.* with Visa ending 1881$/, { payment, paidAt: DONE_AT }],
  [
    /Refund of \$200.00 started Jan 9/,
    {
      payment,
      paidAt: DONE_AT,
      refunds: [{ status: "pending", amountCents: 20_000, createdAt: DONE_AT }],
    },
  ],
])("describes the payment as %s", async (expectedText, values) => {
  await renderSummary(values);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it.each([
  ["a closed job", { status: "cancelled" }, "$0.00"],
  [
    "a partly refunded job",
    {
      earnings: {
        earnedCents: 51_000,
        deductedCents: 17_000,
        platformBorneCents: 0,
      },
    },
    "$510.00",
  ],
])("shows what is left of the earnings of %s", async (_, values, amount) => {
  const price = createPrice({
    feePercent: 15,
    platformFeeCents: 12_000,
    mechanicNetCents: 68_000,
  });

  await renderSummary({ price, ...values });

  expect(
    screen.getByLabelText(`Mechanic's earnings: ${amount}`),
  ).toBeOnTheScreen();
});

it("names the shared PDF by the completion date at the airport", async () => {
  const deviceAdapters = createMockDeviceAdapters();
  await renderSummary({}, deviceAdapters);

  await userEvent.press(screen.getByRole("button", { name: "Share PDF" }));

  expect(deviceAdapters.fileSharing.shareFile).toHaveBeenCalledWith({
    fileName: "Rampside-N412KA-2027-01-09.pdf",
    mimeType: "application/pdf",
    bytes: PDF_BYTES,
  });
});

it("offers Retry when the share sheet fails to open", async () => {
  const deviceAdapters = createMockDeviceAdapters();
  deviceAdapters.fileSharing.shareFile.mockRejectedValue(
    new Error("writing the file failed"),
  );
  await renderSummary({}, deviceAdapters);

  await userEvent.press(screen.getByRole("button", { name: "Share PDF" }));

  expect(
    await screen.findByRole("button", { name: "Retry" }),
  ).toBeOnTheScreen();
});
