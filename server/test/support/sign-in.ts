import { anonymousClient, getSuccessBody } from "./clients.ts";
import { inbox } from "./test-server.ts";

/** Requests a code and reads it from the SMTP inbox. */
export async function requestSignInCode(email) {
  await getSuccessBody(
    anonymousClient.post("/auth/request-code").send({ email }),
  );
  return inbox.listEmails(email)[0].text.match(/\d{6}/)[0];
}

export function submitSignInCode(email, code) {
  return anonymousClient.post("/auth/verify").send({ email, code });
}

export function createWrongCode(code) {
  return code === "000000" ? "000001" : "000000";
}
