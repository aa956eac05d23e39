import { once } from "node:events";
import { simpleParser } from "mailparser";
import { SMTPServer } from "smtp-server";
import type { Email } from "../src/mail/mailer.ts";
import { getListeningPort } from "../src/utils/network.ts";

/** A sender that is killed during a message causes these. It sends the message again after a restart. */
const SENDER_DISCONNECT_CODES = new Set<unknown>(["ECONNRESET", "EPIPE"]);

export interface SmtpInbox {
  url: string;
  /** Newest first. */
  listEmails(to: string): Email[];
  deleteEmails(): void;
  close(): Promise<void>;
}

/** Starts an SMTP server on a free loopback port that keeps every message in memory. It replies after `onEmail` settles. */
export async function startSmtpInbox(
  onEmail?: (email: Email) => Promise<void> | void,
): Promise<SmtpInbox> {
  const emails: Email[] = [];

  const smtpServer = new SMTPServer({
    disabledCommands: ["AUTH", "STARTTLS"],
    disableReverseLookup: true,
    greetingDelay: 0,
    onData(stream, session, callback) {
      simpleParser(stream).then(async ({ subject = "", text = "", html }) => {
        for (const recipient of session.envelope.rcptTo) {
          const email = {
            to: recipient.address,
            subject,
            text,
            html: html || "",
          };
          emails.push(email);
          await onEmail?.(email);
        }
        callback();
      }, callback);
    },
  });
  smtpServer.on("error", (error: NodeJS.ErrnoException) => {
    if (!SENDER_DISCONNECT_CODES.has(error.code)) {
      console.error(`SMTP inbox connection failed: ${error.message}`);
    }
  });

  const tcpServer = smtpServer.listen(0, "127.0.0.1");
  await once(tcpServer, "listening");

  return {
    url: `smtp://127.0.0.1:${getListeningPort(tcpServer)}`,
    listEmails: (to) => emails.filter((email) => email.to === to).reverse(),
    deleteEmails: () => void emails.splice(0),
    close: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}
