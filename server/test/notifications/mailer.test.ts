import { once } from "node:events";
import { text } from "node:stream/consumers";
import { pino } from "pino";
import { SMTPServer } from "smtp-server";
import { describe, expect, it, onTestFinished, vi } from "vitest";
import { createMailer } from "../../src/mail/mailer.ts";
import { getListeningPort } from "../../src/utils/network.ts";
import { waitUntil } from "../support/wait-until.ts";

const EMAIL = {
  to: "dana@example.com",
  subject: "N123AB at KDEN",
  text: "Flat tire",
};
const TIMEOUT_MS = 40_000;

/** Starts an SMTP server with `handlers`, and sends it one email. The mailer's timer is fake. */
async function sendToServer(handlers) {
  const smtpServer = new SMTPServer({
    disabledCommands: ["AUTH", "STARTTLS"],
    disableReverseLookup: true,
    closeTimeout: 1,
    ...handlers,
  });
  const tcpServer = smtpServer.listen(0, "127.0.0.1");
  await once(tcpServer, "listening");
  onTestFinished(() => {
    vi.useRealTimers();
    smtpServer.close();
  });

  vi.useFakeTimers({
    toFake: ["setTimeout", "clearTimeout"],
    shouldAdvanceTime: true,
  });
  const smtpUrl = `smtp://127.0.0.1:${getListeningPort(tcpServer)}`;
  const mailer = createMailer(
    smtpUrl,
    "no-reply@rampside.example",
    pino({ enabled: false }),
  );
  return { delivery: mailer.sendEmail(EMAIL, TIMEOUT_MS) };
}

describe("sendEmail", () => {
  it("resolves when the server has the whole email but is slow to confirm it", async () => {
    let message;
    const { delivery } = await sendToServer({
      onData: async (stream) => (message = await text(stream)),
    });
    await waitUntil(() => message);

    vi.advanceTimersByTime(TIMEOUT_MS);

    await expect(delivery).resolves.toBeUndefined();
  });

  it("rejects when the server is slow before it has the email", async () => {
    const onRcptTo = vi.fn();
    const { delivery } = await sendToServer({ onRcptTo });
    await waitUntil(() => onRcptTo.mock.lastCall);

    vi.advanceTimersByTime(TIMEOUT_MS);

    await expect(delivery).rejects.toThrow("timed out");
  });

  it("rejects when the server refuses the email", async () => {
    const { delivery } = await sendToServer({
      onData: (stream, _session, respond) =>
        text(stream).then(() => respond(new Error("Mailbox full"))),
    });

    await expect(delivery).rejects.toThrow("Mailbox full");
  });
});
