import { findSheet, tapButton } from "./page-actions";

export async function approveChange(page) {
  await tapButton(page, "Approve");
  await tapButton(findSheet(page), /^Approve /);
}
