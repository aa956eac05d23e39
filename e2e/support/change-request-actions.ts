import { fillField, findSheet, tapButton } from "./page-actions";

export async function approveChange(page) {
  await tapButton(page, "Approve");
  await tapButton(findSheet(page), /^Approve /);
}

export async function addBillLine(page, description, amount, partNumber = "") {
  await tapButton(page, "Add a line");
  await fillField(page, "Description", description);
  await fillField(page, "Part number (optional)", partNumber);
  await fillField(page, "Amount", amount);
  await tapButton(page, "Save line");
  await findSheet(page).waitFor({ state: "hidden" });
}
