import { createEmailAddress, readSignInCode } from "../factories/accounts";
import { fillField, findText, tapButton } from "./page-actions";

export async function requestCode(page, email) {
  await tapButton(page, "Continue with email");
  await fillField(page, "Email", email);
  await tapButton(page, "Send code");
}

export async function signIn(server, page, email) {
  await requestCode(page, email);
  await findText(page, "Check your email").waitFor();
  await fillField(page, "Sign-in code", await readSignInCode(server, email));
}

/** `roleLabel` is "Operator" or "Mechanic". */
export async function signUp(server, page, { roleLabel, displayName }) {
  await signIn(server, page, createEmailAddress());
  await page.getByRole("radio", { name: roleLabel }).click();
  await fillField(page, /^Your name/, displayName);
  await tapButton(page, "Continue");
}
