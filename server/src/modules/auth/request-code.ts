import type { ServerContext } from "../../context.ts";
import { signInCodes } from "../../db/schema/auth.ts";
import { runInTransaction } from "../../db/transaction.ts";
import { createAppPath } from "../../domain/links/app-links.ts";
import { ApiError } from "../../errors.ts";
import { LIMITS } from "../../limits.ts";
import type { EmailContent } from "../../mail/email-content.ts";
import { renderEmail } from "../../mail/render-email.ts";
import { addMilliseconds, MINUTE_MS } from "../../utils/time.ts";
import type { SignInClient } from "./sign-in-client.ts";
import { generateCode, hashCode } from "./sign-in-code.ts";
import {
  consumeQuotas,
  getSignInQuotas,
  restoreQuotas,
} from "./sign-in-quotas.ts";

function createCodeEmail(code: string): EmailContent {
  return {
    subject: `${code} is your Rampside sign-in code`,
    heading: "Your sign-in code",
    blocks: [
      { code },
      {
        paragraph: `It works once and expires in ${LIMITS.signInCodeLifetimeMinutes} minutes.`,
      },
    ],
    action: { phrase: "enter the code", appPath: createAppPath("home") },
    footer: "If you did not ask for it, you can ignore this email.",
  };
}

/** Replaces the device's previous code for the address. */
async function storeCode(
  { db, clock }: ServerContext,
  { email, deviceHash }: SignInClient,
  code: string,
): Promise<void> {
  const values = {
    codeHash: hashCode(email, code),
    attemptCount: 0,
    expiresAt: addMilliseconds(
      clock.now(),
      LIMITS.signInCodeLifetimeMinutes * MINUTE_MS,
    ),
  };

  await db
    .insert(signInCodes)
    .values({ email, deviceHash, ...values })
    .onConflictDoUpdate({
      target: [signInCodes.email, signInCodes.deviceHash],
      set: values,
    });
}

/** Takes the same steps for an address with no account, so the response does not show whether one exists. */
export async function requestCode(
  context: ServerContext,
  client: SignInClient,
): Promise<void> {
  const { codeQuotas } = await getSignInQuotas(context.db, client);
  await runInTransaction(context, (transaction) =>
    consumeQuotas(context, transaction, codeQuotas),
  );

  // The email is not queued, because a task payload would store the code in plain text.
  const code = generateCode();
  try {
    await context.mailer.sendEmail(
      renderEmail(
        client.email,
        createCodeEmail(code),
        context.config.publicUrl,
      ),
    );
  } catch (error) {
    context.logger.error({ error }, "sending the sign-in code failed");
    await restoreQuotas(context, codeQuotas);
    throw new ApiError({
      status: 503,
      code: "email_unavailable",
      title: "We could not send the code. Check the address and try again.",
    });
  }

  // Storing it last keeps the previous code valid when the send fails.
  await storeCode(context, client, code);
}
