import { z } from "zod";
import { clientIdSchema } from "../../http/field-schemas.ts";
import { emailSchema } from "../../http/contact-schemas.ts";
import { LIMITS } from "../../limits.ts";

const INVALID_FORMAT_MESSAGE = `Enter the ${LIMITS.signInCodeLength}-digit code`;

const codeSchema = z
  .string(INVALID_FORMAT_MESSAGE)
  .overwrite((text) => text.replace(/[\s\p{Dash}]/gu, ""))
  .regex(
    new RegExp(`^\\d{${LIMITS.signInCodeLength}}$`),
    INVALID_FORMAT_MESSAGE,
  );

const deviceIdSchema = clientIdSchema
  .optional()
  .describe(
    "A random id that the phone keeps across sign-outs. A code requested with it can be used, replaced or exhausted only with it",
  );

const MAX_POLICY_URL_LENGTH = 300;

// `normalize` stores the parsed form, in which control characters are percent-encoded.
const policyUrlSchema = z
  .url({ protocol: /^https$/, normalize: true })
  .max(MAX_POLICY_URL_LENGTH);

const acceptedPoliciesSchema = z
  .object({ termsUrl: policyUrlSchema, privacyUrl: policyUrlSchema })
  .meta({
    id: "AcceptedPolicies",
    description: "The documents that the user accepts by signing in",
  });

export const requestCodeSchema = z
  .object({ email: emailSchema, deviceId: deviceIdSchema })
  .meta({ id: "RequestCodeRequest" });

export const verifyCodeSchema = z
  .object({
    email: emailSchema,
    code: codeSchema,
    deviceId: deviceIdSchema,
    acceptedPolicies: acceptedPoliciesSchema.optional(),
  })
  .meta({ id: "VerifyCodeRequest" });

export type AcceptedPolicies = z.output<typeof acceptedPoliciesSchema>;
export type VerifyCodeInput = z.output<typeof verifyCodeSchema>;
