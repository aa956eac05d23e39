import { createMatchedJob } from "../../../../test/factories/jobs";
import { createLogbookDraft } from "./logbook-draft";

const profile = { legalName: "Dana Ortiz", certNumber: "3812457" };

function createDoneJob(doneAt = "2027-01-09T19:00:00.000Z") {
  return createMatchedJob({
    status: "done",
    workSummary: "Replaced the brushes.",
    doneAt,
  });
}

it("holds the items of 14 CFR 43.9, with a blank signature and no airworthiness statement", () => {
  expect(createLogbookDraft(createDoneJob(), profile).split("\n")).toEqual([
    "Aircraft: N412KA, King Air B200",
    "Completed: January 9, 2027, at KDEN",
    "",
    "Work performed: Replaced the brushes.",
    "",
    "Name: Dana Ortiz",
    "Certificate: Mechanic, Airframe and Powerplant",
    "Certificate number: 3812457",
    "Signature: ____________________",
  ]);
});

it("uses the date at the airport when the phone is already on the next day", () => {
  expect(
    createLogbookDraft(createDoneJob("2027-01-10T06:30:00.000Z"), profile),
  ).toContain("January 9, 2027");
});

it("leaves the certificate number blank when the profile is not cached", () => {
  expect(createLogbookDraft(createDoneJob(), undefined)).toContain(
    "Certificate number: ____",
  );
});

it("leaves the work blank when a dispatcher wrote the summary", () => {
  const job = { ...createDoneJob(), isCompletedByDispatch: true };

  expect(createLogbookDraft(job, profile)).toContain("Work performed: ____");
});
