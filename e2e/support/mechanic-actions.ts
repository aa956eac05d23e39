import { TEST_BANK_ACCOUNT } from "../factories/mechanic-history";
import { getDateFromToday } from "../factories/qualifications";
import { fillField, tapButton } from "./page-actions";
import { chooseAirport, chooseLibraryPhotos } from "./post-job-actions";

export async function addIdentityPhoto(page, label, photoName) {
  await tapButton(page, new RegExp(`^${label}`));
  await chooseLibraryPhotos(page, [photoName]);
  await page.getByRole("img", { name: `Uploaded ${label}` }).waitFor();
}

export async function fillDocument(page) {
  await tapButton(page, /^Document Your/);
  await chooseLibraryPhotos(page, ["document"]);
  await page.getByRole("img", { name: "Uploaded Document" }).waitFor();

  await tapButton(page, /^Expiration date/);
  await page.getByLabel("Date", { exact: true }).fill(getDateFromToday(365));
  await tapButton(page, "Set date");
}

export async function fillApplication(page) {
  await addIdentityPhoto(page, "Government ID", "id-card");
  await addIdentityPhoto(page, "Selfie", "portrait");
  await fillField(page, "Legal name", "Dana Marie Ortiz");
  await fillField(page, "Certificate number", "a&p 351-2877");

  await chooseAirport(page, "KAPA");
  await page.getByRole("radio", { name: "100 nm" }).click();
  await page
    .getByRole("checkbox", { name: "Inspection Authorization" })
    .click();
  await fillDocument(page);
}

/** 3 h × $100, a $150 call-out and $200 of parts, arriving in an hour. */
export async function fillQuote(page) {
  await page.getByRole("radio", { name: "1 h" }).click();
  await fillField(page, "Hours", "3");
  await fillField(page, "Hourly rate", "100");
  await fillField(page, "Call-out", "150");

  await tapButton(page, "Add a part");
  await fillField(page, "Part 1", "Brush set");
  await fillField(page, "Part 1 price", "200");
}

export async function fillPayoutAccount(page, values = {}) {
  const account = { ...TEST_BANK_ACCOUNT, ...values };

  await fillField(page, "Name on the account", account.accountHolderName);
  await fillField(page, "Routing number", account.routingNumber);
  await fillField(page, "Account number", account.accountNumber);
}

/** The work summary must be filled in. */
export async function markJobDone(page, outcome = "Repaired") {
  await page.getByRole("radio", { name: outcome }).click();
  await tapButton(page, "Done");
  await tapButton(page, /^Finish as /);
}
