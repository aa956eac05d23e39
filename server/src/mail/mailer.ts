import { PassThrough } from "node:stream";
import nodemailer from "nodemailer";
import type { Logger } from "pino";
import { MINUTE_MS } from "../utils/time.ts";
import { awaitWithTimeout, TimeoutError } from "../utils/timeout.ts";

/** For an email that a request waits for. */
const DEFAULT_TIMEOUT_MS = 10_000;
export const QUEUED_EMAIL_TIMEOUT_MS = 40_000;
/** How long a connection stays open for a late confirmation. */
const SOCKET_TIMEOUT_MS = 2 * MINUTE_MS;

/** `renderEmail` makes one. */
export interface Email {
  to: string;
  subject: string;
  text: string;
  html: string;
}

export interface Mailer {
  /**
   * Rejects if the email was not sent, so the caller can retry. An SMTP server that has received the whole
   * email but not confirmed it within `timeoutMs` will deliver it, so that counts as sent.
   */
  sendEmail(email: Email, timeoutMs?: number): Promise<void>;
}

export function createMailer(
  smtpUrl: string,
  from: string,
  logger: Logger,
): Mailer {
  /** The encoded message passes through `messageStream` once the server is ready for it. */
  function transmitEmail(
    email: Email,
    messageStream: PassThrough,
    timeoutMs: number,
  ): Promise<unknown> {
    const transport = nodemailer.createTransport({
      url: smtpUrl,
      connectionTimeout: timeoutMs,
      greetingTimeout: timeoutMs,
      socketTimeout: SOCKET_TIMEOUT_MS,
    });
    transport.use("stream", ({ message }, next) => {
      message.processFunc((encodedMessage) =>
        encodedMessage.pipe(messageStream),
      );
      next();
    });

    return transport.sendMail({ from, ...email });
  }

  return {
    async sendEmail(email, timeoutMs = DEFAULT_TIMEOUT_MS) {
      const messageStream = new PassThrough();
      const confirmation = transmitEmail(email, messageStream, timeoutMs);

      try {
        await awaitWithTimeout(confirmation, timeoutMs, "SMTP delivery");
      } catch (error) {
        if (!(error instanceof TimeoutError && messageStream.readableEnded)) {
          // The connection can still be open, and must not complete this email after its retry.
          messageStream.destroy();
          throw error;
        }

        confirmation.catch((lateError: unknown) =>
          logger.error(
            { error: lateError },
            "SMTP server did not confirm a transmitted email",
          ),
        );
      }
    },
  };
}
