import { anonymousClient, getSuccessBody } from "./clients.ts";
import { inbox } from "./test-server.ts";

/** The test client connects from loopback, so the server trusts its X-Forwarded-For by default. */
function postFromSender(path, body, { deviceId, ipAddress } = {}) {
  return anonymousClient
    .post(path)
    .set(ipAddress ? { "X-Forwarded-For": ipAddress } : {})
    .send({ ...body, deviceId });
}

/** `sender` is `{ deviceId, ipAddress }`, each optional. */
export function postCodeRequest(email, sender) {
  return postFromSender("/auth/request-code", { email }, sender);
}

/** Requests a code and reads it from the SMTP inbox. */
export async function requestSignInCode(email, sender) {
  await getSuccessBody(postCodeRequest(email, sender));
  return inbox.listSignInEmails(email)[0].text.match(/\d{6}/)[0];
}

export function submitSignInCode(email, code, sender) {
  return postFromSender("/auth/verify", { email, code }, sender);
}

export function createWrongCode(code) {
  return code === "000000" ? "000001" : "000000";
}
