export async function completeIdentityChecks(page) {
  for (const name of [
    "Selfie matches the ID",
    "Legal name matches the ID",
    "Certificate checked with the FAA",
  ]) {
    await page.getByRole("checkbox", { name }).click();
  }
}
