import nodemailer from "nodemailer";
import { awaitWithTimeout } from "../utils/timeout.ts";

const SMTP_TIMEOUT_MS = 10_000;

/** Plain text only, so user-supplied text needs no escaping. */
export interface Email {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  sendEmail(email: Email): Promise<void>;
}

export function createMailer(smtpUrl: string, from: string): Mailer {
  const transport = nodemailer.createTransport({
    url: smtpUrl,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });

  return {
    async sendEmail(email) {
      await awaitWithTimeout(
        transport.sendMail({ from, ...email }),
        SMTP_TIMEOUT_MS,
        "SMTP delivery",
      );
    },
  };
}
