import type { ServerContext } from "../../context.ts";
import { ApiError } from "../../errors.ts";
import type { Email } from "../../mail/mailer.ts";
import { addMilliseconds, MINUTE_MS } from "../../utils/time.ts";
import {
  CODE_LIFETIME_MINUTES,
  generateCode,
  hashCode,
} from "./sign-in-code.ts";
import { signInCodes } from "../../db/schema/auth.ts";

function createCodeEmail(to: string, code: string): Email {
  return {
    to,
    subject: `${code} is your Rampside sign-in code`,
    text: [
      `Your Rampside sign-in code is ${code}.`,
      `It works once and expires in ${CODE_LIFETIME_MINUTES} minutes. If you did not ask for it, you can ignore this email.`,
    ].join("\n\n"),
  };
}

/** Does not read `users`, so neither the response nor its timing shows whether an account exists. */
export async function requestCode(
  context: ServerContext,
  email: string,
  ipAddress: string,
): Promise<void> {
  await context.rateLimiter.consumeQuota("codesPerIpAddress", ipAddress);
  await context.rateLimiter.consumeQuota("codesPerEmail", email);

  const code = generateCode();
  const row = {
    email,
    codeHash: hashCode(email, code),
    attemptCount: 0,
    expiresAt: addMilliseconds(
      context.clock.now(),
      CODE_LIFETIME_MINUTES * MINUTE_MS,
    ),
  };
  await context.db
    .insert(signInCodes)
    .values(row)
    .onConflictDoUpdate({
      target: [signInCodes.email, signInCodes.deviceHash],
      set: row,
    });

  // The email is not queued, because a task payload would store the code in plain text.
  try {
    await context.mailer.sendEmail(createCodeEmail(email, code));
  } catch (error) {
    context.logger.error({ error }, "sending the sign-in code failed");
    throw new ApiError({
      status: 503,
      code: "email_unavailable",
      title: "We could not send the code. Check the address and try again.",
    });
  }
}
